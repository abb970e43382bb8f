import { selectSettings } from '../../../src/store/settings/settingsSlice';
import {
  renameSortOutPlaylist,
  triggerHaptic,
  updateSettings,
} from '../../../src/store/settings/settingsThunks';
import { createTestApp } from '../../support/createTestApp';

describe('updateSettings', () => {
  test('persists across a restart', async () => {
    const app = await createTestApp();

    app.dispatch(updateSettings({ themeName: 'rose' }));

    expect((await app.restartApp()).select(selectSettings).themeName).toBe('rose');
  });

  test('leaves the state unchanged when the save fails', async () => {
    const app = await createTestApp();
    app.keyValueStorage.setFailure('storage_full');

    expect(app.dispatch(updateSettings({ autoPreview: false }))).toBe(false);
    expect(app.select(selectSettings).autoPreview).toBe(true);
  });
});

describe('renameSortOutPlaylist', () => {
  test.each([
    ['  Farewell ', 'Farewell'],
    ['\u3000さよなら\u3000', 'さよなら'],
    ['وداعا', 'وداعا'],
  ])('stores %j as %j', async (name, expectedName) => {
    const app = await createTestApp();

    app.dispatch(renameSortOutPlaylist(name));

    expect(app.select(selectSettings).sortOutPlaylistName).toBe(expectedName);
  });

  test.each(['', '   ', '\u3000\n'])('rejects the blank name %j', async name => {
    const app = await createTestApp();

    expect(app.dispatch(renameSortOutPlaylist(name))).toBe(false);
    expect(app.select(selectSettings).sortOutPlaylistName).toBe('Sorted Out');
  });

  test.each([
    ['clears', 'Farewell', null],
    ['keeps', ' Sorted Out ', 'p1'],
  ])('%s sortOutPlaylistId for the name %j', async (effect, name, expectedId) => {
    const app = await createTestApp();
    app.dispatch(updateSettings({ sortOutPlaylistId: 'p1' }));

    app.dispatch(renameSortOutPlaylist(name));

    expect(app.select(selectSettings).sortOutPlaylistId).toBe(expectedId);
  });
});

test.each([
  [1, true],
  [0, false],
])(
  'triggerHaptic gives %d feedback when isHapticsEnabled is %s',
  async (callCount, isHapticsEnabled) => {
    const app = await createTestApp();
    const triggerFeedback = jest.spyOn(app.haptics, 'triggerFeedback');
    app.dispatch(updateSettings({ isHapticsEnabled }));

    app.dispatch(triggerHaptic('impact'));

    expect(triggerFeedback).toHaveBeenCalledTimes(callCount);
  },
);
