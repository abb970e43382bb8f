import { selectPreview } from '../../../src/store/preview/previewSlice';
import { playPreview, stopPreview, togglePreview } from '../../../src/store/preview/previewThunks';
import { selectIsLoved } from '../../../src/store/songDetails/songDetailsSlice';
import { loveSong } from '../../../src/store/songDetails/songDetailsThunks';
import { createSong } from '../../support/createSong';
import { createTestApp } from '../../support/createTestApp';

// As iOS lists it: the preview URL has to be loaded first.
const LAZY_SONG = createSong('a', { previewUrl: null });

describe('playPreview', () => {
  test('plays the URL from the song’s details', async () => {
    const app = await createTestApp();

    await app.dispatch(playPreview(LAZY_SONG));

    expect(app.previewPlayer.getCurrentPreview().url).toBe('https://example.com/a.m4a');
  });

  test('never plays a song whose details arrive after the next request', async () => {
    const app = await createTestApp();
    const resumeCalls = app.musicLibrary.suspendCalls('getSongDetails');
    const staleRequest = app.dispatch(playPreview(LAZY_SONG));
    await app.dispatch(playPreview(createSong('b')));

    resumeCalls();
    await staleRequest;

    expect(app.previewPlayer.getCurrentPreview().songId).toBe('b');
  });

  test('plays nothing when stopped while loading', async () => {
    const app = await createTestApp();

    await Promise.all([app.dispatch(playPreview(LAZY_SONG)), app.dispatch(stopPreview())]);

    expect(app.previewPlayer.getCurrentPreview()).toBeNull();
  });

  test('is unavailable offline', async () => {
    const app = await createTestApp();
    app.networkMonitor.setConnected(false);

    await app.dispatch(playPreview(createSong('a')));

    expect(app.select(selectPreview).status).toBe('unavailable');
  });

  test('plays a local file offline on Android', async () => {
    const app = await createTestApp({ platform: 'android' });
    app.networkMonitor.setConnected(false);

    await app.dispatch(playPreview(createSong('a')));

    expect(app.select(selectPreview).status).toBe('playing');
  });
});

test('togglePreview pauses a playing preview', async () => {
  const app = await createTestApp();
  await app.dispatch(playPreview(LAZY_SONG));

  await app.dispatch(togglePreview(LAZY_SONG));

  expect(app.select(selectPreview).status).toBe('paused');
});

describe('loveSong', () => {
  test('fills the heart before the service answers', async () => {
    const app = await createTestApp();
    app.musicLibrary.suspendCalls('love');

    app.dispatch(loveSong(LAZY_SONG));

    expect(app.select(selectIsLoved, LAZY_SONG)).toBe(true);
  });

  test('reverts the heart when the service fails', async () => {
    const app = await createTestApp();
    app.musicLibrary.setReachable(false);

    await app.dispatch(loveSong(LAZY_SONG));

    expect(app.select(selectIsLoved, LAZY_SONG)).toBe(false);
  });
});
