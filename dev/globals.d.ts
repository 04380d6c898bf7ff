import type { FakeLabelScanner } from './services/fake-label-scanner';
import type { FakeConnection, FakeNetworkStatus } from './services/fake-network-status';
import type { FakePushService } from './services/fake-push-service';

declare global {
  /** Set before the page loads, to start the dev entry in another state. */
  var trellisDevConfig:
    | {
        apiUrl?: string;
        /** Starts the app signed in. */
        token?: string;
        connection?: FakeConnection;
        ipAddress?: string;
        isCameraDenied?: boolean;
        /** The system's font size setting in the browser; 2 is 200%. */
        fontScale?: number;
      }
    | undefined;

  /** The running app's stand-ins, for end-to-end tests and the debugger's console. */
  var trellisFakes: {
    labelScanner: FakeLabelScanner;
    networkStatus: FakeNetworkStatus;
    pushService: FakePushService;
  };
}
