import { useDispatch } from 'react-redux';
import { useSnackbar } from '../components/ui';
import { unpairMac } from '../store/remote/companionThunks';
import { Dialog } from './Dialog';

export function UnpairDialog({ device, isVisible, onClose }) {
  const dispatch = useDispatch();
  const { showSnackbar } = useSnackbar();

  async function confirmUnpairing() {
    onClose();
    const isUnpaired = await dispatch(unpairMac(device.id));
    showSnackbar({
      message: isUnpaired ? `Unpaired ${device.name}` : 'Couldn’t unpair. Try again.',
    });
  }

  return (
    <Dialog
      isVisible={isVisible}
      onClose={onClose}
      icon="laptop"
      title={`Unpair “${device.name}”?`}
      message="It won’t be able to reach this iPhone. To pair it again, choose Unpair iPhone on the Mac and scan the new code."
      actions={[
        {
          label: 'Unpair',
          variant: 'destructive',
          onPress: confirmUnpairing,
          testID: 'confirm-unpair-button',
        },
        { label: 'Cancel', onPress: onClose },
      ]}
      testID="unpair-dialog"
    />
  );
}
