import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccountFieldRow } from '@/components/settings/account-field-row';
import { DiagnosticsRow } from '@/components/settings/diagnostics-row';
import { PushRow } from '@/components/settings/push-row';
import { SignOutRow } from '@/components/settings/sign-out-row';
import { PhoneConnectionBanner } from '@/components/status/phone-connection-banner';
import { QueryContent } from '@/components/status/query-content';
import { Avatar, FactRow, ListGroup, ListRow, Screen, SkeletonList, Text } from '@/components/ui';
import { spacing } from '@/design-system';
import { useAccount } from '@/hooks/account/use-account';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useAccount();

  return (
    <Screen>
      <PhoneConnectionBanner updatedAt={query.dataUpdatedAt} />
      <QueryContent query={query} skeleton={<SkeletonList rowCount={3} />}>
        {(account) => (
          <>
            <View style={styles.identity}>
              <Avatar name={account.displayName ?? account.email} tone="primary" size={56} />
              <Text variant="heading" style={styles.name}>
                {account.displayName ?? 'Your account'}
              </Text>
            </View>
            <ListGroup
              title="Contact info"
              footer="The other admins of your locations see this. People you invite see your name and e-mail."
            >
              <AccountFieldRow account={account} fieldName="displayName" />
              <AccountFieldRow account={account} fieldName="phoneNumber" />
              <FactRow label="E-mail" value={account.email} />
            </ListGroup>
          </>
        )}
      </QueryContent>
      <ListGroup title="This phone">
        <PushRow />
        <DiagnosticsRow />
      </ListGroup>
      <ListGroup>
        <SignOutRow />
        <ListRow
          icon="trash-can-outline"
          title="Delete account"
          isDestructive
          hasChevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <Text variant="caption" color="textMuted" align="center">
        Trellis {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
