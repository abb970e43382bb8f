import { StyleSheet } from 'react-native';
import { VerticalGradient } from './VerticalGradient';

const STOPS_BY_EDGE = {
  top: [
    [0, 1],
    [0.55, 0.96],
    [1, 0],
  ],
  bottom: [
    [0, 0],
    [0.45, 0.96],
    [1, 1],
  ],
};

/** Fades scrolling content into `color` at the parent's top or bottom edge. */
export function EdgeFade({ edge, height, color = 'background', style }) {
  return (
    <VerticalGradient
      color={color}
      stops={STOPS_BY_EDGE[edge]}
      style={[styles.fade, styles[edge], { height }, style]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0 },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
