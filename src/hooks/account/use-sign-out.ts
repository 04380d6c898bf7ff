import { useSession } from '@/contexts/session-context';
import { signOut } from '@/lib/api/generated/endpoints/auth';
import { savePendingRevocation } from '@/lib/api/session-revocation';

/** Returns a function that signs out at once, also when the server cannot be reached. */
export function useSignOut(): () => void {
  const { session, endSession } = useSession();

  return () => {
    if (session) signOut().catch(() => savePendingRevocation(session.token));
    endSession();
  };
}
