import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfHour } from 'date-fns/startOfHour';
import { type ReactElement, useState } from 'react';

import { TimeFields } from '@/components/time/time-fields';
import { Button, InlineError, ListGroup, ListRow, Select, Text } from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import { formatDay } from '@/lib/text/format-time';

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

/** Uses the phone's time zone, whose daylight-saving changes `Date` knows for every day offered. */
export function GuestEndTimeForm({
  endsAt,
  isLoading,
  isDisabled,
  error,
  onSubmit,
}: GuestEndTimeFormProps): ReactElement {
  const now = useNow();
  const initialEnd = endsAt ?? startOfHour(addHours(now, DEFAULT_DURATION_HOURS));
  const [day, setDay] = useState(format(initialEnd, DAY_FORMAT));
  const [time, setTime] = useState(format(initialEnd, 'HH:mm'));

  const dayOptions = Array.from({ length: DAY_COUNT }, (_, index) => {
    const date = addDays(now, index);
    return { value: format(date, DAY_FORMAT), label: formatDay(date, now) };
  });

  return (
    <>
      <Text color="textMuted">
        The guest network turns off by itself. The time is in this phone’s time zone.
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
        onPress={() => onSubmit(parseISO(`${day}T${time}`).toISOString())}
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
