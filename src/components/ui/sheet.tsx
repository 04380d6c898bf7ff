import { type ReactElement, type ReactNode, useRef } from 'react';
import {
  Keyboard,
  type Text as NativeText,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing, useIsLargeText, useTheme } from '@/design-system';
import { focusElement } from '@/lib/screen-reader';

import { FooterFade } from './footer-fade';
import { IconButton } from './icon-button';
import { Text } from './text';
import { SheetToastHost } from './toast-host';
import { SheetHostContext, useSheetPresentation } from './use-sheet-presentation';

const ANIMATION_MS = 220;

interface SheetProps {
  isVisible: boolean;
  /** Called for the close button, the backdrop, the back button and VoiceOver's escape gesture. */
  onClose: () => void;
  /** Called once the sheet is in place. The default moves the screen reader's focus to `title`. */
  onShown?: () => void;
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
  onShown,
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
  const titleRef = useRef<NativeText>(null);
  const scrollRef = useRef<ScrollView>(null);
  const { isModalVisible, contentHost, handleModalWillShow, handleModalHidden } =
    useSheetPresentation(isVisible, onHidden);

  const isFooterPinned = Boolean(footer) && !isLargeText;
  const bottomStyle = { paddingBottom: insets.bottom + spacing.lg };

  function handleModalShown(): void {
    scrollRef.current?.flashScrollIndicators();
    if (onShown) onShown();
    else focusElement(titleRef.current);
  }

  return (
    <Modal
      isVisible={isModalVisible}
      // The default backdrop is an unlabeled element that takes a screen reader's first focus.
      customBackdrop={
        <Pressable aria-hidden accessible={false} onPress={onClose} style={styles.backdrop} />
      }
      onBackButtonPress={onClose}
      onModalWillShow={() => {
        Keyboard.dismiss();
        handleModalWillShow();
      }}
      onModalShow={handleModalShown}
      // On iOS, onModalHide fires while the modal's view controller is still presented.
      {...(Platform.OS === 'ios'
        ? { onDismiss: handleModalHidden }
        : { onModalHide: handleModalHidden })}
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
      <SheetHostContext value={contentHost}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
        >
          <View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, { backgroundColor: colors.surface }]}
          >
            {title ? (
              <View style={styles.header}>
                <Text
                  ref={titleRef}
                  accessible
                  variant="heading"
                  numberOfLines={2}
                  style={styles.title}
                >
                  {title}
                </Text>
                <IconButton variant="plain" icon="close" label="Close" onPress={onClose} />
              </View>
            ) : null}
            <ScrollView
              ref={scrollRef}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                !title && styles.untitledContent,
                !isFooterPinned && bottomStyle,
              ]}
            >
              {children}
              {footer && isLargeText ? <View style={styles.inlineFooter}>{footer}</View> : null}
            </ScrollView>
            {isFooterPinned ? (
              <View style={[styles.footer, bottomStyle]}>
                <FooterFade color={colors.surface} />
                {footer}
              </View>
            ) : null}
          </View>
        </KeyboardAvoidingView>
      </SheetHostContext>
      {contentHost.isOpen && <SheetToastHost />}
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
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  untitledContent: { paddingTop: spacing.xl + spacing.xs },
  inlineFooter: { gap: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl },
});
