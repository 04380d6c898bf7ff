import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui';
import type { TuningStatus } from '@/lib/api/generated/models';
import { isTuningAvailable } from '@/lib/text/tuning-text';

export function NoChanges({ status }: { status: TuningStatus }): ReactElement {
  if (!isTuningAvailable(status)) {
    return (
      <EmptyState
        icon="router-wireless-settings"
        tone="textMuted"
        title="Not available on your gateway"
        message="This gateway can’t measure interference, so it picks its own channels. Ask your provider about a newer one."
      />
    );
  }
  return (
    <EmptyState
      icon="auto-fix"
      tone={status.isEnabled ? 'primary' : 'textMuted'}
      title="No changes yet"
      message={
        status.isEnabled
          ? 'Each change will show up here, with its reason and whether it helped.'
          : 'Turn on tuning, and Trellis will work around interference for you.'
      }
    />
  );
}
