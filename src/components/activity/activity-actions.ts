import { DEVICE_TYPES } from '@/components/devices/device-appearance';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/design-system';
import type {
  ActivityAction,
  ActivityEntryResponse,
  DeviceType,
  NewDevicePolicy,
  PauseDuration,
} from '@/lib/api/generated/models';
import { getTimeZoneCity } from '@/lib/text/time-zone-text';

/** A missing `detail` is the empty string. */
type Describe = (values: { subject: string; detail: string }) => string;

type ActionAppearance = [icon: IconName, tone: Tone, text: string | Describe];

const PAUSE_LENGTHS: Record<PauseDuration, string> = {
  until_resumed: '',
  thirty_minutes: ' for 30 minutes',
  one_hour: ' for 1 hour',
  until_morning: ' until morning',
};

const describePause: Describe = ({ subject, detail }) =>
  `Paused ${subject}${PAUSE_LENGTHS[detail as PauseDuration]}`;

const describeRename: Describe = ({ subject, detail }) => `Renamed ${subject} to “${detail}”`;

const describeDeviceType: Describe = ({ subject, detail }) =>
  `Set the type of ${subject} to ${DEVICE_TYPES[detail as DeviceType].label}`;

const describeAssignment: Describe = ({ subject, detail }) =>
  detail ? `Added ${subject} to ${detail}` : `Removed ${subject} from its profile`;

const describePolicy: Describe = ({ subject, detail }) =>
  ({
    allow: 'Allowed new devices to get online',
    assign: `Set new devices to join ${subject}`,
    approve: 'Set new devices to wait for approval',
  })[detail as NewDevicePolicy];

const describePlanSpeed: Describe = ({ detail }) =>
  detail ? `Set the plan speed to ${detail} Mbps` : 'Removed the plan speed';

const describeSpeedTest: Describe = ({ detail }) =>
  `Started an ${detail === 'wifi' ? 'in-home Wi-Fi' : 'internet'} speed test`;

function describeSchedule(verb: string): Describe {
  return ({ subject, detail }) => `${verb} ${detail ? `“${detail}”` : 'a schedule'} for ${subject}`;
}

