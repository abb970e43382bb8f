import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 700;

export function useIsCompactHeight() {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}
