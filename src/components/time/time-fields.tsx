import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { PressableScale, Text } from '@/components/ui';
import { useServices } from '@/contexts/services-context';
import { radius, spacing, useIsLargeText, useTheme } from '@/design-system';
import { formatWallTime } from '@/lib/text/format-time';

interface TimeField {
  label: string;
  /** Follows the label, as in "Until, next day". */
  note?: string;
  /** A wall-clock time as "HH:mm". */
  value: string;
  onChange: (value: string) => void;
}

/** Times side by side. Pressing one opens the phone's time picker for it. */
export function TimeFields({ fields }: { fields: readonly TimeField[] }): ReactElement {
  const { Picker } = useServices().timePicker;
  const [activeLabel, setActiveLabel] = useState<string | null>(null);
  const activeField = fields.find((field) => field.label === activeLabel);

  return (
    <>
      <View style={styles.row}>
        {fields.map((field) => (
          <TimeButton
            key={field.label}
            field={field}
            isActive={field === activeField}
            onPress={() => {
              Keyboard.dismiss();
              setActiveLabel(field === activeField ? null : field.label);
            }}
          />
        ))}
      </View>
      {activeField && (
        <Picker
          key={activeField.label}
          label={activeField.label}
          value={activeField.value}
          onChange={activeField.onChange}
          onClose={() => setActiveLabel(null)}
        />
      )}
    </>
  );
}

interface TimeButtonProps {
  field: TimeField;
  isActive: boolean;
  onPress: () => void;
}

function TimeButton({ field, isActive, onPress }: TimeButtonProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const caption = field.note ? `${field.label}, ${field.note}` : field.label;
  const time = formatWallTime(field.value);
  const [digits, dayPeriod] = time.split(' ');

  return (
    <PressableScale
      aria-label={`${caption}, ${time}`}
      aria-expanded={isActive}
      onPress={onPress}
      style={[
        styles.button,
        isLargeText && styles.fullWidth,
        {
          backgroundColor: colors.background,
          borderColor: isActive ? colors.primary : colors.border,
        },
      ]}
    >
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
      <View style={styles.time}>
        <Text variant="title" role="none">
          {digits}
        </Text>
        {dayPeriod ? (
          <Text variant="caption" color="textMuted">
            {dayPeriod}
          </Text>
        ) : null}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  fullWidth: { minWidth: '100%' },
  time: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
