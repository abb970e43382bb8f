import { times } from 'lodash-es';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { UnlockButton } from '../paywall/UnlockButton';
import { AppText, Icon } from '../ui';
import { StatsCard } from './StatsCard';

// Every outline has uniform shapes, so that none can be mistaken for the user's data.
const OUTLINES = [
  { title: 'Days and weeks', shapeCount: 5, shapeStyleName: 'column' },
  { title: 'Streak calendar', shapeCount: 15, shapeStyleName: 'day' },
  { title: 'Genres', shapeCount: 3, shapeStyleName: 'bar' },
  { title: 'Decades', shapeCount: 3, shapeStyleName: 'bar' },
];

function ChartOutline({ title, shapeCount, shapeStyleName }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.outline, { borderColor: colors.outline }]}>
      <View style={styles.shapes}>
        {times(shapeCount, index => (
          <View
            key={index}
            style={[styles[shapeStyleName], { backgroundColor: colors.accentSoft }]}
          />
        ))}
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        {title}
      </AppText>
    </View>
  );
}

export function LockedStatsCard() {
  return (
    <StatsCard
      title="Detailed stats"
      controls={<Icon name="lock" size={18} color="textSecondary" />}
      testID="stats-locked"
    >
      <AppText color="textSecondary">
        See when you sort and what you keep. Everything so far is included.
      </AppText>
      <View style={styles.outlines}>
        {OUTLINES.map(outline => (
          <ChartOutline key={outline.title} {...outline} />
        ))}
      </View>
      <UnlockButton
        feature="stats"
        variant="primary"
        label="Unlock with Pro"
        testID="stats-unlock"
      />
    </StatsCard>
  );
}

const styles = StyleSheet.create({
  outlines: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.xs },
  outline: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.artwork,
  },
  shapes: { width: 80, flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
  column: { width: 12, height: 46, borderRadius: 4 },
  day: { width: 12, height: 12, borderRadius: radii.full },
  bar: { width: 80, height: 12, borderRadius: radii.full },
});
