import { StackActions } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';

import { importRows } from '../../application/import/importRows.js';
import { pickTextFile } from '../../application/import/pickTextFile.js';
import {
  filterByOutcome,
  getImportPreview,
} from '../../domain/import/importPreview.js';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction.js';
import { useCertificateViews } from '../../hooks/data/useCertificateViews.js';
import { useEntitlements } from '../../hooks/data/useEntitlements.js';
import { useFormExit } from '../../hooks/ui/useFormExit.js';
import { useServices } from '../../hooks/useServices.js';

export function useImportForm() {
  const services = useServices();
  const certificateViews = useCertificateViews();
  const { freeSlotCount } = useEntitlements();
  const [text, setText] = useState('');
  const [submittedRows, setSubmittedRows] = useState([]);

  // The preview of a long list must not delay the keystroke.
  const previewText = useDeferredValue(text);
  const { rows, error } = useMemo(
    () => getImportPreview(previewText, certificateViews, freeSlotCount),
    [previewText, certificateViews, freeSlotCount],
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
    const preview = getImportPreview(text, certificateViews, freeSlotCount);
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
