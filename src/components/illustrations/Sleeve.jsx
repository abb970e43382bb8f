import Svg, { Path, Rect, Text } from 'react-native-svg';
import { fonts, sleevePalettes } from '../../theme';
import { SLEEVE_PATTERNS } from './sleevePatterns';

const INITIAL_FONT_SIZE = 19;
const INITIAL_BASELINE_OFFSET = 6.7;

/** Fills its parent with a geometric record sleeve, cropping like `resizeMode="cover"`. */
export function Sleeve({ pattern, palette, initial }) {
  const { layers, initial: initialLayout } = SLEEVE_PATTERNS[pattern];
  const colors = sleevePalettes[palette];

  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
      <Rect width={100} height={100} fill={colors.base} />
      {layers.map(([colorKey, path], index) => (
        <Path key={index} d={path} fill={colors[colorKey]} fillRule="evenodd" />
      ))}
      {initial && (
        <Text
          x={initialLayout.x}
          y={initialLayout.y + INITIAL_BASELINE_OFFSET}
          fill={colors[initialLayout.color]}
          fontFamily={fonts.semibold}
          fontSize={INITIAL_FONT_SIZE}
          textAnchor="middle"
        >
          {initial}
        </Text>
      )}
    </Svg>
  );
}
