import { AppText } from '../../components/ui/AppText.js';
import { ChoiceRow } from './ChoiceRow.js';

const OPTIONS = [
  {
    value: 24,
    label: 'Daily',
    description:
      'Sites with a problem, or with 14 days left or fewer, are still checked every 6 hours',
  },
  {
    value: 6,
    label: 'Every 6 hours',
    description: 'You hear sooner when a certificate breaks',
  },
];

export function CheckIntervalRow({ checkIntervalHours, onChange }) {
  const option = OPTIONS.find(({ value }) => value === checkIntervalHours);
  return (
    <ChoiceRow
      icon="timer-outline"
      title="Check healthy sites"
      trailing={<AppText tone="muted">{option?.label}</AppText>}
      options={OPTIONS}
      selectedValue={checkIntervalHours}
      onSelect={value => onChange({ checkIntervalHours: value })}
    />
  );
}
