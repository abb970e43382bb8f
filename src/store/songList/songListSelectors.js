import { createSelector } from '@reduxjs/toolkit';
import { requiresPro } from '../../domain/library/songSources';
import { selectToday } from '../app/appSelectors';
import { selectIsPro } from '../entitlement/entitlementSlice';
import { selectLibrary, selectReviewIndex } from '../library/librarySelectors';

export const selectIsSourceLocked = (state, source) => requiresPro(source) && !selectIsPro(state);

const selectListInputs = createSelector(
  [
    selectLibrary,
    state => selectReviewIndex(state).statuses,
    state => selectReviewIndex(state).forgottenBefore,
    selectToday,
  ],
  (library, statuses, forgottenBefore, today) => ({ library, statuses, forgottenBefore, today }),
);

/** Returns the state that a list of `source` is built from, or null when `source` needs Pro. */
export const selectSongListContext = (state, source) =>
  selectIsSourceLocked(state, source) ? null : selectListInputs(state);
