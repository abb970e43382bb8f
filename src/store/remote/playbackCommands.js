import { isExpired } from '../../domain/remote/commandTiming';
import { createRemoteSong } from '../../domain/remote/parseCommand';
import { getReplyTitle } from '../../domain/remote/replies';
import { selectDecision } from '../decisions/decisionSelectors';
import { togglePreview } from '../preview/previewThunks';
import { selectIsLoved } from '../songDetails/songDetailsSlice';
import { loadSongDetails, loveSong } from '../songDetails/songDetailsThunks';
import { checkEntitlement, handleServiceError } from './commandAccess';
import { saveRemoteRecord, settleWithOutcome } from './remoteRecordThunks';
import { findCurrentSong, resolveSong } from './resolveSong';

function resolveSongIfEntitled(command) {
  return async dispatch =>
    (await dispatch(checkEntitlement(command.origin)))
      ? dispatch(resolveSong(command))
      : { refusal: 'proRequired' };
}

/** Resolves to the fields of the reply to a `nowPlaying` command. */
export function describeNowPlaying(command) {
  return async (dispatch, getState) => {
    const { song, isPlaying, refusal } = await dispatch(resolveSongIfEntitled(command));
    if (refusal) {
      return { outcome: refusal, title: getReplyTitle(command.song) };
    }
    if (song.inLibrary) {
      // The watch's next poll brings `loved`; the Mac asks only once per song.
      const loading = dispatch(loadSongDetails([song.id]));
      await (command.origin === 'desktop' && loading);
    }
    const nowPlaying = {
      song: createRemoteSong(song),
      isPlaying,
      inLibrary: song.inLibrary,
      loved: selectIsLoved(getState(), song),
      decision: selectDecision(getState(), song.id)?.type ?? null,
    };
    return { outcome: 'done', nowPlaying };
  };
}

export function handleLove(command) {
  return async dispatch => {
    const { song, refusal } = await dispatch(resolveSongIfEntitled(command));
    if (refusal) {
      dispatch(settleWithOutcome(command, refusal));
      return;
    }
    const errorCode = await dispatch(loveSong(song));
    const failure = errorCode === 'not_in_library' ? 'notInLibrary' : 'loveFailed';
    dispatch(settleWithOutcome(command, errorCode === null ? 'done' : failure, song));
  };
}

export function handleTogglePlayback(command) {
  return async (dispatch, getState, { clock, musicLibrary }) => {
    if (!(await dispatch(checkEntitlement(command.origin)))) {
      dispatch(settleWithOutcome(command, 'proRequired'));
      return;
    }
    // Saved before the toggle, so that a kill cannot make it run twice.
    dispatch(settleWithOutcome(command, 'expired'));
    dispatch(saveRemoteRecord());
    if (isExpired(command, clock.getCurrentTime())) {
      return;
    }
    try {
      const current = await dispatch(findCurrentSong(command.origin));
      await (current?.isPreview
        ? dispatch(togglePreview(current.song))
        : musicLibrary.togglePlayback());
      dispatch(settleWithOutcome(command, 'done'));
    } catch (error) {
      dispatch(settleWithOutcome(command, dispatch(handleServiceError(error))));
    }
  };
}
