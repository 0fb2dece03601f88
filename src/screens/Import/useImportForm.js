import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { atom, useRecoilState } from 'recoil';

import { pickTextFile } from '../../application/import/pickFiles.js';
import { readImportText } from '../../domain/import/importPreview.js';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction.js';
import { useImportRequest } from '../../hooks/actions/useImportRequest.js';
import { useDebouncedValue } from '../../hooks/ui/useDebouncedValue.js';
import { useServices } from '../../hooks/useServices.js';

// Parsing a longer text on every keystroke would delay the typing.
const MAX_UNDELAYED_TEXT_LENGTH = 5000;
const PREVIEW_DELAY_MS = 300;

/**
 * {text, sentIdByEndpoint} of an import whose screen was closed during its
 * request, until that request succeeds; otherwise null.
 */
const importDraftAtom = atom({ key: 'importDraft', default: null });

export function useImportForm() {
  const services = useServices();
  const navigation = useNavigation();
  const [draft, setDraft] = useRecoilState(importDraftAtom);
  const [text, setText] = useState(draft?.text ?? '');
  const {
    previewEntries,
    sendEntries,
    isSending,
    sentIdByEndpoint,
    discardDialogProps,
  } = useImportRequest({
    failureText: 'The import didn’t finish. Your list is still in Import.',
    hasUnsavedInput: text.trim() !== '',
    initialIdByEndpoint: draft?.sentIdByEndpoint,
    onSuccess: () =>
      setDraft(latestDraft =>
        latestDraft?.text === text ? null : latestDraft,
      ),
  });

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        setDraft(isSending ? { text, sentIdByEndpoint } : null),
      ),
    [navigation, isSending, text, sentIdByEndpoint, setDraft],
  );

  const debouncedText = useDebouncedValue(text, PREVIEW_DELAY_MS);
  const previewText = useDeferredValue(
    text.length > MAX_UNDELAYED_TEXT_LENGTH ? debouncedText : text,
  );
  const { entries, error } = useMemo(
    () => readImportText(previewText),
    [previewText],
  );
  const rows = useMemo(
    () => previewEntries(entries),
    [previewEntries, entries],
  );

  const fileAction = useAsyncAction(async () => {
    const file = await pickTextFile(services);
    if (file !== null) {
      setText(typedText =>
        `${typedText.trimEnd()}\n${file.text}`.replace(/^\n/, ''),
      );
    }
  });

  return {
    text,
    setText,
    rows,
    error,
    openFile: fileAction.runAction,
    isOpeningFile: fileAction.isRunning,
    startImport: () =>
      sendEntries(
        previewText === text ? entries : readImportText(text).entries,
      ),
    isImporting: isSending,
    discardDialogProps,
  };
}
