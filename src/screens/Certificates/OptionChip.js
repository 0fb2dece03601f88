import { useState } from 'react';

import { Badge } from '../../components/ui/Badge.js';
import { Chip } from '../../components/ui/Chip.js';
import { OptionSheet } from '../../components/ui/OptionSheet.js';

/** A chip that shows the selected option, or label, and opens a sheet of options. */
export function OptionChip({
  title,
  label,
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
        label={label ?? selectedOption.label}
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

function MatchCount({ certificateViews, matchesFilter, value }) {
  const matches = certificateViews.filter(certificateView =>
    matchesFilter(certificateView, value),
  );
  return <Badge label={matches.length} />;
}

/** An OptionChip whose null option means no filter; each option shows its match count. */
export function FilterChip({
  name,
  options,
  certificateViews,
  matchesFilter,
  ...props
}) {
  const isActive = props.selectedValue !== null;
  return (
    <OptionChip
      title={`Filter by ${name.toLowerCase()}`}
      label={isActive ? null : name}
      trailingIcon="chevron-down"
      isSelected={isActive}
      options={options.map(option => ({
        ...option,
        badge: (
          <MatchCount
            certificateViews={certificateViews}
            matchesFilter={matchesFilter}
            value={option.value}
          />
        ),
      }))}
      {...props}
    />
  );
}
