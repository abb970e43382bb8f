import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { illustrationColors, useTheme } from '../../theme';
import { Layer, useCanvasScale } from './Layer';

function useColorResolver() {
  const { colors } = useTheme();
  return color => illustrationColors[color] ?? colors[color] ?? color;
}

/** A rounded rectangle, or a circle or capsule when `radius` is omitted. */
export function Box({ color, radius = 999, hasShadow = false, children, ...layerProps }) {
  const scale = useCanvasScale();
  const resolveColor = useColorResolver();
  const shapeStyle = { borderRadius: radius * scale, backgroundColor: resolveColor(color) };
  const shadowStyle = {
    boxShadow: `0 ${5 * scale}px ${14 * scale}px ${resolveColor('objectShadow')}`,
  };

  return (
    <Layer {...layerProps} style={[shapeStyle, hasShadow && shadowStyle]}>
      {children && (
        <View style={[styles.content, { borderRadius: radius * scale }]}>{children}</View>
      )}
    </Layer>
  );
}

/** Draws `paths` (Path props) in a coordinate system whose origin is the layer's centre. */
export function Drawing({ paths, width, height = width, ...layerProps }) {
  const resolveColor = useColorResolver();
  return (
    <Layer width={width} height={height} {...layerProps}>
      <Svg width="100%" height="100%" viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
        {paths.map(({ fill = 'none', stroke = 'none', ...pathProps }, index) => (
          <Path
            key={index}
            fill={resolveColor(fill)}
            stroke={resolveColor(stroke)}
            strokeLinecap="round"
            strokeLinejoin="round"
            {...pathProps}
          />
        ))}
      </Svg>
    </Layer>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
