import { BottomSheet } from './BottomSheet.js';
import { ListRow } from './ListRow.js';

/** A single choice among options: [{ value, label, description?, badge? }]. */
export function OptionSheet({
  options,
  selectedValue,
  onSelect,
  onDismiss,
  ...sheetProps
}) {
  return (
    <BottomSheet onDismiss={onDismiss} {...sheetProps}>
      {options.map(({ value, ...option }) => (
        <OptionRow
          key={String(value)}
          {...option}
          isSelected={value === selectedValue}
          onPress={() => {
            onSelect(value);
            onDismiss();
          }}
        />
      ))}
    </BottomSheet>
  );
}

/** title, such as an EndpointText, is shown in place of label. */
export function OptionRow({
  label,
  title = label,
  description,
  badge,
  isSelected,
  onPress,
}) {
  return (
    <ListRow
      icon={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
      title={title}
      titleTone={isSelected ? 'link' : 'text'}
      subtitle={description}
      // A host needs the width, which a label leaves to its badge.
      {...(title === label ? { trailing: badge } : { badge })}
      accessibilityRole="radio"
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={onPress}
    />
  );
}
