import { createDecision, getCommittedFields } from '../../src/domain/decisions/decision';
import { createSong } from './createSong';

/** `time` is local. `songFields` override the song's fields, and the rest the decision's. */
export function createCommittedDecision(
  songId,
  { time = '2026-06-15T12:00', songFields, ...fields } = {},
) {
  const createdAt = Date.parse(time);
  const song = createSong(songId, songFields);
  return {
    ...createDecision({
      id: songId,
      song,
      type: 'keep',
      source: 'phone',
      batchId: songId,
      createdAt,
    }),
    ...getCommittedFields(createdAt),
    ...fields,
  };
}
