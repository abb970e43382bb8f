import { without } from 'lodash-es';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';

// Longer than the fade. Modal's `onDismiss` is not called when its screen unmounts with it.
export const DIALOG_DISMISSAL_MS = 450;

const DialogQueueContext = createContext(null);

/** Shows dialogs one at a time: iOS drops a Modal while another is presented or fading out. */
export function DialogQueue({ children }) {
  const [requests, setRequests] = useState([]);
  const queue = useMemo(() => ({ firstRequest: requests[0], setRequests }), [requests]);
  return <DialogQueueContext value={queue}>{children}</DialogQueueContext>;
}

/** Queues a dialog while `isRequested`, and returns whether it has reached the front. */
export function useIsFirstInDialogQueue(isRequested) {
  const { firstRequest, setRequests } = useContext(DialogQueueContext);
  const request = useMemo(() => (isRequested ? Symbol('dialog') : null), [isRequested]);

  useEffect(() => {
    if (!request) {
      return undefined;
    }
    const removeRequest = () => setRequests(requests => without(requests, request));
    setRequests(requests => [...requests, request]);
    return () => {
      setTimeout(removeRequest, DIALOG_DISMISSAL_MS);
    };
  }, [request, setRequests]);

  return request === firstRequest;
}
