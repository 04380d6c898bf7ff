import type { ReactElement } from 'react';

import { AllowanceBanner } from '@/components/pauses/allowance-banner';
import { NotMineButton } from '@/components/pauses/not-mine-button';
import { PauseButtons } from '@/components/pauses/pause-buttons';
import { Banner } from '@/components/ui';
import type { DeviceResponse } from '@/lib/api/generated/models';
import { isAwaitingDecision, toDeviceSubject } from '@/lib/pause-actions';

export function DevicePauseControls({ device }: { device: DeviceResponse }): ReactElement {
  const isAwaitingApproval = device.pauseState.reason === 'approval';
  return (
    <>
      {isAwaitingDecision(device) && (
        <Banner
          tone="warning"
          icon="shield-alert-outline"
          message="New devices need approval here. Approve this one if you recognize it."
        />
      )}
      <AllowanceBanner pauseState={device.pauseState} />
      <PauseButtons subject={toDeviceSubject(device)} />
      {(isAwaitingApproval || device.isNew) && <NotMineButton device={device} />}
    </>
  );
}
