import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AutoRenewSheet } from '../components/reminders/AutoRenewSheet.js';
import { Icon } from '../components/ui/Icon.js';
import { useEvents } from '../hooks/data/useEvents.js';
import { AlertsScreen } from '../screens/Alerts/AlertsScreen.js';
import { CertificatesScreen } from '../screens/Certificates/CertificatesScreen.js';
import { HealthScreen } from '../screens/Health/HealthScreen.js';
import { SettingsScreen } from '../screens/Settings/SettingsScreen.js';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 56;
const MAX_BADGE_COUNT = 99;
const BADGE_OFFSET_PER_CHARACTER = 5;

function createTabOptions(label, icon) {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
    ),
  };
}

function createAlertsTabOptions(unreadCount) {
  if (unreadCount === 0) {
    return createTabOptions('Alerts', 'bell');
  }
  const badgeText =
    unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(unreadCount);
  // The badge is aligned at its end, so a longer one would cover the icon.
  const translateX = BADGE_OFFSET_PER_CHARACTER * badgeText.length;
  return {
    ...createTabOptions(`Alerts, ${unreadCount} unread`, 'bell'),
    tabBarBadge: badgeText,
    tabBarBadgeStyle: [styles.badge, { transform: [{ translateX }] }],
  };
}

/** A sheet opens only while its screen is focused, so the question interrupts no task. */
function renderWithAutoRenewSheet({ children }) {
  return (
    <>
      {children}
      <AutoRenewSheet />
    </>
  );
}

export function Tabs() {
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const { unreadCount } = useEvents();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: tones.muted.color,
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Certificates"
        component={CertificatesScreen}
        layout={renderWithAutoRenewSheet}
        options={createTabOptions('Certificates', 'shield-check')}
      />
      <Tab.Screen
        name="Alerts"
        component={AlertsScreen}
        options={createAlertsTabOptions(unreadCount)}
      />
      <Tab.Screen
        name="Health"
        component={HealthScreen}
        options={createTabOptions('Health', 'chart-box')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', 'cog')}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  badge: { fontSize: 11, fontWeight: '700' },
});
