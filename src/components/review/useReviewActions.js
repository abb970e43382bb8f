import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDispatch } from 'react-redux';
import { DECISION_LABELS, getTitleLabel } from '../../domain/formatting/songLabels';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { commitDecisions, retryFailedDecisions } from '../../store/commit/commitDecisions';
import { changeDecisionType, undoDecisions } from '../../store/decisions/editDecisions';
import { restoreDecision } from '../../store/decisions/restoreDecision';
import { useSnackbar } from '../ui';

export function useReviewActions() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showSnackbar, hideSnackbar } = useSnackbar();
  const runSingleTap = useDoubleTapGuard();

  return useMemo(() => {
    function startCommit(thunk) {
      // An earlier snackbar may offer an Undo that the commit makes impossible.
      hideSnackbar();
      dispatch(thunk);
      navigation.replace('CommitResult');
    }

    async function undoWithRedo(decision) {
      if (await dispatch(undoDecisions({ songIds: [decision.songId] }))) {
        showSnackbar({
          message: `Removed “${getTitleLabel(decision.songSnapshot)}” from Review`,
          actionLabel: 'Put back',
          onAction: () => dispatch(restoreDecision(decision)),
        });
      }
    }

    return {
      commitAll: () => startCommit(commitDecisions()),
      retryFailed: () => startCommit(retryFailedDecisions()),
      undoDecision: decision => runSingleTap(() => undoWithRedo(decision)),
      changeDecision({ songId }, type) {
        const { status } = dispatch(changeDecisionType(songId, type));
        if (status === 'limitReached') {
          navigation.navigate('Paywall', { feature: 'dailyLimit' });
        } else if (status === 'locked') {
          showSnackbar({ message: 'That song is already on its way to the playlist.' });
        } else if (status === 'recorded') {
          AccessibilityInfo.announceForAccessibility(`Changed to ${DECISION_LABELS[type]}`);
        }
      },
    };
  }, [dispatch, hideSnackbar, navigation, runSingleTap, showSnackbar]);
}
