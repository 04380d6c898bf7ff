import { useSession } from '@/contexts/session-context';
import { signOut } from '@/lib/api/generated/endpoints/auth';

/** Returns a function that signs out at once, also when the server cannot be reached. */
export function useSignOut(): () => void {
  const { endSession } = useSession();

  return () => {
    // If this request fails, the deleted token expires on the server unused.
    signOut().catch(() => undefined);
    endSession();
  };
}
