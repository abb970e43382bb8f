import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';

const MIN_TILE_WIDTH = 84;

/** Gives its tiles equal widths, and wraps them when large text needs the room. */
export function StatTileRow({ children }) {
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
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
