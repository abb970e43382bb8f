/* global TextEncoder */
import { attempt, isNil, isPlainObject, isString } from 'lodash-es';

export const PROTOCOL_VERSION = 1;
export const MAX_PAYLOAD_BYTES = 16384;
const MAX_COMMAND_ID_LENGTH = 64;

const isCommandId = value =>
  isString(value) && value.length > 0 && value.length <= MAX_COMMAND_ID_LENGTH;

function isSong(song) {
  return (
    isPlainObject(song) &&
    [song.title, song.artist, song.album].every(isString) &&
    [song.id, song.catalogId].every(value => isNil(value) || isString(value)) &&
    (isNil(song.durationMs) || (Number.isSafeInteger(song.durationMs) && song.durationMs >= 0))
  );
}

function hasRequiredFields({ type, song, targetCommandId }, origin) {
  switch (type) {
    case 'nowPlaying':
    case 'togglePlayback':
      return true;
    case 'sortOut':
      return origin === 'voice' || !isNil(song);
    case 'keep':
    case 'bookmark':
    case 'love':
      return !isNil(song);
    case 'undo':
      return isCommandId(targetCommandId);
    default:
      return false;
  }
}

function isCommand(fields, origin) {
  return (
    isPlainObject(fields) &&
    fields.version === PROTOCOL_VERSION &&
    isCommandId(fields.commandId) &&
    Number.isSafeInteger(fields.issuedAt) &&
    fields.issuedAt > 0 &&
    (isNil(fields.song) || isSong(fields.song)) &&
    hasRequiredFields(fields, origin)
  );
}

/** Reduces `song` to the fields that the protocol carries. */
export function createRemoteSong({ id, catalogId, title, artist, album, durationMs }) {
  return {
    id: id || null,
    catalogId: catalogId || null,
    title,
    artist,
    album,
    durationMs: durationMs ?? null,
  };
}

/**
 * Returns the command in a delivery, with its `deliveryId` and `origin`. A payload that breaks the
 * protocol gives the type `invalid`, and keeps a readable `commandId` so that its sender can drop it.
 */
export function parseCommand({ deliveryId, origin, payload }) {
  const fields = attempt(JSON.parse, payload);
  const commandId = isCommandId(fields?.commandId) ? fields.commandId : null;
  if (!isCommand(fields, origin) || new TextEncoder().encode(payload).length > MAX_PAYLOAD_BYTES) {
    return { deliveryId, origin, commandId, type: 'invalid' };
  }
  return {
    deliveryId,
    origin,
    commandId,
    type: fields.type,
    issuedAt: fields.issuedAt,
    song: fields.song ? createRemoteSong(fields.song) : null,
    targetCommandId: fields.targetCommandId ?? null,
  };
}
