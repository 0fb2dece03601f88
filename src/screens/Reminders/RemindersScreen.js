import { isAutoRenewEnabled, isAutoRenewInherited } from '@certleaf/domain';

import { CertificateGuard } from '../../components/certificates/CertificateGuard.js';
import { EndpointText } from '../../components/certificates/EndpointText.js';
import { RemindersCard } from '../../components/reminders/RemindersCard.js';
import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { AppText } from '../../components/ui/AppText.js';
import { Banner } from '../../components/ui/Banner.js';
import { Card, ListCard } from '../../components/ui/Card.js';
import { OptionRow } from '../../components/ui/OptionSheet.js';
import { Screen } from '../../components/ui/Screen.js';
import { SwitchRow } from '../../components/ui/SwitchRow.js';
import { describeReminders } from '../../domain/certificates/reminders.js';
import { describeAutoRenew } from './reminderSchedule.js';
import { ScheduleCard } from './ScheduleCard.js';
import { useReminderOverride } from './useReminderOverride.js';

function ReminderCards({ certificateView }) {
  const {
    settings,
    isCustom,
    reminders,
    saveChanges,
    selectCustom,
    selectGlobal,
  } = useReminderOverride(certificateView);

  return (
    <Screen>
      <AppText variant="row">
        <EndpointText endpoint={certificateView} />
      </AppText>
      <SyncBanner />
      {certificateView.paused && (
        <Banner
          tone="neutral"
          icon="pause-circle-outline"
          title="Monitoring is paused"
          message="No reminders are sent until you resume it."
        />
      )}
      <ListCard>
        <OptionRow
          label="Same as Settings"
          description={describeReminders(settings)}
          isSelected={!isCustom}
          onPress={selectGlobal}
        />
        <OptionRow
          label="Custom for this certificate"
          isSelected={isCustom}
          onPress={selectCustom}
        />
      </ListCard>
      {isCustom && <RemindersCard {...reminders} onChange={saveChanges} />}
      <Card>
        <SwitchRow
          label="Renews automatically"
          description={describeAutoRenew(certificateView, settings)}
          value={isAutoRenewEnabled(certificateView, settings)}
          disabled={isAutoRenewInherited(certificateView, settings)}
          onValueChange={value => saveChanges({ autoRenewEnabled: value })}
        />
      </Card>
      <ScheduleCard certificateView={certificateView} settings={settings} />
    </Screen>
  );
}

export function RemindersScreen({ route }) {
  return (
    <CertificateGuard certificateId={route.params.certificateId}>
      {certificateView => <ReminderCards certificateView={certificateView} />}
    </CertificateGuard>
  );
}
