"""Turns connected hosts into device rows."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

import aiooui
import structlog
from sqlalchemy import ARRAY, Text, any_, bindparam, case, delete, func, insert, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.core.events import Topic
from trellis.devices.identification import guess_device_name, guess_device_type, is_private_address
from trellis.devices.merge_suggestions import IS_REPLACED
from trellis.devices.models import Device
from trellis.equipment.models import Node
from trellis.gateway.state import Host
from trellis.locations.gateway_writes import mark_unconfirmed
from trellis.locations.models import GatewaySetting, Location, NewDevicePolicy
from trellis.profiles.models import Profile

MAX_DEVICES_PER_LOCATION = 1000

logger = structlog.get_logger()

NodeIds = Mapping[str | None, UUID]

# With an array, one prepared statement serves any number of hosts.
IS_REPORTED = Device.mac == any_(bindparam("macs", type_=ARRAY(Text)))
UPDATE_LOCATION_DEVICES = (
    update(Device)
    .where(Device.location_id == bindparam("target_id"))
    .execution_options(dml_strategy="core_only")
)
MARK_SEEN = (
    UPDATE_LOCATION_DEVICES.where(IS_REPORTED)
    .values(
        last_seen=bindparam("now"),
        absent_since=None,
        rejoined_at=case(
            (~Device.online & IS_REPLACED, bindparam("now")), else_=Device.rejoined_at
        ),
    )
    .returning(*Device.__table__.columns)
)
MARK_ABSENT = UPDATE_LOCATION_DEVICES.where(
    Device.online, Device.absent_since.is_(None), ~IS_REPORTED
).values(absent_since=bindparam("now"))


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
    parameters = {"target_id": location.id, "macs": list(hosts_by_mac), "now": now}
    result = await session.execute(MARK_SEEN, parameters)

    updates = []
    for device in result.mappings():
        values = _build_update(device, hosts_by_mac.pop(device["mac"]), node_ids)
        if changes := {key: value for key, value in values.items() if value != device[key]}:
            updates.append({"id": device["id"], **changes})
        if device["rejoined_at"] == now:
            location.next_alert_check_at = now
    if updates:
        await session.execute(update(Device), updates)
    new_hosts = await _exclude_nodes(session, location.id, list(hosts_by_mac.values()))
    if new_hosts:
        await _insert_devices(session, location, node_ids, new_hosts, now)

    changed_columns = {column for changes in updates for column in changes}
    if new_hosts or "online" in changed_columns:
        return {Topic.DEVICES, Topic.NODES, Topic.LOCATION, Topic.PROFILES}
    if "node_id" in changed_columns:
        return {Topic.DEVICES, Topic.NODES}
    return {Topic.DEVICES} if changed_columns else set()


async def mark_absent_devices(
    session: AsyncSession, location_id: UUID, hosts: Sequence[Host], now: datetime
) -> None:
    """Note the absence of the online devices that are not among `hosts`."""
    parameters = {"target_id": location_id, "macs": [host.mac for host in hosts], "now": now}
    await session.execute(MARK_ABSENT, parameters)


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


async def _exclude_nodes(session: AsyncSession, location_id: UUID, hosts: list[Host]) -> list[Host]:
    """An extender is a host too, and the gateway can report that while it omits the mesh node."""
    if not hosts:
        return []
    node_macs = set(await session.scalars(select(Node.mac).filter_by(location_id=location_id)))
    return [host for host in hosts if host.mac not in node_macs]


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
