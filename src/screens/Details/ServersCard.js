import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Card } from '../../components/ui/Card.js';
import { TextLink } from '../../components/ui/TextLink.js';
import { Timeline } from '../../components/ui/Timeline.js';
import { isLastKnown } from '../../domain/certificates/detailsView.js';
import { getServerRows } from '../../domain/certificates/serverView.js';

const PREVIEW_COUNT = 4;

export function ServersCard({ certificateView, nowMs }) {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const openServer = address =>
    navigation.navigate('Server', {
      certificateId: certificateView.id,
      address,
    });
  const items = getServerRows(certificateView, nowMs).map(row => ({
    ...row,
    onPress: row.address ? () => openServer(row.address) : null,
  }));
  if (items.length === 0) {
    return null;
  }
  const visibleItems = isExpanded ? items : items.slice(0, PREVIEW_COUNT);
  // After a failed check, the rows are those of that check.
  const isOutdated =
    certificateView.status !== 'error' && isLastKnown(certificateView);

  return (
    <Card title={isOutdated ? 'Last known servers' : 'Servers'}>
      <Timeline items={visibleItems} isConnected={false} />
      {visibleItems.length < items.length && (
        <TextLink
          label={`Show all ${items.length} servers`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
