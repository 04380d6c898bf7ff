import { useState, type ReactElement } from 'react';

import { ConfirmSheet, ListRow } from '@/components/ui';
import { useSignOut } from '@/hooks/account/use-sign-out';

export function SignOutRow(): ReactElement {
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        title="Sign out"
        icon="logout"
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        icon="logout"
        title="Sign out of Trellis?"
        message="Your networks keep running. Everything Trellis saved on this phone is removed, and you’ll need an e-mailed code to sign in again."
        confirmLabel="Yes, sign out"
        cancelLabel="Stay signed in"
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
