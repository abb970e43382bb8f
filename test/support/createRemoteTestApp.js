import { createRemoteSender } from '../../dev/fakes/createRemoteSender';
import { REMOTE_UNDO_WINDOW_MS } from '../../src/domain/remote/commandTiming';
import { createRemoteSong } from '../../src/domain/remote/parseCommand';
import { selectActionsUsedToday } from '../../src/store/usage/usageSelectors';
import { createSong } from './createSong';
import { createTestApp } from './createTestApp';

const CATALOG_ONLY_SONG = createSong('x', { inLibrary: false });

export const createWatchSong = (songId, fields) => createRemoteSong(createSong(songId, fields));
export const createMacSong = (songId, fields) => ({ ...createWatchSong(songId, fields), id: null });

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
  const createLateCommand = (type, song, ageMs = REMOTE_UNDO_WINDOW_MS) =>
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
    getActionsUsed: () => app.select(selectActionsUsedToday),
    restartApp: async () => addRemoteMethods(await app.restartApp()),
  };
}

/** A Pro app with the library songs a to c and the catalog-only song x. */
export async function createRemoteTestApp(options) {
  const songs = [...['a', 'b', 'c'].map(id => createSong(id)), CATALOG_ONLY_SONG];
  return addRemoteMethods(await createTestApp({ songs, isPro: true, ...options }));
}
