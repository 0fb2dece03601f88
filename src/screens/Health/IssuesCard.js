import { formatEndpoint, getSharedLeafName } from '@certleaf/domain';
import { useNavigation } from '@react-navigation/native';

import { EndpointText } from '../../components/certificates/EndpointText.js';
import { Badge } from '../../components/ui/Badge.js';
import { ListCard } from '../../components/ui/Card.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { countAffectedCertificates } from '../../domain/certificates/healthReport.js';
import { TITLE_BY_SECTION } from '../../domain/certificates/issues.js';
import { useNowMs } from '../../hooks/data/useNowMs.js';
import { describeIssue } from './issueRow.js';

// The virtualized certificate list shows the rest.
const MAX_ROW_COUNT = 5;

/** One host opens its Details; several, which share a leaf, open the list. */
function IssueRow({ issue, onOpenList }) {
  const navigation = useNavigation();
  const { icon, tone, summary, badgeLabel } = describeIssue(issue, useNowMs());
  const { certificateViews } = issue;
  const rowProps = {
    leading: <IconTile name={icon} tone={tone} />,
    subtitle: summary,
    hasChevron: true,
  };

  if (certificateViews.length === 1) {
    const [certificateView] = certificateViews;
    const { id } = certificateView;
    return (
      <ListRow
        {...rowProps}
        title={<EndpointText endpoint={certificateView} isDefaultPortHidden />}
        accessibilityLabel={`${formatEndpoint(certificateView)}, ${summary}`}
        onPress={() => navigation.navigate('Details', { certificateId: id })}
      />
    );
  }
  const leafName = getSharedLeafName(certificateViews);
  return (
    <ListRow
      {...rowProps}
      title={<EndpointText endpoint={{ host: leafName }} isDefaultPortHidden />}
      badge={badgeLabel && <Badge label={badgeLabel} />}
      accessibilityLabel={[leafName, summary, badgeLabel]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onOpenList({ issueFilter: issue.key })}
    />
  );
}

/** The issues of one section. children are further rows. */
export function IssuesCard({ section, issues, onOpenList, children }) {
  const omittedCount = countAffectedCertificates(issues.slice(MAX_ROW_COUNT));
  return (
    <ListCard title={TITLE_BY_SECTION[section]}>
      {issues.slice(0, MAX_ROW_COUNT).map(issue => (
        <IssueRow key={issue.key} issue={issue} onOpenList={onOpenList} />
      ))}
      {omittedCount > 0 && (
        <ListRow
          title={`See ${omittedCount} more in the list`}
          titleTone="link"
          hasChevron
          onPress={() => onOpenList({ sectionFilter: section })}
        />
      )}
      {children}
    </ListCard>
  );
}
