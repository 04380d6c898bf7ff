import type {
  Account,
  ActivityEntryResponse,
  Admin,
  AffectedLocation,
  PendingInvite,
  AlertCoverage,
  AlertDetail,
  DeviceHistory,
  DeviceResponse,
  MergeSuggestion,
  ExtenderAdvice,
  GatewayStatus,
  NewDeviceSettings,
  NodeResponse,
  LocationResponse,
  OutageResponse,
  OutageSummary,
  ProfileResponse,
  PushMessage,
  SetupGateway,
  SpeedSettings,
  SpeedTestResponse,
  TuningChangeResponse,
  TuningStatus,
  WifiChangeResponse,
  WifiResponse,
} from '@/lib/api/generated/models';

import { buildAccount } from './auth';
import { buildTuningStatus } from './tuning';
import { buildWifi } from './wifi';

/** What the in-memory API serves. Tests assign to it directly. */
export interface ApiState {
  account: Account;
  affectedLocations: AffectedLocation[];
  activity: ActivityEntryResponse[];
  outages: OutageResponse[];
  outageSummary: OutageSummary;
  admins: Admin[];
  invites: PendingInvite[];
  /** The location that any invite code leads to. */
  invitingLocation: LocationResponse | null;
  locations: LocationResponse[];
  setupGateway: SetupGateway | null;
  setupWifiChange: WifiChangeResponse | null;
  devices: DeviceResponse[];
  deviceHistory: DeviceHistory;
  mergeSuggestions: MergeSuggestion[];
  thisPhoneId: string | null;
  nodes: NodeResponse[];
  wifi: WifiResponse;
  wifiChange: WifiChangeResponse | null;
  /** Newest first. */
  speedTests: SpeedTestResponse[];
  speedSettings: SpeedSettings;
  extenderAdvice: ExtenderAdvice;
  gatewayStatus: GatewayStatus;
  newDeviceSettings: NewDeviceSettings;
  profiles: ProfileResponse[];
  /** Newest first. */
  alerts: AlertDetail[];
  alertCoverage: AlertCoverage;
  isPushRegistered: boolean;
  pushMessages: PushMessage[];
  tuningStatus: TuningStatus;
  tuningChanges: TuningChangeResponse[];
}

export function createApiState(): ApiState {
  return {
    account: buildAccount(),
    affectedLocations: [],
    activity: [],
    outages: [],
    outageSummary: { outageCount: 0, offlineSeconds: 0, longestSeconds: 0, days: [] },
    admins: [],
    invites: [],
    invitingLocation: null,
    locations: [],
    setupGateway: null,
    setupWifiChange: null,
    devices: [],
    deviceHistory: { signal: [], usage: [] },
    mergeSuggestions: [],
    thisPhoneId: null,
    nodes: [],
    wifi: buildWifi(),
    wifiChange: null,
    speedTests: [],
    speedSettings: { planSpeedMbps: null, isNightlyTestEnabled: true },
    extenderAdvice: { isSupported: true, missingCount: 0, isDismissed: false, layoutAdvice: null },
    gatewayStatus: { isConnected: false, hasSettings: false },
    newDeviceSettings: { policy: 'allow', profileId: null },
    profiles: [],
    alerts: [],
    alertCoverage: { unsupportedRules: [], securityCheckedAt: null },
    isPushRegistered: false,
    pushMessages: [],
    tuningStatus: buildTuningStatus(),
    tuningChanges: [],
  };
}
