import { ListCard } from '../../components/ui/Card.js';
import { ListRow } from '../../components/ui/ListRow.js';

export function ImportHints() {
  return (
    <ListCard title="What you can paste">
      <ListRow
        icon="format-list-bulleted"
        title="A list"
        subtitle="Domains or URLs, one per line or separated by commas"
      />
      <ListRow
        icon="table"
        title="Spreadsheet rows"
        subtitle="Host, port and label. With a header, also Tags and Connect to"
      />
      <ListRow
        icon="ethernet"
        title="Other ports"
        subtitle="example.com:8443 or imaps://example.com"
      />
    </ListCard>
  );
}
