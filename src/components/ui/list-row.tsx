import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, Pressable, StyleSheet, View } from 'react-native';

import { sizes, spacing, type Tone, useTheme } from '@/design-system';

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

export interface ListRowProps extends Omit<RowBodyProps, 'children'> {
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
  return (
    <View style={styles.row}>
      <View style={[styles.main, bodyProps.isDisabled && styles.disabled]}>
        <RowBody {...bodyProps}>
          {leading ?? (icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} />)}
          <View style={styles.text}>
            <Text
              variant="bodyStrong"
              color={isDestructive ? 'danger' : 'text'}
              numberOfLines={titleLineCount}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color={subtitleTone} numberOfLines={subtitleLineCount}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {value ? (
            <Text color="textMuted" align="right" numberOfLines={2} style={styles.value}>
              {value}
            </Text>
          ) : null}
          {trailing}
          {isChevronVisible && <Icon name="chevron-right" size={20} color="textMuted" />}
        </RowBody>
      </View>
      {control ? <View style={styles.control}>{control}</View> : null}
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
  value: { maxWidth: '45%' },
  control: { maxWidth: '65%', paddingRight: spacing.lg, paddingVertical: spacing.xs },
  fact: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  factValue: { flexShrink: 1 },
});
