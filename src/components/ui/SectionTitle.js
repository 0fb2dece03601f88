import { AppText } from './AppText.js';

export function SectionTitle({ children, style }) {
  return (
    <AppText
      variant="cardTitle"
      tone="muted"
      accessibilityRole="header"
      style={style}
    >
      {children}
    </AppText>
  );
}
