import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import {
  fonts,
  getTint,
  MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
  useIsLargeText,
  useTheme,
} from '@/design-system';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { InlineError } from './inline-error';
import { Text } from './text';

/** Props for text that must be stored exactly as typed. */
export const verbatimInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
} satisfies TextInputProps;

interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

function InputBox({
  leading,
  trailing,
  isInvalid,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;

  return (
    <View
      style={[
        styles.box,
        {
          backgroundColor: colors.surface,
          borderColor: isInvalid ? colors.danger : validBorderColor,
        },
      ]}
    >
      {leading}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        // Android paints the selection in exactly this color, while iOS derives a lighter one.
        selectionColor={Platform.OS === 'android' ? getTint('primary', 0.35) : colors.primary}
        selectionHandleColor={colors.primary}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { color: inputProps.editable === false ? colors.textMuted : colors.text },
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

export interface TextFieldProps extends Omit<InputBoxProps, 'isInvalid'> {
  label: string;
  /** Only the first that is set of `error`, `warning` and `hint` is shown. */
  error?: string | null;
  warning?: string | null;
  hint?: string;
}

export function TextField({
  label,
  error,
  warning,
  hint,
  ...inputProps
}: TextFieldProps): ReactElement {
  const problem = error || warning;
  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="textMuted" style={styles.caption}>
        {label}
      </Text>
      <InputBox
        aria-label={label}
        accessibilityHint={problem || hint}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
      <InlineError message={problem} tone={error ? 'danger' : 'warning'} />
      {hint && !problem ? (
        <Text variant="caption" color="textMuted" style={styles.caption}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function PasswordField(fieldProps: Omit<TextFieldProps, 'trailing'>): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      {...verbatimInputProps}
      autoComplete="off"
      // The default iOS keyboard replaces quotes and dashes with typographic ones.
      keyboardType="ascii-capable"
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          variant="plain"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide password' : 'Show password'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}

interface SearchFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
}

export function SearchField({ value, onChangeText, placeholder }: SearchFieldProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <InputBox
      {...verbatimInputProps}
      role="searchbox"
      aria-label={placeholder}
      returnKeyType="search"
      value={value}
      onChangeText={onChangeText}
      placeholder={isLargeText ? 'Search' : placeholder}
      style={styles.searchInput}
      leading={
        <View style={styles.searchIcon}>
          <Icon name="magnify" color="textMuted" />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, paddingTop: spacing.xs },
  caption: { paddingHorizontal: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: 16,
    // The box's border indicates focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  searchInput: { minHeight: sizes.touchTarget, paddingLeft: spacing.sm },
  searchIcon: { paddingLeft: spacing.lg },
});
