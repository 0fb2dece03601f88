import { formatEndpoint } from '@certleaf/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import {
  assignRowIds,
  importRows,
} from '../../application/import/importRows.js';
import { getErrorMessage } from '../../domain/errors/errorMessages.js';
import {
  countEntries,
  filterByOutcome,
  getPreviewRows,
} from '../../domain/import/importPreview.js';
import { useCertificateViews } from '../data/useCertificateViews.js';
import { useEntitlements } from '../data/useEntitlements.js';
import { useFormExit } from '../ui/useFormExit.js';
import { useSnackbar } from '../ui/useSnackbar.js';
import { useServices } from '../useServices.js';
import { useAsyncAction } from './useAsyncAction.js';

function describeResult({ rows, isRestore }) {
  const addedCount = filterByOutcome(rows, 'added').length;
  const title = isRestore ? 'Restore finished' : 'Import finished';
  return `${title}: ${addedCount} added, ${countEntries(rows) - addedCount} not added.`;
}

/**
 * The preview and the request of the Import and Restore screens.
 * sendEntries(entries, settings?) ends on ImportSummary, or in the snackbar if
 * the user has left the screen; failureText then precedes an error's message.
 */
export function useImportRequest({
  failureText,
  isRestore = false,
  hasUnsavedInput = false,
  initialIdByEndpoint = new Map(),
  onSuccess,
}) {
  const services = useServices();
  const navigation = useNavigation();
  const { showMessage } = useSnackbar();
  const certificateViews = useCertificateViews();
  const { freeSlotCount } = useEntitlements();
  const [sentIdByEndpoint, setSentIdByEndpoint] = useState(initialIdByEndpoint);

  const previewEntries = useCallback(
    entries =>
      getPreviewRows(entries, {
        certificates: certificateViews,
        freeSlotCount,
        sentIdByEndpoint,
      }),
    [certificateViews, freeSlotCount, sentIdByEndpoint],
  );

  function showSummary(params) {
    if (navigation.isFocused()) {
      formExit.leaveScreen(StackActions.replace('ImportSummary', params));
    } else {
      showMessage(describeResult(params), {
        label: 'View',
        onPress: () => navigation.navigate('ImportSummary', params),
      });
    }
  }

  async function sendEntries(entries, settings) {
    const rows = assignRowIds(services, previewEntries(entries));
    const sentIds = rows
      .filter(row => row.id)
      .map(row => [formatEndpoint(row), row.id]);
    setSentIdByEndpoint(new Map([...sentIdByEndpoint, ...sentIds]));
    showSummary({
      rows: await importRows(services, rows, settings),
      isRestore,
      hasSettings: settings !== undefined,
    });
    onSuccess?.();
  }

  const { runAction, isRunning } = useAsyncAction(sendEntries, error =>
    navigation.isFocused()
      ? getErrorMessage(error)
      : `${failureText} ${getErrorMessage(error)}`,
  );
  const formExit = useFormExit(hasUnsavedInput && !isRunning);

  return {
    previewEntries,
    sendEntries: runAction,
    isSending: isRunning,
    sentIdByEndpoint,
    discardDialogProps: formExit.dialogProps,
  };
}
