import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { selectKeptGroups } from '../../store/duplicates/duplicateSelectors';
import {
  addKeptGroup,
  removeKeptGroup,
  saveKeptGroups,
} from '../../store/duplicates/keptGroupThunks';
import {
  applyBulkResolution,
  resolveGroup,
  undoResolution,
} from '../../store/duplicates/resolveDuplicates';
import { stopPreview } from '../../store/preview/previewThunks';
import { useSnackbar } from '../ui';
import { formatCopyCount, formatLossWarning } from './copyLabels';

// The next group moves to where the resolved one was, so a double tap would resolve it unseen.
const DOUBLE_TAP_INTERVAL_MS = 400;

const listSongIds = copies => copies.map(copy => copy.song.id);

function createDoubleTapGuard() {
  let isBlocked = false;
  return async action => {
    if (isBlocked) {
      return;
    }
    isBlocked = true;
    try {
      await action();
    } finally {
      setTimeout(() => (isBlocked = false), DOUBLE_TAP_INTERVAL_MS);
    }
  };
}

function createActions({ store: { dispatch, getState }, haptics, showSnackbar }) {
  const runSingleTap = createDoubleTapGuard();

  function offerUndo(message, undoAction) {
    dispatch(stopPreview());
    haptics.triggerFeedback('success');
    showSnackbar({ message, actionLabel: 'Undo', onAction: () => dispatch(undoAction) });
  }

  function reportResolution(resolution, warning = '') {
    const sortedOutCount = resolution.sortedOutSongIds.length;
    if (sortedOutCount > 0) {
      const message = `${formatCopyCount(sortedOutCount)} sorted out. ${warning}`.trim();
      offerUndo(message, undoResolution(resolution));
    } else if (resolution.status === 'outdated') {
      showSnackbar({ message: 'These copies have changed, so nothing was sorted out.' });
    }
  }

  async function keepOne(copies, keepSongId) {
    const otherCopies = copies.filter(copy => copy.song.id !== keepSongId);
    const warning = formatLossWarning({
      lovedCount: otherCopies.filter(copy => copy.song.loved).length,
      inPlaylistCount: otherCopies.filter(copy => copy.playlistCount > 0).length,
    });
    const songIds = listSongIds(copies);
    reportResolution(await dispatch(resolveGroup({ songIds, keepSongId })), warning);
  }

  function keepAll(copies) {
    const songIds = listSongIds(copies);
    if (dispatch(addKeptGroup(songIds))) {
      offerUndo('Kept. We won’t ask about these again.', removeKeptGroup(songIds));
    }
  }

  function showKeptGroups() {
    const keptGroups = selectKeptGroups(getState());
    if (dispatch(saveKeptGroups([]))) {
      offerUndo('They’re back in the list.', saveKeptGroups(keptGroups));
    }
  }

  return {
    keepOne: (copies, keepSongId) => runSingleTap(() => keepOne(copies, keepSongId)),
    keepAll: copies => runSingleTap(() => keepAll(copies)),
    keepBestCopies: async plan => reportResolution(await dispatch(applyBulkResolution(plan))),
    showKeptGroups,
  };
}

/** The screen's actions, each with its feedback and Undo. Their identities are stable. */
export function useResolutionActions() {
  const store = useStore();
  const { haptics } = useServices();
  const { showSnackbar } = useSnackbar();
  return useMemo(
    () => createActions({ store, haptics, showSnackbar }),
    [store, haptics, showSnackbar],
  );
}
