import { createRemoteSender } from '../../dev/fakes/createRemoteSender';
import { createRemoteSong } from '../../src/domain/remote/parseCommand';
import { yieldToEventLoop } from '../../src/domain/timeSlicing';
import { selectActionsUsedToday } from '../../src/store/usage/usageSelectors';
import { createSong } from './createSong';
import { createTestApp } from './createTestApp';

const MAX_EVENT_LOOP_TURNS = 200;

export const CATALOG_ONLY_SONG = createSong('x', { inLibrary: false });

export const createWatchSong = (songId, fields) => createRemoteSong(createSong(songId, fields));
export const createMacSong = (songId, fields) => ({ ...createWatchSong(songId, fields), id: null });

/** For tests that suspend a call, during which the store never becomes idle. */
export async function waitUntil(isMet) {
  for (let turnCount = 0; !isMet(); turnCount += 1) {
    if (turnCount === MAX_EVENT_LOOP_TURNS) {
      throw new Error(`waitUntil timed out: turnCount=${turnCount}`);
    }
    await yieldToEventLoop();
  }
}

function addRemoteMethods(app) {
  const sender = createRemoteSender(app.services);

  async function deliverCommands(origin, commands) {
    const deliveries = sender.deliverCommands(origin, commands);
    await app.waitUntilIdle();
    return deliveries;
  }

  const sendCommand = async (origin, type, fields) =>
    (await deliverCommands(origin, [sender.createCommand(type, fields)]))[0];

  /** A command that its sender held through the undo window, so that it applies on arrival. */
  const createLateCommand = (type, song, ageMs = 7000) =>
    sender.createCommand(type, { song, issuedAt: app.clock.getCurrentTime() - ageMs });

  return {
    ...app,
    sender,
    deliverCommands,
    sendCommand,
    createLateCommand,
    sendLateCommand: async (origin, type, song, ageMs) =>
      (await deliverCommands(origin, [createLateCommand(type, song, ageMs)]))[0],
    tapWatch: (type, songId) => sendCommand('watch', type, { song: createWatchSong(songId) }),
    undoOnWatch: ({ command }) =>
      sendCommand('watch', 'undo', { targetCommandId: command.commandId }),
    sortOutByVoice(songId) {
      app.musicLibrary.setCurrentSong(songId);
      return sendCommand('voice', 'sortOut');
    },
    getPlaylistSongIds: () => app.musicLibrary.getPlaylistSongIdsByName('Sorted Out'),
    getActionsUsed: () => app.select(selectActionsUsedToday),
    restartApp: async () => addRemoteMethods(await app.restartApp()),
  };
}

/** A Pro app with the library songs a to c and the catalog-only song x. */
export async function createRemoteTestApp(options) {
  const songs = [...['a', 'b', 'c'].map(id => createSong(id)), CATALOG_ONLY_SONG];
  return addRemoteMethods(await createTestApp({ songs, isPro: true, ...options }));
}
