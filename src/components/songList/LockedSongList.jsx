import { ScrollView, StyleSheet } from 'react-native';
import { ProLockedState } from '../paywall/ProLockedState';

const MESSAGES_BY_SOURCE_KEY = {
  neverPlayed: 'See every song that you added and never pressed play on.',
  forgotten: 'See the songs that you have not played in a long time.',
  random: 'Go through your whole library in a fresh order each time.',
};

/** Stands in for a smart filter's list, as when Pro lapses while it is open. */
export function LockedSongList({ source, title }) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ProLockedState
        feature={source.key}
        title={`${title} is part of Pro`}
        message={MESSAGES_BY_SOURCE_KEY[source.key]}
        actionTestID="see-pro-button"
        testID="song-list-locked"
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
