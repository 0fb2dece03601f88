import { HOUR_MS, LIMITS, RUN_INTERVAL_MS } from '@certleaf/domain';
import { useState } from 'react';

import { ListRow } from '../../components/ui/ListRow.js';
import { OptionSheet } from '../../components/ui/OptionSheet.js';
import { describeFailAlertAfter } from '../../domain/certificates/reminders.js';

const TITLE = 'Alert when a server is unreachable';

const OPTIONS = Array.from(
  { length: LIMITS.maxFailAlertAfter },
  (_, index) => ({
    value: index + 1,
    label: describeFailAlertAfter(index + 1),
    description:
      index === 0
        ? 'Even a brief outage can alert you'
        : `About ${(index * RUN_INTERVAL_MS) / HOUR_MS} hours after the first`,
  }),
);

export function FailureAlertRow({ failAlertAfter, onChange }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon="lan-disconnect"
        title={TITLE}
        subtitle={describeFailAlertAfter(failAlertAfter)}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />

      <OptionSheet
        isVisible={isSheetVisible}
        title={TITLE}
        options={OPTIONS}
        selectedValue={failAlertAfter}
        onSelect={value => onChange({ failAlertAfter: value })}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
