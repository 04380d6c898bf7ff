import type { ComponentType } from 'react';

export interface LabelScannerPreviewProps {
  isTorchOn: boolean;
  /** Fires for every frame that holds a code, so the same payload arrives many times. */
  onScan: (payload: string) => void;
  /** Fires when the camera cannot start. */
  onError: () => void;
}

export interface LabelScanner {
  /** Prompts if the system still allows it, and resolves to whether the camera may be used. */
  requestPermission: () => Promise<boolean>;
  /** The camera image. It fills its parent. */
  Preview: ComponentType<LabelScannerPreviewProps>;
}
