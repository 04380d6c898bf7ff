import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfHour } from 'date-fns/startOfHour';
import { type ReactElement, useState } from 'react';

import { TimeFields } from '@/components/time/time-fields';
import { Button, InlineError, ListGroup, ListRow, Select, Text } from '@/components/ui';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import { formatDay, getZoneOptions } from '@/lib/text/format-time';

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
  const { now, utcOffsetMinutes } = useLocationClock();
  const zone = getZoneOptions(utcOffsetMinutes);
  const initialEnd = endsAt ?? startOfHour(addHours(now, DEFAULT_DURATION_HOURS), zone);
  const [day, setDay] = useState(format(initialEnd, DAY_FORMAT, zone));
  const [time, setTime] = useState(format(initialEnd, 'HH:mm', zone));

  const dayOptions = Array.from({ length: DAY_COUNT }, (_, index) => {
    const date = addDays(now, index, zone);
    return { value: format(date, DAY_FORMAT, zone), label: formatDay(date, now, utcOffsetMinutes) };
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
        onPress={() => onSubmit(parseISO(`${day}T${time}`, zone).toISOString())}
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
