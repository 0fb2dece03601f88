import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CertificateFields } from '../../components/CertificateFields.js';
import { CertificateGuard } from '../../components/CertificateGuard.js';
import { CopyableField, FieldList } from '../../components/CopyableField.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ProblemBanner } from '../../components/ProblemBanner.js';
import { Screen } from '../../components/Screen.js';
import { Timeline } from '../../components/Timeline.js';
import {
  createChainLink,
  getChainItemProblems,
} from '../../domain/chainView.js';
import { useNowMs } from '../../hooks/useNowMs.js';
import { useSnapshot } from '../../hooks/useSnapshot.js';

function ChainItemDetails({ certificate, sha256 }) {
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const { snapshot } = useSnapshot(certificate);
  const chainItem = snapshot?.chain.find(item => item.sha256 === sha256);

  if (!chainItem) {
    return (
      <Screen>
        <EmptyState
          icon="autorenew"
          title="The chain has changed"
          message="The server no longer sends this certificate."
        >
          <Button
            label="See the new chain"
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen>
      <Card>
        <Timeline items={[createChainLink(chainItem, certificate, nowMs)]} />
      </Card>
      {getChainItemProblems(chainItem, certificate, nowMs).map(problem => (
        <ProblemBanner key={problem.code} problem={problem} />
      ))}
      <Card title="Certificate">
        <FieldList>
          <CopyableField
            name="Subject"
            value={chainItem.subject || 'None'}
            isStacked
          />
          <CopyableField
            name="Issuer"
            value={chainItem.issuer || 'None'}
            isStacked
          />
          <CertificateFields item={chainItem} />
        </FieldList>
      </Card>
    </Screen>
  );
}

export function ChainItemScreen({ route: { params } }) {
  return (
    <CertificateGuard certificateId={params.certificateId}>
      {certificate => (
        <ChainItemDetails certificate={certificate} sha256={params.sha256} />
      )}
    </CertificateGuard>
  );
}
