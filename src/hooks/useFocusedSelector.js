import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { useSelector } from 'react-redux';

/**
 * Like `useSelector`, but holds its last value while another screen is on top. Screens stay mounted
 * beneath Swipe, and must not recompute on every swipe.
 */
export function useFocusedSelector(selectValue) {
  const isFocused = useIsFocused();
  const lastResultRef = useRef(null);
  const value = useSelector(state =>
    isFocused || !lastResultRef.current ? selectValue(state) : lastResultRef.current.value,
  );
  lastResultRef.current = { value };
  return value;
}
