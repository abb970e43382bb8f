import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { AppText } from '../ui';

export function ChartLegend({ series }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {series.map(({ name, label, color }) => (
        <View key={name} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 9, height: 9, borderRadius: radii.full },
});
