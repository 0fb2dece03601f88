import { StackActions } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';

import { importRows } from '../../application/fleet/importRows.js';
import { pickTextFile } from '../../application/fleet/pickTextFile.js';
import {
  filterByOutcome,
  getImportPreview,
} from '../../domain/importPreview.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useCertificates } from '../../hooks/useCertificates.js';
import { useEntitlements } from '../../hooks/useEntitlements.js';
import { useFormExit } from '../../hooks/useFormExit.js';
import { useServices } from '../../hooks/useServices.js';

export function useImportForm() {
  const services = useServices();
  const certificates = useCertificates();
  const { freeSlotCount } = useEntitlements();
  const [text, setText] = useState('');
  const [submittedRows, setSubmittedRows] = useState([]);

  // The preview of a long list must not delay the keystroke.
  const previewText = useDeferredValue(text);
  const { rows, error } = useMemo(
    () => getImportPreview(previewText, certificates, freeSlotCount),
    [previewText, certificates, freeSlotCount],
  );

  const fileAction = useAsyncAction(async () => {
    const fileText = await pickTextFile(services);
    if (fileText !== null) {
      setText(typedText =>
        `${typedText.trimEnd()}\n${fileText}`.replace(/^\n/, ''),
      );
    }
  });

  const importAction = useAsyncAction(async () => {
    const preview = getImportPreview(text, certificates, freeSlotCount);
    setSubmittedRows(preview.rows);
    const result = { rows: await importRows(services, preview.rows) };
    formExit.leaveScreen(StackActions.replace('ImportSummary', { result }));
  });
  const formExit = useFormExit(text.trim() !== '' && !importAction.isRunning);
  // Once saved, the submitted rows would show as duplicates.
  const shownRows = importAction.isRunning ? submittedRows : rows;

  return {
    text,
    setText,
    rows: shownRows,
    newCount: filterByOutcome(shownRows, 'new').length,
    overLimitCount: filterByOutcome(shownRows, 'slotLimit').length,
    error,
    openFile: fileAction.runAction,
    isOpeningFile: fileAction.isRunning,
    startImport: importAction.runAction,
    isImporting: importAction.isRunning,
    discardDialogProps: formExit.dialogProps,
  };
}
