import { RemindersCard } from '../../components/reminders/RemindersCard.js';
import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { Screen } from '../../components/ui/Screen.js';
import { Skeleton } from '../../components/ui/Skeleton.js';
import { TabHeader } from '../../components/ui/TabHeader.js';
import { useSettings } from '../../hooks/data/useSettings.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { AboutCard } from './AboutCard.js';
import { DataCard } from './DataCard.js';
import { DeleteDataCard } from './DeleteDataCard.js';
import { FailureAlertCard } from './FailureAlertCard.js';
import { NotificationsCard } from './NotificationsCard.js';
import { PlanCard } from './PlanCard.js';

function SettingsCards() {
  const { settings, updateSettings } = useSettings();
  return (
    <>
      <SyncBanner />
      <PlanCard />
      <RemindersCard
        reminderDays={settings.reminderDays}
        expiryDayAlert={settings.expiryDayAlert}
        onChange={updateSettings}
      />
      <FailureAlertCard
        failAlertAfter={settings.failAlertAfter}
        onChange={updateSettings}
      />
      <NotificationsCard />
      <DataCard />
      <DeleteDataCard />
      <AboutCard />
    </>
  );
}

export function SettingsScreen() {
  const { isLoaded, syncNow } = useSyncStatus();
  return (
    <Screen header={<TabHeader title="Settings" />} onRefresh={syncNow}>
      {isLoaded ? <SettingsCards /> : <Skeleton />}
    </Screen>
  );
}
