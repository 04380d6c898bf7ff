import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { spacing } from '@/design-system';
import type { WifiCredentials } from '@/lib/schemas/wifi-schema';

import { PasswordBox } from './password-box';

interface CredentialsCardProps {
  credentials: WifiCredentials;
  caption: string;
  illustration?: ReactNode;
  isInitiallyRevealed?: boolean;
}

export function CredentialsCard({
  credentials,
  caption,
  illustration,
  isInitiallyRevealed,
}: CredentialsCardProps): ReactElement {
  return (
    <Card>
      {illustration}
      <View style={styles.text}>
        <Text variant="heading" align="center" selectable>
          {credentials.ssid}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {caption}
        </Text>
      </View>
      <PasswordBox password={credentials.password} isInitiallyRevealed={isInitiallyRevealed} />
    </Card>
  );
}

const styles = StyleSheet.create({ text: { gap: spacing.xxs } });
