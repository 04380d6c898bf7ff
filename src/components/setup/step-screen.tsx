import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhoneConnectionBanner } from '@/components/status/phone-connection-banner';
import { AutoFocusTitle, Screen, Text } from '@/components/ui';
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
  return (
    <Screen footer={footer}>
      {progress && <StepProgress {...progress} />}
      <View style={styles.heading}>
        <AutoFocusTitle>{title}</AutoFocusTitle>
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
