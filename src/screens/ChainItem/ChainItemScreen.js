import { useNavigation } from '@react-navigation/native';

import { CertificateFields } from '../../components/certificates/CertificateFields.js';
import { CertificateGuard } from '../../components/certificates/CertificateGuard.js';
import { ProblemBanner } from '../../components/certificates/ProblemBanner.js';
import { Button } from '../../components/ui/Button.js';
import { Card } from '../../components/ui/Card.js';
import { CopyableField, FieldList } from '../../components/ui/CopyableField.js';
import { EmptyState } from '../../components/ui/EmptyState.js';
import { Screen } from '../../components/ui/Screen.js';
import { Timeline } from '../../components/ui/Timeline.js';
import {
  createChainLink,
  getChainItemProblems,
} from '../../domain/certificates/chainView.js';
import { useNowMs } from '../../hooks/data/useNowMs.js';
import { useSnapshot } from '../../hooks/data/useSnapshot.js';

function ChainItemDetails({ certificateView, snapshotId, sha256 }) {
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const { snapshot } = useSnapshot(certificateView, snapshotId);
  const chainItem =
    snapshot &&
    [...snapshot.chain, ...snapshot.unusedCertificates].find(
      item => item.sha256 === sha256,
    );
  const context = { certificateView, snapshot, nowMs };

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
        <Timeline items={[createChainLink(chainItem, context)]} />
      </Card>
      {getChainItemProblems(chainItem, context).map(problem => (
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
      {certificateView => (
        <ChainItemDetails
          certificateView={certificateView}
          snapshotId={params.snapshotId}
          sha256={params.sha256}
        />
      )}
    </CertificateGuard>
  );
}