const ACTIONS: Record<ActivityAction, ActionAppearance> = {
  setup_started: ['home-plus-outline', 'primary', 'Started setup'],
  gateway_claimed: ['router-wireless', 'primary', 'Added the gateway'],
  setup_completed: ['check', 'primary', ({ subject }) => `Finished setting up “${subject}”`],
  location_renamed: ['home-edit-outline', 'textMuted', describeRename],
  layout_changed: ['floor-plan', 'textMuted', 'Updated the home layout'],
  time_zone_changed: [
    'earth',
    'textMuted',
    ({ detail }) => `Set the time zone to ${getTimeZoneCity(detail)}`,
  ],

  extender_added: ['access-point-plus', 'primary', ({ subject }) => `Added ${subject}`],
  extender_removed: [
    'access-point-remove',
    'danger',
    ({ subject }) => `Removed the extender ${subject}`,
  ],
  node_renamed: ['access-point', 'textMuted', describeRename],
  gateway_restarted: ['restart', 'warning', 'Restarted the gateway'],
  gateway_replaced: ['swap-horizontal', 'warning', 'Replaced the gateway'],

  device_renamed: ['pencil-outline', 'textMuted', describeRename],
  device_type_changed: ['devices', 'textMuted', describeDeviceType],
  device_assigned: ['account-arrow-left-outline', 'textMuted', describeAssignment],
  device_approved: ['check', 'primary', ({ subject }) => `Approved ${subject}`],
  device_removed: ['trash-can-outline', 'danger', ({ subject }) => `Removed ${subject}`],
  devices_merged: [
    'call-merge',
    'textMuted',
    ({ subject }) => `Merged ${subject} with its new address`,
  ],
  merge_dismissed: [
    'call-split',
    'textMuted',
    ({ subject, detail }) => `Kept ${subject} separate from ${detail}`,
  ],
  new_device_policy_changed: ['help-network-outline', 'textMuted', describePolicy],

  paused: ['pause', 'info', describePause],
  resumed: ['play', 'primary', ({ subject }) => `Resumed ${subject}`],
  allowance_started: [
    'timer-plus-outline',
    'primary',
    ({ subject, detail }) => `Gave ${subject} ${detail} extra minutes`,
  ],
  allowance_ended: [
    'timer-off-outline',
    'info',
    ({ subject }) => `Ended extra time for ${subject}`,
  ],

  profile_created: [
    'account-plus-outline',
    'primary',
    ({ subject }) => `Created the profile ${subject}`,
  ],
  profile_renamed: ['pencil-outline', 'textMuted', describeRename],
  profile_devices_changed: [
    'devices',
    'textMuted',
    ({ subject }) => `Changed the devices in ${subject}`,
  ],
  profile_deleted: [
    'trash-can-outline',
    'danger',
    ({ subject }) => `Deleted the profile ${subject}`,
  ],

  schedule_created: ['calendar-plus', 'info', describeSchedule('Added')],
  schedule_changed: ['calendar-edit', 'info', describeSchedule('Changed')],
  schedule_enabled: ['calendar-check', 'info', describeSchedule('Turned on')],
  schedule_disabled: ['calendar-minus', 'textMuted', describeSchedule('Turned off')],
  schedule_deleted: ['calendar-remove', 'danger', describeSchedule('Deleted')],

  wifi_renamed: ['wifi', 'warning', ({ detail }) => `Changed the Wi-Fi name to “${detail}”`],
  wifi_password_changed: ['key-outline', 'warning', 'Changed the Wi-Fi password'],
  guest_network_enabled: ['account-clock-outline', 'primary', 'Turned on the guest network'],
  guest_network_disabled: ['account-clock-outline', 'textMuted', 'Turned off the guest network'],
  guest_network_renamed: [
    'pencil-outline',
    'textMuted',
    ({ detail }) => `Named the guest network “${detail}”`,
  ],
  guest_password_changed: ['key-outline', 'warning', 'Changed the guest password'],
  guest_end_time_changed: ['clock-outline', 'textMuted', 'Changed when the guest network ends'],

  speed_test_started: ['speedometer', 'primary', describeSpeedTest],
  plan_speed_changed: ['speedometer', 'textMuted', describePlanSpeed],
  nightly_test_enabled: ['weather-night', 'primary', 'Turned on the nightly speed test'],
  nightly_test_disabled: ['weather-night', 'textMuted', 'Turned off the nightly speed test'],
  tuning_enabled: ['auto-fix', 'primary', 'Turned on automatic tuning'],
  tuning_disabled: ['auto-fix', 'textMuted', 'Turned off automatic tuning'],

  alert_resolved: [
    'bell-check-outline',
    'primary',
    ({ subject }) => `Marked “${subject}” resolved`,
  ],
  alert_fixed: ['shield-check-outline', 'primary', ({ subject }) => `Fixed “${subject}”`],

  invite_sent: ['email-outline', 'primary', ({ subject }) => `Invited ${subject}`],
  invite_revoked: [
    'email-remove-outline',
    'danger',
    ({ subject }) => `Revoked the invite for ${subject}`,
  ],
  invite_accepted: ['account-check-outline', 'primary', 'Joined as an admin'],
  admin_removed: [
    'account-remove-outline',
    'danger',
    ({ subject }) => `Removed ${subject} from the admins`,
  ],
  admin_left: ['logout', 'textMuted', 'Left this location'],
  ownership_transferred: ['crown-outline', 'warning', ({ subject }) => `Made ${subject} the owner`],
};

// The server can be newer than the installed app.
const UNKNOWN_ACTION: ActionAppearance = ['history', 'textMuted', 'Made a change'];

export function describeEntry(entry: ActivityEntryResponse): {
  icon: IconName;
  tone: Tone;
  title: string;
} {
  const [icon, tone, text] = ACTIONS[entry.action] ?? UNKNOWN_ACTION;
  // A subject that is a person has no name once the account is deleted.
  const values = { subject: entry.subject ?? 'someone', detail: entry.detail ?? '' };
  return { icon, tone, title: typeof text === 'string' ? text : text(values) };
}
