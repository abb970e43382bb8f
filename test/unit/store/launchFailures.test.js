import { selectAppStage, selectHasUnreadableData } from '../../../src/store/app/appSelectors';
import { resumeApp } from '../../../src/store/app/appThunks';
import { DEFAULT_SETTINGS, selectSettings } from '../../../src/store/settings/settingsSlice';
import { createTestApp } from '../../support/createTestApp';

const failLaunch = ({ musicLibrary }) =>
  musicLibrary.failNextCall('getAuthorizationStatus', 'unknown');

test('offers a retry when a service call fails during launch', async () => {
  const app = await createTestApp({ beforeStart: failLaunch });

  expect(app.select(selectAppStage)).toBe('storageError');
});

test('reports the data that a failed launch set aside once the retry succeeds', async () => {
  const app = await createTestApp({
    beforeStart(services) {
      services.keyValueStorage.setItem('record/settings', '{');
      failLaunch(services);
    },
  });

  await app.dispatch(resumeApp());

  expect([app.select(selectAppStage), app.select(selectHasUnreadableData)]).toEqual(['main', true]);
});

test('opens with the default settings when forgottenMonths is not a number', async () => {
  const text = JSON.stringify({ settings: { forgottenMonths: 'twelve' } });

  const app = await createTestApp({
    beforeStart: ({ keyValueStorage }) => keyValueStorage.setItem('record/settings', text),
  });

  expect(app.select(selectSettings)).toEqual(DEFAULT_SETTINGS);
});
