"""Manual pauses and allowances. These change an `AccessState` inside `change_access`."""

from uuid import UUID
from zoneinfo import ZoneInfo

from trellis.devices.models import Device
from trellis.pauses.rules import MORNING, add_whole_minutes, compute_pause_end
from trellis.pauses.schemas import PauseDuration
from trellis.pauses.state import AccessState
from trellis.profiles.models import Profile


def start_pause(state: AccessState, subject: Device | Profile, duration: PauseDuration) -> None:
    subject.paused = True
    subject.paused_until = compute_pause_end(
        duration, ZoneInfo(state.location.time_zone), state.now
    )
    end_allowance(state, subject)


def end_pause(subject: Device | Profile) -> None:
    subject.paused = False
    subject.paused_until = None


def set_time_zone(state: AccessState, time_zone: str) -> None:
    """Move each pause that ends in the morning to the next morning in `time_zone`."""
    previous_zone = ZoneInfo(state.location.time_zone)
    state.location.time_zone = time_zone
    morning = compute_pause_end(PauseDuration.UNTIL_MORNING, ZoneInfo(time_zone), state.now)
    for subject in state.get_subjects():
        if (
            subject.paused_until
            and subject.paused_until.astimezone(previous_zone).time() == MORNING
        ):
            subject.paused_until = morning


def start_allowance(state: AccessState, subject: Device | Profile, minutes: int) -> None:
    allowed_until = add_whole_minutes(state.now, minutes)
    for device in _get_members(state, subject):
        # An allowance that a device was given by itself is extended, but never shortened.
        own_end = device.allowed_until if device.allowed_until != subject.allowed_until else None
        device.allowed_until = max(allowed_until, own_end or allowed_until)
    subject.allowed_until = allowed_until


def end_allowance(state: AccessState, subject: Device | Profile) -> None:
    subject.allowed_until = None
    for device in _get_members(state, subject):
        device.allowed_until = None


def assign_profile(state: AccessState, device: Device, profile_id: UUID | None) -> None:
    profile = state.get_profile(profile_id) if profile_id else None
    if device.profile_id != profile_id:
        device.profile_id = profile_id
        # An allowance from the previous profile must not lift the pauses of the new one.
        device.allowed_until = profile.allowed_until if profile else None


def _get_members(state: AccessState, subject: Device | Profile) -> list[Device]:
    return state.get_profile_devices(subject.id) if isinstance(subject, Profile) else []
