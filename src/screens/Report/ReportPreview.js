import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { Button } from '../../components/ui/Button.js';
import { EmptyState } from '../../components/ui/EmptyState.js';
import { ErrorState } from '../../components/ui/ErrorState.js';
import { Screen } from '../../components/ui/Screen.js';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme.js';
import { ReportProgress } from './ReportProgress.js';
import { usePdfFile } from './usePdfFile.js';

export function ReportPreview({ report: { html, fileName } }) {
  const { files, PdfView } = useServices();
  const { uri, hasFailed, retryPrinting } = usePdfFile(html);
  const [hasPreviewFailed, setHasPreviewFailed] = useState(false);
  const { runAction: sharePdf, isRunning: isSharing } = useAsyncAction(
    () => files.shareFile({ uri, fileName, mimeType: 'application/pdf' }),
    () => 'Couldn’t share the report. Try again.',
  );

  if (hasFailed) {
    return (
      <Screen>
        <ErrorState
          icon="file-alert-outline"
          title="Couldn’t create the PDF"
          message="Check that this phone has free storage, then try again."
          onRetry={retryPrinting}
        />
      </Screen>
    );
  }
  if (uri === null) {
    return <ReportProgress />;
  }

  const footer = (
    <>
      <SyncBanner message="This report shows the last synced results." />
      <Button
        label="Share PDF"
        icon="share-variant"
        isLoading={isSharing}
        onPress={sharePdf}
      />
    </>
  );
  return (
    <Screen isScrollable={hasPreviewFailed} footer={footer}>
      {hasPreviewFailed ? (
        <EmptyState
          icon="file-pdf-box"
          title="Can’t show a preview"
          message="The PDF is ready. Share it to open it in another app."
        />
      ) : (
        <PdfView
          uri={uri}
          style={styles.preview}
          onError={() => setHasPreviewFailed(true)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, marginHorizontal: SPACING.screen },
});
