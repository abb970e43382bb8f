import { useDispatch, useSelector } from 'react-redux';
import { RetryActions } from '../components/onboarding/RetryActions';
import { StageLayout } from '../components/onboarding/StageLayout';
import { StepList } from '../components/ui';
import { selectStartupStatus } from '../store/app/appSelectors';
import { resumeApp } from '../store/app/appThunks';

export function StorageErrorScreen() {
  const dispatch = useDispatch();
  const startupStatus = useSelector(selectStartupStatus);

  if (startupStatus === 'newerSchema') {
    return (
      <StageLayout
        illustration="sync"
        title="Time for an update"
        message="Your data was saved by a newer version of Tunesift, so this one has left it untouched."
        testID="newer-data"
      >
        <StepList
          steps={['Find Tunesift in your app store', 'Tap Update', 'Carry on where you left off']}
        />
      </StageLayout>
    );
  }
  return (
    <StageLayout
      illustration="privacy"
      title="Your data is locked"
      message="After a restart, it stays protected until you unlock your phone. Nothing is lost."
      footer={
        <RetryActions
          label="Try again"
          onRetry={() => dispatch(resumeApp())}
          failureMessage="Still no luck. Check that your phone has free space, or restart it."
        />
      }
      testID="storage-unavailable"
    />
  );
}
