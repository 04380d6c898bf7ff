import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, radius, sizes, spacing } from '@/design-system';

import { ListGroup } from './list-group';
import { Text } from './text';

interface NumberedStepsProps {
  steps: readonly string[];
  title?: string;
}

export function NumberedSteps({ steps, title }: NumberedStepsProps): ReactElement {
  return (
    <ListGroup title={title}>
      {steps.map((step, index) => (
        <View key={step} accessible aria-label={`Step ${index + 1}. ${step}`} style={styles.step}>
          <View style={[styles.number, { backgroundColor: getTint('primary') }]}>
            <Text variant="captionStrong" color="primary" maxFontSizeMultiplier={1.4}>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  step: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  number: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  text: { flex: 1 },
});
