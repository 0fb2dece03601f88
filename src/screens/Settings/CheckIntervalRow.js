import { useState } from 'react';

import { AppText } from '../../components/ui/AppText.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { OptionSheet } from '../../components/ui/OptionSheet.js';

const TITLE = 'Check healthy sites';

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
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const option = OPTIONS.find(({ value }) => value === checkIntervalHours);
  return (
    <>
      <ListRow
        icon="timer-outline"
        title={TITLE}
        trailing={<AppText tone="muted">{option?.label}</AppText>}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={TITLE}
        options={OPTIONS}
        selectedValue={checkIntervalHours}
        onSelect={value => onChange({ checkIntervalHours: value })}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
