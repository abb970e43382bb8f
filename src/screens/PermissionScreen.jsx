import { useDispatch, useSelector } from 'react-redux';
import { describeAccessProblem } from '../components/onboarding/describeAccessProblem';
import { RetryActions } from '../components/onboarding/RetryActions';
import { StageLayout } from '../components/onboarding/StageLayout';
import { Banner, Button, StepList } from '../components/ui';
import { formatCount } from '../domain/formatting/formatNumbers';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useOpenSettings } from '../hooks/useOpenSettings';
import { selectAccessProblem } from '../store/access/accessSelectors';
import { requestAccess } from '../store/access/requestAccess';
import { selectCapabilities, selectIsLibraryOffline } from '../store/app/appSelectors';
import { selectOpenCount } from '../store/decisions/decisionSelectors';
import { selectHasLibrary } from '../store/library/librarySelectors';
import { synchronizeLibrary } from '../store/library/synchronizeLibrary';

const OFFLINE_MESSAGE = 'You’re offline, so Tunesift couldn’t check.';

function AuthorizationActions({ status }) {
  const dispatch = useDispatch();
  const openSettings = useOpenSettings();
  const { runAction, isRunning } = useAsyncAction(() => dispatch(requestAccess()));
  const canRequest = status !== 'blocked';

  return (
    <>
      {canRequest && (
        <Button
          label="Continue"
          isLoading={isRunning}
          onPress={runAction}
          testID="allow-access-button"
        />
      )}
      {/* iOS shows the switch in Settings only after the first request. */}
      {status !== 'notDetermined' && (
        <Button
          variant={canRequest ? 'text' : 'primary'}
          label="Open Settings"
          onPress={openSettings}
          testID="open-settings-button"
        />
      )}
    </>
  );
}

export function PermissionScreen() {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsLibraryOffline);
  const problem = useSelector(selectAccessProblem);
  const capabilities = useSelector(selectCapabilities);
  const hasLibrary = useSelector(selectHasLibrary);
  const openCount = useSelector(selectOpenCount);
  const { steps, retryFailureMessage, ...heroProps } = describeAccessProblem({
    problem,
    capabilities,
    hasLibrary,
  });

  return (
    <StageLayout
      key={problem}
      {...heroProps}
      footer={
        retryFailureMessage ? (
          <RetryActions
            label="Retry"
            onRetry={() => dispatch(synchronizeLibrary())}
            failureMessage={isOffline ? OFFLINE_MESSAGE : retryFailureMessage}
          />
        ) : (
          <AuthorizationActions status={problem} />
        )
      }
      testID="permission-screen"
    >
      {openCount > 0 && (
        <Banner
          tone="success"
          message={`Your ${formatCount(openCount, 'pending decision is', 'pending decisions are')} kept.`}
          testID="kept-decisions"
        />
      )}
      {steps && <StepList steps={steps} />}
    </StageLayout>
  );
}
