import * as Linking from 'expo-linking';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { parseInviteLink } from '@/lib/invite-code';
import { PENDING_INVITE_KEY } from '@/lib/storage/storage-keys';

import { useServices } from './services-context';
import { useRequiredContext } from './use-required-context';

interface PendingInvite {
  /** The invite to open as soon as a user is signed in. */
  inviteCode: string | null;
  setInviteCode(code: string | null): void;
}

const PendingInviteContext = createContext<PendingInvite | null>(null);

/** Receives invite links. It belongs above SessionProvider, which remounts its children. */
export function PendingInviteProvider({ children }: PropsWithChildren): ReactElement {
  const { keystore } = useServices();
  // Undefined until a link has been received.
  const [inviteCode, setInviteCode] = useState<string | null>();

  useEffect(() => {
    function receiveLink(url: string | null): boolean {
      const code = url && parseInviteLink(url);
      if (code) setInviteCode(code);
      return Boolean(code);
    }
    async function restoreInvite(): Promise<void> {
      if (!receiveLink(await Linking.getInitialURL())) {
        const storedCode = await keystore.getItem(PENDING_INVITE_KEY);
        if (storedCode) setInviteCode((code) => code ?? storedCode);
      }
    }
    restoreInvite().catch(ignoreKeystoreError);
    const subscription = Linking.addEventListener('url', ({ url }) => receiveLink(url));
    return () => subscription.remove();
  }, [keystore]);

  // The system may end the app while the user fetches the sign-in code from their mail.
  useEffect(() => {
    if (inviteCode === undefined) return;
    const write = inviteCode
      ? keystore.setItem(PENDING_INVITE_KEY, inviteCode)
      : keystore.deleteItems(PENDING_INVITE_KEY);
    write.catch(ignoreKeystoreError);
  }, [inviteCode, keystore]);

  return (
    <PendingInviteContext value={{ inviteCode: inviteCode ?? null, setInviteCode }}>
      {children}
    </PendingInviteContext>
  );
}

/** Without the stored copy, the user only has to open the link again. */
function ignoreKeystoreError(): void {}

export function usePendingInvite(): PendingInvite {
  return useRequiredContext(PendingInviteContext, 'PendingInviteProvider');
}
