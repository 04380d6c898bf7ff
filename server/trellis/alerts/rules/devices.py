"""Devices that joined the network for the first time, or again under another address."""

from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from trellis.alerts.findings import Finding
from trellis.alerts.models import AlertRule
from trellis.devices.models import Device
from trellis.devices.service import NEW_DEVICE_PERIOD
from trellis.locations.models import Location, NewDevicePolicy

DEVICE_RULES = frozenset({AlertRule.NEW_DEVICE, AlertRule.ADDRESS_CHANGE})

REVIEW_PERIOD = timedelta(days=7)


def find_address_changes(
    devices: Sequence[Device], previous_devices: Mapping[UUID, Device], now: datetime
) -> list[Finding]:
    """`previous_devices` maps a device's id to the offline device that it seems to be."""
    return [
        _describe_address_change(device, previous)
        for device in devices
        if (previous := previous_devices.get(device.id))
        and (previous.profile_id or _is_paused(previous, now))
    ]


def find_new_devices(location: Location, devices: Sequence[Device], now: datetime) -> list[Finding]:
    """A device stays new until an admin acts on it, or for `REVIEW_PERIOD`."""
    if location.activated_at is None:
        return []
    return [
        _describe_new_device(device)
        for device in devices
        if device.first_seen - location.activated_at >= NEW_DEVICE_PERIOD
        and not _is_reviewed(location, device, now)
    ]


def _is_paused(device: Device, now: datetime) -> bool:
    return device.paused and (device.paused_until is None or device.paused_until > now)


def _is_reviewed(location: Location, device: Device, now: datetime) -> bool:
    if device.paused:
        return True
    if device.is_awaiting_approval:
        return False
    return (
        location.new_device_policy is NewDevicePolicy.APPROVE
        or device.is_name_edited
        or device.profile_id not in (None, location.new_device_profile_id)
        or now - device.first_seen >= REVIEW_PERIOD
    )


def _describe_new_device(device: Device) -> Finding:
    if device.is_awaiting_approval:
        title = f"{device.name} needs approval"
        summary = "This device joined for the first time. It has no internet until it’s approved."
        accept_step = "If you recognize it, approve it."
    else:
        title = f"{device.name} joined your network"
        summary = "We haven’t seen this device before. Make sure that you know whose it is."
        accept_step = "If you recognize it, add it to a profile or mark this alert resolved."
    return Finding(
        rule=AlertRule.NEW_DEVICE,
        subject=f"device:{device.id}",
        title=title,
        summary=summary,
        steps=(
            "Ask whether anyone at home just connected a phone, a laptop or a gadget.",
            accept_step,
            "If nobody knows it, choose “Not mine” to pause it and change your Wi-Fi password.",
        ),
        device_id=device.id,
        is_mailed=device.is_awaiting_approval,
        started_at=device.first_seen,
        expires_at=None if device.is_awaiting_approval else device.first_seen + REVIEW_PERIOD,
    )


def _describe_address_change(device: Device, previous: Device) -> Finding:
    return Finding(
        rule=AlertRule.ADDRESS_CHANGE,
        # Shared with the new-device rule: the same arrival must not give two alerts.
        subject=f"device:{device.id}",
        title=f"{previous.name} may have a new address",
        summary=(
            "A device with the same name joined under another address. "
            f"The pauses that you set for {previous.name} don’t apply to it."
        ),
        steps=(
            "If it’s the same device, merge the two to keep its name, profile and pause.",
            "On the device, open this network’s Wi-Fi settings.",
            "Set its private address to Fixed or Off, so that it stops changing.",
        ),
        device_id=device.id,
        is_mailed=device.is_awaiting_approval,
        started_at=device.joined_at,
    )
