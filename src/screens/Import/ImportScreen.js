import { formatCount } from '@certleaf/domain';

import { ImportButton } from '../../components/import/ImportButton.js';
import { PreviewList } from '../../components/import/PreviewList.js';
import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog.js';
import { Screen } from '../../components/ui/Screen.js';
import { countEntries } from '../../domain/import/importPreview.js';
import { ImportHints } from './ImportHints.js';
import { ImportTextCard } from './ImportTextCard.js';
import { useImportForm } from './useImportForm.js';

export function ImportScreen() {
  const form = useImportForm();
  const { rows } = form;
  const entryCountText = formatCount(countEntries(rows), 'entry', 'entries');

  return (
    <Screen
      isScrollable={false}
      footer={
        <ImportButton
          rows={rows}
          verb="Import"
          noun="domain"
          isLoading={form.isImporting}
          onPress={form.startImport}
        />
      }
    >
      <PreviewList rows={rows} title={`Preview · ${entryCountText}`}>
        <SyncBanner message="Connect to import a list." />
        <ImportTextCard form={form} />
        {rows.length === 0 && <ImportHints />}
      </PreviewList>
      <ConfirmDialog {...form.discardDialogProps} />
    </Screen>
  );
}
