import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;

export function useIsNarrowWidth() {
  return useWindowDimensions().width < NARROW_WIDTH;
}
