import { AppText } from './AppText.js';
import { WrappableText } from './WrappableText.js';

export function SectionTitle({ children, style }) {
  return (
    <AppText
      variant="cardTitle"
      tone="muted"
      accessibilityRole="header"
      style={style}
    >
      <WrappableText>{children}</WrappableText>
    </AppText>
  );
}
