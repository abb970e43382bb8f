import { selectLibrary } from '../../../src/store/library/librarySelectors';
import { selectCurrentSong } from '../../../src/store/swipeSession/swipeSessionSelectors';
import { getSongKey } from './createDevice';
import { observeState } from './observeState';
import { pickItem } from './parameters';

export const getKey = song => getSongKey(song.id);

export const listDecidedSongs = simulation =>
  Object.values(observeState(simulation.getState()).decisions);

/** Leaves out a song whose decision is under its other id, in the middle of a resync. */
export function listSongs(simulation) {
  const { decisions } = observeState(simulation.getState());
  const { songs } = simulation.select(selectLibrary);
  return songs.filter(song => (decisions[getKey(song)]?.songId ?? song.id) === song.id);
}

export function findCard(simulation) {
  const song = simulation.select(selectCurrentSong);
  return listSongs(simulation).includes(song) ? song : null;
}

/** `applyRule(model, context, result)` returns the expected model, or one for each write. */
export function performAction(simulation, thunk, applyRule = model => model) {
  const context = simulation.getContext();
  return simulation.performUserAction(thunk, result =>
    [applyRule(simulation.model, context, result)].flat(),
  );
}

/** Makes an action on one song among those whose decision passes `isIncluded`. */
export function withDecidedSong(isIncluded, run) {
  return (simulation, parameters) => {
    const { decisions } = simulation.model;
    const songs = listSongs(simulation).filter(
      song => decisions[getKey(song)] && isIncluded(decisions[getKey(song)]),
    );
    if (songs.length > 0) {
      run(simulation, pickItem(songs, parameters.index), parameters);
    }
  };
}
