import { attempt, isError, truncate } from 'lodash-es';

const LINK_PATTERN = /^tunesift:\/\/pair\/?(?:\?([^#]*))?(?:#.*)?$/i;
const ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const KEY_PATTERN = /^[0-9a-f]{64}$/i;
const MAX_NAME_LENGTH = 60;

export const isPairingLink = url => LINK_PATTERN.test(url);

/** Returns `{ id, name, key }`, or null when `url` is not a well-formed pairing link. */
export function parsePairingLink(url) {
  // React Native's URLSearchParams throws on a malformed escape.
  const parameters = attempt(() => new URLSearchParams(LINK_PATTERN.exec(url)?.[1] ?? ''));
  if (isError(parameters)) {
    return null;
  }
  const [id, name, key] = ['id', 'name', 'key'].map(field => parameters.get(field) ?? '');
  if (!ID_PATTERN.test(id) || !KEY_PATTERN.test(key)) {
    return null;
  }
  const singleLineName = name.replace(/\s+/g, ' ').trim() || 'Mac';
  return { id, name: truncate(singleLineName, { length: MAX_NAME_LENGTH, omission: '…' }), key };
}
