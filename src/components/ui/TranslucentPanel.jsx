import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../theme';

export function TranslucentPanel({ radius = radii.full, style, ...viewProps }) {
  const { colors } = useTheme();
  const panelStyle = {
    borderRadius: radius,
    borderColor: colors.panelRim,
    backgroundColor: colors.panel,
    boxShadow: `0 6px 20px -6px ${colors.shadow}`,
  };
  return <View style={[styles.panel, panelStyle, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  panel: { borderWidth: 1 },
});
