import { millisecondsInDay } from 'date-fns/constants';
import { createRemoteSender } from '../../../dev/fakes/createRemoteSender';
import { listOpenSteps } from '../../../src/domain/swipeProgress';
import { commitDecisions } from '../../../src/store/commit/commitDecisions';
import { undoDecisions } from '../../../src/store/decisions/editDecisions';
import { addKeptGroup } from '../../../src/store/duplicates/keptGroupThunks';
import { saveLaunchSummary } from '../../../src/store/home/launchSummary';
import { refreshLibrary } from '../../../src/store/library/refreshLibrary';
import { clearLocalData } from '../../../src/store/persistence/clearLocalData';
import { saveChange } from '../../../src/store/persistence/persistenceThunks';
import { updateSettings } from '../../../src/store/settings/settingsThunks';
import { startSwipeSession } from '../../../src/store/swipeSession/startSwipeSession';
import { decideCard, skipCard, undoLastStep } from '../../../src/store/swipeSession/swipeThunks';
import { createWatchSong } from '../../support/createRemoteTestApp';
import { createSong, createSongs } from '../../support/createSong';
import { createTestApp, MARCH_SOURCE } from '../../support/createTestApp';

export function readItems({ keyValueStorage }) {
  return Object.fromEntries(
    keyValueStorage.listKeys().map(key => [key, keyValueStorage.getItem(key)]),
  );
}

async function commitFirstDay(app, songs) {
  app.dispatch(updateSettings({ themeName: 'rose', forgottenMonths: 6 }));
  app.dispatch(addKeptGroup(['s11', 's12']));
  app.decideSongs(['s0', 's1', 'copy'], 'sortOut');
  app.decideSongs(['s2', 's13'], 'keep');
  app.decideSongs(['s3'], 'bookmark');
  app.musicLibrary.setRefusedSongIds(['s1']);
  await app.dispatch(commitDecisions());
  app.musicLibrary.removeSongs(['copy']);
  await app.dispatch(refreshLibrary());
  app.musicLibrary.setCurrentSong(songs.at(-1).id);
  createRemoteSender(app.services).sendCommand('voice', 'sortOut');
  await app.waitUntilIdle();
}

async function swipeSecondDay(app) {
  app.networkMonitor.setConnected(false);
  app.decideSongs(['s4', 's5'], 'sortOut');
  await app.dispatch(commitDecisions());
  await app.dispatch(undoDecisions({ songIds: ['s5'] }));
  app.decideSongs(['s3'], 'keep');
  await app.dispatch(startSwipeSession({ source: MARCH_SOURCE }));
  app.dispatch(skipCard());
  app.dispatch(decideCard('s6', 'sortOut'));
  // The form in which a compaction restates the steps.
  const { decisions, swipeSession } = app.store.getState();
  const { session, progress } = swipeSession;
  const allSteps = listOpenSteps(progress, decisions);
  const swipeMove = {
    swipeSessionId: session.id,
    position: progress.position,
    isPinned: false,
    allSteps,
  };
  app.dispatch(saveChange({ swipeMove }));
  app.dispatch(decideCard('s7', 'keep'));
  app.dispatch(undoLastStep());
  createRemoteSender(app.services).sendCommand('watch', 'keep', { song: createWatchSong('s8') });
  await app.waitUntilIdle();
}

/**
 * Uses the app for two days, so that storage holds every kind of key, change and record. s0 is in
 * the playlist, s1 has failed, s4 is queued, s5 was undone after its confirmation, s6 is unconfirmed
 * and s8 has a countdown. Resolves to the device as `{ currentTime, songs, playlists, items }`.
 */
export async function createUsedDevice() {
  const songs = [
    ...createSongs(13),
    createSong('s13', {
      title: '夜の港 “Live”\n',
      catalogId: null,
      fileSizeBytes: null,
      dateAddedAt: Date.UTC(2025, 0, 15),
    }),
    createSong('x', { inLibrary: false }),
  ];
  const app = await createTestApp({
    songs: [createSong('s9', { id: 'copy' }), ...songs],
    playlists: [{ id: 'mix', name: 'Mix', songIds: ['s2', 's9', 'x'] }],
    isPro: true,
  });
  await app.dispatch(clearLocalData());
  await app.waitUntilIdle();
  app.keyValueStorage.setItem('unreadable/0/record/settings', '{"sett');
  await commitFirstDay(app, songs);
  await app.advanceTime(millisecondsInDay);
  await swipeSecondDay(app);
  app.dispatch(saveLaunchSummary());
  const playlists = app.musicLibrary.getPlaylists();
  return { currentTime: app.clock.getCurrentTime(), songs, playlists, items: readItems(app) };
}

/** Launches offline on a copy of `device`, so that the launch itself writes to no playlist. */
export function launchOnDevice({ items, ...device }, beforeStart) {
  return createTestApp({
    ...device,
    isPro: true,
    beforeStart(services) {
      Object.entries(items).forEach(([key, text]) => services.keyValueStorage.setItem(key, text));
      services.networkMonitor.setConnected(false);
      beforeStart?.(services);
    },
  });
}
