import { useRef, useState } from 'react';

/** Wraps the async function `action`. `runAction` ignores calls made while one is in progress. */
export function useAsyncAction(action) {
  const [status, setStatus] = useState('idle');
  // Two taps can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function runAction(...parameters) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setStatus('running');
    try {
      await action(...parameters);
    } finally {
      isRunningRef.current = false;
      setStatus('finished');
    }
  }

  return { runAction, isRunning: status === 'running', hasFinished: status === 'finished' };
}
