import { findTag } from '../../domain/certificates/tags.js';
import { Badge } from '../ui/Badge.js';
import { OptionChip } from '../ui/OptionChip.js';

/** A component, so that nothing is counted until the sheet opens. */
function MatchCount({ countMatches, value }) {
  return <Badge label={countMatches(value)} />;
}

/** An OptionChip whose null option means no filter. Each option shows countMatches(value). */
export function FilterChip({
  name,
  options,
  selectedValue = null,
  countMatches,
  ...chipProps
}) {
  const isActive = selectedValue !== null;
  return (
    <OptionChip
      title={`Filter by ${name.toLowerCase()}`}
      trailingIcon="chevron-down"
      isSelected={isActive}
      options={options.map(option => ({
        ...option,
        badge: <MatchCount countMatches={countMatches} value={option.value} />,
      }))}
      selectedValue={selectedValue}
      {...(!isActive && { label: name })}
      {...chipProps}
    />
  );
}

/** Renders nothing while no certificate has a tag. */
export function TagFilterChip({ tags, selectedValue = null, ...chipProps }) {
  if (tags.length === 0) {
    return null;
  }
  return (
    <FilterChip
      name="Tag"
      options={[
        { value: null, label: 'All certificates' },
        ...tags.map(tag => ({ value: tag, label: tag })),
      ]}
      selectedValue={findTag(tags, selectedValue)}
      {...chipProps}
    />
  );
}
