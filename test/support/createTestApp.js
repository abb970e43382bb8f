import { createFakeServices, dropSubscriptions } from '../../dev/fakes/createFakeServices';
import { startApp, waitForBackgroundTasks } from '../../src/store/app/appThunks';
import { createAppStore } from '../../src/store/createAppStore';
import { selectDecision } from '../../src/store/decisions/decisionSelectors';
import { recordDecisions } from '../../src/store/decisions/recordDecisions';
import { selectSongById } from '../../src/store/library/librarySelectors';
import { refreshLibrary } from '../../src/store/library/refreshLibrary';
import { createSong } from './createSong';

export const MARCH_SOURCE = { type: 'month', key: '2026-03' };

async function launchApp(services) {
  const store = createAppStore(services);
  const select = (selector, ...args) => selector(store.getState(), ...args);
  const waitUntilIdle = () => store.dispatch(waitForBackgroundTasks());
  await store.dispatch(startApp());
  await waitUntilIdle();
  return {
    ...services,
    services,
    store,
    dispatch: store.dispatch,
    select,
    waitUntilIdle,
    getDecision: songId => select(selectDecision, songId),
    getPlaylistSongIds: () => services.musicLibrary.getPlaylistSongIdsByName('Sorted Out'),
    replaceSongsAndRefresh(songs) {
      services.musicLibrary.setSongs(songs);
      return store.dispatch(refreshLibrary());
    },
    decideSongs(songIds, type, options) {
      const songs = songIds.map(songId => select(selectSongById, songId));
      return store.dispatch(recordDecisions({ songs, type, source: 'batch', ...options }));
    },
    async advanceTime(durationMs) {
      services.clock.advanceTime(durationMs);
      await waitUntilIdle();
    },
    /** Simulates a kill, and resolves to a new app on the same device. */
    restartApp() {
      dropSubscriptions(services);
      return launchApp(services);
    },
  };
}

/** Starts the real store over fakes. The default library is the songs a to e; the date 2026-06-15. */
export async function createTestApp({
  songs = ['a', 'b', 'c', 'd', 'e'].map(id => createSong(id)),
  isPro = false,
  sortOutSongIds = [],
  beforeStart,
  ...serviceOptions
} = {}) {
  const services = createFakeServices({ songs, ...serviceOptions });
  services.billing.setEntitlement({ isPro });
  beforeStart?.(services);
  const app = await launchApp(services);
  if (sortOutSongIds.length > 0) {
    app.decideSongs(sortOutSongIds, 'sortOut');
  }
  return app;
}
