import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import { startOfHour } from 'date-fns/startOfHour';
import { type ReactElement, useState } from 'react';

import { TimeFields } from '@/components/time/time-fields';
import { Button, InlineError, ListGroup, ListRow, Select, Text } from '@/components/ui';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import { formatDay } from '@/lib/text/format-time';
import { getZoneOptions, parseZonedDateTime } from '@/lib/time-zone';

const DAY_COUNT = 31;
const DAY_FORMAT = 'yyyy-MM-dd';
const DEFAULT_DURATION_HOURS = 24;

interface GuestEndTimeFormProps {
  endsAt: string | null;
  isLoading: boolean;
  isDisabled: boolean;
  error: string | null;
  onSubmit: (endsAt: string | null) => void;
}

export function GuestEndTimeForm({
  endsAt,
  isLoading,
  isDisabled,
  error,
  onSubmit,
}: GuestEndTimeFormProps): ReactElement {
  const { now, zone } = useLocationClock();
  const currentOptions = getZoneOptions(now, zone);
  const initialEnd = endsAt ?? startOfHour(addHours(now, DEFAULT_DURATION_HOURS), currentOptions);
  const endOptions = getZoneOptions(initialEnd, zone);
  const [day, setDay] = useState(format(initialEnd, DAY_FORMAT, endOptions));
  const [time, setTime] = useState(format(initialEnd, 'HH:mm', endOptions));

  const dayOptions = Array.from({ length: DAY_COUNT }, (_, index) => {
    const value = format(addDays(now, index, currentOptions), DAY_FORMAT, currentOptions);
    return { value, label: formatDay(parseZonedDateTime(`${value}T12:00`, zone), now, zone) };
  });

  return (
    <>
      <Text color="textMuted">
        The guest network turns off by itself, at this time on the location’s clock.
      </Text>
      <ListGroup>
        <ListRow
          title="Day"
          control={<Select label="Day" options={dayOptions} value={day} onChange={setDay} />}
        />
      </ListGroup>
      <TimeFields fields={[{ label: 'Ends at', value: time, onChange: setTime }]} />
      <InlineError message={error} />
      <Button
        label="Save"
        isLoading={isLoading}
        isDisabled={isDisabled}
        onPress={() => onSubmit(parseZonedDateTime(`${day}T${time}`, zone).toISOString())}
      />
      {endsAt && (
        <Button
          label="Remove end time"
          variant="secondary"
          isDisabled={isDisabled || isLoading}
          onPress={() => onSubmit(null)}
        />
      )}
    </>
  );
}
