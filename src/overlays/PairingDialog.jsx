import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Banner, useSnackbar } from '../components/ui';
import { selectIsPro } from '../store/entitlement/entitlementSlice';
import { confirmPairing } from '../store/remote/companionThunks';
import { selectPairingRequest, setPairingRequest } from '../store/remote/remoteSlice';
import { Dialog } from './Dialog';

const CONFIRMATION_MESSAGE =
  'It will be able to sort out, keep, bookmark and love songs in your library. Only pair if you’ve just scanned the code on your own Mac.';

/** Returns `{ status, name }` of the latest request, which outlives it while the dialog fades out. */
function useShownRequest(request) {
  const [shownRequest, setShownRequest] = useState({});
  const name = request?.pairing?.name;
  if (request && (request.status !== shownRequest.status || name !== shownRequest.name)) {
    setShownRequest({ status: request.status, name });
  }
  return shownRequest;
}

export function PairingDialog() {
  const dispatch = useDispatch();
  const { showSnackbar } = useSnackbar();
  const isPro = useSelector(selectIsPro);
  const request = useSelector(selectPairingRequest);
  const { status, name } = useShownRequest(request);
  const closeDialog = () => dispatch(setPairingRequest(null));

  async function pairMac() {
    if (await dispatch(confirmPairing())) {
      showSnackbar({ message: `Paired with ${name}` });
    }
  }

  if (status === 'invalid') {
    return (
      <Dialog
        isVisible={request !== null}
        onClose={closeDialog}
        icon="alert"
        title="That code didn’t work"
        message="Click Tunesift in your Mac’s menu bar and scan the code again."
        actions={[{ label: 'OK', onPress: closeDialog }]}
        testID="invalid-pairing-dialog"
      />
    );
  }
  return (
    <Dialog
      isVisible={request !== null}
      onClose={closeDialog}
      icon="laptop"
      title={`Pair with “${name}”?`}
      message={CONFIRMATION_MESSAGE + (isPro ? '' : ' Sorting from a Mac needs Pro.')}
      actions={[
        {
          label: status === 'failed' ? 'Try again' : 'Pair',
          isLoading: status === 'saving',
          onPress: pairMac,
          testID: 'pair-button',
        },
        {
          label: 'Cancel',
          disabled: status === 'saving',
          onPress: closeDialog,
          testID: 'cancel-pairing-button',
        },
      ]}
      testID="pairing-dialog"
    >
      {status === 'failed' && (
        <Banner
          tone="warning"
          message="Tunesift couldn’t save the pairing."
          testID="pairing-error"
        />
      )}
    </Dialog>
  );
}
