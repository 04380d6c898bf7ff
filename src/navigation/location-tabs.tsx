import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';

import { NotificationsButton } from '@/components/alerts/notifications-button';
import { LocationSwitcher } from '@/components/locations/location-switcher';
import { AddProfileButton } from '@/components/profiles/add-profile-button';
import { Icon, Text, type IconName } from '@/components/ui';
import { sizes } from '@/design-system';
import { haptics } from '@/lib/haptics';
import { DashboardScreen } from '@/screens/dashboard/dashboard-screen';
import { DevicesScreen } from '@/screens/devices/devices-screen';
import { MoreScreen } from '@/screens/more/more-screen';
import { ProfilesScreen } from '@/screens/profiles/profiles-screen';
import { WifiScreen } from '@/screens/wifi/wifi-screen';

import { AppHeader } from './app-header';
import { LocationEffects } from './location-effects';

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={24} color={focused ? 'primary' : 'textMuted'} />
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        variant="micro"
        color={focused ? 'primary' : 'textMuted'}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {title}
      </Text>
    ),
  };
}

export const LocationTabs = createBottomTabNavigator({
  layout: ({ children }) => (
    <>
      {children}
      <LocationEffects />
    </>
  ),
  tabBar: (props) => (
    <BottomTabBar {...props} style={{ height: sizes.bar + props.insets.bottom }} />
  ),
  screenListeners: { tabPress: () => haptics.select() },
  screenOptions: {
    header: ({ route, options }) => <AppHeader routeName={route.name} options={options} />,
    headerTransparent: true,
    headerTitleAlign: 'left',
    tabBarLabelPosition: 'below-icon',
  },
  screens: {
    Home: {
      screen: DashboardScreen,
      options: {
        ...createTabOptions('Home', 'home-outline'),
        headerTitle: () => <LocationSwitcher />,
        headerRight: () => <NotificationsButton />,
      },
    },
    Devices: { screen: DevicesScreen, options: createTabOptions('Devices', 'devices') },
    Profiles: {
      screen: ProfilesScreen,
      options: {
        ...createTabOptions('Profiles', 'account-multiple-outline'),
        headerRight: () => <AddProfileButton />,
      },
    },
    Wifi: { screen: WifiScreen, options: createTabOptions('My Wi-Fi', 'wifi') },
    More: { screen: MoreScreen, options: createTabOptions('More', 'dots-horizontal') },
  },
});
