import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { FormPasswordField, FormTextField, verbatimInputProps } from '@/components/ui';
import { getSsidWarning, type WifiCredentials } from '@/lib/schemas/wifi-schema';

interface WifiFieldsProps {
  /** A form that is resolved with `wifiCredentialsSchema`. */
  form: UseFormReturn<WifiCredentials>;
  onSubmit: () => void;
}

export function WifiFields({ form, onSubmit }: WifiFieldsProps): ReactElement {
  const ssid = useWatch({ control: form.control, name: 'ssid' });

  return (
    <>
      <FormTextField
        {...verbatimInputProps}
        control={form.control}
        name="ssid"
        label="Wi-Fi name"
        hint="People nearby can see this name."
        warning={getSsidWarning(ssid)}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label="Wi-Fi password"
        hint="8 to 63 characters, with a letter and a number."
        keyboardType="ascii-capable"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
