import type { PushMessage } from '@/lib/api/generated/models';

export type AlertReference = Pick<PushMessage, 'locationId' | 'alertId'>;

export interface PushEvent extends AlertReference {
  /** `opened` means that the user tapped the notification. */
  type: 'received' | 'opened';
}

/** Shows alerts as system notifications. */
export interface PushService {
  /** Asks for the permission and starts delivery. Resolves to false if the user refuses. */
  register(): Promise<boolean>;
  /** Stops delivery and removes the notifications that are showing. */
  unregister(): Promise<void>;
  /** Also reports the tap that started the app. Returns a function that removes `handler`. */
  onMessage(handler: (event: PushEvent) => void): () => void;
  /** The user can withdraw the permission in the system's settings at any time. */
  hasPermission(): Promise<boolean>;
  /** Replaces an earlier notification of the same alert. */
  showMessage(message: PushMessage): Promise<void>;
}
