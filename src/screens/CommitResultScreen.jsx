import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { CommitProgress } from '../components/commit/CommitProgress';
import { CommitSummary } from '../components/commit/CommitSummary';
import { BottomBar, Button, Screen, ScreenHeader } from '../components/ui';
import { formatCount } from '../domain/formatting/formatNumbers';
import { selectCommitResult } from '../store/commit/commitSelectors';
import { selectCurrentSong } from '../store/swipeSession/swipeSessionSelectors';
import { selectRemainingActionCount } from '../store/usage/usageSelectors';
import { spacing } from '../theme';

const selectCanKeepSorting = state =>
  selectCurrentSong(state) !== null && selectRemainingActionCount(state) > 0;

function FollowUpButton({ navigation, result: { isSaved, failedCount } }) {
  const canKeepSorting = useSelector(selectCanKeepSorting);
  if (!isSaved || failedCount > 0) {
    return (
      <Button
        variant="text"
        label={isSaved ? `Review ${formatCount(failedCount, 'failed song')}` : 'Back to Review'}
        onPress={() => navigation.replace('Review')}
        testID="review-failed-button"
      />
    );
  }
  return (
    canKeepSorting && (
      <Button
        variant="text"
        label="Keep sorting"
        onPress={() => navigation.popTo('Swipe')}
        testID="keep-sorting-button"
      />
    )
  );
}

export function CommitResultScreen({ navigation }) {
  const result = useSelector(selectCommitResult);
  const openHome = () => navigation.popTo('Tabs', { screen: 'Home' });

  return (
    <Screen>
      <ScreenHeader backIcon="close" onBack={openHome} />
      <ScrollView contentContainerStyle={styles.content}>
        {result ? <CommitSummary result={result} /> : <CommitProgress />}
      </ScrollView>
      {result && (
        <BottomBar style={styles.footer}>
          <Button label="Done" onPress={openHome} testID="done-button" />
          <FollowUpButton navigation={navigation} result={result} />
        </BottomBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  footer: { gap: spacing.xs, paddingTop: spacing.sm, paddingHorizontal: spacing.screen },
});
