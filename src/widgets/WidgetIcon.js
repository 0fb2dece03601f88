import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import { WidgetText } from './WidgetText.js';

export function WidgetIcon({ name, color }) {
  return (
    <WidgetText
      text={String.fromCodePoint(glyphMap[name])}
      color={color}
      style={styles.icon}
    />
  );
}

const styles = {
  icon: { fontFamily: 'MaterialDesignIcons', fontSize: 17, marginRight: 7 },
};
