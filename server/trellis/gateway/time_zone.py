"""The time zone in which a gateway evaluates schedules."""

from datetime import datetime, timedelta
from importlib.resources import files
from zoneinfo import ZoneInfo

from trellis.gateway.capabilities import Capabilities
from trellis.gateway.data_model import read_data_model
from trellis.usp.client import UspClient
from trellis.usp.errors import GatewayRefusedError

_TIME = "Device.Time."


async def apply_time_zone(
    client: UspClient, capabilities: Capabilities, time_zone: ZoneInfo, now: datetime
) -> bool:
    """Return whether the gateway has the full rule of `time_zone`.

    A gateway that refuses the rule gets the offset at `now`, which the caller must apply again
    after each daylight-saving transition.
    """
    if not capabilities.has_time_zone:
        return False
    model = await read_data_model(client, [f"{_TIME}LocalTimeZone"])
    rule = read_posix_rule(time_zone)
    if model.get_object(_TIME).get_raw("LocalTimeZone") == rule:
        return True
    try:
        await client.set({_TIME: {"LocalTimeZone": rule}})
    except GatewayRefusedError:
        # OB-USP-A refuses some valid rules, such as those with a transition hour above 24.
        await client.set({_TIME: {"LocalTimeZone": format_fixed_offset(time_zone, now)}})
        return False
    return True


def read_posix_rule(time_zone: ZoneInfo) -> str:
    """Return the POSIX TZ string, which is the last line of a TZif file (RFC 8536, 3.3)."""
    tzif = files("tzdata.zoneinfo").joinpath(time_zone.key).read_bytes()
    return tzif.split(b"\n")[-2].decode("ascii")


def format_fixed_offset(time_zone: ZoneInfo, now: datetime) -> str:
    """Return a POSIX TZ string without transitions. Its offset is positive west of Greenwich."""
    offset = now.astimezone(time_zone).utcoffset() or timedelta()
    hours, minutes = divmod(abs(offset) // timedelta(minutes=1), 60)
    return f"LOC{'-' if offset > timedelta() else ''}{hours}:{minutes:02}"
