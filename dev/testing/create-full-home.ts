import { createHome } from './create-home';
import { buildAdmin, buildInvite } from '../api/admins';
import { buildAlert } from '../api/alerts';
import { buildPauseState } from '../api/devices';
import type { FakeApi } from '../api/fake-api';
import { buildActivityEntry, buildOutage } from '../api/history';
import { buildLocation } from '../api/locations';
import { buildExtender } from '../api/nodes';
import { buildProfile, buildSchedule } from '../api/profiles';
import { buildSetupGateway } from '../api/setup';
import { buildSpeedTest } from '../api/speed-tests';
import { buildTuningChange } from '../api/tuning';
import { buildGuestNetwork } from '../api/wifi';

interface FullHome {
  api: FakeApi;
  locationId: string;
  /** The parameters of each route that has some, once for every variant of its controls. */
  routeParams: Record<string, object[]>;
}

/** Returns a home with data for every screen, in the states that reveal the most controls. */
export function createFullHome(status: 'online' | 'offline' = 'online'): FullHome {
  const offlineSince = '2027-01-05T07:40:00Z';
  const { api, locationId, gateway, addDevice } = createHome(
    status === 'offline' ? { status, offlineSince } : {},
  );
  const { state } = api;
  const unfinishedLocations = [2, 4, 5, 6, 7, 8].map((setupStep) =>
    buildLocation({ name: `Cabin ${setupStep}`, status: 'setup', setupStep }),
  );
  const extender = buildExtender(gateway);
  const offlineExtender = buildExtender(gateway, { name: 'Garage', online: false, offlineSince });
  const profile = buildProfile({ locationId, schedules: [buildSchedule()] });
  const tablet = addDevice({ profileId: profile.id, profileName: profile.name });
  const newPhone = addDevice({
    name: 'Pixel',
    isNew: true,
    isPrivateAddress: true,
    pauseState: buildPauseState({ isPaused: true, reason: 'approval' }),
  });
  const oldPhone = addDevice({
    name: 'Old phone',
    online: false,
    isRemovable: true,
    paused: true,
    pauseState: buildPauseState({ isPaused: true, reason: 'device' }),
  });

  profile.deviceIds = [tablet.id];
  state.locations.push(...unfinishedLocations);
  state.setupGateway = buildSetupGateway({ isConnected: true });
  state.nodes.push(extender, offlineExtender);
  state.profiles = [profile];
  state.mergeSuggestions = [{ deviceId: newPhone.id, previousDeviceId: oldPhone.id }];
  state.extenderAdvice.missingCount = 1;
  state.admins = [
    buildAdmin({ displayName: 'Homeowner', role: 'owner', isCurrentUser: true }),
    buildAdmin(),
  ];
  state.invites = [buildInvite()];
  state.invitingLocation = buildLocation({ name: 'Office' });
  state.wifi.guest = buildGuestNetwork({ isEnabled: true });
  state.speedTests = [buildSpeedTest({ locationId })];
  state.tuningChanges = [buildTuningChange()];
  state.activity = [buildActivityEntry()];
  state.outages = [buildOutage()];
  state.alerts = [
    buildAlert(locationId, { nodeId: extender.id }),
    buildAlert(locationId, { rule: 'new_device', screen: 'device', deviceId: newPhone.id }),
    buildAlert(locationId, { rule: 'wps_pin', screen: 'wifi' }),
  ];

  const routeParams = {
    AcceptInvite: [{ code: 'ABCDEFGHJKMN' }],
    AlertDetail: state.alerts.map(({ id }) => ({ alertId: id })),
    DeviceDetail: state.devices.map(({ id }) => ({ deviceId: id })),
    ExtenderPlacement: [{ nodeId: extender.id }],
    NodeDetail: state.nodes.map(({ id }) => ({ nodeId: id })),
    Profile: [{ profileId: profile.id }],
    ProfileEditor: [{}, { profileId: profile.id }],
    Setup: [{}, ...unfinishedLocations.map(({ id }) => ({ locationId: id }))],
    SpeedHistory: [{ kind: 'internet' }],
  };
  return { api, locationId, routeParams };
}
