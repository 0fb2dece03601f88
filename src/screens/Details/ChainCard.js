import { useNavigation } from '@react-navigation/native';

import { Card } from '../../components/ui/Card.js';
import { Timeline } from '../../components/ui/Timeline.js';
import { getChainLinks } from '../../domain/certificates/chainView.js';

export function ChainCard({ certificateView, snapshot, nowMs }) {
  const navigation = useNavigation();
  const openChainItem = sha256 =>
    navigation.navigate('ChainItem', {
      certificateId: certificateView.id,
      sha256,
    });
  const items = getChainLinks(snapshot.chain, certificateView, nowMs).map(
    link => ({
      ...link,
      onPress: link.sha256 ? () => openChainItem(link.sha256) : null,
    }),
  );
  const isStale = certificateView.status === 'error';

  return (
    <Card title={isStale ? 'Last known trust chain' : 'Trust chain'}>
      <Timeline items={items} />
    </Card>
  );
}
