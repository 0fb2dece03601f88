import { MAX_SHORT_LIFETIME_DAYS } from '@certleaf/domain';
import { View } from 'react-native';

import { RemindersCard } from '../../components/reminders/RemindersCard.js';
import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { ListTitle } from '../../components/ui/Card.js';
import { Screen } from '../../components/ui/Screen.js';
import { Skeleton } from '../../components/ui/Skeleton.js';
import { SwitchRow } from '../../components/ui/SwitchRow.js';
import { TabHeader } from '../../components/ui/TabHeader.js';
import { useSettings } from '../../hooks/data/useSettings.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { AboutCard } from './AboutCard.js';
import { ChannelsCard } from './ChannelsCard.js';
import { CheckIntervalRow } from './CheckIntervalRow.js';
import { DataCard } from './DataCard.js';
import { DeleteDataCard } from './DeleteDataCard.js';
import { FailureAlertRow } from './FailureAlertRow.js';
import { PhoneAlertsCard } from './PhoneAlertsCard.js';
import { PlanCard } from './PlanCard.js';
import { RecoveryCard } from './RecoveryCard.js';

function Section({ title, children }) {
  return (
    <View>
      <ListTitle>{title}</ListTitle>
      {children}
    </View>
  );
}

function SettingsSections() {
  const { settings, updateSettings } = useSettings();
  return (
    <>
      <SyncBanner />
      <Section title="Reminders">
        <RemindersCard
          reminderDays={settings.reminderDays}
          expiryDayAlert={settings.expiryDayAlert}
          onChange={updateSettings}
        >
          <SwitchRow
            icon="autorenew"
            label="Only if renewal is late"
            description={`For certificates of up to ${MAX_SHORT_LIFETIME_DAYS} days`}
            value={settings.autoRenewEnabled === true}
            onValueChange={value => updateSettings({ autoRenewEnabled: value })}
          />
          <CheckIntervalRow
            checkIntervalHours={settings.checkIntervalHours}
            onChange={updateSettings}
          />
          <FailureAlertRow
            failAlertAfter={settings.failAlertAfter}
            onChange={updateSettings}
          />
        </RemindersCard>
      </Section>
      <Section title="Alerts on this phone">
        <PhoneAlertsCard />
      </Section>
      <Section title="Alerts elsewhere">
        <ChannelsCard />
      </Section>
      <Section title="Your plan">
        <PlanCard />
      </Section>
      <Section title="New or lost phone">
        <RecoveryCard />
      </Section>
      <Section title="Your data">
        <DataCard />
      </Section>
      <DeleteDataCard />
      <Section title="About">
        <AboutCard />
      </Section>
    </>
  );
}

export function SettingsScreen() {
  const { isLoaded, syncNow } = useSyncStatus();
  return (
    <Screen header={<TabHeader title="Settings" />} onRefresh={syncNow}>
      {isLoaded ? <SettingsSections /> : <Skeleton />}
    </Screen>
  );
}
