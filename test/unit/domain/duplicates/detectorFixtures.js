import { findDuplicateGroups } from '../../../../src/domain/duplicates/findDuplicateGroups';

export function createSong(id, fields) {
  return {
    id,
    title: 'Night Road',
    artist: 'The Lanterns',
    album: `Album ${id}`,
    durationMs: 200000,
    ...fields,
  };
}

/** Resolves to `identical`, `alternate` or `distinct` for two songs with the given fields. */
export async function classifyPair(leftFields, rightFields) {
  const songs = [createSong('a', leftFields), createSong('b', rightFields)];
  const [group] = await findDuplicateGroups(songs);
  return group?.matchKind ?? 'distinct';
}
