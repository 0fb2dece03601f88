import { useNavigation } from '@react-navigation/native';

import { Card } from '../../components/Card.js';
import { Timeline } from '../../components/Timeline.js';
import { getChainLinks } from '../../domain/chainView.js';

export function ChainCard({ certificate, snapshot, nowMs }) {
  const navigation = useNavigation();
  const openChainItem = sha256 =>
    navigation.navigate('ChainItem', { certificateId: certificate.id, sha256 });
  const items = getChainLinks(snapshot.chain, certificate, nowMs).map(link => ({
    ...link,
    onPress: link.sha256 ? () => openChainItem(link.sha256) : null,
  }));
  const isStale = certificate.status === 'error';

  return (
    <Card title={isStale ? 'Last known trust chain' : 'Trust chain'}>
      <Timeline items={items} />
    </Card>
  );
}
