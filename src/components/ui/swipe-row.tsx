import { useRecyclingState } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { getTint, spacing, type Tone, useTheme } from '@/design-system';

import { Icon, type IconName } from './icon';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

const ACTION_WIDTH = 76;

export interface SwipeAction {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

interface SwipeRowProps {
  /** Identifies the item. A recycled row closes when it changes. */
  itemId: string;
  actions: readonly SwipeAction[];
  /** While `isRevealed`, a touch ends the swipe or closes the row, and the child must ignore it. */
  children: (isRevealed: boolean) => ReactNode;
}

let openRow: SwipeableMethods | null = null;

/** Only one row is open at a time. */
function closeOtherRow(row: SwipeableMethods | null): void {
  if (openRow !== row) openRow?.close();
  openRow = row;
}

/** Reveals `actions` on a swipe to the left. The child must offer them as accessibility actions. */
export function SwipeRow({ itemId, actions, children }: SwipeRowProps): ReactElement {
  const { colors } = useTheme();
  const rowRef = useRef<SwipeableMethods>(null);
  // Covered buttons would still take the focus of a screen reader, so they mount on a swipe.
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [itemId]);
  const isEnabled = actions.length > 0;

  useLayoutEffect(() => rowRef.current?.reset(), [itemId, isEnabled]);

  function renderActions(): ReactElement {
    return (
      <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
        {isRevealed &&
          actions.map(({ label, icon, tone, onPress }) => (
            <PressableScale
              key={label}
              onPress={() => {
                rowRef.current?.close();
                onPress();
              }}
              style={[styles.action, { backgroundColor: getTint(tone) }]}
            >
              <Icon name={icon} color={tone} />
              <Text variant="micro" color={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </PressableScale>
          ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={rowRef}
      enabled={isEnabled}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => {
        closeOtherRow(rowRef.current);
        setIsRevealed(true, true);
      }}
      onSwipeableClose={() => setIsRevealed(false, true)}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      {children(isRevealed)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
});
