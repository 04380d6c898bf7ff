import type { ReactElement } from 'react';

import { DeferredConfirmSheet } from '@/components/status/deferred-confirm-sheet';

interface ThisPhoneWarningProps {
  isVisible: boolean;
  /** The profile through which the phone would be paused, if any. */
  profileName?: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function ThisPhoneWarning({
  profileName,
  ...sheetProps
}: ThisPhoneWarningProps): ReactElement {
  const cause = profileName
    ? `The phone you’re holding will be paused with ${profileName}.`
    : 'This is the phone you’re holding.';
  return (
    <DeferredConfirmSheet
      {...sheetProps}
      icon="cellphone-off"
      title="Pause this phone?"
      message={`${cause} It will have no internet on this Wi-Fi, so you’ll need mobile data or another phone to resume it.`}
      confirmLabel="Pause anyway"
    />
  );
}
