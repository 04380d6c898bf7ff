"""Compares what the phones were told with the database and the gateways."""

from contextlib import suppress

from sqlalchemy import String, cast, literal, select, union_all

from dev.polling import wait_until
from tests.faults.operations import OperationKind
from tests.faults.stack import RECOVERY_TIMEOUT_SECONDS
from trellis.equipment.models import Equipment
from trellis.locations.models import Location, LocationStatus
from trellis.speed_tests.models import SpeedTest, SpeedTestStatus
from trellis.wifi.models import WifiChange, WifiChangeStatus

# 409 stands for a gateway that is reconnecting, and 504 for a lost answer or a held lease.
EXPECTED_STATUS_CODES = {None, 200, 202, 409, 503, 504}

# Read from the rows, because the API reports an overdue row as failed even if no job ends it.
UNFINISHED_WORK = {
    "pending Wi-Fi change": (WifiChange, WifiChange.status == WifiChangeStatus.PENDING),
    "running speed test": (SpeedTest, SpeedTest.status == SpeedTestStatus.RUNNING),
    "held lease": (Location, Location.lease_id.is_not(None)),
    "unconfirmed setting": (Location, Location.unconfirmed_settings != []),
    "offline location": (Location, Location.status != LocationStatus.ONLINE),
    "disconnected gateway": (Equipment, Equipment.connection_id.is_(None)),
}
SELECT_UNFINISHED_WORK = union_all(
    *(
        select(literal(f"{description} ") + cast(model.id, String)).where(condition)
        for description, (model, condition) in UNFINISHED_WORK.items()
    )
)


async def list_unfinished_work(stack):
    async with stack.runtime.database.read() as session:
        return list(await session.scalars(SELECT_UNFINISHED_WORK))


async def wait_for_recovery(stack):
    """Wait for all work to end, and return the work that is stuck."""

    async def is_recovered():
        return not await list_unfinished_work(stack)

    with suppress(TimeoutError):
        await wait_until(is_recovered, RECOVERY_TIMEOUT_SECONDS)
        return []
    return await list_unfinished_work(stack)


async def list_gateway_differences(home):
    """Return the settings that are on the gateway alone, or in the database alone."""
    differences = [
        f"{device['mac']} of {home.location_id} is stored with {device['pauseState']}"
        for device in await home.get_devices()
        if device["pauseState"]["isPaused"] == home.gateway.has_internet_access(device["mac"])
    ]
    stored = get_credentials(await home.send("GET", "/wifi"))
    actual = [
        (network.ssid, network.passphrase)
        for network in home.gateway.get_networks()
        if network.role == "primary"
    ]
    if actual != [stored]:
        differences.append(f"{home.location_id} stores {stored}, but its gateway has {actual}")
    return differences


async def check_outcome(operation):
    """Assert that the stored state is what the phone was told, and return the outcome's name."""
    assert operation.status_code in EXPECTED_STATUS_CODES, str(operation)
    checks = {
        OperationKind.PAUSE: check_pause,
        OperationKind.WIFI_CHANGE: check_wifi_change,
        OperationKind.SPEED_TEST: check_speed_test,
    }
    if await checks[operation.kind](operation):
        return "applied" if operation.is_acknowledged else "applied without an answer"
    return "reported as failed" if operation.is_acknowledged else "refused"


async def check_pause(operation):
    device = await operation.home.get_device(operation.previous_state["mac"])
    was_paused = operation.previous_state["pauseState"]["isPaused"]
    is_applied = device["pauseState"]["isPaused"] != was_paused
    assert is_applied == operation.is_acknowledged or operation.is_outcome_unknown, str(operation)
    return is_applied


async def check_wifi_change(operation):
    home = operation.home
    response = await home.client.get(f"{home.path}/wifi/changes/{operation.body['id']}")
    is_stored = response.is_success
    assert is_stored == operation.is_acknowledged or operation.is_outcome_unknown, str(operation)
    is_applied = is_stored and response.json()["status"] == "applied"
    expected = get_credentials(operation.body if is_applied else operation.previous_state)
    assert get_credentials(await home.send("GET", "/wifi")) == expected, str(operation)
    return is_applied


async def check_speed_test(operation):
    if not operation.is_acknowledged:
        return False
    test = await operation.home.send("GET", f"/speed-tests/{operation.response.json()['id']}")
    has_result = None not in (test["latencyMs"], test["downMbps"], test["upMbps"])
    assert test["status"] == ("done" if has_result else "failed"), str(operation)
    return has_result


def get_credentials(network):
    return network["ssid"], network["password"]
