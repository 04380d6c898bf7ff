import { NavigationContext } from '@react-navigation/native';
import { use, useSyncExternalStore } from 'react';

/** Like React Navigation's `useIsFocused`, but it returns true outside a navigator instead of throwing. */
export function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);

  function subscribe(listener: () => void): () => void {
    const unsubscribeFocus = navigation?.addListener('focus', listener);
    const unsubscribeBlur = navigation?.addListener('blur', listener);
    return () => {
      unsubscribeFocus?.();
      unsubscribeBlur?.();
    };
  }

  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
