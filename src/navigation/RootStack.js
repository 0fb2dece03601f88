import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from 'react-native-paper';

import { FreeSlotBadge } from '../components/import/FreeSlotBadge.js';
import { ProGuard } from '../components/purchases/ProGuard.js';
import { SlotCounter } from '../components/purchases/SlotCounter.js';
import { ProBadge } from '../components/ui/Badge.js';
import { IconButton } from '../components/ui/IconButton.js';
import { AddCertificateScreen } from '../screens/AddCertificate/AddCertificateScreen.js';
import { EditCertificateScreen } from '../screens/AddCertificate/EditCertificateScreen.js';
import { ChainItemScreen } from '../screens/ChainItem/ChainItemScreen.js';
import { ChannelsScreen } from '../screens/Channels/ChannelsScreen.js';
import { DetailsScreen } from '../screens/Details/DetailsScreen.js';
import { EmailChannelScreen } from '../screens/EmailChannel/EmailChannelScreen.js';
import { HistoryScreen } from '../screens/History/HistoryScreen.js';
import { ImportScreen } from '../screens/Import/ImportScreen.js';
import { ImportSummaryScreen } from '../screens/ImportSummary/ImportSummaryScreen.js';
import { RecoveryCodeScreen } from '../screens/RecoveryCode/RecoveryCodeScreen.js';
import { RemindersScreen } from '../screens/Reminders/RemindersScreen.js';
import { RenewalScreen } from '../screens/Renewal/RenewalScreen.js';
import { ReportScreen } from '../screens/Report/ReportScreen.js';
import { RestoreScreen } from '../screens/Restore/RestoreScreen.js';
import { ServerScreen } from '../screens/Server/ServerScreen.js';
import { RestoreButton } from '../screens/Store/RestoreButton.js';
import { StoreScreen } from '../screens/Store/StoreScreen.js';
import { TransferScreen } from '../screens/Transfer/TransferScreen.js';
import { VerifyEmailScreen } from '../screens/VerifyEmail/VerifyEmailScreen.js';
import { WebhookChannelScreen } from '../screens/WebhookChannel/WebhookChannelScreen.js';
import { SPACING, TYPOGRAPHY } from '../theme.js';
import { Tabs } from './Tabs.js';

const Stack = createNativeStackNavigator();

/**
 * Returns the options of a task that slides up and has a close button. It is
 * not a native modal, which on iOS would cover the snackbar and the dialogs.
 */
function createTaskOptions(title, options) {
  return ({ navigation }) => ({
    title,
    animation: 'slide_from_bottom',
    headerBackVisible: false,
    headerLeft: () => (
      <IconButton
        icon="close"
        label="Close"
        tone="text"
        onPress={() => navigation.goBack()}
      />
    ),
    ...options,
  });
}

/** iOS would draw a glass capsule around the badge's own pill. */
function createBadgeOptions(badge) {
  return { headerRight: () => badge, headerRightBackgroundVisible: false };
}

function createProOptions(title) {
  return { title, ...createBadgeOptions(<ProBadge />) };
}

export function RootStack() {
  const { colors, tones } = useTheme();
  const { fontSize, fontWeight } = TYPOGRAPHY.header;
  return (
    <Stack.Navigator
      screenOptions={{
        headerStyle: { backgroundColor: colors.background },
        headerTitleStyle: { fontSize, fontWeight },
        headerTintColor: tones.text.color,
        headerRightContainerStyle: { paddingEnd: SPACING.screen },
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
      }}
    >
      <Stack.Screen
        name="Tabs"
        component={Tabs}
        options={{ title: 'Certleaf', headerShown: false }}
      />
      <Stack.Screen
        name="AddCertificate"
        component={AddCertificateScreen}
        options={createTaskOptions(
          'Add certificate',
          createBadgeOptions(<SlotCounter />),
        )}
      />
      <Stack.Screen
        name="EditCertificate"
        component={EditCertificateScreen}
        options={createTaskOptions('Edit certificate')}
      />
      <Stack.Screen
        name="Import"
        component={ImportScreen}
        options={createTaskOptions(
          'Import a list',
          createBadgeOptions(<FreeSlotBadge />),
        )}
      />
      <Stack.Screen
        name="Restore"
        component={RestoreScreen}
        options={createTaskOptions(
          'Restore a backup',
          createBadgeOptions(<FreeSlotBadge />),
        )}
      />
      <Stack.Screen
        name="ImportSummary"
        component={ImportSummaryScreen}
        options={{
          title: '',
          headerBackVisible: false,
          headerLeft: () => null,
        }}
      />
      <Stack.Screen name="Details" component={DetailsScreen} />
      <Stack.Screen name="Server" component={ServerScreen} />
      <Stack.Screen
        name="ChainItem"
        component={ChainItemScreen}
        options={{ title: 'Chain certificate' }}
      />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen
        name="Store"
        component={StoreScreen}
        options={createTaskOptions('Store', {
          headerRight: () => <RestoreButton />,
        })}
      />
      <Stack.Screen
        name="RecoveryCode"
        component={RecoveryCodeScreen}
        options={{ title: 'Recovery code' }}
      />
      <Stack.Screen
        name="Transfer"
        component={TransferScreen}
        options={createTaskOptions('Move a setup here')}
      />
      <Stack.Group
        screenLayout={({ children }) => <ProGuard>{children}</ProGuard>}
      >
        <Stack.Screen
          name="Renewal"
          component={RenewalScreen}
          options={createProOptions('Renewal')}
        />
        <Stack.Screen
          name="Report"
          component={ReportScreen}
          options={createProOptions('PDF report')}
        />
        <Stack.Screen
          name="Channels"
          component={ChannelsScreen}
          options={createProOptions('Email and webhooks')}
        />
        <Stack.Screen
          name="EmailChannel"
          component={EmailChannelScreen}
          options={{ title: 'Email' }}
        />
        <Stack.Screen
          name="VerifyEmail"
          component={VerifyEmailScreen}
          options={{ title: 'Verify email' }}
        />
        <Stack.Screen
          name="WebhookChannel"
          component={WebhookChannelScreen}
          options={{ title: 'Webhook' }}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
