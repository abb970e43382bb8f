import { replaceSongIds } from '../../domain/library/songIdChanges';
import { selectConfirmation } from './commitSelectors';
import { setConfirmedSongIds } from './commitSlice';

/** Keeps the commit result on its songs when their ids change. */
export function moveConfirmationToNewIds({ newIdByOldId }) {
  return async (dispatch, getState) => {
    const getSongIds = () => selectConfirmation(getState())?.sortOutSongIds;
    const songIds = getSongIds();
    if (!songIds || newIdByOldId.countEntries() === 0) {
      return;
    }
    const newSongIds = await replaceSongIds(songIds, newIdByOldId);
    if (getSongIds() === songIds) {
      dispatch(setConfirmedSongIds(newSongIds));
    }
  };
}
