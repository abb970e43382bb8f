import { useSelector } from 'react-redux';
import { selectIsPro } from '../../store/entitlement/entitlementSlice';
import { UnlockButton } from '../paywall/UnlockButton';
import { ListGroup, ListItem, StepList } from '../ui';
import { CompanionSection } from './CompanionSection';
import { describeWatchStatus } from './describeStatus';

const PAIRING_STEP = 'Pair your watch with this iPhone in the Watch app';
const INSTALLATION_STEPS = [
  'In the Watch app, install Tunesift from Available Apps',
  'Play a song on this iPhone and open Tunesift on your watch',
];

export function WatchSection({ companionStatus }) {
  const isPro = useSelector(selectIsPro);
  const status = describeWatchStatus(companionStatus, isPro);

  return (
    <CompanionSection
      illustration="watch"
      title="Apple Watch"
      description="Sort out, bookmark or love what’s playing from your wrist."
      status={status}
      testID="watch-section"
    >
      {!isPro && <UnlockButton feature="watch" label="Unlock the watch app" />}
      {status?.tone === 'setup' && (
        <StepList
          steps={[...(companionStatus.isWatchPaired ? [] : [PAIRING_STEP]), ...INSTALLATION_STEPS]}
        />
      )}
      {status?.tone === 'ready' && (
        <ListGroup>
          <ListItem
            accessible
            icon="undo"
            title="Seven seconds to undo"
            subtitle="After that, your choice is committed with no review."
          />
          <ListItem
            accessible
            icon="offline"
            title="Works out of range"
            subtitle="Choices wait on your watch until this iPhone is back."
          />
        </ListGroup>
      )}
    </CompanionSection>
  );
}
