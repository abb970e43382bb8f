import { useEffect, useState } from 'react';

/**
 * Runs `compute`, a memoized async function, whenever it changes. `value` keeps the previous result
 * until the new one arrives, and is undefined before the first.
 */
export function useAsyncResult(compute) {
  const [result, setResult] = useState({ compute: null, value: undefined });

  useEffect(() => {
    let isCurrent = true;
    compute().then(value => isCurrent && setResult({ compute, value }));
    return () => {
      isCurrent = false;
    };
  }, [compute]);

  return { value: result.value, isPending: result.compute !== compute };
}
