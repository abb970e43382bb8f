import { selectSongById } from '../../../../src/store/library/librarySelectors';
import { playPreview } from '../../../../src/store/preview/previewThunks';
import { updateSettings } from '../../../../src/store/settings/settingsThunks';
import { startSwipeSession } from '../../../../src/store/swipeSession/startSwipeSession';
import { selectCurrentSong } from '../../../../src/store/swipeSession/swipeSessionSelectors';
import { createTestApp, MARCH_SOURCE } from '../../../support/createTestApp';

/** The first card's preview plays while the screen is locked. */
async function createPreviewingApp(settings) {
  const app = await createTestApp();
  app.dispatch(updateSettings(settings));
  await app.dispatch(startSwipeSession({ source: MARCH_SOURCE }));
  const getCardSongId = () => app.select(selectCurrentSong).id;
  await app.dispatch(playPreview(app.select(selectCurrentSong)));
  app.appLifecycle.setForeground(false);
  return { ...app, getCardSongId, firstSongId: getCardSongId() };
}

const createSortingApp = () => createPreviewingApp({ isEarbudSortingEnabled: true });

test.each([
  [['pause'], 'paused'],
  [['pause', 'pause'], 'paused'],
  [['pause', 'play'], 'playing'],
  [['play'], 'playing'],
])('after %j the preview is %s', async (controls, expectedStatus) => {
  const { previewPlayer } = await createPreviewingApp();

  controls.forEach(control => previewPlayer.emitRemoteControl(control));

  expect(previewPlayer.getCurrentPreview().status).toBe(expectedStatus);
});

test('next skips the card by default', async () => {
  const app = await createPreviewingApp();

  app.previewPlayer.emitRemoteControl('next');

  expect(app.getCardSongId()).not.toBe(app.firstSongId);
  expect(app.getDecision(app.firstSongId)).toBeUndefined();
});

test('previous does nothing by default', async () => {
  const app = await createPreviewingApp();

  app.previewPlayer.emitRemoteControl('previous');

  expect(app.getCardSongId()).toBe(app.firstSongId);
});

describe('when isEarbudSortingEnabled is true', () => {
  test.each([
    ['next', 'keep'],
    ['previous', 'sortOut'],
  ])('%s records an unconfirmed %s', async (control, type) => {
    const app = await createSortingApp();

    app.previewPlayer.emitRemoteControl(control);

    expect(app.getDecision(app.firstSongId)).toMatchObject({ type, confirmedAt: null });
  });

  test('a second press does not decide a card whose preview has not played', async () => {
    const app = await createSortingApp();

    app.previewPlayer.emitRemoteControl('previous');
    app.previewPlayer.emitRemoteControl('previous');

    expect(app.getDecision(app.getCardSongId())).toBeUndefined();
  });

  test('next skips a card whose preview failed', async () => {
    const app = await createSortingApp();
    app.previewPlayer.emitPlayback({ status: 'error' });

    app.previewPlayer.emitRemoteControl('next');

    expect(app.getCardSongId()).not.toBe(app.firstSongId);
    expect(app.getDecision(app.firstSongId)).toBeUndefined();
  });

  test('next leaves the card in place while a list’s preview plays', async () => {
    const app = await createSortingApp();
    await app.dispatch(playPreview(app.select(selectSongById, 'c')));

    app.previewPlayer.emitRemoteControl('next');

    expect(app.getCardSongId()).toBe(app.firstSongId);
  });
});
