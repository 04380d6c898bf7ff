import type { Keystore } from './keystore';
import type { LabelScanner } from './label-scanner';
import type { NetworkStatus } from './network-status';
import type { PushService } from './push-service';
import type { ShareSheet } from './share-sheet';
import type { TimePicker } from './time-picker';
import type { Transport } from './transport';

/** The phone's capabilities, which the entry point hands to the app. */
export interface Services {
  keystore: Keystore;
  labelScanner: LabelScanner;
  networkStatus: NetworkStatus;
  pushService: PushService;
  shareSheet: ShareSheet;
  timePicker: TimePicker;
  transport: Transport;
}
