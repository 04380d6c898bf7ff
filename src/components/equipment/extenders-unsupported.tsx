import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui';

export function ExtendersUnsupported(): ReactElement {
  return (
    <EmptyState
      icon="access-point-off"
      tone="textMuted"
      title="This gateway works on its own"
      message="It can’t use extenders. If a room has weak Wi-Fi, ask your provider about a gateway that can."
    />
  );
}
