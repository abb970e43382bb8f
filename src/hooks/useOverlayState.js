import { useCallback, useState } from 'react';

/** `value` outlives `isVisible`, so that a sheet or dialog keeps its content while it closes. */
export function useOverlayState(initialValue = null) {
  const [value, setValue] = useState(initialValue);
  const [isVisible, setIsVisible] = useState(false);
  const openOverlay = useCallback(nextValue => {
    setValue(nextValue);
    setIsVisible(true);
  }, []);
  const closeOverlay = useCallback(() => setIsVisible(false), []);
  return { value, isVisible, openOverlay, closeOverlay };
}
