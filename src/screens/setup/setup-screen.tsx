import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect } from 'react';

import { NewLocationStep } from '@/components/setup/new-location-step';
import { SetupWizard } from '@/components/setup/setup-wizard';
import { QueryContent } from '@/components/status/query-content';
import { EmptyState, Screen, Skeleton, SkeletonCard } from '@/components/ui';
import { useLocations } from '@/hooks/locations/use-locations';
import { useSetup } from '@/hooks/setup/use-setup';
import { useSetupCompletion } from '@/hooks/setup/use-setup-completion';

export function SetupScreen({ route }: StaticScreenProps<{ locationId?: string }>): ReactElement {
  const navigation = useNavigation();
  const { locationId } = route.params;

  if (!locationId) {
    return (
      <NewLocationStep
        onCreated={(createdId) => navigation.navigate('Setup', { locationId: createdId })}
      />
    );
  }
  return <SavedSetup key={locationId} locationId={locationId} />;
}

function SavedSetup({ locationId }: { locationId: string }): ReactElement {
  const setupQuery = useSetup(locationId);
  useSetupCompletion(locationId, setupQuery.data);
  const { data: locations } = useLocations();

  if (locations?.every(({ id }) => id !== locationId)) return <DiscardedSetup />;
  if (setupQuery.data) return <SetupWizard locationId={locationId} setup={setupQuery.data} />;
  return (
    <Screen>
      <QueryContent query={setupQuery} skeleton={<SetupSkeleton />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}

function DiscardedSetup(): ReactElement {
  const navigation = useNavigation();

  // The wizard leaves its step title and its close button in the header.
  useLayoutEffect(() => {
    navigation.setOptions({ title: 'Setup', headerRight: undefined });
  }, [navigation]);

  return (
    <Screen isCentered>
      <EmptyState
        icon="trash-can-outline"
        tone="textMuted"
        title="This setup was discarded"
        message="It was removed on another phone. You can start again from Locations."
        action={{ label: 'Go to Locations', onPress: navigation.goBack }}
      />
    </Screen>
  );
}

function SetupSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={4} />
      <Skeleton width="60%" height={34} />
      <Skeleton width="85%" height={20} />
      <SkeletonCard height={320} />
    </>
  );
}
