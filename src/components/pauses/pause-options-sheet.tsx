import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  type IconName,
  ListGroup,
  ListRow,
  SectionHeader,
  Sheet,
  Text,
} from '@/components/ui';
import { spacing } from '@/design-system';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import { useManagement } from '@/hooks/use-management';
import { AllowanceRequestMinutes, type PauseDuration } from '@/lib/api/generated/models';
import type { PauseChange, PauseSubject } from '@/lib/pause-actions';
import { formatWallTime } from '@/lib/text/format-time';
import { describePause } from '@/lib/text/pause-text';

const MORNING = '06:00';

const DURATIONS: { duration: PauseDuration; title: string; icon: IconName }[] = [
  { duration: 'thirty_minutes', title: 'For 30 minutes', icon: 'timer-outline' },
  { duration: 'one_hour', title: 'For 1 hour', icon: 'clock-outline' },
  { duration: 'until_morning', title: 'Until morning', icon: 'weather-sunset-up' },
  { duration: 'until_resumed', title: 'Until I resume it', icon: 'pause' },
];

interface PauseOptionsSheetProps {
  subject: PauseSubject;
  isVisible: boolean;
  onSelect: (change: PauseChange) => void;
  onClose: () => void;
}

export function PauseOptionsSheet({
  subject: { name, profileName, hasOwnPause, pauseState },
  onSelect,
  ...sheetProps
}: PauseOptionsSheetProps): ReactElement {
  const isDisabled = !useManagement().isEnabled;
  const pauseText = describePause(pauseState, { ...useLocationClock(), profileName });

  return (
    <Sheet {...sheetProps} title={pauseText ? name : `Pause ${name}`}>
      {pauseText && (
        <>
          <Text color="textMuted">{pauseText}</Text>
          <SectionHeader title="Allow extra time, from now" />
          <View style={styles.allowances}>
            {Object.values(AllowanceRequestMinutes).map((minutes) => (
              <View key={minutes} style={styles.allowance}>
                <Button
                  variant="secondary"
                  label={`${minutes} min`}
                  accessibilityLabel={`Allow ${minutes} minutes`}
                  isDisabled={isDisabled}
                  onPress={() => onSelect({ type: 'allow', minutes })}
                />
              </View>
            ))}
          </View>
        </>
      )}
      <ListGroup title={pauseText ? 'Pause' : undefined}>
        {DURATIONS.map(({ duration, title, icon }) => (
          <ListRow
            key={duration}
            title={title}
            value={duration === 'until_morning' ? formatWallTime(MORNING) : undefined}
            icon={icon}
            tone="info"
            hasChevron={false}
            isDisabled={isDisabled}
            onPress={() => onSelect({ type: 'pause', duration })}
          />
        ))}
        {hasOwnPause && (
          <ListRow
            title="Resume now"
            icon="play"
            tone="primary"
            hasChevron={false}
            isDisabled={isDisabled}
            onPress={() => onSelect({ type: 'resume' })}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  allowances: { flexDirection: 'row', gap: spacing.sm },
  allowance: { flex: 1 },
});
