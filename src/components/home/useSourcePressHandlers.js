import { useNavigation } from '@react-navigation/native';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Show as a list' }];

/** A tap swipes through `source`; a long press lists it. */
export function useSourcePressHandlers(source) {
  const navigation = useNavigation();
  const openList = () => navigation.navigate('SongList', { source });
  return {
    onPress: () => navigation.navigate('Swipe', { source }),
    onLongPress: openList,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: openList,
  };
}
