import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui';

export function MissingNode(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="access-point-off"
      tone="textMuted"
      title="This extender is gone"
      message="It was removed from this location."
      action={{ label: 'Go back', variant: 'secondary', onPress: navigation.goBack }}
    />
  );
}
