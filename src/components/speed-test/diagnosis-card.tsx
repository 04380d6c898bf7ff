import type { ReactElement } from 'react';

import { type IconName, ListGroup, ListRow } from '@/components/ui';
import type { Tone } from '@/design-system';
import { usePlanSpeed } from '@/hooks/speed-test/use-speed-settings';
import { type Diagnosis, diagnoseSpeed } from '@/lib/speed-diagnosis';
import type { SpeedResult } from '@/lib/text/speed-text';

const APPEARANCES: Record<Diagnosis['limit'], { icon: IconName; tone: Tone }> = {
  provider: { icon: 'web', tone: 'warning' },
  wifi: { icon: 'wifi-alert', tone: 'warning' },
  none: { icon: 'check-circle-outline', tone: 'primary' },
  unknown: { icon: 'compare-horizontal', tone: 'info' },
};

interface DiagnosisCardProps {
  result: SpeedResult;
  /** The latest result of the other kind. */
  otherResult: SpeedResult | undefined;
  onShowOtherKind: () => void;
}

export function DiagnosisCard({
  result,
  otherResult,
  onShowOtherKind,
}: DiagnosisCardProps): ReactElement {
  const { limit, title, message, needsOtherTest } = diagnoseSpeed(
    result,
    otherResult,
    usePlanSpeed(),
  );
  return (
    <ListGroup>
      <ListRow
        {...APPEARANCES[limit]}
        title={title}
        subtitle={message}
        onPress={needsOtherTest ? onShowOtherKind : undefined}
      />
    </ListGroup>
  );
}
