import { useState } from 'react';

import { AddDomainButton } from '../../components/certificates/AddDomainButton.js';
import { CertificateGuard } from '../../components/certificates/CertificateGuard.js';
import { EmptyState } from '../../components/ui/EmptyState.js';
import { ErrorState } from '../../components/ui/ErrorState.js';
import { Screen } from '../../components/ui/Screen.js';
import { filterCertificates } from '../../domain/certificates/listQuery.js';
import { getErrorMessage } from '../../domain/errors/errorMessages.js';
import { createCertificateReport } from '../../domain/report/certificateReport.js';
import { createSummaryReport } from '../../domain/report/summaryReport.js';
import { useCertificateViews } from '../../hooks/data/useCertificateViews.js';
import { useNowMs } from '../../hooks/data/useNowMs.js';
import { useSnapshot } from '../../hooks/data/useSnapshot.js';
import { ReportPreview } from './ReportPreview.js';
import { ReportProgress } from './ReportProgress.js';

/** Reports on one certificateId in full, or as a table on certificateIds, a tag or all. */
export function ReportScreen({ route }) {
  const { certificateId, certificateIds, tag } = route.params ?? {};
  const isSelection = certificateIds !== undefined;
  const certificateViews = filterCertificates(useCertificateViews(), {
    tagFilter: tag,
  }).filter(({ id }) => !isSelection || certificateIds.includes(id));

  if (certificateId) {
    return (
      <CertificateGuard certificateId={certificateId}>
        {certificateView => (
          <CertificateReport certificateView={certificateView} />
        )}
      </CertificateGuard>
    );
  }
  if (certificateViews.length > 0) {
    return (
      <SummaryReport
        certificateViews={certificateViews}
        scope={{ tag, isSelection }}
      />
    );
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

function CertificateReport({ certificateView }) {
  // The time is fixed, or every clock tick would print the report again.
  const [createdAt] = useState(useNowMs());
  const { snapshot, isLoading, error, reloadQuery } =
    useSnapshot(certificateView);

  if (isLoading) {
    return <ReportProgress />;
  }
  if (snapshot === null && error !== null) {
    return (
      <Screen>
        <ErrorState
          title="Couldn’t load the certificate"
          message={getErrorMessage(error)}
          onRetry={reloadQuery}
        />
      </Screen>
    );
  }
  return (
    <ReportPreview
      report={createCertificateReport(certificateView, snapshot, createdAt)}
    />
  );
}

function SummaryReport({ certificateViews, scope }) {
  const nowMs = useNowMs();
  // Built once, or every sync would reset the preview to its first page.
  const [report] = useState(() =>
    createSummaryReport(certificateViews, nowMs, scope),
  );

  return <ReportPreview report={report} />;
}
