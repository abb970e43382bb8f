import { nanoid } from '@reduxjs/toolkit';
import { PROTOCOL_VERSION } from '../../src/domain/remote/parseCommand';

/** Plays the part of voice, the watch or the Mac on the fake `remoteChannel`. */
export function createRemoteSender({ clock, remoteChannel }) {
  const createCommand = (type, fields) => ({
    version: PROTOCOL_VERSION,
    commandId: nanoid(),
    type,
    issuedAt: clock.getCurrentTime(),
    ...fields,
  });

  const listReplies = deliveryId =>
    remoteChannel
      .getReplies()
      .filter(reply => reply.deliveryId === deliveryId)
      .map(reply => JSON.parse(reply.replyJson));

  /** Delivers `commands` together, and returns `{ command, listReplies, getReply }` for each. */
  function deliverCommands(origin, commands) {
    return remoteChannel.deliverCommands(origin, commands).map((deliveryId, index) => ({
      command: commands[index],
      listReplies: () => listReplies(deliveryId),
      getReply: () => listReplies(deliveryId).at(-1),
    }));
  }

  return {
    createCommand,
    deliverCommands,
    sendCommand: (origin, type, fields) =>
      deliverCommands(origin, [createCommand(type, fields)])[0],
  };
}
