import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

const PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/** Gives a window with no status bar the insets of a phone, so that layouts match. */
export function PreviewInsets({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext value={insets.top > 0 ? insets : PHONE_INSETS}>
      {children}
    </SafeAreaInsetsContext>
  );
}
