import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';

import { createSheetQueue, type SheetQueue } from './sheet-queue';
import { useIsScreenFocused } from './use-is-screen-focused';

/** What presents a sheet: the app's root, or another sheet. */
interface SheetHost {
  queue: SheetQueue;
  isOpen: boolean;
}

export const SheetHostContext = createContext<SheetHost>({
  queue: createSheetQueue(),
  isOpen: true,
});

interface SheetPresentation {
  isModalVisible: boolean;
  /** The `SheetHostContext` value for the sheet's content. */
  contentHost: SheetHost;
  handleModalWillShow: () => void;
  handleModalHidden: () => void;
}

/**
 * Decides when a sheet's native modal is on screen. A visible sheet waits for its turn in its
 * host's queue, and is withdrawn, without a call of `onHidden`, while another screen covers its own.
 */
export function useSheetPresentation(isVisible: boolean, onHidden?: () => void): SheetPresentation {
  const sheetId = useId();
  const { queue, isOpen: isHostOpen } = use(SheetHostContext);
  const isOpen = useIsScreenFocused() && isHostOpen && isVisible;
  const isFirst = useSyncExternalStore(queue.subscribe, () => queue.getFirst() === sheetId);
  const [childQueue] = useState(createSheetQueue);
  const hasChildSheet = useSyncExternalStore(
    childQueue.subscribe,
    () => childQueue.getFirst() !== undefined,
  );
  const isPresentedRef = useRef(false);
  const wasVisibleRef = useRef(false);

  useEffect(() => {
    if (isOpen) queue.add(sheetId);
    // A presented sheet stays in the queue until its closing animation ends.
    else if (!isPresentedRef.current) queue.remove(sheetId);
  }, [isOpen, isFirst, queue, sheetId]);
  useEffect(() => () => queue.remove(sheetId), [queue, sheetId]);

  const reportHidden = useEffectEvent(() => onHidden?.());
  useEffect(() => {
    if (isVisible) {
      wasVisibleRef.current = true;
    } else if (wasVisibleRef.current && !isFirst) {
      wasVisibleRef.current = false;
      reportHidden();
    }
  }, [isVisible, isFirst]);

  return {
    // The child closes first: asked to dismiss a modal that presents another, iOS dismisses only that one.
    isModalVisible: isFirst && (isOpen || hasChildSheet),
    contentHost: { queue: childQueue, isOpen },
    handleModalWillShow() {
      isPresentedRef.current = true;
    },
    handleModalHidden() {
      isPresentedRef.current = false;
      queue.remove(sheetId);
    },
  };
}
