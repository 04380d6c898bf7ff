import Toast, { type ToastShowParams } from 'react-native-toast-message';

import { haptics } from './haptics';
import { announceUrgentMessage } from './screen-reader';

const VISIBILITY_MS = { success: 3000, info: 4000, error: 6000 };

let visibleToast: ToastShowParams | null = null;

function showToast(type: keyof typeof VISIBILITY_MS, message: string): void {
  visibleToast = { type, text1: message, visibilityTime: VISIBILITY_MS[type], onHide: forgetToast };
  Toast.show(visibleToast);
  announceUrgentMessage(message);
}

export function forgetToast(): void {
  visibleToast = null;
}

/** Shows the visible toast again, after the host that displayed it has unmounted. */
export function restoreToast(): void {
  if (visibleToast) Toast.show(visibleToast);
}

export const notify = {
  success(message: string): void {
    haptics.success();
    showToast('success', message);
  },
  error(message: string): void {
    haptics.error();
    showToast('error', message);
  },
  info(message: string): void {
    showToast('info', message);
  },
};
