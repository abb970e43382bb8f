import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { getSourceTitle } from '../../domain/formatting/getSourceTitle';
import { selectLibrary } from '../../store/library/librarySelectors';
import { radii, spacing } from '../../theme';
import { Button, EmptyState, ErrorState, Screen, ScreenHeader, Skeleton } from '../ui';

const ACTION_AREA_HEIGHT = 155;

function NothingToSort({ source }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="allSorted"
      title="Nothing to sort here"
      message="Pick another month, playlist or filter."
      actionLabel="Back to Home"
      onAction={() => navigation.popTo('Tabs', { screen: 'Home' })}
      testID="nothing-to-sort"
    >
      {source && (
        <Button
          variant="text"
          label="Show as a list"
          onPress={() => navigation.replace('SongList', { source })}
        />
      )}
    </EmptyState>
  );
}

/** The Swipe screen without cards. `status` is `loading`, `saveFailed` or `empty`. */
export function SwipePlaceholder({ source, status, onRetry }) {
  const navigation = useNavigation();
  const title = useSelector(state => source && getSourceTitle(selectLibrary(state), source));

  return (
    <Screen>
      <ScreenHeader onBack={navigation.goBack} title={title} />
      {status === 'loading' ? (
        <Skeleton height="auto" radius={radii.swipeCard} style={styles.card} />
      ) : (
        <ScrollView contentContainerStyle={styles.content}>
          {status === 'saveFailed' ? (
            <ErrorState title="Couldn’t start sorting" onRetry={onRetry} />
          ) : (
            <NothingToSort source={source} />
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    marginTop: spacing.lg,
    marginHorizontal: spacing.screen,
    marginBottom: ACTION_AREA_HEIGHT,
  },
  content: { flexGrow: 1 },
});
