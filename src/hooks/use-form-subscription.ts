import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Calls `onChange` with the raw values of `form` after every edit, valid or not. */
export function useFormSubscription<Values extends FieldValues, Output>(
  { subscribe }: UseFormReturn<Values, unknown, Output>,
  onChange: (values: Values) => void,
): void {
  const reportValues = useEffectEvent(onChange);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => reportValues({ ...values }),
      }),
    [subscribe],
  );
}
