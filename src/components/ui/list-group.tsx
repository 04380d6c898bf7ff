import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '@/design-system';

import { SectionHeader } from './section-header';
import { Separator } from './separator';
import { Text } from './text';

interface ListItemFrameProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
  /** Defaults to true for every row but the first. */
  hasSeparator?: boolean;
}

/** One row's slice of a card, so that the rows of a virtualized list look like a `ListGroup`. */
export function ListItemFrame({
  children,
  isFirst,
  isLast,
  hasSeparator = !isFirst,
}: ListItemFrameProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.frame,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {hasSeparator && <Separator inset={spacing.lg} />}
      {children}
    </View>
  );
}

interface ListGroupProps {
  children: ReactNode;
  title?: string;
  footer?: string;
}

/** A card with a separator between each two of its children. */
export function ListGroup({ children, title, footer }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title ? <SectionHeader title={title} /> : null}
      <View>
        {rows.map((row, index) => (
          <ListItemFrame key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
            {row}
          </ListItemFrame>
        ))}
      </View>
      {footer ? (
        <Text variant="caption" color="textMuted" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  group: { gap: spacing.sm },
  footer: { paddingHorizontal: spacing.xs },
});
