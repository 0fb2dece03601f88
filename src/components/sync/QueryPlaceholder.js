import { ErrorBanner } from '../ui/ErrorBanner.js';
import { Skeleton } from '../ui/Skeleton.js';

/** Takes the place of a card whose query has no data yet. subject names that data. */
export function QueryPlaceholder({ subject, isLoading, error, reload }) {
  if (error) {
    return (
      <ErrorBanner
        title={`Couldn’t load ${subject}`}
        error={error}
        onRetry={reload}
      />
    );
  }
  return isLoading ? <Skeleton rowCount={3} /> : null;
}
