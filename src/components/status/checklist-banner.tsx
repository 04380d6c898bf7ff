import { useState, type ReactElement } from 'react';

import { Banner, Button, NumberedSteps, Sheet, Text, type IconName } from '@/components/ui';
import type { Tone } from '@/design-system';

const STEPS = [
  'Check that the gateway’s power cord is plugged in at both ends and the outlet works.',
  'Check that the coax cable is finger-tight at the gateway and at the wall.',
  'Look at the light. Solid white means it’s online. If it blinks amber, unplug the gateway for 10 seconds, plug it back in and wait 2 minutes.',
  'If the light is red, or still amber after that, contact your provider.',
];

interface ChecklistBannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
  /** Shown below the checklist. */
  hint: string;
}

/** A banner that opens the power, coax and light checklist, which needs no connection. */
export function ChecklistBanner({ hint, ...bannerProps }: ChecklistBannerProps): ReactElement {
  const [isChecklistVisible, setIsChecklistVisible] = useState(false);
  const closeChecklist = (): void => setIsChecklistVisible(false);

  return (
    <>
      <Banner
        {...bannerProps}
        action={{ label: 'What to check', onPress: () => setIsChecklistVisible(true) }}
      />
      <Sheet
        isVisible={isChecklistVisible}
        title="Get back online"
        onClose={closeChecklist}
        footer={<Button label="Done" variant="secondary" onPress={closeChecklist} />}
      >
        <NumberedSteps steps={STEPS} />
        <Text color="textMuted">{hint}</Text>
      </Sheet>
    </>
  );
}
