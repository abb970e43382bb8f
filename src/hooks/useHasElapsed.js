import { useEffect, useState } from 'react';

/** Returns whether `delayMs` has elapsed since the component mounted. */
export function useHasElapsed(delayMs) {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs]);
  return hasElapsed;
}
