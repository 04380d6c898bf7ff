import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { GatewayIllustration } from '@/components/illustrations/gateway-illustration';
import { Banner, FactRow, ListGroup } from '@/components/ui';
import { useTheme } from '@/design-system';
import { getSetupProgress, SetupStep } from '@/lib/setup-steps';

import { StepScreen } from './step-screen';

interface WifiPendingProps {
  ssid: string;
  /** Empty when setup was resumed, because the password is never stored. */
  password: string;
}

export function WifiPending({ ssid, password }: WifiPendingProps): ReactElement {
  const { colors } = useTheme();

  return (
    <StepScreen
      progress={getSetupProgress(SetupStep.wifi)}
      title="Starting your Wi-Fi"
      message="This takes up to a minute."
    >
      <GatewayIllustration light="white" height={220} />
      <ActivityIndicator aria-label="Applying your Wi-Fi details" color={colors.primary} />
      <ListGroup>
        <FactRow label="Wi-Fi name" value={ssid} />
        {password !== '' && <FactRow label="Password" value={password} />}
      </ListGroup>
      <Banner
        tone="info"
        icon="cellphone-wireless"
        title="If your phone disconnects"
        message="Join this network in your phone’s Wi-Fi settings, then come back. If it doesn’t appear, use the Wi-Fi printed on the gateway’s label."
      />
    </StepScreen>
  );
}
