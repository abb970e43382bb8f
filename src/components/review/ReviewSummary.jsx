import { mapValues } from 'lodash-es';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { DECISION_LABELS } from '../../domain/formatting/songLabels';
import { selectUnconfirmedCount } from '../../store/decisions/decisionSelectors';
import { selectSourceUnreviewedCount } from '../../store/library/librarySelectors';
import { spacing } from '../../theme';
import { ScreenTitle } from '../ui';
import { CommitQueueBanner } from './CommitQueueBanner';
import { DecisionCountTiles } from './DecisionCountTiles';
import { MonthCelebration } from './MonthCelebration';

/** The top of Review. `finishedSource` is set when the user arrives from the last card. */
export function ReviewSummary({ sections, finishedSource }) {
  const hasUnconfirmed = useSelector(state => selectUnconfirmedCount(state) > 0);
  const isMonthFinished = useSelector(
    state =>
      finishedSource?.type === 'month' && selectSourceUnreviewedCount(state, finishedSource) === 0,
  );

  return (
    <View style={styles.container}>
      <ScreenTitle
        title="Review"
        subtitle={hasUnconfirmed && 'Nothing changes until you commit.'}
      />
      <CommitQueueBanner />
      {isMonthFinished && <MonthCelebration source={finishedSource} />}
      {!isMonthFinished && hasUnconfirmed && sections && (
        <DecisionCountTiles
          counts={mapValues(sections, section => section.decisions.length)}
          labels={DECISION_LABELS}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, paddingHorizontal: spacing.screen },
});
