import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui';
import { useDashboard } from '@/hooks/locations/use-dashboard';

export function NotificationsButton(): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useDashboard().data?.alerts.unreadCount ?? 0;
  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
