import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhoneConnectionBanner } from '@/components/status/phone-connection-banner';
import { Screen, Text, useAnnouncement } from '@/components/ui';
import { spacing } from '@/design-system';

import { type Progress, StepProgress } from './step-progress';

interface StepScreenProps {
  progress?: Progress;
  title: string;
  message: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** One page of a guided flow. */
export function StepScreen({
  progress,
  title,
  message,
  footer,
  children,
}: StepScreenProps): ReactElement {
  // The pages of a flow share one route, so a screen reader notices no change of screen.
  useAnnouncement(`${title}. ${message}`);

  return (
    <Screen footer={footer}>
      {progress && <StepProgress {...progress} />}
      <View style={styles.heading}>
        <Text variant="title">{title}</Text>
        <Text color="textMuted">{message}</Text>
      </View>
      <PhoneConnectionBanner />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingTop: spacing.sm },
});
