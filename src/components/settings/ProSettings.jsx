import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectCapabilities } from '../../store/app/appSelectors';
import { selectEntitlement } from '../../store/entitlement/entitlementSlice';
import { restorePurchases } from '../../store/purchase/purchaseThunks';
import { spacing } from '../../theme';
import { Illustration } from '../illustrations';
import { describeEntitlement } from '../paywall/describeEntitlement';
import { describeOutcome } from '../paywall/paywallContent';
import { useManageSubscription } from '../paywall/useManageSubscription';
import { AppText, Card, Icon, ListGroup, ListItem, Spinner, useSnackbar } from '../ui';

export function ProCard() {
  const navigation = useNavigation();
  const entitlement = useSelector(selectEntitlement);

  return (
    <Card
      tone="accent"
      onPress={() => navigation.navigate('Paywall', {})}
      style={styles.card}
      testID="pro-card"
    >
      <Illustration name="pro" size={88} isAnimated={false} />
      <View style={styles.texts}>
        <AppText variant="block">{entitlement.isPro ? 'You have Pro' : 'Get Tunesift Pro'}</AppText>
        <AppText variant="caption" color="onAccentSoft">
          {entitlement.isPro
            ? describeEntitlement(entitlement)
            : 'Unlimited sorting, duplicates and detailed stats'}
        </AppText>
      </View>
      <Icon name="chevronRight" size={16} color="onAccentSoft" />
    </Card>
  );
}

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

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
});
