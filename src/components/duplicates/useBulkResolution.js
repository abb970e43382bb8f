import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { prepareBulkResolution } from '../../store/duplicates/resolveDuplicates';

/** Plans a bulk resolution, holds it for confirmation, and then passes it to `applyPlan`. */
export function useBulkResolution(applyPlan) {
  const dispatch = useDispatch();
  const [plan, setPlan] = useState(null);
  // idle, busy or confirming
  const [status, setStatus] = useState('idle');

  return {
    plan,
    status,
    async requestConfirmation() {
      setStatus('busy');
      setPlan(await dispatch(prepareBulkResolution()));
      setStatus('confirming');
    },
    async confirmPlan() {
      // The dialog takes taps while it fades out.
      if (status === 'confirming') {
        setStatus('busy');
        await applyPlan(plan);
        setStatus('idle');
      }
    },
    cancelPlan: () => setStatus('idle'),
  };
}
