import Svg, { Path } from 'react-native-svg';
import { useColor } from '../../theme';
import { ICON_PATHS } from './iconPaths';

export function Icon({ name, size = 22, color = 'textPrimary', strokeWidth = 1.7, style, testID }) {
  const strokeColor = useColor(color);
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={style} testID={testID} aria-hidden>
      <Path
        d={ICON_PATHS[name]}
        fill={name.endsWith('Filled') ? strokeColor : 'none'}
        stroke={strokeColor}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
