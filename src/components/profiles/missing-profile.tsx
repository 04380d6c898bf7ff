import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui';

export function MissingProfile(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="account-off-outline"
      tone="textMuted"
      title="This profile was deleted"
      message="Its schedules no longer pause any device."
      action={{ label: 'Go back', variant: 'secondary', onPress: navigation.goBack }}
    />
  );
}
