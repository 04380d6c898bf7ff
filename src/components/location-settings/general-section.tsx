import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { FactRow, ListGroup, TextPromptSheet } from '@/components/ui';
import { useStoreLocation } from '@/hooks/locations/use-store-location';
import { useManagement } from '@/hooks/use-management';
import { useNow } from '@/hooks/use-now';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useUpdateLocation } from '@/lib/api/generated/endpoints/locations';
import type { Layout, LocationResponse } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';
import { nameSchema } from '@/lib/schemas/name-schema';
import { formatCount, formatNumber, joinDetails } from '@/lib/text/format-quantity';
import { formatUtcOffset, getTimeZoneCity } from '@/lib/text/time-zone-text';
import { getUtcOffsetMinutes } from '@/lib/time-zone';

function describeLayout({ floors, size, unit }: Layout): string {
  return joinDetails(
    formatCount(floors, 'floor'),
    `${formatNumber(size)} ${unit === 'm2' ? 'm²' : 'sq ft'}`,
  );
}

export function GeneralSection({ location }: { location: LocationResponse }): ReactElement {
  const navigation = useNavigation();
  const { isEnabled } = useManagement();
  const now = useNow();
  const storeLocation = useStoreLocation();
  const [isRenaming, setIsRenaming] = useState(false);
  const update = useUpdateLocation({
    mutation: {
      onSuccess(renamedLocation) {
        storeLocation(renamedLocation);
        setIsRenaming(false);
        notify.success('Name saved');
      },
    },
  });

  function startRenaming(): void {
    update.reset();
    setIsRenaming(true);
  }

  return (
    <>
      <ListGroup footer="Schedules follow this time zone, not your phone’s.">
        <FactRow
          label="Name"
          value={location.name}
          isDisabled={!isEnabled}
          onPress={startRenaming}
        />
        <FactRow
          label="Home layout"
          value={location.layout ? describeLayout(location.layout) : 'Not set'}
          isDisabled={!isEnabled}
          onPress={() => navigation.navigate('HomeLayout')}
        />
        <FactRow
          label="Time zone"
          value={joinDetails(
            getTimeZoneCity(location.timeZone),
            formatUtcOffset(getUtcOffsetMinutes(now, location.utcOffsetPeriods)),
          )}
          isDisabled={!isEnabled}
          onPress={() => navigation.navigate('TimeZone')}
        />
      </ListGroup>
      <TextPromptSheet
        isVisible={isRenaming}
        title="Rename location"
        label="Name"
        hint="Every admin sees this name. Your Wi-Fi name stays the same."
        initialValue={location.name}
        schema={nameSchema}
        isLoading={update.isPending}
        isDisabled={!isEnabled}
        error={update.error && getErrorMessage(update.error)}
        onSubmit={(name) => update.mutate({ locationId: location.id, data: { name } })}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}
