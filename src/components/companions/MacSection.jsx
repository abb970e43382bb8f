import { useSelector } from 'react-redux';
import { selectIsPro } from '../../store/entitlement/entitlementSlice';
import { UnlockButton } from '../paywall/UnlockButton';
import { Button, ListGroup, ListItem, StepList } from '../ui';
import { CompanionSection } from './CompanionSection';
import { describeMacStatus } from './describeStatus';

const PAIRING_STEPS = [
  'Open Tunesift on your Mac and click its menu bar icon',
  'Scan the code with this iPhone’s Camera app',
  'Confirm here and allow Local Network access',
];

const PAIRED_FOOTER =
  'Choices wait on your Mac until Tunesift is open here, on the same network. To add a Mac, scan its code with the Camera app.';

/** Paired Macs stay listed without Pro, so that their keys can always be revoked. */
export function MacSection({ companionStatus, onUnpair }) {
  const isPro = useSelector(selectIsPro);
  const status = describeMacStatus(companionStatus, isPro);
  const devices = companionStatus?.pairedDevices ?? [];

  return (
    <CompanionSection
      illustration="mac"
      title="Mac"
      description="Keep or sort out from the menu bar while you work."
      status={status}
      testID="mac-section"
    >
      {!isPro && <UnlockButton feature="mac" label="Unlock the Mac app" />}
      {status?.tone === 'setup' && <StepList steps={PAIRING_STEPS} />}
      {devices.length > 0 && (
        <ListGroup footer={isPro && PAIRED_FOOTER}>
          {devices.map(device => (
            <ListItem
              key={device.id}
              icon="laptop"
              title={device.name}
              subtitle={device.isConnected ? 'Connected' : 'Not connected'}
              trailing={
                <Button
                  variant="text"
                  size="small"
                  label="Unpair"
                  aria-label={`Unpair ${device.name}`}
                  onPress={() => onUnpair(device)}
                  testID="unpair-button"
                />
              }
            />
          ))}
        </ListGroup>
      )}
    </CompanionSection>
  );
}
