import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { TouchableRipple, useTheme } from 'react-native-paper';

import { AppText } from '../../components/ui/AppText.js';
import { Icon } from '../../components/ui/Icon.js';

const ACTION_WIDTH = 76;

function ActionButton({ label, icon, isDestructive, onPress }) {
  const { colors } = useTheme();
  const backgroundColor = isDestructive
    ? colors.destructive
    : colors.neutralAction;
  return (
    <TouchableRipple
      accessibilityRole="button"
      accessibilityLabel={label}
      style={[styles.action, { backgroundColor }]}
      onPress={onPress}
    >
      <>
        <Icon name={icon} size={22} color={colors.onPrimary} />
        <AppText
          variant="badge"
          maxFontSizeMultiplier={1.4}
          style={{ color: colors.onPrimary }}
        >
          {label}
        </AppText>
      </>
    </TouchableRipple>
  );
}

/** Reveals actions when its child is swiped left. It closes when isEnabled turns false. */
export function SwipeActions({ actions, isEnabled, children }) {
  const { colors } = useTheme();
  const swipeableRef = useRef(null);
  const [isRevealed, setIsRevealed] = useState(false);

  useEffect(() => {
    if (isRevealed && !isEnabled) {
      swipeableRef.current.close();
    }
  }, [isRevealed, isEnabled]);

  // Closed rows mount no buttons, which a screen reader would otherwise find.
  const renderActions = () => (
    <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
      {isRevealed &&
        actions.map(({ name, onPress, ...action }) => (
          <ActionButton
            key={name}
            {...action}
            onPress={() => {
              swipeableRef.current.close();
              onPress();
            }}
          />
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableWillOpen={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
    >
      <View style={{ backgroundColor: colors.surface }}>{children}</View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
