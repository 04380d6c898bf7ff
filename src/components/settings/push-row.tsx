import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';

import { ListRow, Separator, Switch } from '@/components/ui';
import { spacing } from '@/design-system';
import { usePushSetting } from '@/hooks/alerts/use-push';
import { useManagement } from '@/hooks/use-management';

const LABEL = 'Push notifications';

export function PushRow(): ReactElement {
  const { isEnabled, isSaving, isRefused, setIsEnabled } = usePushSetting();
  const isOnline = useManagement({ requiresGateway: false }).isEnabled;

  return (
    <>
      <ListRow
        icon="bell-outline"
        tone="primary"
        title={LABEL}
        subtitle={
          isEnabled
            ? 'Can be late while the app is closed, so urgent alerts are e-mailed too'
            : 'Get alerts on this phone'
        }
        control={
          isEnabled !== undefined && (
            <Switch
              label={LABEL}
              value={isEnabled}
              isLoading={isSaving}
              isDisabled={!isEnabled && !isOnline}
              onChange={setIsEnabled}
            />
          )
        }
      />
      {isRefused && (
        <>
          <Separator inset={spacing.lg} />
          <ListRow
            icon="bell-off-outline"
            tone="warning"
            title="Allow in phone settings"
            subtitle="This phone blocks notifications from Trellis. Allow them, then try again."
            onPress={() => void Linking.openSettings()}
          />
        </>
      )}
    </>
  );
}
