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
import {
  Avatar,
  FactRow,
  ListGroup,
  ListRow,
  Logo,
  Screen,
  SkeletonList,
  Text,
} from '@/components/ui';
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
              <Avatar name={account.displayName ?? account.email} tone="primary" size={72} />
              <Text variant="heading" align="center">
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
  identity: { alignItems: 'center', gap: spacing.sm },
  about: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingTop: spacing.xl,
  },
});
