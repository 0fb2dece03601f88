import { getErrorMessage } from '../../domain/errors/errorMessages.js';
import { Banner } from './Banner.js';

/** A failed request, on a screen that has other content to show. */
export function ErrorBanner({ title, error, isRetrying = false, onRetry }) {
  return (
    <Banner
      tone="warning"
      icon="cloud-alert-outline"
      title={title}
      message={getErrorMessage(error)}
      actionLabel={isRetrying ? 'Trying…' : 'Try again'}
      onAction={onRetry}
    />
  );
}
