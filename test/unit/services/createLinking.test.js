import { Linking } from 'react-native';
import { createLinking } from '../../../src/services/createLinking';
import { flushPromises } from '../../support/waiting';

const PAIRING_URL = 'tunesift://pair?id=1';

beforeEach(() => {
  Linking.addEventListener.mockReturnValue({ remove: jest.fn() });
  Linking.getInitialURL.mockResolvedValue(null);
});

test('delivers the launch URL once across subscriptions', async () => {
  Linking.getInitialURL.mockResolvedValue(PAIRING_URL);
  const linking = createLinking();
  const listener = jest.fn();

  const unsubscribe = linking.subscribeToUrls(listener);
  await flushPromises();
  unsubscribe();
  linking.subscribeToUrls(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[PAIRING_URL]]);
});

test('delivers a URL that arrives while the app runs', async () => {
  const listener = jest.fn();
  createLinking().subscribeToUrls(listener);
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;

  emitUrl({ url: PAIRING_URL });
  await flushPromises();

  expect(listener.mock.calls).toEqual([[PAIRING_URL]]);
});

test('leaves the URL out of the openUrl error message', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('no handler'));

  await expect(createLinking().openUrl('music://song/low-tide')).rejects.toThrow(
    new Error('openUrl failed: code=unknown'),
  );
});
