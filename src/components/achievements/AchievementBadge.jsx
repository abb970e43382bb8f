import Svg, { Path } from 'react-native-svg';
import { sleevePalettes, useTheme } from '../../theme';
import { BADGE_DESIGNS, BADGE_GRID_SIZE, FRAME_PATHS_BY_METRIC } from './badgeDesigns';

function getLockedPalette(colors) {
  return {
    base: colors.background,
    primary: colors.outline,
    secondary: colors.border,
    highlight: colors.outline,
  };
}

export function AchievementBadge({ achievement, size, isLocked = false }) {
  const { colors } = useTheme();
  const design = BADGE_DESIGNS[achievement.key];
  const palette = isLocked ? getLockedPalette(colors) : sleevePalettes[design.palette];

  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${BADGE_GRID_SIZE} ${BADGE_GRID_SIZE}`}
      aria-hidden
    >
      <Path
        d={FRAME_PATHS_BY_METRIC[achievement.metric]}
        fill={palette.base}
        stroke={isLocked ? colors.border : palette.secondary}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      {design.layers.map(({ d, color, strokeWidth }) => (
        <Path
          key={d}
          d={d}
          fill={strokeWidth ? 'none' : palette[color]}
          stroke={strokeWidth ? palette[color] : 'none'}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
