import * as Linking from 'expo-linking';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { parseDeepLink, type DeepLink } from '@/lib/deep-link';
import { PENDING_LINK_KEY } from '@/lib/storage/storage-keys';

import { useServices } from './services-context';
import { useRequiredContext } from './use-required-context';

interface PendingLink {
  /** The link to open as soon as a user is signed in. */
  link: DeepLink | null;
  setLink(link: DeepLink | null): void;
}

const PendingLinkContext = createContext<PendingLink | null>(null);

/** Receives every deep link. It belongs above SessionProvider, which remounts its children. */
export function PendingLinkProvider({ children }: PropsWithChildren): ReactElement {
  const { keystore } = useServices();
  // Undefined until a link has been received.
  const [link, setLink] = useState<DeepLink | null>();

  useEffect(() => {
    async function loadInitialLink(): Promise<void> {
      const initialLink: DeepLink | null =
        parseDeepLink((await Linking.getInitialURL()) ?? '') ??
        JSON.parse((await keystore.getItem(PENDING_LINK_KEY)) ?? 'null');
      if (initialLink) setLink((newerLink) => newerLink ?? initialLink);
    }
    loadInitialLink().catch(ignoreKeystoreError);
    const subscription = Linking.addEventListener('url', ({ url }) => {
      const receivedLink = parseDeepLink(url);
      if (receivedLink) setLink(receivedLink);
    });
    return () => subscription.remove();
  }, [keystore]);

  // The system may end the app while the user fetches the sign-in code from their mail.
  useEffect(() => {
    if (link === undefined) return;
    const write = link
      ? keystore.setItem(PENDING_LINK_KEY, JSON.stringify(link))
      : keystore.deleteItems(PENDING_LINK_KEY);
    write.catch(ignoreKeystoreError);
  }, [link, keystore]);

  return (
    <PendingLinkContext value={{ link: link ?? null, setLink }}>{children}</PendingLinkContext>
  );
}

/** Without the stored copy, the user only has to open the link again. */
function ignoreKeystoreError(): void {}

export function usePendingLink(): PendingLink {
  return useRequiredContext(PendingLinkContext, 'PendingLinkProvider');
}
