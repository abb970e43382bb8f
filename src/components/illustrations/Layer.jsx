import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

export const CANVAS_WIDTH = 240;
export const CANVAS_HEIGHT = 200;

/** Holds `scale` (points per canvas unit) and the looping `progress` shared value. */
export const CanvasContext = createContext(null);

export function useCanvasScale() {
  return useContext(CanvasContext).scale;
}

function AnimatedLayer({ motion, rotation, style, children }) {
  const { scale, progress } = useContext(CanvasContext);
  const { x = 0, y = 0, degrees = 0, growth = 0, turns = 0, cycles = 1, phase = 0 } = motion;

  const animatedStyle = useAnimatedStyle(() => {
    const wave = Math.sin((progress.get() * cycles + phase) * 2 * Math.PI);
    return {
      transform: [
        { translateX: wave * x * scale },
        { translateY: wave * y * scale },
        { rotate: `${rotation + wave * degrees + progress.get() * turns * 360}deg` },
        { scale: 1 + wave * growth },
      ],
    };
  });

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}

/**
 * Positions `children` by their centre, in canvas units from the centre of the parent. In `motion`,
 * `x`, `y`, `degrees` and `growth` are sine amplitudes and `turns` is full rotations per loop.
 */
export function Layer({
  x = 0,
  y = 0,
  width,
  height = width,
  rotation = 0,
  motion,
  style,
  children,
}) {
  const scale = useCanvasScale();
  const layerStyle = [
    styles.layer,
    {
      width: width * scale,
      height: height * scale,
      marginLeft: (x - width / 2) * scale,
      marginTop: (y - height / 2) * scale,
    },
    style,
  ];

  if (motion) {
    return (
      <AnimatedLayer motion={motion} rotation={rotation} style={layerStyle}>
        {children}
      </AnimatedLayer>
    );
  }
  return (
    <View style={[layerStyle, { transform: [{ rotate: `${rotation}deg` }] }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: '50%', top: '50%' },
});
