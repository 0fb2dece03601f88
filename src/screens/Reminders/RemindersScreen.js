import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { Card, ListCard } from '../../components/Card.js';
import { CertificateGuard } from '../../components/CertificateGuard.js';
import { EndpointText } from '../../components/EndpointText.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { OptionRow } from '../../components/OptionSheet.js';
import { RemindersCard } from '../../components/RemindersCard.js';
import { Screen } from '../../components/Screen.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import {
  describeAutoRenew,
  describeReminders,
} from '../../domain/reminders.js';
import { ScheduleCard } from './ScheduleCard.js';
import { useReminderOverride } from './useReminderOverride.js';

function ReminderCards({ certificate }) {
  const {
    settings,
    isCustom,
    reminders,
    saveChanges,
    selectCustom,
    selectGlobal,
  } = useReminderOverride(certificate);

  return (
    <Screen>
      <AppText variant="row" numberOfLines={2}>
        <EndpointText host={certificate.host} port={certificate.port} />
      </AppText>
      <OfflineBanner />
      {certificate.paused && (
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
          description={describeAutoRenew(certificate)}
          value={certificate.autoRenewEnabled}
          onValueChange={value => saveChanges({ autoRenewEnabled: value })}
        />
      </Card>
      <ScheduleCard certificate={certificate} settings={settings} />
    </Screen>
  );
}

export function RemindersScreen({ route }) {
  return (
    <CertificateGuard certificateId={route.params.certificateId}>
      {certificate => <ReminderCards certificate={certificate} />}
    </CertificateGuard>
  );
}
