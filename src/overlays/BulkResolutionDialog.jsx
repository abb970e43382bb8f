import { formatCopyCount, formatLossWarning } from '../components/duplicates/copyLabels';
import { Banner } from '../components/ui';
import { formatCount, formatSize } from '../domain/formatting/formatNumbers';
import { Dialog } from './Dialog';

function PlanNotes({ plan }) {
  const copyCount = plan.pairs.length;
  const lossWarning = formatLossWarning({ ...plan, copyCount });
  const skippedGroups = formatCount(plan.skippedGroupCount, 'group stays', 'groups stay');
  return (
    <>
      {Boolean(lossWarning) && (
        <Banner
          tone="warning"
          message={copyCount === 1 ? lossWarning : `Of these, ${lossWarning}`}
        />
      )}
      {plan.uncheckedCount > 0 && (
        <Banner message="We haven’t been able to check every copy’s quality, or whether you love it." />
      )}
      {plan.skippedGroupCount > 0 && (
        <Banner message={`${skippedGroups} in the list, because you kept another copy earlier.`} />
      )}
    </>
  );
}

function getDialogProps(plan, { onConfirm, onClose }) {
  if (plan.groupCount === 0) {
    return {
      title: 'These need your choice',
      message: 'In each of these groups you kept another copy earlier, so we’ve left them to you.',
      actions: [{ label: 'OK', onPress: onClose }],
    };
  }
  const copies = formatCopyCount(plan.pairs.length);
  return {
    title: `Keep the best in ${formatCount(plan.groupCount, 'group')}?`,
    message: `This sorts out ${copies}, about ${formatSize(plan.sizeBytes)}. Other versions aren’t touched, and you review everything first.`,
    actions: [
      { label: `Sort out ${copies}`, onPress: onConfirm, testID: 'confirm-bulk-button' },
      { label: 'Cancel', onPress: onClose, testID: 'cancel-bulk-button' },
    ],
    children: <PlanNotes plan={plan} />,
  };
}

/** Confirms `plan`, a result of `planBulkResolution`. */
export function BulkResolutionDialog({ isVisible, plan, onConfirm, onClose }) {
  return (
    <Dialog
      isVisible={isVisible}
      onClose={onClose}
      testID="bulk-resolve-dialog"
      {...getDialogProps(plan, { onConfirm, onClose })}
    />
  );
}
