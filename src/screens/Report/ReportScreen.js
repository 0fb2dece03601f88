import { useState } from 'react';

import { AddDomainButton } from '../../components/AddDomainButton.js';
import { CertificateGuard } from '../../components/CertificateGuard.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { Screen } from '../../components/Screen.js';
import { getErrorMessage } from '../../domain/errorMessages.js';
import { createCertificateReport } from '../../domain/report/certificateReport.js';
import { createFleetReport } from '../../domain/report/fleetReport.js';
import { useCertificates } from '../../hooks/useCertificates.js';
import { useNowMs } from '../../hooks/useNowMs.js';
import { useSnapshot } from '../../hooks/useSnapshot.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { ReportPreview } from './ReportPreview.js';
import { ReportProgress } from './ReportProgress.js';

/** Reports on one certificateId in full, or on certificateIds (by default all) as a table. */
export function ReportScreen({ route }) {
  const { certificateId, certificateIds } = route.params ?? {};
  const certificates = useCertificates().filter(
    ({ id }) => !certificateIds || certificateIds.includes(id),
  );

  if (certificateId) {
    return (
      <CertificateGuard certificateId={certificateId}>
        {certificate => <CertificateReport certificate={certificate} />}
      </CertificateGuard>
    );
  }
  if (certificates.length > 0) {
    return <FleetReport certificates={certificates} />;
  }
  return (
    <Screen>
      <EmptyState
        icon="file-document-outline"
        title="Nothing to report yet"
        message="Add a domain, and its certificate will be in the report."
      >
        <AddDomainButton />
      </EmptyState>
    </Screen>
  );
}

function CertificateReport({ certificate }) {
  // The time is fixed, or every clock tick would print the report again.
  const [createdAt] = useState(useNowMs());
  const { snapshot, isLoading, error, reload } = useSnapshot(certificate);

  if (isLoading) {
    return <ReportProgress />;
  }
  if (snapshot === null && error !== null) {
    return (
      <Screen>
        <ErrorState
          title="Couldn’t load the certificate"
          message={getErrorMessage(error)}
          onRetry={reload}
        />
      </Screen>
    );
  }
  return (
    <ReportPreview
      report={createCertificateReport(certificate, snapshot, createdAt)}
    />
  );
}

function FleetReport({ certificates }) {
  const nowMs = useNowMs();
  const { lastSyncedAt } = useSyncStatus();
  // Built once, or every sync would reset the preview to its first page.
  const [report] = useState(() =>
    createFleetReport(certificates, lastSyncedAt, nowMs),
  );

  return <ReportPreview report={report} />;
}
