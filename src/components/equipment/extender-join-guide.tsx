import type { ReactElement } from 'react';

import { ExtenderIllustration } from '@/components/illustrations/extender-illustration';
import { Card, NumberedSteps, Text } from '@/components/ui';

const JOIN_STEPS = [
  'Pick an outlet about halfway between your gateway and the room with weak Wi-Fi.',
  'Plug the extender in, out in the open and not behind furniture.',
  'Nothing after 3 minutes? Try an outlet closer to your gateway.',
];

export function ExtenderJoinGuide(): ReactElement {
  return (
    <>
      <Card>
        <ExtenderIllustration light="amber" tone="warning" height={148} />
        <Text variant="heading" align="center">
          Looking for your extender
        </Text>
        <Text color="textMuted" align="center">
          It joins by itself about 2 minutes after it’s plugged in. Then we’ll measure its link.
        </Text>
      </Card>
      <NumberedSteps steps={JOIN_STEPS} />
    </>
  );
}
