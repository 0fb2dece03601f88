import { formatCount, formatEndpoint } from '@certleaf/domain';
import { useNavigation } from '@react-navigation/native';

import { ListCard } from '../../components/Card.js';
import { CertificateGuard } from '../../components/CertificateGuard.js';
import { IconTile } from '../../components/IconTile.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { STATUS_APPEARANCES } from '../../domain/certificateText.js';
import { getCheckTitle } from '../../domain/detailsView.js';
import { formatDate, formatTime } from '../../domain/format.js';

function CheckRow({ check, certificate }) {
  const { icon, tone } = STATUS_APPEARANCES[check.status];
  return (
    <ListRow
      leading={<IconTile name={icon} tone={tone} />}
      title={getCheckTitle(check, certificate)}
      subtitle={`${formatDate(check.checkedAt)}, ${formatTime(check.checkedAt)}`}
    />
  );
}

function CheckHistory({ certificate }) {
  const navigation = useNavigation();
  const { id: certificateId, recentChecks } = certificate;

  function openAlerts() {
    navigation.popTo('Tabs', { screen: 'Alerts', params: { certificateId } });
  }

  return (
    <Screen>
      <ListCard>
        <ListRow
          leading={<IconTile name="bell-outline" tone="link" />}
          title="Alert history"
          subtitle={formatEndpoint(certificate)}
          hasChevron
          onPress={openAlerts}
        />
      </ListCard>
      <ListCard title={formatCount(recentChecks.length, 'recent check')}>
        {[...recentChecks].reverse().map((check, index) => (
          <CheckRow key={index} check={check} certificate={certificate} />
        ))}
      </ListCard>
    </Screen>
  );
}

export function HistoryScreen({ route }) {
  return (
    <CertificateGuard certificateId={route.params.certificateId}>
      {certificate => <CheckHistory certificate={certificate} />}
    </CertificateGuard>
  );
}
