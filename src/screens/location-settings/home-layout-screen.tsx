import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { LayoutFields } from '@/components/setup/layout-fields';
import { SubmitButton } from '@/components/setup/submit-button';
import { ConnectionBanner } from '@/components/status/connection-banner';
import { DiscardGuard } from '@/components/status/discard-guard';
import { Screen } from '@/components/ui';
import { useLocationId } from '@/contexts/current-location-context';
import { useCurrentLocation } from '@/hooks/locations/use-current-location';
import { useStoreLocation } from '@/hooks/locations/use-store-location';
import { useManagement } from '@/hooks/use-management';
import { useUpdateLocation } from '@/lib/api/generated/endpoints/locations';
import { notify } from '@/lib/notify';
import { layoutSchema, toLayoutValues } from '@/lib/schemas/layout-schema';

export function HomeLayoutScreen(): ReactElement {
  const navigation = useNavigation();
  const locationId = useLocationId();
  const location = useCurrentLocation();
  const { isEnabled } = useManagement();
  const update = useUpdateLocation({ mutation: { onSuccess: useStoreLocation() } });
  const form = useForm({
    resolver: zodResolver(layoutSchema),
    defaultValues: toLayoutValues(location?.layout ?? null),
  });
  const saveLayout = form.handleSubmit((layout) => update.mutate({ locationId, data: { layout } }));

  // An effect, so that the guard has been lifted by the time the screen closes.
  useEffect(() => {
    if (!update.isSuccess) return;
    notify.success('Layout saved');
    navigation.goBack();
  }, [update.isSuccess, navigation]);

  return (
    <Screen
      footer={
        <SubmitButton
          label="Save"
          state={update}
          isDisabled={!isEnabled}
          onPress={() => void saveLayout()}
        />
      }
    >
      <ConnectionBanner />
      <LayoutFields form={form} />
      <DiscardGuard isDirty={form.formState.isDirty && !update.isSuccess} />
    </Screen>
  );
}
