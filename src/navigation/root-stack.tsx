import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { MarkAllReadButton } from '@/components/alerts/mark-all-read-button';
import { SettingsButton } from '@/components/locations/settings-button';
import { AddExtenderButton } from '@/components/topology/add-extender-button';
import { useSession } from '@/contexts/session-context';
import { ActivityScreen } from '@/screens/activity/activity-screen';
import { OutagesScreen } from '@/screens/activity/outages-screen';
import { AcceptInviteScreen } from '@/screens/admins/accept-invite-screen';
import { AdminsScreen } from '@/screens/admins/admins-screen';
import { EnterInviteScreen } from '@/screens/admins/enter-invite-screen';
import { AlertCoverageScreen } from '@/screens/alerts/alert-coverage-screen';
import { AlertDetailScreen } from '@/screens/alerts/alert-detail-screen';
import { NotificationsScreen } from '@/screens/alerts/notifications-screen';
import { DeviceDetailScreen } from '@/screens/devices/device-detail-screen';
import { DeviceMergesScreen } from '@/screens/devices/device-merges-screen';
import { AddExtenderScreen } from '@/screens/equipment/add-extender-screen';
import { EquipmentScreen } from '@/screens/equipment/equipment-screen';
import { ExtenderPlacementScreen } from '@/screens/equipment/extender-placement-screen';
import { NodeDetailScreen } from '@/screens/equipment/node-detail-screen';
import { ReplaceGatewayScreen } from '@/screens/equipment/replace-gateway-screen';
import { HomeLayoutScreen } from '@/screens/location-settings/home-layout-screen';
import { LocationSettingsScreen } from '@/screens/location-settings/location-settings-screen';
import { TimeZoneScreen } from '@/screens/location-settings/time-zone-screen';
import { LocationsScreen } from '@/screens/locations/locations-screen';
import { ProfileEditorScreen } from '@/screens/profiles/profile-editor-screen';
import { ProfileScreen } from '@/screens/profiles/profile-screen';
import { DeleteAccountScreen } from '@/screens/settings/delete-account-screen';
import { SettingsScreen } from '@/screens/settings/settings-screen';
import { SetupScreen } from '@/screens/setup/setup-screen';
import { SignInCodeScreen } from '@/screens/sign-in/sign-in-code-screen';
import { SignInScreen } from '@/screens/sign-in/sign-in-screen';
import { SpeedHistoryScreen } from '@/screens/speed-test/speed-history-screen';
import { SpeedTestScreen } from '@/screens/speed-test/speed-test-screen';
import { TopologyScreen } from '@/screens/topology/topology-screen';
import { TuningScreen } from '@/screens/tuning/tuning-screen';
import { ChangeWifiScreen } from '@/screens/wifi/change-wifi-screen';
import { GuestNetworkScreen } from '@/screens/wifi/guest-network-screen';

import { AppHeader } from './app-header';
import { LocationGuard } from './location-guard';
import { LocationTabs } from './location-tabs';

function useIsSignedIn(): boolean {
  return useSession().session !== null;
}

function useIsSignedOut(): boolean {
  return !useIsSignedIn();
}

/** Every route. Its parameters are inferred from its screen's `StaticScreenProps`. */
export const RootStack = createNativeStackNavigator({
  screenOptions: {
    header: ({ route, options, navigation, back }) => (
      <AppHeader routeName={route.name} options={options} onBack={back && navigation.goBack} />
    ),
    headerTransparent: true,
    // iOS 26 goes back on a swipe anywhere, which would take over reading a chart by touch.
    fullScreenGestureEnabled: false,
  },
  groups: {
    signedOut: {
      if: useIsSignedOut,
      screens: {
        SignIn: { screen: SignInScreen, options: { title: 'Sign in', headerShown: false } },
        SignInCode: {
          screen: SignInCodeScreen,
          options: { title: 'Sign in', headerTitle: () => null },
        },
      },
    },
    account: {
      if: useIsSignedIn,
      screens: {
        Locations: {
          screen: LocationsScreen,
          options: {
            title: 'Locations',
            headerTitleAlign: 'left',
            headerRight: () => <SettingsButton />,
          },
        },
        Setup: { screen: SetupScreen, options: { title: 'Setup' } },
        Settings: { screen: SettingsScreen, options: { title: 'Settings' } },
        DeleteAccount: { screen: DeleteAccountScreen, options: { title: 'Delete account' } },
        EnterInvite: { screen: EnterInviteScreen, options: { title: 'Join a location' } },
        AcceptInvite: { screen: AcceptInviteScreen, options: { title: 'Invite' } },
      },
    },
    // These screens belong to the current location and may call useLocationId.
    location: {
      if: useIsSignedIn,
      screenLayout: ({ children }) => <LocationGuard>{children}</LocationGuard>,
      screens: {
        Tabs: { screen: LocationTabs, options: { headerShown: false } },
        Profile: { screen: ProfileScreen, options: { title: 'Profile' } },
        ProfileEditor: { screen: ProfileEditorScreen, options: { title: 'Profile' } },
        SpeedTest: { screen: SpeedTestScreen, options: { title: 'Speed test' } },
        SpeedHistory: { screen: SpeedHistoryScreen, options: { title: 'Speed history' } },
        Admins: { screen: AdminsScreen, options: { title: 'Admins' } },
        Activity: { screen: ActivityScreen, options: { title: 'Activity' } },
        Outages: { screen: OutagesScreen, options: { title: 'Outages' } },
        ChangeWifi: { screen: ChangeWifiScreen, options: { title: 'Change Wi-Fi' } },
        GuestNetwork: { screen: GuestNetworkScreen, options: { title: 'Guest network' } },
        Tuning: { screen: TuningScreen, options: { title: 'Automatic tuning' } },
        DeviceDetail: { screen: DeviceDetailScreen, options: { title: 'Device' } },
        DeviceMerges: { screen: DeviceMergesScreen, options: { title: 'Merge devices' } },
        Notifications: {
          screen: NotificationsScreen,
          options: {
            title: 'Notifications',
            headerRight: () => (
              <LocationGuard>
                <MarkAllReadButton />
              </LocationGuard>
            ),
          },
        },
        AlertDetail: { screen: AlertDetailScreen, options: { title: 'Alert' } },
        AlertCoverage: { screen: AlertCoverageScreen, options: { title: 'What Trellis watches' } },
        Topology: {
          screen: TopologyScreen,
          options: { title: 'Network map', headerRight: () => <AddExtenderButton /> },
        },
        Equipment: { screen: EquipmentScreen, options: { title: 'Equipment' } },
        NodeDetail: { screen: NodeDetailScreen, options: { title: 'Equipment' } },
        AddExtender: { screen: AddExtenderScreen, options: { title: 'Add an extender' } },
        ExtenderPlacement: {
          screen: ExtenderPlacementScreen,
          options: { title: 'Find the best spot' },
        },
        ReplaceGateway: { screen: ReplaceGatewayScreen, options: { title: 'Replace gateway' } },
        LocationSettings: {
          screen: LocationSettingsScreen,
          options: { title: 'Location settings' },
        },
        HomeLayout: { screen: HomeLayoutScreen, options: { title: 'Home layout' } },
        TimeZone: { screen: TimeZoneScreen, options: { title: 'Time zone' } },
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges the route types
  interface RootNavigator extends RootStackType {}
}
