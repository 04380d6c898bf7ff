import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignOutRow } from '@/components/settings/sign-out-row';
import { PhoneConnectionBanner } from '@/components/status/phone-connection-banner';
import { QueryContent } from '@/components/status/query-content';
import { Avatar, ListGroup, ListRow, Logo, Screen, SkeletonList, Text } from '@/components/ui';
import { spacing } from '@/design-system';
import { useAccount } from '@/hooks/use-account';

export function SettingsScreen(): ReactElement {
  const query = useAccount();

  return (
    <Screen>
      <PhoneConnectionBanner updatedAt={query.dataUpdatedAt} />
      <QueryContent query={query} skeleton={<SkeletonList rowCount={1} />}>
        {({ email, displayName }) => (
          <ListGroup title="Account">
            <ListRow
              title={displayName ?? email}
              subtitle={displayName ? email : 'Sign-in codes go to this address'}
              leading={<Avatar name={displayName ?? email} />}
            />
          </ListGroup>
        )}
      </QueryContent>
      <ListGroup>
        <SignOutRow />
      </ListGroup>
      <View style={styles.about}>
        <Logo size={40} />
        <Text variant="caption" color="textMuted">
          Trellis {Constants.expoConfig?.version}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingTop: spacing.xl,
  },
});
