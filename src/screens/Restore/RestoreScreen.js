import { PreviewList } from '../../components/import/PreviewList.js';
import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { ListCard } from '../../components/ui/Card.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { Screen } from '../../components/ui/Screen.js';
import { SwitchRow } from '../../components/ui/SwitchRow.js';
import { MissingSlotsBanner } from './MissingSlotsBanner.js';
import { RestoreFooter } from './RestoreFooter.js';
import { describeBackup, getPreviewTitle } from './restorePreview.js';
import { useRestoreForm } from './useRestoreForm.js';

/** route.params.backup comes from pickBackup. */
export function RestoreScreen({ route }) {
  const { backup } = route.params;
  const form = useRestoreForm(backup);
  const { rows, settingChanges } = form;

  return (
    <Screen isScrollable={false} footer={<RestoreFooter form={form} />}>
      <PreviewList rows={rows} title={getPreviewTitle(rows)}>
        <SyncBanner message="Connect to restore this backup." />
        <ListCard>
          <ListRow
            leading={<IconTile name="backup-restore" tone="link" />}
            title={backup.fileName}
            subtitle={describeBackup(backup)}
          />
        </ListCard>
        <ListCard>
          {settingChanges.length > 0 ? (
            <SwitchRow
              icon="bell-cog-outline"
              label="Also restore its settings"
              description={settingChanges.join('\n')}
              value={form.includesSettings}
              disabled={form.isRestoring}
              onValueChange={form.setIncludesSettings}
            />
          ) : (
            <ListRow icon="bell-cog-outline" title="Its settings match yours" />
          )}
        </ListCard>
        <MissingSlotsBanner rows={rows} />
      </PreviewList>
    </Screen>
  );
}
