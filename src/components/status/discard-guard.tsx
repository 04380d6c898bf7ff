import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { DeferredConfirmSheet } from './deferred-confirm-sheet';

interface DiscardSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** Called once the sheet has left the screen, when its presenter can close too. */
  onDiscard: () => void;
}

export function DiscardSheet({ isVisible, onClose, onDiscard }: DiscardSheetProps): ReactElement {
  return (
    <DeferredConfirmSheet
      isVisible={isVisible}
      tone="danger"
      icon="pencil-off-outline"
      title="Discard your changes?"
      message="They haven’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

/** Asks before the user goes back from a screen with unsaved changes. */
export function DiscardGuard({ isDirty }: { isDirty: boolean }): ReactElement {
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    // A reset means that the location is gone or another one is opening, which cannot wait.
    if (action.type === 'RESET') return navigation.dispatch(action);
    setBlockedAction(action);
    setIsVisible(true);
  });

  return (
    <DiscardSheet
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      onDiscard={() => {
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
