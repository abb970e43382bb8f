import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'react-redux';
import { DECIDED_LABELS, getArtistLabel, getTitleLabel } from '../../domain/formatting/songLabels';
import { selectDecision } from '../../store/decisions/decisionSelectors';
import { triggerHaptic } from '../../store/settings/settingsThunks';
import { selectCurrentSong } from '../../store/swipeSession/swipeSessionSelectors';
import {
  decideCard,
  shuffleRemainingCards,
  skipCard,
  toggleCardBookmark,
  undoLastStep,
} from '../../store/swipeSession/swipeThunks';

/** Returns the Swipe screen's handlers, with their haptics and screen-reader announcements. */
export function useSwipeActions() {
  const store = useStore();
  const navigation = useNavigation();
  const [undoneStep, setUndoneStep] = useState(null);

  const actions = useMemo(() => {
    const { dispatch, getState } = store;

    function isCurrentSongBookmarked() {
      return selectDecision(getState(), selectCurrentSong(getState())?.id)?.type === 'bookmark';
    }

    function announceOutcome(outcome) {
      const song = selectCurrentSong(getState());
      const cardText = song ? `${getTitleLabel(song)} by ${getArtistLabel(song)}` : 'No songs left';
      AccessibilityInfo.announceForAccessibility(`${outcome}. ${cardText}.`);
    }

    return {
      /** Returns whether the decision was recorded. */
      decideSong(song, type) {
        const { status } = dispatch(decideCard(song.id, type));
        if (status === 'limitReached') {
          dispatch(triggerHaptic('warning'));
          navigation.navigate('Paywall', { feature: 'dailyLimit' });
        } else if (status === 'recorded') {
          dispatch(triggerHaptic('impact'));
          announceOutcome(DECIDED_LABELS[type]);
        }
        return status === 'recorded';
      },
      skipSong() {
        if (dispatch(skipCard())) {
          announceOutcome('Skipped');
        }
      },
      toggleBookmark() {
        dispatch(triggerHaptic('selection'));
        const wasBookmarked = isCurrentSongBookmarked();
        dispatch(toggleCardBookmark());
        if (isCurrentSongBookmarked() !== wasBookmarked) {
          AccessibilityInfo.announceForAccessibility(
            wasBookmarked ? 'Bookmark removed' : 'Bookmarked',
          );
        }
      },
      undoStep() {
        const step = dispatch(undoLastStep());
        setUndoneStep(step);
        if (step) {
          announceOutcome('Undone');
        }
      },
      async shuffleSongs() {
        dispatch(triggerHaptic('selection'));
        setUndoneStep(null);
        await dispatch(shuffleRemainingCards());
        announceOutcome('Shuffled');
      },
    };
  }, [navigation, store]);

  return { actions, undoneStep };
}
