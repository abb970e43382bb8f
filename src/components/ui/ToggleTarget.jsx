import { View } from 'react-native';
import { centeredTouchTarget } from '../../theme';
import { PressableScale } from './PressableScale';

/** Without `onValueChange` the control is decorative, for use inside a row that is the button. */
export function ToggleTarget({ value, onValueChange, label, children, style, ...pressableProps }) {
  if (!onValueChange) {
    return (
      <View aria-hidden style={style}>
        {children}
      </View>
    );
  }
  return (
    <PressableScale
      aria-label={label}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      style={[centeredTouchTarget, style]}
      {...pressableProps}
    >
      {children}
    </PressableScale>
  );
}
