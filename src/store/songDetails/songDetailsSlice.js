import { createSlice, original } from '@reduxjs/toolkit';
import { createShardedMapDraft, EMPTY_SHARDED_MAP, getValue } from '../../domain/shardedMap';

/** The fields that iOS loads lazily, for the songs that a screen has needed since launch. */
export const songDetailsSlice = createSlice({
  name: 'songDetails',
  initialState: Object.freeze({ byId: EMPTY_SHARDED_MAP }),
  reducers: {
    /** Payload: `[{ id, ...fields }]`, merged into what is known of each song. */
    mergeSongDetails(state, action) {
      const { byId } = original(state);
      const draft = createShardedMapDraft(byId);
      action.payload.forEach(details =>
        draft.setValue(details.id, { ...getValue(byId, details.id), ...details }),
      );
      return Object.freeze({ byId: draft.finish() });
    },
  },
});

export const { mergeSongDetails } = songDetailsSlice.actions;

export const selectSongDetails = (state, songId) => getValue(state.songDetails.byId, songId);

/** Apple Music reports a new favorite late, so a love made in the app outranks a loaded value. */
export function selectIsLoved(state, song) {
  const details = selectSongDetails(state, song.id);
  return Boolean(details?.isLovedInApp || (details?.loved ?? song.loved));
}
