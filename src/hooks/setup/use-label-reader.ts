import { useRef, useState } from 'react';

import { haptics } from '@/lib/haptics';
import { isWifiPayload, type Label, parseLabel } from '@/lib/parse-label';

export type ScanHint = 'serialOnly' | 'wifiCode' | 'unknownCode';

interface LabelReader {
  /** Why the codes read so far are not enough. */
  hint: ScanHint | null;
  readPayload: (payload: string) => void;
}

/**
 * Merges the codes of one label, calls `onRead` for each new value, and stops at the MAC address.
 * The camera reports a code on every frame, faster than React renders, so the label is kept in a ref.
 */
export function useLabelReader(onRead: (label: Label) => void): LabelReader {
  const labelRef = useRef<Label>({ mac: null, serial: null });
  const [hint, setHint] = useState<ScanHint | null>(null);

  function readPayload(payload: string): void {
    const previous = labelRef.current;
    if (previous.mac) return;

    const parsed = parseLabel(payload);
    const label = { mac: parsed.mac, serial: parsed.serial ?? previous.serial };
    labelRef.current = label;

    if (label.mac) {
      haptics.success();
      onRead(label);
    } else if (!label.serial) {
      setHint(isWifiPayload(payload) ? 'wifiCode' : 'unknownCode');
    } else if (label.serial !== previous.serial) {
      haptics.select();
      setHint('serialOnly');
      onRead(label);
    }
  }

  return { hint, readPayload };
}
