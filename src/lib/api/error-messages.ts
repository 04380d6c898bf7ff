import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { PROFILE_LIMIT_MESSAGE, SCHEDULE_LIMIT_MESSAGE } from '../profile-limits';
import { ApiError, type ApiErrorCode } from './api-error';

const GENERAL_MESSAGE = 'Something went wrong. Try again in a moment.';

const MESSAGES: Record<ApiErrorCode, string | ((error: ApiError) => string)> = {
  network_error: 'Couldn’t reach Trellis. Check your connection and try again.',
  timeout: 'Trellis took too long to answer. Check your connection and try again.',
  unexpected_response: 'Trellis isn’t available right now. Try again in a moment.',

  bad_request: GENERAL_MESSAGE,
  unauthorized: 'You were signed out. Sign in again to continue.',
  owner_only: 'Only the owner of this location can do that.',
  not_found: 'That’s no longer here. It may have been removed.',
  id_conflict: GENERAL_MESSAGE,
  method_not_allowed: GENERAL_MESSAGE,
  body_too_large: 'That’s too much to send at once.',
  validation_failed: 'Something you entered isn’t valid. Check it and try again.',
  rate_limited: getRateLimitMessage,
  internal_error: 'Something went wrong on our side. Try again in a moment.',
  mail_failed: 'We couldn’t send the e-mail. Check the address and try again.',
  service_unavailable: 'Trellis isn’t available right now. Try again in a moment.',

  code_incorrect: getIncorrectCodeMessage,
  code_expired: 'That code no longer works. Send a new one.',
  account_deletion_blocked:
    'A location you own has other admins. Transfer it or delete it before deleting your account.',

  admin_not_found: 'That person is no longer an admin here.',
  admin_limit_reached:
    'A location can have up to 5 admins, counting pending invites. Remove an admin or revoke an invite first.',
  already_admin: 'That person is already an admin here.',
  already_invited: 'That address already has a pending invite. Revoke it to send a new one.',
  owner_not_removable:
    'The owner can’t be removed. Only they can hand the location to someone else.',
  owner_cannot_leave:
    'As the owner, you can’t leave. Transfer ownership first, or delete the location.',
  invite_wrong_account: 'This invite was sent to a different e-mail address.',
  invite_not_found: 'We couldn’t find that invite. Check the code against your invite e-mail.',
  invite_accepted: 'An invite works only once. If you accepted it, the location is in your list.',
  invite_expired: 'Invites work for 7 days. Ask the person who invited you to send a new one.',
  invite_revoked: 'This invite no longer works. Ask an admin of the location to send a new one.',

  gateway_offline: 'Your gateway is offline, so nothing was changed.',
  gateway_refused: 'Your gateway didn’t accept that, so nothing was changed. Try again.',
  gateway_timeout: 'Your gateway didn’t answer in time, so the change wasn’t saved. Try again.',

  location_not_found: 'That location is no longer in your list.',
  location_limit_reached: 'You’ve reached the limit of 50 locations. Remove one to add another.',
  setup_step_skipped: 'An earlier step isn’t finished. Go back and complete it first.',
  setup_complete: 'This location is already set up.',

  equipment_not_found:
    'That MAC address and serial number don’t match any equipment we know. Check both against the label.',
  equipment_claimed:
    'This equipment is already in use at another location. If it’s yours, contact your provider to release it.',
  equipment_role_mismatch:
    'That label belongs to a different kind of equipment. The gateway is the one with the coax port.',
  extenders_unsupported:
    'Your gateway doesn’t work with extenders. Ask your provider about one that does.',
  node_not_found: 'That extender has been removed.',
  node_limit_reached: 'A location can have up to 15 extenders. Remove one to add another.',
  node_not_removable: 'This extender is online. Unplug it first, then remove it.',

  device_not_found: 'That device is no longer on this network.',
  device_recently_online: 'A device can be removed only after 30 days offline.',
  merge_not_suggested: 'These no longer look like the same device, so they weren’t merged.',
  profile_not_found: 'That profile has been deleted.',
  profile_limit_reached: PROFILE_LIMIT_MESSAGE,
  schedule_not_found: 'That schedule has been deleted.',
  schedule_limit_reached: SCHEDULE_LIMIT_MESSAGE,

  wifi_change_not_found: 'We couldn’t find that Wi-Fi change. Try again.',
  wifi_change_pending: 'A Wi-Fi change is already under way. Wait for it to finish.',
  ssid_in_use: 'Your main and guest networks need different names.',
  guest_network_unsupported: 'Your gateway doesn’t offer a guest network.',
  end_time_passed: 'That time has already passed. Choose a later one.',

  alert_not_found: 'That alert is no longer available.',
  alert_not_fixable: 'This alert can’t be fixed from the app. Follow its steps instead.',
  speed_test_running: 'Test already running. Only one test can run at a time here.',
  speed_test_unsupported:
    'Your gateway can’t test internet speed. Your provider may have an update.',
  speed_test_capacity_reached:
    'Many tests are running right now, which would make yours look slow. Try again in a minute.',
  tuning_unsupported: 'Your gateway doesn’t support automatic tuning.',
  phone_not_on_wifi:
    'The in-home test measures the Wi-Fi to this phone. Connect in your phone’s settings, turn off any VPN, then start again.',
};

/** Says what went wrong in the user's words. */
export function getErrorMessage(error: unknown): string {
  // A newer server can send a code that this version does not know.
  if (!(error instanceof ApiError) || !(error.code in MESSAGES)) {
    return GENERAL_MESSAGE;
  }
  const message = MESSAGES[error.code];
  return typeof message === 'string' ? message : message(error);
}

/** The words for a refusal that a screen can foresee, or that has a screen of its own. */
export function getRefusalMessage(code: ApiErrorCode): string {
  return getErrorMessage(new ApiError(code, code));
}

function getRateLimitMessage({ retryAfterSeconds = 60 }: ApiError): string {
  const duration = formatDistanceStrict(retryAfterSeconds * 1000, 0, { roundingMethod: 'ceil' });
  return `Too many tries. Try again in ${duration}.`;
}

function getIncorrectCodeMessage({ body }: ApiError): string {
  const attemptsLeft = body?.attemptsLeft;
  if (!attemptsLeft) {
    return 'That code isn’t right, and there are no tries left. Send a new code.';
  }
  return `That code isn’t right. ${attemptsLeft} ${attemptsLeft === 1 ? 'try' : 'tries'} left.`;
}
