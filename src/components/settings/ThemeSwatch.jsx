import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { palettes, radii } from '../../theme';

const WIDTH = 60;
const HEIGHT = 76;

/** Draws the Swipe screen in miniature, from `offsetX` to its right edge. */
function Miniature({ colors, offsetX = 0, style }) {
  return (
    <View style={[style, { backgroundColor: colors.background }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${offsetX} 0 ${WIDTH - offsetX} ${HEIGHT}`}
        preserveAspectRatio="xMinYMid meet"
      >
        <Rect x={11} y={8} width={38} height={48} rx={6} fill={colors.surface} />
        <Rect x={15} y={12} width={30} height={28} rx={4} fill={colors.accent} />
        <Circle cx={30} cy={26} r={8} fill={colors.surface} />
        <Circle cx={30} cy={26} r={2} fill={colors.accent} />
        <Rect x={15} y={44} width={24} height={3} rx={1.5} fill={colors.textPrimary} />
        <Rect x={15} y={49} width={17} height={2} rx={1} fill={colors.borderStrong} />
        <Circle cx={21} cy={65} r={4.5} fill={colors.sortOut} />
        <Circle cx={39} cy={65} r={4.5} fill={colors.keep} />
      </Svg>
    </View>
  );
}

/** The `system` swatch is half light and half dark. */
export function ThemeSwatch({ themeName }) {
  const isSystem = themeName === 'system';
  return (
    <View aria-hidden style={styles.swatch}>
      <Miniature
        colors={palettes[isSystem ? 'light' : themeName]}
        style={StyleSheet.absoluteFill}
      />
      {isSystem && (
        <Miniature colors={palettes.dark} offsetX={WIDTH / 2} style={styles.rightHalf} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { aspectRatio: WIDTH / HEIGHT, borderRadius: radii.artwork - 4, overflow: 'hidden' },
  rightHalf: { position: 'absolute', top: 0, right: 0, bottom: 0, left: '50%' },
});
