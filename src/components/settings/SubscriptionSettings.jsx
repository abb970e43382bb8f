import { useDispatch, useSelector } from 'react-redux';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectCapabilities } from '../../store/app/appSelectors';
import { selectEntitlement } from '../../store/entitlement/entitlementSlice';
import { restorePurchases } from '../../store/purchase/purchaseThunks';
import { describeOutcome } from '../paywall/describeOutcome';
import { useManageSubscription } from '../paywall/useManageSubscription';
import { Icon, ListGroup, ListItem, Spinner, useSnackbar } from '../ui';

export function SubscriptionSettings() {
  const dispatch = useDispatch();
  const { showSnackbar } = useSnackbar();
  const capabilities = useSelector(selectCapabilities);
  const { isPro } = useSelector(selectEntitlement);
  const openSubscriptionPage = useManageSubscription();
  const restore = useAsyncAction(async () => {
    const outcome = await dispatch(restorePurchases());
    showSnackbar({ message: describeOutcome(outcome, capabilities).message });
  });

  return (
    <ListGroup title="Subscription">
      {isPro && (
        <ListItem
          icon="sparkle"
          title="Manage subscription"
          trailing={<Icon name="externalLink" size={16} color="textSecondary" />}
          onPress={openSubscriptionPage}
          testID="manage-subscription-row"
        />
      )}
      <ListItem
        icon="refresh"
        title="Restore purchases"
        hasChevron={false}
        aria-busy={restore.isRunning}
        trailing={restore.isRunning && <Spinner size={18} label="Restoring" />}
        onPress={restore.runAction}
        testID="restore-row"
      />
    </ListGroup>
  );
}
