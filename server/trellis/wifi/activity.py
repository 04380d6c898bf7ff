"""Describes an applied Wi-Fi change in the activity log."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.activity.models import ActivityAction
from trellis.activity.recording import ActivityRecorder
from trellis.runtime import Runtime
from trellis.wifi.models import GuestNetwork, NetworkKind, WifiChange, WifiConfig
from trellis.wifi.networks import decrypt_credentials


async def record_change(runtime: Runtime, session: AsyncSession, change: WifiChange) -> None:
    """Call before the new settings are stored, since they are compared with the previous ones."""
    # Read again, because the account may have been deleted while the gateway applied the change.
    actor_id = await session.scalar(select(WifiChange.requester_id).filter_by(id=change.id))
    activity = ActivityRecorder(change.location_id, actor_id, runtime.clock)

    def has_new_password(previous: WifiConfig | GuestNetwork) -> bool:
        old, new = (decrypt_credentials(runtime.cipher, row) for row in (previous, change))
        return old.password != new.password

    if change.network is NetworkKind.PRIMARY:
        primary = await session.get(WifiConfig, change.location_id)
        if primary is None:
            activity.record(session, ActivityAction.SETUP_COMPLETED, change.ssid)
            return
        activity.record_rename(session, ActivityAction.WIFI_RENAMED, primary.ssid, change.ssid)
        if has_new_password(primary):
            activity.record(session, ActivityAction.WIFI_PASSWORD_CHANGED)
        return

    guest = await session.get(GuestNetwork, change.location_id)
    previous_ssid = guest.ssid if guest else None
    if change.ssid != previous_ssid and (guest or not change.is_enabled):
        activity.record(session, ActivityAction.GUEST_NETWORK_RENAMED, previous_ssid, change.ssid)
    if guest and has_new_password(guest):
        activity.record(session, ActivityAction.GUEST_PASSWORD_CHANGED)
    if guest is None or not guest.is_enabled:
        if change.is_enabled:
            activity.record(session, ActivityAction.GUEST_NETWORK_ENABLED, change.ssid)
    elif not change.is_enabled:
        activity.record(session, ActivityAction.GUEST_NETWORK_DISABLED, change.ssid)
    elif change.ends_at != guest.ends_at:
        activity.record(session, ActivityAction.GUEST_END_TIME_CHANGED)
