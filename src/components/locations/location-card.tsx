import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Icon,
  IconTile,
  PressableScale,
  Separator,
  Skeleton,
  SkeletonGroup,
  StatusPill,
  Text,
} from '@/components/ui';
import { useConnectionStatus } from '@/contexts/connection-context';
import { sizes, spacing, useIsLargeText } from '@/design-system';
import { useNow } from '@/hooks/use-now';
import type { LocationResponse } from '@/lib/api/generated/models';
import { describeLocation, describeLocationStatus } from '@/lib/text/location-text';

import { DiscardSetupButton } from './discard-setup-button';
import { getLocationAppearance } from './location-appearance';

interface LocationCardProps {
  location: LocationResponse;
  onPress: () => void;
}

export function LocationCard({ location, onPress }: LocationCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isLive = useConnectionStatus() === 'online';
  const { icon, statusLabel, tone } = getLocationAppearance(location, isLive);
  const description = describeLocation(location);
  const statusDescription = describeLocationStatus(location, useNow(), isLive);
  const label = [location.name, statusLabel, description, statusDescription].join(', ');

  const summary = (
    <>
      <View style={isLargeText ? styles.column : styles.row}>
        {!isLargeText && <IconTile icon={icon} tone={tone} />}
        <View style={!isLargeText && styles.text}>
          <Text variant="subheading" numberOfLines={2}>
            {location.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        </View>
        <StatusPill label={statusLabel} tone={tone} />
      </View>
      <Separator />
      <View style={styles.row}>
        <Text variant="caption" color="textMuted" style={styles.text}>
          {statusDescription}
        </Text>
        <Icon name="chevron-right" size={20} color="textMuted" />
      </View>
    </>
  );
  if (location.status !== 'setup') {
    return (
      <Card accessibilityLabel={label} onPress={onPress}>
        {summary}
      </Card>
    );
  }
  // A button inside a pressable card would be hidden from screen readers.
  return (
    <Card style={styles.setupCard}>
      <PressableScale aria-label={label} onPress={onPress} style={styles.setupSummary}>
        {summary}
        <Separator />
      </PressableScale>
      <DiscardSetupButton location={location} />
    </Card>
  );
}

export function LocationCardSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card>
        <View style={styles.row}>
          <Skeleton width={sizes.tile} height={sizes.tile} />
          <View style={[styles.text, styles.skeletonLines]}>
            <Skeleton width="55%" height={14} />
            <Skeleton width="40%" height={10} />
          </View>
        </View>
        <Separator />
        <Skeleton width="45%" height={14} />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { alignItems: 'flex-start', gap: spacing.sm },
  text: { flex: 1 },
  setupCard: { gap: spacing.xs, paddingBottom: spacing.xs },
  setupSummary: { gap: spacing.md },
  skeletonLines: { gap: spacing.sm },
});
