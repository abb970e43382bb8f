import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { useSnackbar } from '../components/ui';
import { selectLedger } from '../store/decisions/decisionSelectors';

/** Returns `runUndo(undoThunk)`, which shows a message when `undoThunk` changes no decision. */
export function useUndo() {
  const { dispatch, getState } = useStore();
  const { showSnackbar } = useSnackbar();
  return useCallback(
    async undoThunk => {
      const previousLedger = selectLedger(getState());
      const isSaved = await dispatch(undoThunk);
      if (isSaved && selectLedger(getState()) === previousLedger) {
        showSnackbar({ message: 'Nothing to undo. That was already committed or changed.' });
      }
    },
    [dispatch, getState, showSnackbar],
  );
}
