import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { InviteRefusal, isInviteRefusal } from '@/components/admins/invite-refusal';
import { InviteSummary } from '@/components/admins/invite-summary';
import { PhoneConnectionBanner } from '@/components/status/phone-connection-banner';
import { QueryContent } from '@/components/status/query-content';
import { Button, InlineError, Screen, SkeletonCard, SkeletonList } from '@/components/ui';
import { useManagement } from '@/hooks/use-management';
import { useOpenLocation } from '@/hooks/locations/use-open-location';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useAcceptInvite, usePreviewInvite } from '@/lib/api/generated/endpoints/admins';
import { getListLocationsQueryKey } from '@/lib/api/generated/endpoints/locations';
import type { InvitePreview, LocationResponse } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';
import { upsertById } from '@/lib/upsert-by-id';

export function AcceptInviteScreen({ route }: StaticScreenProps<{ code: string }>): ReactElement {
  // Another link can replace the code while the screen is open.
  return <InviteDecision key={route.params.code} code={route.params.code} />;
}

function InviteDecision({ code }: { code: string }): ReactElement {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const openLocation = useOpenLocation();
  const { isEnabled } = useManagement({ requiresGateway: false });
  const query = usePreviewInvite<InvitePreview>(code, { query: { gcTime: 0 } });
  const acceptance = useAcceptInvite({
    mutation: {
      onSuccess(location) {
        const queryKey = getListLocationsQueryKey();
        queryClient.setQueryData<LocationResponse[]>(queryKey, (locations = []) =>
          upsertById(locations, location),
        );
        void queryClient.invalidateQueries({ queryKey });
        if (location.status === 'setup') navigation.reset({ routes: [{ name: 'Locations' }] });
        else openLocation(location.id);
        notify.success(`You’re now an admin of ${location.name}`);
      },
    },
  });

  const refusalCode = [query.error?.code, acceptance.error?.code].find(isInviteRefusal);
  if (refusalCode) {
    return <InviteRefusal errorCode={refusalCode} inviteCode={code} />;
  }
  return (
    <Screen
      footer={
        query.data && (
          <>
            <InlineError message={acceptance.error && getErrorMessage(acceptance.error)} />
            <Button
              label="Accept invite"
              isLoading={acceptance.isPending}
              isDisabled={!isEnabled}
              onPress={() => acceptance.mutate({ code })}
            />
            <Button
              label="Not now"
              variant="text"
              isDisabled={acceptance.isPending}
              onPress={() => navigation.goBack()}
            />
          </>
        )
      }
    >
      <PhoneConnectionBanner />
      <QueryContent
        query={query}
        skeleton={
          <>
            <SkeletonCard height={280} />
            <SkeletonList rowCount={1} />
          </>
        }
      >
        {(preview) => <InviteSummary preview={preview} />}
      </QueryContent>
    </Screen>
  );
}
