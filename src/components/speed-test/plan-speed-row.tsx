import { type ReactElement, useState } from 'react';

import { ListRow, TextPromptSheet } from '@/components/ui';
import { useLocationId } from '@/contexts/current-location-context';
import { useSaveSpeedSettings } from '@/hooks/speed-test/use-speed-settings';
import { useManagement } from '@/hooks/use-management';
import { getErrorMessage } from '@/lib/api/error-messages';
import { notify } from '@/lib/notify';
import { parsePlanSpeed, planSpeedSchema } from '@/lib/schemas/plan-speed-schema';
import { formatMbps } from '@/lib/text/speed-text';

export function PlanSpeedRow({ planSpeedMbps }: { planSpeedMbps: number | null }): ReactElement {
  const locationId = useLocationId();
  const { isEnabled, disabledReason } = useManagement();
  const mutation = useSaveSpeedSettings();
  const [isEditing, setIsEditing] = useState(false);

  function savePlanSpeed(text: string): void {
    mutation.mutate(
      { locationId, data: { planSpeedMbps: parsePlanSpeed(text) } },
      {
        onSuccess(settings) {
          setIsEditing(false);
          notify.success(settings.planSpeedMbps ? 'Plan speed saved' : 'Plan speed removed');
        },
      },
    );
  }

  return (
    <>
      <ListRow
        icon="speedometer"
        tone="primary"
        title="Plan speed"
        subtitle={
          planSpeedMbps === null
            ? 'Add it to compare your results'
            : `${formatMbps(planSpeedMbps)} download`
        }
        isDisabled={!isEnabled}
        onPress={() => {
          mutation.reset();
          setIsEditing(true);
        }}
      />
      <TextPromptSheet
        isVisible={isEditing}
        title="Plan speed"
        label="Download speed in Mbps"
        hint="It’s on your internet bill. 1 Gig is 1,000 Mbps. Leave it empty if you don’t know."
        inputMode="numeric"
        initialValue={String(planSpeedMbps ?? '')}
        schema={planSpeedSchema}
        isLoading={mutation.isPending}
        isDisabled={!isEnabled}
        error={mutation.error ? getErrorMessage(mutation.error) : disabledReason}
        onSubmit={savePlanSpeed}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
