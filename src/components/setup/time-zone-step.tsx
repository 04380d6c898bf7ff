import type { ComponentProps, ReactElement } from 'react';

import { TimeZoneList } from '@/components/location-settings/time-zone-list';
import { PhoneConnectionBanner } from '@/components/status/phone-connection-banner';
import { AutoFocusTitle, Screen, Text } from '@/components/ui';
import { useManagement } from '@/hooks/use-management';

type TimeZoneStepProps = Omit<ComponentProps<typeof TimeZoneList>, 'currentName' | 'isDisabled'>;

/** The second page of step 1, for a phone whose time zone the server does not know. */
export function TimeZoneStep(listProps: TimeZoneStepProps): ReactElement {
  const { isEnabled } = useManagement({ requiresGateway: false });

  return (
    <Screen isScrollable={false}>
      <AutoFocusTitle>Choose a time zone</AutoFocusTitle>
      <Text color="textMuted">We couldn’t detect yours. Schedules will follow it.</Text>
      <PhoneConnectionBanner />
      <TimeZoneList {...listProps} isDisabled={!isEnabled} />
    </Screen>
  );
}
