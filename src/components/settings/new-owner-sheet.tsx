import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TransferOwnershipSheet } from '@/components/admins/transfer-ownership-sheet';
import { QueryContent } from '@/components/status/query-content';
import { Avatar, RadioOption, SkeletonList } from '@/components/ui';
import { spacing } from '@/design-system';
import { useAdmins } from '@/hooks/locations/use-admins';
import type { AffectedLocation } from '@/lib/api/generated/models';
import { getAdminName } from '@/lib/text/admin-text';

interface NewOwnerSheetProps {
  location: AffectedLocation;
  isVisible: boolean;
  onClose: () => void;
}

/** Transfers a location to the admin whom the user chooses. */
export function NewOwnerSheet(props: NewOwnerSheetProps): ReactElement {
  const query = useAdmins(props.location.id);
  const [selectedId, setSelectedId] = useState<string>();
  const candidates = query.data?.admins.filter(({ isCurrentUser }) => !isCurrentUser) ?? [];
  const newOwner =
    candidates.length === 1
      ? candidates[0]
      : candidates.find(({ userId }) => userId === selectedId);

  return (
    <TransferOwnershipSheet {...props} newOwner={newOwner}>
      <QueryContent query={query} skeleton={<SkeletonList rowCount={1} />}>
        {() => (
          <View role="radiogroup" aria-label="New owner" style={styles.options}>
            {candidates.map((admin) => (
              <RadioOption
                key={admin.userId}
                title={getAdminName(admin)}
                subtitle={admin.displayName ? admin.email : undefined}
                leading={<Avatar name={getAdminName(admin)} />}
                isSelected={admin === newOwner}
                onPress={() => setSelectedId(admin.userId)}
              />
            ))}
          </View>
        )}
      </QueryContent>
    </TransferOwnershipSheet>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
