import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../theme';
import { Icon } from './Icon';
import { ToggleTarget } from './ToggleTarget';

export function Checkbox({ value, ...toggleProps }) {
  const { colors } = useTheme();
  const circleColors = value
    ? { backgroundColor: colors.accentStrong, borderColor: colors.accentStrong }
    : { borderColor: colors.borderStrong };

  return (
    <ToggleTarget role="checkbox" value={value} {...toggleProps}>
      <View style={[styles.circle, circleColors]}>
        {value && <Icon name="check" size={14} color="onAccent" strokeWidth={2.8} />}
      </View>
    </ToggleTarget>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 23,
    height: 23,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.full,
  },
});
