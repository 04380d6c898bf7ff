import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, Pressable, StyleSheet, View } from 'react-native';

import { sizes, spacing, type Tone, useIsLargeText, useTheme } from '@/design-system';

import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

interface RowBodyProps extends Pick<
  AccessibilityProps,
  'accessibilityLabel' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  children: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

function RowBody({
  children,
  onPress,
  isDisabled,
  accessibilityLabel,
  ...actionProps
}: RowBodyProps): ReactElement {
  const { colors } = useTheme();
  if (!onPress) {
    return (
      <View accessible aria-label={accessibilityLabel} style={styles.body}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.body, pressed && { backgroundColor: colors.surfaceRaised }]}
      {...actionProps}
    >
      {children}
    </Pressable>
  );
}

interface ListRowProps extends Omit<RowBodyProps, 'children'> {
  title: string;
  titleLineCount?: number;
  subtitle?: string;
  subtitleLineCount?: number;
  subtitleTone?: Tone;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  value?: string;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  /** An interactive element, rendered outside the row's pressable so that it can take focus. */
  control?: ReactNode;
  isDestructive?: boolean;
  /** Defaults to true for a pressable row that has no `trailing` or `control`. */
  hasChevron?: boolean;
}

export function ListRow({
  title,
  titleLineCount = 2,
  subtitle,
  subtitleLineCount,
  subtitleTone = 'textMuted',
  icon,
  tone = 'textMuted',
  leading,
  value,
  trailing,
  control,
  isDestructive = false,
  hasChevron,
  ...bodyProps
}: ListRowProps): ReactElement {
  const isChevronVisible =
    hasChevron ?? Boolean(bodyProps.onPress && !trailing && !control && !isDestructive);
  // Large text needs the row's full width: the tile is omitted and wide accessories wrap.
  const isLargeText = useIsLargeText();
  const tile = icon && !isLargeText && (
    <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} />
  );
  return (
    <View style={[styles.row, isLargeText && styles.wrapping]}>
      <View
        style={[
          styles.main,
          isLargeText && styles.wideMain,
          bodyProps.isDisabled && styles.disabled,
        ]}
      >
        <RowBody {...bodyProps}>
          {leading ?? tile}
          <View style={[styles.content, isLargeText && styles.wrapping]}>
            <View style={[styles.text, isLargeText && styles.wideText]}>
              <Text
                variant="bodyStrong"
                color={isDestructive ? 'danger' : 'text'}
                numberOfLines={isLargeText ? undefined : titleLineCount}
              >
                {title}
              </Text>
              {subtitle ? (
                <Text
                  variant="caption"
                  color={subtitleTone}
                  numberOfLines={isLargeText ? undefined : subtitleLineCount}
                >
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {value ? (
              <Text color="textMuted" numberOfLines={2} style={!isLargeText && styles.value}>
                {value}
              </Text>
            ) : null}
            {trailing}
          </View>
          {isChevronVisible && <Icon name="chevron-right" size={20} color="textMuted" />}
        </RowBody>
      </View>
      {control ? (
        <View style={[styles.control, isLargeText && styles.wrappedControl]}>{control}</View>
      ) : null}
    </View>
  );
}

interface FactRowProps {
  label: string;
  value: string;
  onPress?: () => void;
  isDisabled?: boolean;
}

/** A label with its value. The value stays at full contrast while the row is disabled. */
export function FactRow({ label, value, onPress, isDisabled }: FactRowProps): ReactElement {
  return (
    <RowBody accessibilityLabel={`${label}, ${value}`} onPress={onPress} isDisabled={isDisabled}>
      <View style={styles.fact}>
        <Text color="textMuted">{label}</Text>
        <Text variant="bodyStrong" selectable={!onPress} style={styles.factValue}>
          {value}
        </Text>
      </View>
      {onPress && !isDisabled && <Icon name="chevron-right" size={20} color="textMuted" />}
    </RowBody>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  wrapping: { flexWrap: 'wrap' },
  wideMain: { minWidth: '78%' },
  wideText: { minWidth: '72%' },
  disabled: { opacity: 0.45 },
  body: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: (sizes.row - sizes.tile) / 2,
  },
  text: { flex: 1, minHeight: sizes.tile, justifyContent: 'center' },
  value: { maxWidth: '45%', textAlign: 'right' },
  control: { maxWidth: '65%', paddingRight: spacing.lg, paddingVertical: spacing.xs },
  wrappedControl: {
    maxWidth: '100%',
    paddingLeft: spacing.lg,
    paddingTop: 0,
    paddingBottom: spacing.sm,
  },
  fact: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  factValue: { maxWidth: '100%' },
});
