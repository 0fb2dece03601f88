import { formatEndpoint } from '@certleaf/domain';
import { useNavigation } from '@react-navigation/native';

import { EndpointText } from '../../components/certificates/EndpointText.js';
import { ListCard } from '../../components/ui/Card.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { ListRow } from '../../components/ui/ListRow.js';

// The virtualized certificate list shows the rest.
const MAX_ROW_COUNT = 5;

export function PriorityCard({ issues, onShowAll }) {
  const navigation = useNavigation();
  return (
    <ListCard title="Fix first">
      {issues.length === 0 && (
        <ListRow
          leading={<IconTile name="check" tone="ok" />}
          title="Nothing urgent"
          subtitle="Anything that fails or expires within 7 days shows up here"
        />
      )}
      {issues
        .slice(0, MAX_ROW_COUNT)
        .map(({ certificateView, severity, icon, summary }) => (
          <ListRow
            key={certificateView.id}
            leading={<IconTile name={icon} tone={severity} />}
            title={
              <EndpointText
                host={certificateView.host}
                port={certificateView.port}
                isDefaultPortHidden
              />
            }
            subtitle={summary}
            accessibilityLabel={`${formatEndpoint(certificateView)}, ${summary}`}
            hasChevron
            onPress={() =>
              navigation.navigate('Details', {
                certificateId: certificateView.id,
              })
            }
          />
        ))}
      {issues.length > MAX_ROW_COUNT && (
        <ListRow
          title={`See ${issues.length - MAX_ROW_COUNT} more in the list`}
          titleTone="link"
          hasChevron
          onPress={onShowAll}
        />
      )}
    </ListCard>
  );
}
