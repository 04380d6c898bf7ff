import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';

import { DiscardSetupButton } from '@/components/locations/discard-setup-button';
import { Button, IconButton, Sheet, Text } from '@/components/ui';
import { useStepBack } from '@/hooks/setup/use-step-back';
import type { LocationResponse } from '@/lib/api/generated/models';
import { SETUP_STEP_COUNT } from '@/lib/setup-steps';

interface SetupControlsProps {
  step: number;
  /** Undefined until step 1 has created the location. */
  location?: Pick<LocationResponse, 'id' | 'name'>;
  hasUnsavedPassword?: boolean;
  /** Without it, going back leaves the wizard. */
  onBack?: () => void;
}

/** Sets the wizard's header, routes every way of going back to `onBack`, and confirms closing. */
export function SetupControls({
  step,
  location,
  hasUnsavedPassword = false,
  onBack,
}: SetupControlsProps): ReactElement {
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isLeavingRef = useRef(false);
  const hasLocation = location !== undefined;

  useStepBack(onBack, () => isLeavingRef.current);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: `Step ${step} of ${SETUP_STEP_COUNT}`,
      headerRight: () => (
        <IconButton
          icon="close"
          label="Close setup"
          onPress={hasLocation ? () => setIsSheetVisible(true) : navigation.goBack}
        />
      ),
    });
  }, [navigation, step, hasLocation]);

  function finishLater(): void {
    isLeavingRef.current = true;
    setIsSheetVisible(false);
  }

  function leaveSetup(): void {
    isLeavingRef.current = true;
    navigation.goBack();
  }

  return (
    <Sheet
      isVisible={isSheetVisible}
      title="Leave setup?"
      footer={
        <>
          <Button label="Finish later" onPress={finishLater} />
          <Button label="Keep going" variant="secondary" onPress={() => setIsSheetVisible(false)} />
          {location && <DiscardSetupButton location={location} onDiscarded={leaveSetup} />}
        </>
      }
      onHidden={() => {
        if (isLeavingRef.current) leaveSetup();
      }}
      onClose={() => setIsSheetVisible(false)}
    >
      <Text color="textMuted">
        Your progress is saved, and you can continue from Locations.
        {hasUnsavedPassword && ' You’ll need to type the Wi-Fi password again.'}
      </Text>
    </Sheet>
  );
}
