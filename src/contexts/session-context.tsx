import {
  createContext,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { configureApiClient } from '@/lib/api/send-request';
import { sendPendingRevocations } from '@/lib/api/session-revocation';
import { createFailureReporter } from '@/lib/diagnostics/send-report';
import { notify } from '@/lib/notify';
import {
  clearAccountData,
  loadSession,
  saveSession,
  type Session,
} from '@/lib/storage/session-storage';

import { useConnectionStatus } from './connection-context';
import { useServices } from './services-context';
import { useRequiredContext } from './use-required-context';

interface SessionContextValue {
  session: Session | null;
  startSession(session: Session): Promise<void>;
  /** Returns to Sign-in and deletes the account's data from the phone. */
  endSession(): void;
  /** Ends a session that the server no longer accepts, and tells the user. */
  expireSession(): void;
}

const SessionContext = createContext<SessionContextValue | null>(null);

export function SessionProvider({ children }: PropsWithChildren): ReactElement | null {
  const { keystore, pushService, transport } = useServices();
  const isOnline = useConnectionStatus() === 'online';
  // Undefined until the keystore has been read.
  const [session, setSession] = useState<Session | null>();
  const [hasEnded, setHasEnded] = useState(false);
  const isEndingRef = useRef(false);

  useEffect(() => {
    // Android's keystore becomes unreadable when its key is lost; signing in again repairs it.
    loadSession(keystore).then(setSession, () => setSession(null));
  }, [keystore]);

  // As an effect, this runs after the signed-in screens have unmounted and stopped writing.
  useEffect(() => {
    if (hasEnded) {
      void clearAccountData(keystore);
      void pushService.unregister();
    }
  }, [hasEnded, keystore, pushService]);

  async function startSession(newSession: Session): Promise<void> {
    // The app may have been closed before the last sign-out finished.
    await clearAccountData(keystore);
    await saveSession(keystore, newSession);
    isEndingRef.current = false;
    setHasEnded(false);
    setSession(newSession);
  }

  const endSession = useCallback(() => {
    isEndingRef.current = true;
    setSession(null);
    setHasEnded(true);
  }, []);

  const expireSession = useCallback(() => {
    // The server also closes the socket of a session that the user has just ended.
    if (isEndingRef.current) return;
    endSession();
    notify.info('You were signed out. Sign in again to continue.');
  }, [endSession]);

  // A layout effect runs before the screens' effects send their first requests.
  useLayoutEffect(() => {
    configureApiClient({
      transport,
      token: session?.token ?? null,
      onUnauthorized: expireSession,
      onFailure: createFailureReporter(transport),
    });
  }, [transport, session, expireSession]);

  useEffect(() => {
    // A failed revocation is sent again at the next start or reconnection.
    if (isOnline) sendPendingRevocations().catch(() => undefined);
  }, [isOnline]);

  if (session === undefined) {
    return null;
  }
  return (
    // The key discards every screen and cached query of the previous session.
    <SessionContext
      key={session?.token}
      value={{ session, startSession, endSession, expireSession }}
    >
      {children}
    </SessionContext>
  );
}

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionProvider');
}
