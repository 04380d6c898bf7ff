import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow, SectionHeader } from '@/components/ui';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import type { SpeedTestKind, SpeedTestResponse } from '@/lib/api/generated/models';
import { hasEnded } from '@/lib/text/speed-text';

import { SpeedChart } from './speed-chart';
import { SpeedTestRow } from './speed-test-row';

const ROW_COUNT = 3;

interface RecentTestsProps {
  kind: SpeedTestKind;
  tests: readonly SpeedTestResponse[];
}

export function RecentTests({ kind, tests }: RecentTestsProps): ReactElement | null {
  const navigation = useNavigation();
  const clock = useLocationClock();
  const endedTests = tests.filter(hasEnded);
  if (endedTests.length === 0) return null;

  return (
    <>
      <SectionHeader title="History" />
      <SpeedChart tests={endedTests} />
      <ListGroup>
        {endedTests.slice(0, ROW_COUNT).map((test) => (
          <SpeedTestRow key={test.id} test={test} clock={clock} />
        ))}
        <ListRow
          title="See all results"
          subtitle="Or export them for your provider"
          onPress={() => navigation.navigate('SpeedHistory', { kind })}
        />
      </ListGroup>
    </>
  );
}
