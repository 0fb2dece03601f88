import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';

export function ErrorState({
  icon = 'cloud-alert-outline',
  title,
  message,
  onRetry,
}) {
  return (
    <EmptyState icon={icon} tone="warning" title={title} message={message}>
      <Button
        label="Try again"
        icon="refresh"
        variant="secondary"
        onPress={onRetry}
      />
    </EmptyState>
  );
}
