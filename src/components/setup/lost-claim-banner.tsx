import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';

/** Says why a setup has returned to the scan: its claim expired, or the provider released it. */
export function LostClaimBanner(): ReactElement {
  return (
    <Banner
      tone="info"
      icon="timer-sand-complete"
      title="Add your gateway again"
      message="An unfinished setup holds a gateway for up to 7 days. Your other answers are saved."
    />
  );
}
