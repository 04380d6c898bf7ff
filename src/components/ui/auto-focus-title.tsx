import { type ReactElement, useEffect, useRef } from 'react';
import type { Text as NativeText } from 'react-native';

import { focusElement } from '@/lib/screen-reader';

import { Text } from './text';
import { useIsScreenFocused } from './use-is-screen-focused';

/**
 * A title that takes the screen reader's focus when it appears or changes. Use it where content is
 * replaced without a navigation, as in a wizard.
 */
export function AutoFocusTitle({ children: title }: { children: string }): ReactElement {
  const titleRef = useRef<NativeText>(null);
  const isScreenFocused = useIsScreenFocused();

  useEffect(() => {
    if (isScreenFocused) focusElement(titleRef.current);
  }, [title, isScreenFocused]);

  return (
    <Text ref={titleRef} accessible variant="title">
      {title}
    </Text>
  );
}
