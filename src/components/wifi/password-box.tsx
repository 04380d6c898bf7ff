import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { radius, sizes, spacing, useTheme } from '@/design-system';

import { copyPassword } from './copy-password';

// A fixed length, so that the mask does not reveal the password's.
const MASK = '•'.repeat(12);

interface PasswordBoxProps {
  password: string;
  isInitiallyRevealed?: boolean;
}

export function PasswordBox({
  password,
  isInitiallyRevealed = false,
}: PasswordBoxProps): ReactElement {
  const { colors } = useTheme();
  const [isRevealed, setIsRevealed] = useState(isInitiallyRevealed);
  const navigation = useNavigation();

  // A tab stays mounted, and would show the password to whoever opens it next.
  useEffect(
    () => navigation.addListener('blur', () => setIsRevealed(isInitiallyRevealed)),
    [navigation, isInitiallyRevealed],
  );

  return (
    <View style={[styles.box, { backgroundColor: colors.background, borderColor: colors.border }]}>
      {isRevealed ? (
        <Text variant="bodyStrong" selectable style={styles.password}>
          {password}
        </Text>
      ) : (
        <Text
          aria-label="Password, hidden"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={[styles.password, styles.mask]}
        >
          {MASK}
        </Text>
      )}
      <IconButton
        variant="plain"
        icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
        label={isRevealed ? 'Hide password' : 'Show password'}
        onPress={() => setIsRevealed(!isRevealed)}
      />
      <IconButton
        variant="plain"
        icon="content-copy"
        label="Copy password"
        onPress={() => copyPassword(password)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  password: { flex: 1, minWidth: 0, paddingVertical: spacing.sm, letterSpacing: 0.5 },
  mask: { letterSpacing: 2.5 },
});
