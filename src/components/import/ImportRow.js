import { LIMITS, truncateText } from '@certleaf/domain';
import { useNavigation } from '@react-navigation/native';

import {
  describeImportRow,
  OUTCOME_APPEARANCES,
} from '../../domain/import/importPreview.js';
import { EndpointText } from '../certificates/EndpointText.js';
import { AppText } from '../ui/AppText.js';
import { Badge } from '../ui/Badge.js';
import { ListRow } from '../ui/ListRow.js';
import { WrappableText } from '../ui/WrappableText.js';

// A rejected line can be megabytes long. Its end is kept for the port.
const MAX_INPUT_LENGTH = 90;
const KEPT_SUFFIX_LENGTH = 30;

/**
 * An entry with its outcome. A row over the slot limit opens the Store, which
 * names overLimitCount, the number of rows that still lack a slot.
 */
export function ImportRow({ row, overLimitCount }) {
  const navigation = useNavigation();
  const { host, input, outcome, unreadPort, omittedTags } = row;
  const isOverLimit = outcome === 'slotLimit' && overLimitCount > 0;

  function openStore() {
    navigation.navigate('Store', { reason: 'slotLimit', overLimitCount });
  }

  return (
    <ListRow
      title={
        host ? (
          <EndpointText endpoint={row} />
        ) : (
          <WrappableText>
            {truncateText(input, MAX_INPUT_LENGTH, KEPT_SUFFIX_LENGTH)}
          </WrappableText>
        )
      }
      subtitle={describeImportRow(row)}
      badge={<Badge {...OUTCOME_APPEARANCES[outcome]} />}
      onPress={isOverLimit ? openStore : undefined}
    >
      {unreadPort && (
        <AppText variant="caption" tone="warning">
          Meant port {unreadPort}? Add :{unreadPort} to the domain.
        </AppText>
      )}
      {omittedTags && (
        <AppText variant="caption" tone="warning">
          Only {LIMITS.maxTagCount} tags fit. Left out:{' '}
          {truncateText(omittedTags.join(', '), MAX_INPUT_LENGTH)}
        </AppText>
      )}
      {isOverLimit && (
        <AppText variant="label" tone="link">
          Get more slots
        </AppText>
      )}
    </ListRow>
  );
}
