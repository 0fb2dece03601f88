import { TextWidget } from 'react-native-android-widget';

export function WidgetText({
  text,
  color,
  maxLines = 1,
  truncate = 'END',
  style,
}) {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate={truncate}
      // A widget has a fixed size and cannot scroll.
      allowFontScaling={false}
      style={{ ...style, color }}
    />
  );
}
