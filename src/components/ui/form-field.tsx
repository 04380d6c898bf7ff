import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { PasswordField, TextField, type TextFieldProps } from './text-field';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

function useFieldBinding<Values extends FieldValues, Output>({
  control,
  name,
  error,
  onChangeText,
  onBlur,
  ...fieldProps
}: FormFieldProps<Values, Output>): TextFieldProps {
  const { field, fieldState } = useController({ control, name });
  return {
    ...fieldProps,
    ref: field.ref,
    value: field.value,
    error: fieldState.error?.message ?? error,
    onChangeText: (text) => {
      field.onChange(text);
      onChangeText?.(text);
    },
    onBlur: (event) => {
      field.onBlur();
      onBlur?.(event);
    },
  };
}

/** A `TextField` bound to the string field `name` of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  return <TextField {...useFieldBinding(props)} />;
}

/** A `PasswordField` bound to the string field `name` of a react-hook-form form. */
export function FormPasswordField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  return <PasswordField {...useFieldBinding(props)} />;
}
