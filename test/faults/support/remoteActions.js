import fc from 'fast-check';
import { pick } from 'lodash-es';
import { selectSongById } from '../../../src/store/library/librarySelectors';
import { undoPendingRemote } from '../../../src/store/remote/decisionCommands';
import { CATALOG_ONLY_KEY, COPY_KEY_PAIRS } from './createDevice';
import { anyDecisionType, songIndex } from './parameters';

const PROTOCOL_FIELDS = ['version', 'commandId', 'type', 'issuedAt', 'song', 'targetCommandId'];
const SONG_FIELDS = ['id', 'catalogId', 'title', 'artist', 'album', 'durationMs'];

const songKey = fc.oneof(
  { arbitrary: songIndex.map(index => `s${index}`), weight: 9 },
  { arbitrary: fc.constant(CATALOG_ONLY_KEY), weight: 1 },
);

/** `fields.keys` lists the songs that a decision command may apply to. */
function createCommand({ commandById, device }, fields) {
  const commandId = `command-${commandById.size}`;
  const command = { version: 1, commandId, issuedAt: device.clock.getCurrentTime(), ...fields };
  commandById.set(commandId, command);
  return command;
}

function deliverCommand({ device }, command) {
  device.remoteChannel.deliverCommands(command.origin, [pick(command, PROTOCOL_FIELDS)]);
}

const listDecisionCommands = ({ commandById }) =>
  Array.from(commandById.values()).filter(command => command.keys);

/** Returns nothing for a deleted song, or for one whose id from a resync the app has yet to list. */
function findSong(simulation, key) {
  const song = simulation.songByKey.get(key);
  const isListed = song && simulation.select(selectSongById, song.id);
  return isListed || !simulation.hasResynced ? song : undefined;
}

function sortOutByVoice(simulation, { key }) {
  const song = findSong(simulation, key);
  if (song) {
    simulation.device.musicLibrary.setCurrentSong(song.id);
    // A voice command means whichever song is playing when it is handled.
    listDecisionCommands(simulation)
      .filter(command => command.origin === 'voice')
      .forEach(command => command.keys.push(key));
    const fields = { origin: 'voice', type: 'sortOut', keys: [key] };
    deliverCommand(simulation, createCommand(simulation, fields));
  }
}

function createCompanionCommand(simulation, { origin, key, type }) {
  const song = findSong(simulation, key);
  if (!song || simulation.platform !== 'ios') {
    return null;
  }
  const fields = { origin, type, song: pick(song, SONG_FIELDS), keys: [key] };
  if (origin === 'desktop') {
    // The Mac names no id, so its command matches the other copy once this one is deleted.
    fields.song.id = null;
    fields.keys = COPY_KEY_PAIRS.find(pair => pair.includes(key)) ?? [key];
  }
  return createCommand(simulation, { ...fields, keys: type === 'love' ? null : fields.keys });
}

function tapOnWatch(simulation, { key, type }) {
  const command = createCompanionCommand(simulation, { origin: 'watch', key, type });
  if (command) {
    deliverCommand(simulation, command);
  }
}

/** The command stays in the Mac's outbox until `sendAgain`. */
function tapOnMac(simulation, { key, type }) {
  createCompanionCommand(simulation, { origin: 'desktop', key, type });
}

/** Sends one of the latest commands, which the phone may have handled already. */
function sendAgain(simulation, { age }) {
  const command = Array.from(simulation.commandById.values()).at(-1 - age);
  if (command && !simulation.hasResynced) {
    deliverCommand(simulation, command);
  }
}

function undoOnCompanion(simulation) {
  const target = listDecisionCommands(simulation).findLast(({ origin }) => origin !== 'voice');
  if (target) {
    const fields = { origin: target.origin, type: 'undo', targetCommandId: target.commandId };
    deliverCommand(simulation, createCommand(simulation, fields));
  }
}

/** Undo in the phone's own countdown. It holds unless it could not be saved. */
function undoOnPhone(simulation) {
  const { appProcess, commandById, store } = simulation;
  const { failedWriteCount } = appProcess;
  const commandId = store.getState().remote.pendingRemotes.at(-1)?.commandId;
  if (commandId && store.getState().app.startupStatus === 'ready') {
    store.dispatch(undoPendingRemote(commandId));
    const isSaved = appProcess.isAlive && appProcess.failedWriteCount === failedWriteCount;
    commandById.get(commandId).isUndone ||= isSaved;
  }
}

const companionParameters = {
  key: songKey,
  type: fc.oneof(
    { arbitrary: anyDecisionType, weight: 6 },
    { arbitrary: fc.constant('love'), weight: 1 },
  ),
};

export const REMOTE_ACTIONS = {
  sortOutByVoice: { weight: 4, run: sortOutByVoice, parameters: { key: songKey } },
  tapOnWatch: { weight: 5, run: tapOnWatch, parameters: companionParameters },
  tapOnMac: { weight: 3, run: tapOnMac, parameters: companionParameters },
  sendAgain: { weight: 4, run: sendAgain, parameters: { age: fc.nat(2) } },
  undoOnCompanion: { weight: 2, run: undoOnCompanion },
  undoOnPhone: { weight: 1, run: undoOnPhone },
};
