import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { ListRow } from '../../components/ui/ListRow.js';

/** A system setting that blocks alerts, with the button that leads to it. */
export function BlockedSettingRow({
  icon,
  title,
  subtitle,
  warning,
  actionLabel,
  onAction,
}) {
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={subtitle}
      action={
        <Button
          label={actionLabel}
          accessibilityLabel={`${title}, ${actionLabel}`}
          variant="secondary"
          isCompact
          onPress={onAction}
        />
      }
    >
      <AppText variant="caption" tone="warning">
        {warning}
      </AppText>
    </ListRow>
  );
}
