import { HOUR_MS, LIMITS, RUN_INTERVAL_MS } from '@certleaf/domain';

import { describeFailAlertAfter } from '../../domain/certificates/reminders.js';
import { ChoiceRow } from './ChoiceRow.js';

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
  return (
    <ChoiceRow
      icon="lan-disconnect"
      title="Alert when a server is unreachable"
      subtitle={describeFailAlertAfter(failAlertAfter)}
      options={OPTIONS}
      selectedValue={failAlertAfter}
      onSelect={value => onChange({ failAlertAfter: value })}
    />
  );
}
