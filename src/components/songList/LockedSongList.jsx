import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../ui';

const MESSAGES_BY_SOURCE_KEY = {
  neverPlayed: 'See every song that you added and never pressed play on.',
  forgotten: 'See the songs that you have not played in a long time.',
  random: 'Go through your whole library in a fresh order each time.',
};

/** Stands in for a smart filter's list, as when Pro lapses while it is open. */
export function LockedSongList({ source, title }) {
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        illustration="pro"
        title={`${title} is part of Pro`}
        message={MESSAGES_BY_SOURCE_KEY[source.key]}
        actionLabel="See Pro"
        onAction={() => navigation.navigate('Paywall', { feature: source.key })}
        actionTestID="see-pro-button"
        testID="song-list-locked"
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
