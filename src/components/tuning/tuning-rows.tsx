import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';
import { useTuningStatus } from '@/hooks/tuning/use-tuning';
import type { TuningSummary } from '@/lib/api/generated/models';
import { describeChangeResult, describeTuningStatus, getChangeTitle } from '@/lib/text/tuning-text';

export function TuningStatusRow(): ReactElement {
  const navigation = useNavigation();
  const { data: status } = useTuningStatus();
  return (
    <ListRow
      icon="auto-fix"
      title="Automatic tuning"
      subtitle={status && describeTuningStatus(status)}
      onPress={() => navigation.navigate('Tuning')}
    />
  );
}

export function LatestTuningRow({ change }: { change: TuningSummary }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="auto-fix"
      tone="info"
      title={getChangeTitle(change)}
      subtitle={describeChangeResult(change)}
      onPress={() => navigation.navigate('Tuning')}
    />
  );
}
