import { type ComponentProps, type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui';

/**
 * A `ConfirmSheet` that closes itself, and calls `onConfirm` only after it has left the screen.
 * iOS dismisses one modal at a time, so use it when confirming navigates or closes a parent sheet.
 */
export function DeferredConfirmSheet({
  onConfirm,
  ...sheetProps
}: Omit<ComponentProps<typeof ConfirmSheet>, 'onHidden'>): ReactElement {
  const [isConfirmed, setIsConfirmed] = useState(false);
  return (
    <ConfirmSheet
      {...sheetProps}
      onConfirm={() => {
        setIsConfirmed(true);
        sheetProps.onClose();
      }}
      onHidden={() => {
        setIsConfirmed(false);
        if (isConfirmed) onConfirm();
      }}
    />
  );
}
