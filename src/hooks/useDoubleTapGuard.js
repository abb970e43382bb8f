import { useCallback, useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns `runSingleTap(action)`, which ignores calls until shortly after the previous action ended.
 * When a row leaves a list the next one takes its position, and a double tap would hit that unseen.
 */
export function useDoubleTapGuard() {
  const isBlockedRef = useRef(false);
  return useCallback(async action => {
    if (isBlockedRef.current) {
      return;
    }
    isBlockedRef.current = true;
    try {
      await action();
    } finally {
      setTimeout(() => (isBlockedRef.current = false), DOUBLE_TAP_INTERVAL_MS);
    }
  }, []);
}
