import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Banner, Button } from '../ui';

/** A successful `onRetry` replaces the screen, so `failureMessage` shows whenever it has finished. */
export function RetryActions({ label, onRetry, failureMessage }) {
  const { runAction, isRunning, hasFinished } = useAsyncAction(onRetry);
  return (
    <>
      {hasFinished && <Banner tone="warning" message={failureMessage} testID="retry-notice" />}
      <Button label={label} isLoading={isRunning} onPress={runAction} testID="retry-button" />
    </>
  );
}
