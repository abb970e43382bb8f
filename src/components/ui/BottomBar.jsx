import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { layout } from '../../theme';
import { useScreenBottomPadding } from './Screen';
import { useSnackbar } from './SnackbarProvider';

/**
 * Controls that the snackbar stays above. With `bottom` the bar floats that many points above the
 * window's lower edge; without, it must be the last content of its Screen.
 */
export function BottomBar({ bottom, style, ...viewProps }) {
  const { addClearance } = useSnackbar();
  const isFocused = useIsScreenFocused();
  const screenPadding = useScreenBottomPadding();
  const [height, setHeight] = useState(0);
  const clearance = (bottom ?? screenPadding) + height;

  useEffect(
    () => (isFocused ? addClearance(clearance) : undefined),
    [addClearance, clearance, isFocused],
  );

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[bottom !== undefined && [styles.floating, { bottom }], style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', left: layout.floatingInset, right: layout.floatingInset },
});
