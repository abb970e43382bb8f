import { getHours } from 'date-fns';
import { StyleSheet, View } from 'react-native';
import {
  formatCount,
  formatGigabytesWithUnit,
  formatInteger,
} from '../../domain/formatting/formatNumbers';
import { useServices } from '../../hooks/useServices';
import { spacing, useIsLargeText } from '../../theme';
import { AnimatedNumber, AppText } from '../ui';

function getGreeting(hour) {
  if (hour >= 5 && hour < 12) {
    return 'Good morning';
  }
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function HomeGreeting({ songCount, unreviewedCount, freedBytes }) {
  const { clock } = useServices();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.container}>
      <View style={styles.texts}>
        <AppText role="heading" variant="title">
          {getGreeting(getHours(clock.getCurrentTime()))}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          <AppText variant="caption" color="textSecondary" testID="unreviewed-count">
            {formatInteger(unreviewedCount)}
          </AppText>
          {` of ${formatCount(songCount, 'song')} still to sort`}
        </AppText>
      </View>
      <View
        accessible
        aria-label={`${formatGigabytesWithUnit(freedBytes)} freed`}
        style={[styles.counter, isLargeText && styles.wrappedCounter]}
      >
        <AnimatedNumber
          value={freedBytes}
          formatValue={formatGigabytesWithUnit}
          variant="section"
          color="accentStrong"
          testID="storage-counter"
        />
        <AppText variant="label" color="textSecondary">
          Freed
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  texts: { flexShrink: 1, gap: 2 },
  counter: { alignItems: 'flex-end', gap: 2, paddingBottom: 1 },
  wrappedCounter: {
    flexBasis: '100%',
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
  },
});
