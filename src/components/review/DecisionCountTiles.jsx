import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { StatTile } from '../ui';

const DECISION_TYPES = ['sortOut', 'keep', 'bookmark'];

/** `counts` and `labels` are keyed by decision type. */
export function DecisionCountTiles({ counts, labels, variant }) {
  return (
    <View style={styles.row}>
      {DECISION_TYPES.map(type => (
        <StatTile
          key={type}
          variant={variant}
          value={counts[type]}
          label={labels[type]}
          color={type}
          style={styles.tile}
          testID={`${type}-count`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1 },
});
