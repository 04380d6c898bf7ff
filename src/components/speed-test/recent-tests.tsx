import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow, SectionHeader } from '@/components/ui';
import { useNow } from '@/hooks/use-now';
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
  const now = useNow();
  const endedTests = tests.filter(hasEnded);
  if (endedTests.length === 0) return null;

  return (
    <>
      <SectionHeader title="History" />
      <SpeedChart tests={endedTests} />
      <ListGroup>
        {endedTests.slice(0, ROW_COUNT).map((test) => (
          <SpeedTestRow key={test.id} test={test} now={now} />
        ))}
        {endedTests.length > ROW_COUNT && (
          <ListRow
            title="See all results"
            onPress={() => navigation.navigate('SpeedHistory', { kind })}
          />
        )}
      </ListGroup>
    </>
  );
}
