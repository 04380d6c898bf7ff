import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NewLocationStep } from '@/components/setup/new-location-step';
import { SetupWizard } from '@/components/setup/setup-wizard';
import { QueryContent } from '@/components/status/query-content';
import { Screen, Skeleton, SkeletonCard } from '@/components/ui';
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

  if (setupQuery.data) return <SetupWizard locationId={locationId} setup={setupQuery.data} />;
  return (
    <Screen>
      <QueryContent query={setupQuery} skeleton={<SetupSkeleton />}>
        {() => null}
      </QueryContent>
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
