import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useCurrentLocation } from '@/hooks/locations/use-current-location';
import { useNow } from '@/hooks/use-now';
import type { ApiError } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/api/error-messages';
import type { SpeedTestResponse } from '@/lib/api/generated/models';
import { FAILURE_MESSAGES } from '@/lib/text/speed-text';

const FAILURE_NOTICE_MINUTES = 10;

export function AlreadyRunningBanner({ onShow }: { onShow?: () => void }): ReactElement {
  return (
    <Banner
      tone="info"
      icon="timer-sand"
      title="Test already running"
      message="Only one test can run at a time here. It finishes within a minute."
      action={onShow && { label: 'Show that test', onPress: onShow }}
    />
  );
}

export function StartErrorBanner({ error }: { error: ApiError }): ReactElement {
  const locationName = useCurrentLocation()?.name;
  switch (error.code) {
    case 'speed_test_running':
      return <AlreadyRunningBanner />;
    case 'phone_not_on_wifi':
      return (
        <Banner
          tone="warning"
          icon="wifi-off"
          title={`Join the Wi-Fi at ${locationName}`}
          message={getErrorMessage(error)}
        />
      );
    default:
      return (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title="The test didn’t start"
          message={
            error.code === 'gateway_offline' ? 'Your gateway is offline.' : getErrorMessage(error)
          }
        />
      );
  }
}

/** Explains why `test` failed, if it failed just now. */
export function FailureBanner({ test }: { test: SpeedTestResponse }): ReactElement | null {
  const ageMinutes = differenceInMinutes(useNow(), test.at);
  if (!test.failure || test.isNightly || ageMinutes >= FAILURE_NOTICE_MINUTES) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title="The test didn’t finish"
      message={FAILURE_MESSAGES[test.failure]}
    />
  );
}
