import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { LabelIllustration } from '@/components/illustrations/label-illustration';
import type { LabelScanner, LabelScannerPreviewProps } from '@/services/label-scanner';

export interface UnclaimedLabel {
  mac: string;
  serial: string;
  role: string;
}

/** Shows the labels of unclaimed equipment in place of the camera image. Pressing one scans it. */
export class FakeLabelScanner implements LabelScanner {
  isPermissionGranted = true;
  private activePreview: LabelScannerPreviewProps | null = null;

  /** Without `loadLabels` the preview is blank, and a test calls `scan`. */
  constructor(private readonly loadLabels?: () => Promise<UnclaimedLabel[]>) {}

  readonly Preview = (props: LabelScannerPreviewProps): ReactElement => (
    <FakePreview
      preview={props}
      loadLabels={this.loadLabels}
      setActivePreview={this.setActivePreview}
    />
  );

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  get isTorchOn(): boolean {
    return this.getActivePreview().isTorchOn;
  }

  /** Reports `payload` as the camera does for one frame. */
  scan(payload: string): void {
    this.getActivePreview().onScan(payload);
  }

  /** Reports that the camera could not start. */
  reportError(): void {
    this.getActivePreview().onError();
  }

  private readonly setActivePreview = (props: LabelScannerPreviewProps | null): void => {
    this.activePreview = props;
  };

  private getActivePreview(): LabelScannerPreviewProps {
    if (!this.activePreview) throw new Error('The label scanner preview is not mounted');
    return this.activePreview;
  }
}

interface FakePreviewProps {
  preview: LabelScannerPreviewProps;
  loadLabels?: () => Promise<UnclaimedLabel[]>;
  setActivePreview: (props: LabelScannerPreviewProps | null) => void;
}

function FakePreview({ preview, loadLabels, setActivePreview }: FakePreviewProps): ReactElement {
  const [labels, setLabels] = useState<UnclaimedLabel[]>([]);
  const [pageWidth, setPageWidth] = useState(0);

  useEffect(() => {
    setActivePreview(preview);
    return () => setActivePreview(null);
  }, [preview, setActivePreview]);

  useEffect(() => {
    loadLabels?.().then(setLabels, (error: unknown) =>
      console.warn('Could not load the unclaimed labels', error),
    );
  }, [loadLabels]);

  return (
    <ScrollView
      horizontal
      pagingEnabled
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)}
    >
      {labels.map(({ mac, serial, role }) => (
        <View key={mac} style={[styles.page, { width: pageWidth }]}>
          <Pressable
            role="button"
            aria-label={`Scan ${role} label ${serial}`}
            onPress={() => preview.onScan(`SN:${serial};MAC:${mac.replaceAll(':', '')}`)}
          >
            <LabelIllustration mac={mac} serial={serial} height={140} />
          </Pressable>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { height: '100%', justifyContent: 'center' },
});
