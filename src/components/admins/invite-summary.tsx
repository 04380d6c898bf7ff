import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  EmptyState,
  ListGroup,
  ListRow,
  Skeleton,
  SkeletonGroup,
  SkeletonList,
} from '@/components/ui';
import { radius, spacing } from '@/design-system';
import { useNow } from '@/hooks/use-now';
import type { InvitePreview } from '@/lib/api/generated/models';
import { describeExpiry } from '@/lib/text/admin-text';

export function InviteSummary({ preview }: { preview: InvitePreview }): ReactElement {
  const now = useNow();
  const { locationName, inviterName, inviterEmail, expiresAt } = preview;

  return (
    <>
      <EmptyState
        icon="home-heart"
        title={`Help manage ${locationName}`}
        message={`${inviterName ?? inviterEmail} invited you to be an admin. You can share the Wi-Fi, see what’s connected and pause devices.`}
      />
      <ListGroup
        title="Invited by"
        footer={`${describeExpiry(expiresAt, now)}. The other admins will see your name and contact info.`}
      >
        <ListRow
          title={inviterName ?? inviterEmail}
          subtitle={inviterName ? inviterEmail : undefined}
          leading={<Avatar name={inviterName ?? inviterEmail} />}
        />
      </ListGroup>
    </>
  );
}

export function InviteSummarySkeleton(): ReactElement {
  return (
    <>
      <SkeletonGroup>
        <View style={styles.skeleton}>
          <Skeleton width={148} height={148} radius={radius.full} />
          <Skeleton width="60%" height={22} />
          <Skeleton width="80%" height={14} />
        </View>
      </SkeletonGroup>
      <SkeletonList rowCount={1} />
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.lg, paddingVertical: 4 * spacing.xl },
});
