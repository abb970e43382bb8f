import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDispatch } from 'react-redux';
import { DECISION_LABELS, getTitleLabel } from '../../domain/formatting/songLabels';
import { commitDecisions, retryFailedDecisions } from '../../store/commit/commitDecisions';
import { changeDecisionType, undoDecisions } from '../../store/decisions/editDecisions';
import { useSnackbar } from '../ui';

export function useReviewActions() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showSnackbar } = useSnackbar();

  return useMemo(() => {
    function startCommit(thunk) {
      dispatch(thunk);
      navigation.replace('CommitResult');
    }

    return {
      commitAll: () => startCommit(commitDecisions()),
      retryFailed: () => startCommit(retryFailedDecisions()),
      async undoDecision({ songId, songSnapshot }) {
        if (await dispatch(undoDecisions({ songIds: [songId] }))) {
          AccessibilityInfo.announceForAccessibility(`Undone: ${getTitleLabel(songSnapshot)}`);
        }
      },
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
  }, [dispatch, navigation, showSnackbar]);
}
