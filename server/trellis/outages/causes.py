"""Why a gateway was disconnected. It cannot report that, but its uptime shows it afterwards."""

from datetime import datetime, timedelta

from trellis.outages.models import OutageCause

# A gateway that loses power sends no close frame, so it is missed only after a ping times out.
DETECTION_DELAY = timedelta(seconds=60)
# From power-on to the connection, on a line that works.
MAX_STARTUP_TIME = timedelta(minutes=10)


def classify_start(started_at: datetime, restarted_at: datetime | None) -> OutageCause:
    """`restarted_at` is the latest restart that an admin requested."""
    if restarted_at and abs(started_at - restarted_at) <= 2 * DETECTION_DELAY:
        return OutageCause.RESTART
    return OutageCause.UNKNOWN


def classify_end(
    initial_cause: OutageCause, started_at: datetime, ended_at: datetime, booted_at: datetime | None
) -> OutageCause:
    duration = ended_at - started_at
    is_restart = initial_cause is OutageCause.RESTART
    if is_restart and duration <= MAX_STARTUP_TIME:
        return OutageCause.RESTART
    if booted_at is None:
        return OutageCause.UNKNOWN
    if booted_at < started_at - DETECTION_DELAY:
        return OutageCause.PROVIDER
    # People unplug the gateway when the line fails. If it then ran for most of the outage without
    # connecting, power was not the cause.
    if ended_at - booted_at > max(MAX_STARTUP_TIME, duration / 2):
        return OutageCause.PROVIDER
    return OutageCause.UNKNOWN if is_restart else OutageCause.POWER
