import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { InviteRefusal, isInviteRefusal } from '@/components/admins/invite-refusal';
import { InviteSummary, InviteSummarySkeleton } from '@/components/admins/invite-summary';
import { PhoneConnectionBanner } from '@/components/status/phone-connection-banner';
import { QueryContent } from '@/components/status/query-content';
import { Button, InlineError, Screen } from '@/components/ui';
import { useOpenLocation } from '@/hooks/locations/use-open-location';
import { useStoreLocation } from '@/hooks/locations/use-store-location';
import { useManagement } from '@/hooks/use-management';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useAcceptInvite, usePreviewInvite } from '@/lib/api/generated/endpoints/admins';
import type { InvitePreview } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';

export function AcceptInviteScreen({ route }: StaticScreenProps<{ code: string }>): ReactElement {
  // Another link can replace the code while the screen is open.
  return <InviteDecision key={route.params.code} code={route.params.code} />;
}

function InviteDecision({ code }: { code: string }): ReactElement {
  const navigation = useNavigation();
  const storeLocation = useStoreLocation();
  const openLocation = useOpenLocation();
  const { isEnabled } = useManagement({ requiresGateway: false });
  const query = usePreviewInvite<InvitePreview>(code, { query: { gcTime: 0 } });
  const acceptance = useAcceptInvite({
    mutation: {
      onSuccess(location) {
        storeLocation(location);
        openLocation(location.id);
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
      <QueryContent query={query} skeleton={<InviteSummarySkeleton />}>
        {(preview) => <InviteSummary preview={preview} />}
      </QueryContent>
    </Screen>
  );
}
