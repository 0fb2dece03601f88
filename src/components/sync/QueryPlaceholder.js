import { getErrorMessage } from '../../domain/errors/errorMessages.js';
import { Banner } from '../ui/Banner.js';
import { Skeleton } from '../ui/Skeleton.js';

/** Takes the place of a card whose query has no data yet. subject names that data. */
export function QueryPlaceholder({ subject, isLoading, error, reloadQuery }) {
  if (error) {
    return (
      <Banner
        tone="warning"
        icon="cloud-alert-outline"
        title={`Couldn’t load ${subject}`}
        message={getErrorMessage(error)}
        actionLabel="Try again"
        onAction={reloadQuery}
      />
    );
  }
  return isLoading ? <Skeleton rowCount={3} /> : null;
}
