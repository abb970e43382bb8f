import { StyleSheet, View } from 'react-native';
import { radii, useColor } from '../../theme';
import { Icon } from './Icon';

export function IconBadge({
  icon,
  size = 38,
  color = 'onAccentSoft',
  backgroundColor = 'accentSoft',
  style,
}) {
  const circleStyle = { width: size, height: size, backgroundColor: useColor(backgroundColor) };
  return (
    <View style={[styles.badge, circleStyle, style]}>
      <Icon name={icon} size={Math.round(size / 2)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
