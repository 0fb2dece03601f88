import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';

import { importRows } from '../../application/fleet/importRows.js';
import { pickTextFile } from '../../application/fleet/pickTextFile.js';
import { getFileErrorMessage } from '../../domain/FileError.js';
import { getImportPreview } from '../../domain/importPreview.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useCertificates } from '../../hooks/useCertificates.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useEntitlements } from '../../hooks/useEntitlements.js';
import { useServices } from '../../hooks/useServices.js';

export function useImportForm() {
  const services = useServices();
  const navigation = useNavigation();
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
  }, getFileErrorMessage);

  const importAction = useAsyncAction(async () => {
    const preview = getImportPreview(text, certificates, freeSlotCount);
    setSubmittedRows(preview.rows);
    const result = { rows: await importRows(services, preview.rows) };
    if (navigation.isFocused()) {
      discardGuard.allowExit();
      navigation.replace('ImportSummary', { result });
    }
  });
  const discardGuard = useDiscardGuard(
    text.trim() !== '' && !importAction.isRunning,
  );

  return {
    text,
    setText,
    // Once saved, the submitted rows would show as duplicates.
    rows: importAction.isRunning ? submittedRows : rows,
    error,
    openFile: fileAction.runAction,
    isOpeningFile: fileAction.isRunning,
    startImport: importAction.runAction,
    isImporting: importAction.isRunning,
    discardDialogProps: discardGuard.dialogProps,
  };
}
