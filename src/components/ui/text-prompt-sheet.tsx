import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { InputModeOptions } from 'react-native';
import { z } from 'zod';

import { Button } from './button';
import { FormTextField } from './form-field';
import { Sheet } from './sheet';
import { Text } from './text';
import { verbatimInputProps } from './text-field';
import { useAnnouncement } from './use-announcement';

const DISCARD_QUESTION = 'Discard your change?';

interface TextPromptSheetProps {
  isVisible: boolean;
  title: string;
  label: string;
  initialValue: string;
  schema: z.ZodType<string, string>;
  hint?: string;
  /** Turns off autocorrect and capitalization. */
  isVerbatim?: boolean;
  getWarning?: (value: string) => string | undefined;
  inputMode?: InputModeOptions;
  submitLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  error?: string | null;
  onSubmit: (value: string) => void;
  onClose: () => void;
}

/** A sheet that edits one line of text, and asks before it discards an edit. */
export function TextPromptSheet({
  isVisible,
  title,
  label,
  initialValue,
  schema,
  hint,
  isVerbatim = false,
  getWarning,
  inputMode,
  submitLabel = 'Save',
  isLoading = false,
  isDisabled = false,
  error,
  onSubmit,
  onClose,
}: TextPromptSheetProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {
    control,
    handleSubmit,
    reset,
    setFocus,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initialValue },
  });
  const typedText = useWatch({ control, name: 'text' });
  useAnnouncement(isConfirmingDiscard ? DISCARD_QUESTION : null);

  // A live update of `initialValue` must not replace text that is being typed.
  const resetText = useEffectEvent(() => reset({ text: initialValue }));
  useEffect(() => {
    if (isVisible) resetText();
  }, [isVisible]);

  function submitText(): void {
    if (!isLoading && !isDisabled) void handleSubmit(({ text }) => onSubmit(text))();
  }

  function requestClose(): void {
    if (isLoading) return;
    if (isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  const footer = isConfirmingDiscard ? (
    <>
      <Text variant="bodyStrong" role="alert" align="center">
        {DISCARD_QUESTION}
      </Text>
      <Button
        label="Keep editing"
        variant="secondary"
        onPress={() => setIsConfirmingDiscard(false)}
      />
      <Button label="Discard" variant="dangerText" onPress={onClose} />
    </>
  ) : (
    <Button
      label={submitLabel}
      isLoading={isLoading}
      isDisabled={isDisabled}
      onPress={submitText}
    />
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      footer={footer}
      onClose={requestClose}
      // With `autoFocus`, Android shows no keyboard: the modal's window cannot take input yet.
      onShown={() => setFocus('text')}
      onHidden={() => setIsConfirmingDiscard(false)}
    >
      <FormTextField
        {...(isVerbatim && verbatimInputProps)}
        control={control}
        name="text"
        label={label}
        hint={hint}
        warning={getWarning?.(typedText)}
        inputMode={inputMode}
        error={error}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitText}
      />
    </Sheet>
  );
}
