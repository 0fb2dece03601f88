import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CertificateGuard } from '../../components/certificates/CertificateGuard.js';
import { ProblemBanner } from '../../components/certificates/ProblemBanner.js';
import { ChainCard } from '../../components/snapshots/ChainCard.js';
import { ConnectionCard } from '../../components/snapshots/ConnectionCard.js';
import { FieldsCard } from '../../components/snapshots/FieldsCard.js';
import { SansCard } from '../../components/snapshots/SansCard.js';
import { QueryPlaceholder } from '../../components/sync/QueryPlaceholder.js';
import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { Banner } from '../../components/ui/Banner.js';
import { Button } from '../../components/ui/Button.js';
import { Card } from '../../components/ui/Card.js';
import { Chip } from '../../components/ui/Chip.js';
import { EmptyState } from '../../components/ui/EmptyState.js';
import { Screen } from '../../components/ui/Screen.js';
import { Timeline } from '../../components/ui/Timeline.js';
import {
  getEntryProblems,
  getServerRow,
} from '../../domain/certificates/serverView.js';
import { useNowMs } from '../../hooks/data/useNowMs.js';
import { useSnapshot } from '../../hooks/data/useSnapshot.js';

/** Shows what one entry of certificateView.addresses served. */
function HandshakeDetails({ certificateView, entry, nowMs }) {
  const { snapshot, ...snapshotQuery } = useSnapshot(
    certificateView,
    entry.snapshotId,
  );
  const cardProps = { certificateView, snapshot, nowMs };
  return (
    <>
      {getEntryProblems(entry, cardProps).map(problem => (
        <ProblemBanner key={problem.code} problem={problem} />
      ))}
      {entry.sha256 && !entry.snapshotId && (
        <Banner
          title="Chain not recorded yet"
          message="It appears here after the next check."
        />
      )}
      {snapshot ? (
        <>
          <ChainCard {...cardProps} />
          <SansCard {...cardProps} />
          <FieldsCard {...cardProps} />
          <ConnectionCard {...cardProps} />
        </>
      ) : (
        <QueryPlaceholder subject="the chain and fields" {...snapshotQuery} />
      )}
    </>
  );
}

function MissingServer({ address }) {
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon="server-off"
        title="Not in the last check"
        message={`The last check didn’t connect to ${address}.`}
      >
        <Button
          label="See the current servers"
          variant="secondary"
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    </Screen>
  );
}

function ServerDetails({ certificateView, address }) {
  const nowMs = useNowMs();
  const [keyType, setKeyType] = useState();
  const entries = certificateView.addresses.filter(
    entry => entry.address === address,
  );
  if (entries.length === 0) {
    return <MissingServer address={address} />;
  }
  const row = getServerRow(address, certificateView, nowMs);
  const selectedEntry =
    entries.find(entry => entry.keyType === keyType) ?? row.worstEntry;

  return (
    <Screen>
      <SyncBanner />
      <Card>
        <Timeline items={[row]} />
      </Card>
      {entries.length > 1 && (
        <View style={styles.chips}>
          {entries.map(entry => (
            <Chip
              key={entry.keyType}
              label={entry.keyType}
              isSelected={entry === selectedEntry}
              accessibilityRole="radio"
              aria-checked={entry === selectedEntry}
              onPress={() => setKeyType(entry.keyType)}
            />
          ))}
        </View>
      )}
      <HandshakeDetails
        certificateView={certificateView}
        entry={selectedEntry}
        nowMs={nowMs}
      />
    </Screen>
  );
}

export function ServerScreen({ route: { params } }) {
  return (
    <CertificateGuard certificateId={params.certificateId}>
      {certificateView => (
        <ServerDetails
          certificateView={certificateView}
          address={params.address}
        />
      )}
    </CertificateGuard>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: 8 },
});
