import { EmptyState } from './EmptyState';

export function ErrorState({ onRetry, retryLabel = 'Try again', ...emptyStateProps }) {
  return (
    <EmptyState
      illustration="error"
      title="Something went wrong"
      actionLabel={onRetry && retryLabel}
      onAction={onRetry}
      actionTestID="retry-button"
      {...emptyStateProps}
    />
  );
}
