import { useNavigation } from '@react-navigation/native';
import { Divider } from 'react-native-paper';

import {
  createChainLink,
  getChainLinks,
} from '../../domain/certificates/chainView.js';
import { Card } from '../ui/Card.js';
import { Timeline } from '../ui/Timeline.js';

export function ChainCard({ title = 'Trust chain', ...context }) {
  const navigation = useNavigation();
  const { certificateView, snapshot } = context;
  const openChainItem = sha256 =>
    navigation.navigate('ChainItem', {
      certificateId: certificateView.id,
      snapshotId: snapshot.id,
      sha256,
    });
  const createItem = link => ({
    ...link,
    onPress: link.sha256 ? () => openChainItem(link.sha256) : null,
  });
  const unusedLinks = snapshot.unusedCertificates.map(chainItem =>
    createChainLink(chainItem, context),
  );

  return (
    <Card title={title}>
      <Timeline items={getChainLinks(context).map(createItem)} />
      {unusedLinks.length > 0 && (
        <>
          <Divider bold />
          <Timeline items={unusedLinks.map(createItem)} isConnected={false} />
        </>
      )}
    </Card>
  );
}
