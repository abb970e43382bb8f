import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../ui';

/** Replaces the content of the Pro `feature` for a free user. */
export function ProLockedState({ feature, ...emptyStateProps }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="pro"
      actionLabel="Unlock with Pro"
      onAction={() => navigation.navigate('Paywall', { feature })}
      {...emptyStateProps}
    />
  );
}
