import { useMemo, useState } from 'react';

import { useImportRequest } from '../../hooks/actions/useImportRequest.js';
import { useSettings } from '../../hooks/data/useSettings.js';
import { describeSettingChanges, sortRestoreRows } from './restorePreview.js';

export function useRestoreForm(backup) {
  const { settings } = useSettings();
  const { previewEntries, sendEntries, isSending } = useImportRequest({
    failureText: 'The restore didn’t finish.',
    isRestore: true,
  });
  // Computed once: after a lost response, a sync brings the restored settings.
  const [settingChanges] = useState(() =>
    describeSettingChanges(settings, backup.settings),
  );
  const [includesSettings, setIncludesSettings] = useState(
    settingChanges.length > 0,
  );
  const rows = useMemo(
    () => sortRestoreRows(previewEntries(backup.entries)),
    [previewEntries, backup],
  );

  return {
    rows,
    settingChanges,
    includesSettings,
    setIncludesSettings,
    isRestoring: isSending,
    startRestore: () =>
      sendEntries(
        backup.entries,
        includesSettings ? backup.settings : undefined,
      ),
  };
}
