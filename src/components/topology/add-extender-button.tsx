import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui';
import { useManagement } from '@/hooks/use-management';

export function AddExtenderButton(): ReactElement {
  const navigation = useNavigation();
  const { isEnabled } = useManagement();
  return (
    <IconButton
      icon="plus"
      label="Add an extender"
      isDisabled={!isEnabled}
      onPress={() => navigation.navigate('AddExtender')}
    />
  );
}
