import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, EmptyState, Screen, useAnnouncement, type IconName } from '@/components/ui';
import { usePendingLink } from '@/contexts/pending-link-context';
import { useAccount } from '@/hooks/account/use-account';
import { useSignOut } from '@/hooks/account/use-sign-out';
import type { ApiErrorCode } from '@/lib/api/api-error';
import { getRefusalMessage } from '@/lib/api/error-messages';

const REFUSALS = {
  invite_expired: { title: 'Invite expired', icon: 'timer-sand-complete' },
  invite_revoked: { title: 'Invite revoked', icon: 'email-remove-outline' },
  invite_accepted: { title: 'Invite already accepted', icon: 'email-check-outline' },
  invite_not_found: { title: 'Invite not found', icon: 'email-search-outline' },
  invite_wrong_account: { title: 'Invite is for another account', icon: 'account-switch-outline' },
} satisfies Partial<Record<ApiErrorCode, { title: string; icon: IconName }>>;

type RefusalCode = keyof typeof REFUSALS;

export function isInviteRefusal(errorCode: ApiErrorCode | undefined): errorCode is RefusalCode {
  return errorCode !== undefined && errorCode in REFUSALS;
}

interface InviteRefusalProps {
  errorCode: RefusalCode;
  inviteCode: string;
}

/** Says why an invite cannot be accepted, and offers the next step. */
export function InviteRefusal({ errorCode, inviteCode }: InviteRefusalProps): ReactElement {
  const navigation = useNavigation();
  const signOut = useSignOut();
  const { setLink } = usePendingLink();
  const email = useAccount().data?.email;
  const isWrongAccount = errorCode === 'invite_wrong_account';
  const isNotFound = errorCode === 'invite_not_found';
  const switchHint = ` ${email ? `You’re signed in as ${email}. ` : ''}To accept it, sign out and use the address that received it.`;

  useAnnouncement(REFUSALS[errorCode].title);

  function switchAccount(): void {
    signOut();
    setLink({ type: 'invite', code: inviteCode });
  }

  return (
    <Screen
      footer={
        <>
          {isWrongAccount && <Button label="Sign out and switch" onPress={switchAccount} />}
          {isNotFound && (
            <Button
              label="Check the code"
              onPress={() => navigation.dispatch(StackActions.popTo('EnterInvite'))}
            />
          )}
          <Button
            label="Go to my locations"
            variant={isWrongAccount || isNotFound ? 'text' : 'primary'}
            onPress={() => navigation.navigate('Locations', undefined, { pop: true })}
          />
        </>
      }
    >
      <EmptyState
        {...REFUSALS[errorCode]}
        tone={errorCode === 'invite_accepted' ? 'info' : 'warning'}
        message={getRefusalMessage(errorCode) + (isWrongAccount ? switchHint : '')}
      />
    </Screen>
  );
}
