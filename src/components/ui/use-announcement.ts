import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { announceMessage } from '@/lib/screen-reader';

/**
 * Has the screen reader speak `message` when it appears or changes on the focused screen.
 * `aria-live` is no substitute, because iOS ignores it.
 */
export function useAnnouncement(message: string | null | undefined): void {
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (message && (navigation?.isFocused() ?? true)) {
      announceMessage(message);
    }
  }, [message, navigation]);
}
