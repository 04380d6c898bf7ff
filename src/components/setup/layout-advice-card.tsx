import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HomeSketch } from '@/components/illustrations/home-sketch';
import { Card, Text, useAnnouncement } from '@/components/ui';
import { useLayoutAdvice } from '@/hooks/setup/use-layout-advice';
import { getSquareFeetOffer, layoutSchema, type LayoutValues } from '@/lib/schemas/layout-schema';
import { describeLayoutAdvice } from '@/lib/text/describe-layout-advice';

const PROMPT_TEXT = {
  title: 'Your coverage plan',
  message: 'Enter the total size to see how many extenders you may need, and where.',
};
const UNAVAILABLE_TEXT = {
  title: 'No estimate right now',
  message: 'We couldn’t get one for this home. Your Wi-Fi works without it.',
};
const LOADING_TEXT = { title: 'Your coverage plan', message: 'Working out our estimate…' };

export function LayoutAdviceCard({ values }: { values: LayoutValues }): ReactElement {
  const squareFeet = getSquareFeetOffer(values);
  const layout = layoutSchema.safeParse(
    squareFeet === null ? values : { ...values, size: String(squareFeet), unit: 'sqft' },
  ).data;
  const { advice, isUnavailable } = useLayoutAdvice(layout);

  const pendingText = isUnavailable ? UNAVAILABLE_TEXT : LOADING_TEXT;
  const fallbackText = layout ? pendingText : PROMPT_TEXT;
  const { title, message } = advice ? describeLayoutAdvice(advice, values.floors) : fallbackText;
  useAnnouncement(advice && `${title}. ${message}`);

  return (
    <Card>
      <HomeSketch
        dwelling={values.dwelling}
        shape={values.shape}
        floors={values.floors}
        // The previous advice stays while the next one loads, and may name a floor that is gone.
        placements={advice?.placements.filter(({ floor }) => floor <= values.floors) ?? []}
        description="A sketch of your home"
      />
      <View style={styles.text}>
        <Text variant="bodyStrong" align="center">
          {title}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {message}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Room for two lines of the message, so that the fields below do not move while typing.
  text: { minHeight: 57 },
});
