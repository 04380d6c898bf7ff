import {
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useId,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing, useIsLargeText, useTheme } from '@/design-system';

import { IconButton } from './icon-button';
import { createSheetQueue, SheetQueueContext } from './sheet-queue';
import { Text } from './text';
import { SheetToastHost } from './toast-host';

const ANIMATION_MS = 220;

interface SheetProps {
  isVisible: boolean;
  /** Called for the close button, the backdrop, the back button and VoiceOver's escape gesture. */
  onClose: () => void;
  /** Called once the sheet has left the screen, when another native view can be presented. */
  onHidden?: () => void;
  title?: string;
  /** Pinned below the scrolling content. With large text, it scrolls with the content. */
  footer?: ReactNode;
  /** Mounted on each opening. A sheet that opens above this one must be among them. */
  children: ReactNode;
}

export function Sheet({
  isVisible,
  onClose,
  onHidden,
  title,
  footer,
  children,
}: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const isLargeText = useIsLargeText();
  const sheetId = useId();
  const queue = use(SheetQueueContext);
  const [childQueue] = useState(createSheetQueue);
  const isPresentedRef = useRef(false);
  const isFirstInQueue = useSyncExternalStore(queue.subscribe, () => queue.getFirst() === sheetId);

  useEffect(() => {
    if (isVisible) queue.add(sheetId);
    // A presented sheet stays in the queue until its closing animation ends.
    else if (!isPresentedRef.current) queue.remove(sheetId);
  }, [isVisible, isFirstInQueue, queue, sheetId]);
  useEffect(() => () => queue.remove(sheetId), [queue, sheetId]);

  function handleHidden(): void {
    isPresentedRef.current = false;
    queue.remove(sheetId);
    onHidden?.();
  }

  return (
    <Modal
      isVisible={isVisible && isFirstInQueue}
      // The default backdrop is an unlabeled element that takes a screen reader's first focus.
      customBackdrop={
        <Pressable aria-hidden accessible={false} onPress={onClose} style={styles.backdrop} />
      }
      onBackButtonPress={onClose}
      onModalWillShow={() => {
        isPresentedRef.current = true;
      }}
      // On iOS, onModalHide fires while the modal's view controller is still presented.
      {...(Platform.OS === 'ios' ? { onDismiss: handleHidden } : { onModalHide: handleHidden })}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={ANIMATION_MS}
      animationOutTiming={ANIMATION_MS}
      backdropTransitionOutTiming={ANIMATION_MS}
      backdropOpacity={0.6}
      useNativeDriverForBackdrop
      deviceHeight={frame.height}
      statusBarTranslucent
      style={styles.modal}
    >
      <SheetQueueContext value={childQueue}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
        >
          <View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            {title ? (
              <View style={styles.header}>
                <Text variant="heading" numberOfLines={2} style={styles.title}>
                  {title}
                </Text>
                <IconButton variant="plain" icon="close" label="Close" onPress={onClose} />
              </View>
            ) : null}
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, !title && styles.untitledContent]}
            >
              {children}
              {footer && isLargeText ? <View style={styles.inlineFooter}>{footer}</View> : null}
            </ScrollView>
            {footer && !isLargeText ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        </KeyboardAvoidingView>
      </SheetQueueContext>
      {isVisible && <SheetToastHost />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: 'black' },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  untitledContent: { paddingTop: spacing.xl + spacing.xs },
  inlineFooter: { gap: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
});
