import { useState } from 'react';

import { ListRow } from '../../components/ui/ListRow.js';
import { OptionSheet } from '../../components/ui/OptionSheet.js';

/** A row that opens a sheet of options. Remaining props go to ListRow. */
export function ChoiceRow({
  title,
  options,
  selectedValue,
  onSelect,
  ...rowProps
}) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
        {...rowProps}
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
