import { formatCount, formatEndpoint } from '@certleaf/domain';
import { useNavigation } from '@react-navigation/native';

import { CertificateGuard } from '../../components/certificates/CertificateGuard.js';
import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { ListCard } from '../../components/ui/Card.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { Screen } from '../../components/ui/Screen.js';
import { STATUS_APPEARANCES } from '../../domain/certificates/certificateText.js';
import { getCheckTitle } from '../../domain/certificates/detailsView.js';
import { formatDate, formatTime } from '../../domain/format.js';

function CheckRow({ check, certificateView }) {
  const { icon, tone } = STATUS_APPEARANCES[check.status];
  return (
    <ListRow
      leading={<IconTile name={icon} tone={tone} />}
      title={getCheckTitle(check, certificateView)}
      subtitle={`${formatDate(check.checkedAt)}, ${formatTime(check.checkedAt)}`}
    />
  );
}

function CheckHistory({ certificateView }) {
  const navigation = useNavigation();
  const { id: certificateId, recentChecks } = certificateView;

  function openAlerts() {
    navigation.popTo('Tabs', { screen: 'Alerts', params: { certificateId } });
  }

  return (
    <Screen>
      <SyncBanner />
      <ListCard>
        <ListRow
          leading={<IconTile name="bell-outline" tone="link" />}
          title="Alert history"
          subtitle={formatEndpoint(certificateView)}
          hasChevron
          onPress={openAlerts}
        />
      </ListCard>
      <ListCard title={formatCount(recentChecks.length, 'recent check')}>
        {[...recentChecks].reverse().map((check, index) => (
          <CheckRow
            key={index}
            check={check}
            certificateView={certificateView}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

export function HistoryScreen({ route }) {
  return (
    <CertificateGuard certificateId={route.params.certificateId}>
      {certificateView => <CheckHistory certificateView={certificateView} />}
    </CertificateGuard>
  );
}
