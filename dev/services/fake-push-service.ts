import type { PushMessage } from '@/lib/api/generated/models';
import type { AlertReference, PushEvent, PushService } from '@/services/push-service';

/** Emits scripted alerts, and records the notifications that the app shows. */
export class FakePushService implements PushService {
  isPermissionGranted = true;
  isRegistered = false;
  /** The notifications that the app has shown since it last unregistered, oldest first. */
  messages: PushMessage[] = [];

  private readonly handlers = new Set<(event: PushEvent) => void>();
  private launchEvent: PushEvent | null = null;

  async register(): Promise<boolean> {
    this.isRegistered = this.isPermissionGranted;
    return this.isRegistered;
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
    this.messages = [];
  }

  onMessage(handler: (event: PushEvent) => void): () => void {
    this.handlers.add(handler);
    if (this.launchEvent) handler(this.launchEvent);
    this.launchEvent = null;
    return () => this.handlers.delete(handler);
  }

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async showMessage(message: PushMessage): Promise<void> {
    this.messages.push(message);
    this.emitAlert(message);
  }

  emitAlert({ locationId, alertId }: AlertReference): void {
    this.emitEvent({ type: 'received', locationId, alertId });
  }

  /** While the app is not running, this is the tap that starts it. */
  tapNotification({ locationId, alertId }: AlertReference): void {
    const event: PushEvent = { type: 'opened', locationId, alertId };
    this.launchEvent = this.handlers.size === 0 ? event : null;
    this.emitEvent(event);
  }

  private emitEvent(event: PushEvent): void {
    this.handlers.forEach((handler) => handler(event));
  }
}
