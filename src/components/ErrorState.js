import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';

export function ErrorState({ title, message, isRetrying, onRetry }) {
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="warning"
      title={title}
      message={message}
    >
      <Button
        label="Try again"
        icon="refresh"
        variant="secondary"
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
