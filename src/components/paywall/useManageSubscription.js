import { useDispatch, useSelector } from 'react-redux';
import { getProviderNames } from '../../domain/providers';
import { selectCapabilities } from '../../store/app/appSelectors';
import { manageSubscription } from '../../store/purchase/purchaseThunks';
import { useSnackbar } from '../ui';

export function useManageSubscription() {
  const dispatch = useDispatch();
  const { showSnackbar } = useSnackbar();
  const { storeName } = getProviderNames(useSelector(selectCapabilities));

  return async function openSubscriptionPage() {
    if (!(await dispatch(manageSubscription()))) {
      showSnackbar({ message: `Couldn’t open ${storeName}. Try again.` });
    }
  };
}
