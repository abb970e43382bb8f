import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';

/** Gives its tiles equal widths, and wraps them when large text needs the room. */
export function StatTileRow({ minTileWidth = 84, children }) {
  const flexBasis = minTileWidth * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, tile => (
        <View style={[styles.cell, { flexBasis }]}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1 },
});
