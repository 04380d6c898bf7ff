import type { ReactElement } from 'react';

import { Button, InlineError } from '@/components/ui';
import { useManagement } from '@/hooks/use-management';
import { getErrorMessage } from '@/lib/api/error-messages';

export interface SubmitState {
  isPending: boolean;
  error: Error | null;
}

interface SubmitButtonProps {
  label?: string;
  state: SubmitState;
  isDisabled?: boolean;
  onPress: () => void;
}

/** The button that saves a step. A failure appears above it, where no scrolling hides it. */
export function SubmitButton({
  label = 'Continue',
  state,
  isDisabled = false,
  onPress,
}: SubmitButtonProps): ReactElement {
  const { isEnabled } = useManagement({ requiresGateway: false });
  return (
    <>
      <InlineError message={state.error && getErrorMessage(state.error)} />
      <Button
        label={label}
        isLoading={state.isPending}
        isDisabled={isDisabled || !isEnabled}
        onPress={onPress}
      />
    </>
  );
}
