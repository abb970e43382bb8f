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
      title="Tunesift couldn’t start"
      message="Nothing is lost. If your phone has just restarted, unlock it first."
      footer={
        <RetryActions
          label="Try again"
          onRetry={() => dispatch(resumeApp())}
          failureMessage="That didn’t work. Check that your phone has free space, or restart it."
        />
      }
      testID="storage-unavailable"
    />
  );
}
