export const SESSION_KEY = 'session';
export const HAS_SESSION_KEY = 'has-session';
export const QUERY_KEY_PREFIX = 'query.';
export const PUSH_ENABLED_KEY = 'push-enabled';
export const SHOWN_MESSAGES_KEY = 'shown-push-messages';
export const LAST_LOCATION_KEY = 'last-location';
export const PENDING_LINK_KEY = 'pending-link';
/** Sign-out keeps it, since losing it would turn diagnostics back on. */
export const DIAGNOSTICS_OPT_OUT_KEY = 'diagnostics-opt-out';
/** Followed by the token hash of a sign-out that has not reached the server. Sign-out keeps it. */
export const REVOCATION_KEY_PREFIX = 'revocation.';

/** Keystore and AsyncStorage items with this prefix are deleted when the location is lost. */
export function getLocationKeyPrefix(locationId: string): string {
  return `location.${locationId}.`;
}
