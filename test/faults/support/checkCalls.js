import { assertRule } from './checkTransitions';
import { getSongKey } from './createDevice';

const APPLIED_STATUSES = ['done', 'queued', 'bookmarked_instead'];

function checkPlaylistWrite(simulation, [playlistId, songIds]) {
  const isUserPlaylist = simulation.userPlaylists.some(({ id }) => id === playlistId);
  assertRule(!isUserPlaylist, `User's playlist was written: playlistId=${playlistId}`);
  songIds.map(getSongKey).forEach(key => {
    const { type, stage } = simulation.model.decisions[key] ?? {};
    assertRule(
      type === 'sortOut' && stage === 'writing',
      `Undone or unconfirmed decision was written: key=${key}, type=${type}, stage=${stage}`,
    );
  });
}

function checkPlaylistCreation(simulation, [name]) {
  assertRule(
    !simulation.listAppPlaylists().some(playlist => playlist.name === name) ||
      simulation.hasRenamedPlaylist,
    `Playlist was created twice: name=${name}`,
  );
}

function checkReply(simulation, [, replyJson]) {
  const { commandId, status } = JSON.parse(replyJson);
  const command = simulation.commandById.get(commandId);
  if (command.type === 'undo' && status === 'undone') {
    const target = simulation.commandById.get(command.targetCommandId);
    assertRule(!target.isApplied, `Applied command was reported as undone: commandId=${commandId}`);
    target.isUndone = true;
  } else if (command.keys && APPLIED_STATUSES.includes(status)) {
    assertRule(command.isApplied, `Acknowledged command was not applied: commandId=${commandId}`);
  }
}

const CHECK_BY_METHOD_NAME = {
  addToPlaylist: checkPlaylistWrite,
  createPlaylist: checkPlaylistCreation,
  sendReply: checkReply,
};

/** Checks a service call at the moment that it takes effect. */
export function checkCall(simulation, methodName, parameters) {
  CHECK_BY_METHOD_NAME[methodName]?.(simulation, parameters);
}
