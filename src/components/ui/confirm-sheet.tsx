import { type ReactElement, type ReactNode, useRef } from 'react';
import type { Text as NativeText } from 'react-native';

import { focusElement } from '@/lib/screen-reader';

import { Button } from './button';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { InlineError } from './inline-error';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  /** States the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  /** `danger` also colors the confirm button. */
  tone?: 'warning' | 'danger' | 'info';
  /** While true, the sheet cannot be closed, so that the user sees the outcome. */
  isLoading?: boolean;
  isDisabled?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onClose: () => void;
  onHidden?: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  icon = 'alert-outline',
  tone = 'warning',
  isLoading = false,
  isDisabled,
  error,
  onConfirm,
  onClose,
  onHidden,
  children,
}: ConfirmSheetProps): ReactElement {
  const titleRef = useRef<NativeText>(null);
  return (
    <Sheet
      isVisible={isVisible}
      onClose={() => {
        if (!isLoading) onClose();
      }}
      onShown={() => focusElement(titleRef.current)}
      onHidden={onHidden}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={tone === 'danger' ? 'danger' : 'primary'}
            isLoading={isLoading}
            isDisabled={isDisabled}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel}
            variant="secondary"
            isDisabled={isLoading}
            onPress={onClose}
          />
        </>
      }
    >
      <IconTile icon={icon} tone={tone} />
      <Text ref={titleRef} accessible variant="heading">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
      {children}
      <InlineError message={error} />
    </Sheet>
  );
}
