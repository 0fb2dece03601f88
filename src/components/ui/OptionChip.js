import { useState } from 'react';

import { Chip } from './Chip.js';
import { OptionSheet } from './OptionSheet.js';

/** A chip that opens a sheet of options. Remaining props go to Chip. */
export function OptionChip({
  title,
  options,
  selectedValue,
  onSelect,
  ...chipProps
}) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = options.find(({ value }) => value === selectedValue);

  return (
    <>
      <Chip
        label={selectedOption.label}
        accessibilityLabel={`${title}: ${selectedOption.label}`}
        onPress={() => setIsSheetVisible(true)}
        {...chipProps}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={title}
        options={options}
        selectedValue={selectedValue}
        onSelect={onSelect}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
