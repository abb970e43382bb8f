import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { DECISION_LABELS } from '../../domain/formatting/songLabels';
import { selectDecision } from '../../store/decisions/decisionSelectors';
import { selectUndoableStep } from '../../store/swipeSession/swipeSessionSelectors';
import { spacing } from '../../theme';
import { DECISION_STYLES } from '../song/decisionStyles';
import { SwipeActionButton } from './SwipeActionButton';

/** `song` is missing for the moment between the last card and Review. */
export function SwipeActions({ song, dragRatio, actions }) {
  const canUndo = useSelector(state => selectUndoableStep(state) !== null);
  const isBookmarked = useSelector(
    state => song !== undefined && selectDecision(state, song.id)?.type === 'bookmark',
  );

  const getDecisionProps = type => ({
    type,
    dragRatio,
    label: DECISION_LABELS[type],
    icon: DECISION_STYLES[type].icon,
    disabled: !song,
    onPress: () => actions.decideSong(song, type),
  });

  return (
    <View style={styles.row}>
      <SwipeActionButton
        label="Undo"
        icon="undo"
        disabled={!canUndo}
        onPress={actions.undoStep}
        testID="undo-button"
      />
      <SwipeActionButton {...getDecisionProps('sortOut')} testID="sort-out-button" />
      <SwipeActionButton
        label="Bookmark"
        aria-label={isBookmarked ? 'Remove bookmark' : 'Bookmark'}
        icon={isBookmarked ? 'bookmarkFilled' : 'bookmark'}
        color={isBookmarked ? 'bookmark' : undefined}
        disabled={!song}
        onPress={actions.toggleBookmark}
        testID="bookmark-button"
      />
      <SwipeActionButton {...getDecisionProps('keep')} testID="keep-button" />
      <SwipeActionButton
        label={isBookmarked ? 'Next' : 'Skip'}
        icon="chevronRight"
        disabled={!song}
        onPress={actions.skipSong}
        testID="skip-button"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingHorizontal: spacing.xs,
  },
});
