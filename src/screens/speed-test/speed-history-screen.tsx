import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ExportButton } from '@/components/history/export-button';
import { PagedList } from '@/components/history/paged-list';
import { SpeedChart } from '@/components/speed-test/speed-chart';
import { SpeedTestRow } from '@/components/speed-test/speed-test-row';
import { EmptyState, Screen } from '@/components/ui';
import { useLocationId } from '@/contexts/current-location-context';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import { useSpeedTests } from '@/hooks/speed-test/use-speed-tests';
import { exportSpeedTests } from '@/lib/api/generated/endpoints/speed-tests';
import type { SpeedTestKind } from '@/lib/api/generated/models';
import { joinDetails } from '@/lib/text/format-quantity';
import { formatMonth } from '@/lib/text/format-time';
import { isResult, KIND_LABELS } from '@/lib/text/speed-text';

export function SpeedHistoryScreen({
  route,
}: StaticScreenProps<{ kind: SpeedTestKind }>): ReactElement {
  const { kind } = route.params;
  const locationId = useLocationId();
  const query = useSpeedTests(kind);
  const clock = useLocationClock();
  const tests = query.data ?? [];

  return (
    <Screen testID="speed-history" isScrollable={false}>
      <PagedList
        query={query}
        getHeading={({ at }) =>
          joinDetails(`${KIND_LABELS[kind]} tests`, formatMonth(at, clock.zone))
        }
        renderRow={(test) => <SpeedTestRow test={test} clock={clock} />}
        nextPageLabel="Show older results"
        emptyState={
          <EmptyState
            icon="speedometer"
            title="No results yet"
            message="Run a test, and its result stays here for a year."
          />
        }
        header={
          tests.some(isResult) && (
            <>
              <SpeedChart tests={tests} />
              <ExportButton
                fileName={`trellis-${kind}-speed.csv`}
                fetchCsv={() => exportSpeedTests(locationId, { kind })}
              />
            </>
          )
        }
      />
    </Screen>
  );
}
