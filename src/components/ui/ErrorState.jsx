import { EmptyState } from './EmptyState';

export function ErrorState({ onRetry, ...emptyStateProps }) {
  return (
    <EmptyState
      illustration="error"
      title="Something went wrong"
      actionLabel={onRetry && 'Try again'}
      onAction={onRetry}
      actionTestID="retry-button"
      {...emptyStateProps}
    />
  );
}
