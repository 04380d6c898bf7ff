"""Turns connected hosts into device rows."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

import aiooui
import structlog
from sqlalchemy import delete, func, insert, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.core.events import Topic
from trellis.devices.identification import guess_device_name, guess_device_type, is_private_address
from trellis.devices.models import Device
from trellis.gateway.state import Host
from trellis.locations.gateway_writes import mark_unconfirmed
from trellis.locations.models import GatewaySetting, Location, NewDevicePolicy
from trellis.profiles.models import Profile

MAX_DEVICES_PER_LOCATION = 1000

logger = structlog.get_logger()

NodeIds = Mapping[str | None, UUID]


async def store_hosts(
    session: AsyncSession,
    location: Location,
    node_ids: NodeIds,
    hosts: Sequence[Host],
    now: datetime,
) -> set[Topic]:
    """Store `hosts` as seen at `now`, and return the stale topics. The caller locks `location`."""
    await aiooui.async_load()
    hosts_by_mac = {host.mac: host for host in hosts}
    result = await session.execute(
        update(Device)
        .where(Device.location_id == location.id, Device.mac.in_(hosts_by_mac))
        .values(last_seen=now, absent_since=None)
        .returning(*Device.__table__.columns)
        .execution_options(synchronize_session=False)
    )

    updates = []
    for device in result.mappings():
        values = _build_update(device, hosts_by_mac.pop(device["mac"]), node_ids)
        if changes := {key: value for key, value in values.items() if value != device[key]}:
            updates.append({"id": device["id"], **changes})
    if updates:
        await session.execute(update(Device), updates)
    if hosts_by_mac:
        await _insert_devices(session, location, node_ids, list(hosts_by_mac.values()), now)

    changed_columns = {column for changes in updates for column in changes}
    if hosts_by_mac or "online" in changed_columns:
        return {Topic.DEVICES, Topic.NODES, Topic.LOCATION, Topic.PROFILES}
    if "node_id" in changed_columns:
        return {Topic.DEVICES, Topic.NODES}
    return {Topic.DEVICES} if changed_columns else set()


def _build_update(device: Mapping[Any, Any], host: Host, node_ids: NodeIds) -> dict[str, Any]:
    values: dict[str, Any] = {"online": True, "ip": host.ip_address or device["ip"]}
    # During a roam no node reports the host, and it stays where it was last seen.
    if host.is_wired or host.band or host.extender_mac or not device["online"]:
        values |= _describe_link(host, node_ids)

    # A gateway forgets these when a DHCP lease ends.
    host_name = host.host_name or device["host_name"]
    vendor_class = host.vendor_class or device["vendor_class"]
    if (host_name, vendor_class) != (device["host_name"], device["vendor_class"]):
        values |= _describe_identity(host.mac, host_name, vendor_class)
        if device["is_name_edited"]:
            del values["name"]
        if device["is_type_edited"]:
            del values["type"]
    return values


def _describe_link(host: Host, node_ids: NodeIds) -> dict[str, Any]:
    return {
        "node_id": node_ids.get(host.extender_mac) or node_ids.get(None),
        "is_wired": host.is_wired,
        "band": None if host.is_wired else host.band,
        "signal_dbm": None if host.is_wired else host.signal_dbm,
    }


def _describe_identity(mac: str, host_name: str | None, vendor_class: str | None) -> dict[str, Any]:
    vendor = None if is_private_address(mac) else aiooui.get_vendor(mac)
    return {
        "host_name": host_name,
        "vendor_class": vendor_class,
        "name": guess_device_name(mac, host_name, vendor),
        "type": guess_device_type(host_name, vendor_class, vendor),
    }


async def _insert_devices(
    session: AsyncSession, location: Location, node_ids: NodeIds, hosts: list[Host], now: datetime
) -> None:
    capacity = await _free_capacity(session, location, len(hosts))
    if capacity < len(hosts):
        logger.warning("Device limit reached", location_id=str(location.id))
    if capacity == 0:
        return

    policy_values = await _get_policy_values(session, location)
    rows = [
        {
            "location_id": location.id,
            "mac": host.mac,
            "is_private_address": is_private_address(host.mac),
            "ip": host.ip_address,
            "first_seen": now,
            "last_seen": now,
            **_describe_identity(host.mac, host.host_name, host.vendor_class),
            **_describe_link(host, node_ids),
            **policy_values,
        }
        for host in hosts[:capacity]
    ]
    await session.execute(insert(Device).execution_options(render_nulls=True), rows)
    location.next_alert_check_at = now
    if policy_values:
        await mark_unconfirmed(session, location.id, GatewaySetting.ACCESS)


async def _get_policy_values(session: AsyncSession, location: Location) -> dict[str, Any]:
    if location.new_device_policy is NewDevicePolicy.APPROVE:
        return {"is_awaiting_approval": True}
    if location.new_device_profile_id:
        profile = await session.get_one(Profile, location.new_device_profile_id)
        return {"profile_id": profile.id, "allowed_until": profile.allowed_until}
    return {}


async def _free_capacity(session: AsyncSession, location: Location, required_count: int) -> int:
    """Drop the longest-offline unedited devices as needed, and return how many new ones fit."""
    device_count = await session.scalar(
        select(func.count()).where(Device.location_id == location.id)
    )
    capacity = MAX_DEVICES_PER_LOCATION - (device_count or 0)
    if capacity >= required_count:
        return required_count

    unedited_ids = (
        select(Device.id)
        .where(
            Device.location_id == location.id,
            ~or_(Device.online, Device.is_name_edited, Device.is_type_edited, Device.paused),
            or_(Device.profile_id.is_(None), Device.profile_id == location.new_device_profile_id),
        )
        .order_by(Device.last_seen)
        .limit(required_count - capacity)
    )
    dropped_ids = await session.scalars(
        delete(Device).where(Device.id.in_(unedited_ids)).returning(Device.id)
    )
    # A dropped device may have had an access rule.
    await mark_unconfirmed(session, location.id, GatewaySetting.ACCESS)
    return max(capacity + len(dropped_ids.all()), 0)
