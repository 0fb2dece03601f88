import { DAY_MS, LIMITS } from '@certleaf/domain';
import { StyleSheet } from 'react-native';

import { PagingFooter } from '../../components/sync/PagingFooter.js';
import { QueryPlaceholder } from '../../components/sync/QueryPlaceholder.js';
import { AppText } from '../../components/ui/AppText.js';
import { ListCard } from '../../components/ui/Card.js';
import { ListRow } from '../../components/ui/ListRow.js';

const RETENTION_TEXT = `The log keeps ${LIMITS.deliveryRetentionMs / DAY_MS} days.`;

/** The end of the delivery log, or its loading, error or empty state. */
export function DeliveryLogFooter({ log }) {
  if (log.query.data === null) {
    return <QueryPlaceholder subject="the log" {...log.query} />;
  }
  if (log.deliveries.length === 0) {
    return (
      <ListCard>
        <ListRow
          icon="send-clock-outline"
          title={
            log.query.refreshError
              ? 'Nothing sent as of the last sync'
              : 'Nothing sent yet'
          }
          subtitle={`Every alert and test appears here. ${RETENTION_TEXT}`}
        />
      </ListCard>
    );
  }
  return log.paging.hasMore ? (
    <PagingFooter label="Show older deliveries" paging={log.paging} />
  ) : (
    <AppText variant="caption" tone="muted" style={styles.note}>
      {RETENTION_TEXT}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: 'center' },
});
