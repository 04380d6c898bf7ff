import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/ui';
import { radius, spacing, useTheme } from '@/design-system';
import { CODE_LENGTH, extractCode } from '@/lib/schemas/sign-in-schemas';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One invisible field over six boxes, so that paste and the system's autofill work. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(index: number): string {
    if (hasError) {
      return colors.danger;
    }
    return isFocused && index === code.length ? colors.primary : colors.border;
  }

  function handleChangeText(text: string): void {
    // Digits typed or pasted after a complete code begin a new one.
    const isAppended = code.length === CODE_LENGTH && text.startsWith(code);
    const newCode = extractCode(isAppended ? text.slice(CODE_LENGTH) : text);
    if (newCode !== code && (newCode !== '' || !isAppended)) {
      onChange(newCode);
    }
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
            ]}
          >
            <Text variant="metric">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="6-digit code"
        value={code}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
