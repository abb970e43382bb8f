import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useUndo } from '../../hooks/useUndo';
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
import { triggerHaptic } from '../../store/settings/settingsThunks';
import { useSnackbar } from '../ui';
import { formatCopyCount, formatLossWarning } from './copyLabels';

const listSongIds = copies => copies.map(copy => copy.song.id);

function createActions({ store: { dispatch, getState }, runSingleTap, runUndo, showSnackbar }) {
  function offerUndo(message, onUndo) {
    dispatch(stopPreview());
    dispatch(triggerHaptic('success'));
    showSnackbar({ message, actionLabel: 'Undo', onAction: onUndo });
  }

  function reportResolution(resolution, warning = '') {
    const sortedOutCount = resolution.sortedOutSongIds.length;
    if (sortedOutCount > 0) {
      const message = `${formatCopyCount(sortedOutCount)} sorted out. ${warning}`.trim();
      offerUndo(message, () => runUndo(undoResolution(resolution)));
    } else if (resolution.status === 'outdated') {
      showSnackbar({ message: 'These copies have changed, so nothing was sorted out.' });
    }
  }

  async function keepOne(copies, keepSongId) {
    const otherCopies = copies.filter(copy => copy.song.id !== keepSongId);
    const warning = formatLossWarning({
      copyCount: otherCopies.length,
      lovedCount: otherCopies.filter(copy => copy.song.loved).length,
      inPlaylistCount: otherCopies.filter(copy => copy.playlistCount > 0).length,
    });
    const songIds = listSongIds(copies);
    reportResolution(await dispatch(resolveGroup({ songIds, keepSongId })), warning);
  }

  function keepAll(copies) {
    const songIds = listSongIds(copies);
    if (dispatch(addKeptGroup(songIds))) {
      offerUndo('Kept. We won’t ask about these again.', () => dispatch(removeKeptGroup(songIds)));
    }
  }

  function showKeptGroups() {
    const keptGroups = selectKeptGroups(getState());
    if (dispatch(saveKeptGroups([]))) {
      offerUndo('They’re back in the list.', () => dispatch(saveKeptGroups(keptGroups)));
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
  const runSingleTap = useDoubleTapGuard();
  const runUndo = useUndo();
  const { showSnackbar } = useSnackbar();
  return useMemo(
    () => createActions({ store, runSingleTap, runUndo, showSnackbar }),
    [store, runSingleTap, runUndo, showSnackbar],
  );
}
