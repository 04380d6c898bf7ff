from datetime import UTC, datetime
from types import SimpleNamespace
from zoneinfo import ZoneInfo

import pytest

from dev.polling import wait_until
from dev.simulator import Fault, FaultKind
from tests.gateway.results import RecordingClient
from trellis.gateway.capabilities import parse_capabilities
from trellis.gateway.reboot import reboot_gateway
from trellis.gateway.subscriptions import configure_reconnect_backoff, ensure_subscriptions
from trellis.gateway.time_zone import apply_time_zone, format_fixed_offset
from trellis.usp.errors import GatewayRefusedError

SUBSCRIPTIONS = "Device.LocalAgent.Subscription."
JULY = datetime(2027, 7, 1, tzinfo=UTC)


def build_supported_object(*parameters):
    return SimpleNamespace(parameters=parameters, commands={}, events=())


async def test_existing_subscriptions_are_not_rewritten(usp_client, capabilities, gateway):
    gateway.writes.clear()

    await ensure_subscriptions(usp_client, capabilities)

    assert gateway.writes == []


async def test_restores_lost_subscriptions(usp_client, capabilities, gateway):
    expected_ids = set(gateway.get_values(f"{SUBSCRIPTIONS}*.ID").values())
    await usp_client.delete([f"{SUBSCRIPTIONS}*."])

    await ensure_subscriptions(usp_client, capabilities)

    assert set(gateway.get_values(f"{SUBSCRIPTIONS}*.ID").values()) == expected_ids


async def test_refused_subscription_does_not_cost_the_command_results(
    usp_client, capabilities, gateway
):
    await usp_client.delete([f"{SUBSCRIPTIONS}*."])
    gateway.inject_fault(Fault(FaultKind.REFUSE, match="Associated!"))

    with pytest.raises(GatewayRefusedError):
        await ensure_subscriptions(usp_client, capabilities)

    assert "OperationComplete" in gateway.get_values(f"{SUBSCRIPTIONS}*.NotifType").values()


async def test_removes_a_subscription_that_the_firmware_no_longer_supports(
    usp_client, capabilities, gateway
):
    downgraded = capabilities.model_copy(update={"has_association_events": False})

    await ensure_subscriptions(usp_client, downgraded)

    assert "Associated!" not in str(gateway.get_values(f"{SUBSCRIPTIONS}*.ReferenceList"))


async def test_shortens_the_reconnect_backoff(usp_client, gateway, settings):
    [path] = gateway.get_values(
        "Device.LocalAgent.Controller.*.MTP.*.WebSocket.SessionRetryIntervalMultiplier"
    )
    gateway.set_value(path, "2000")

    await configure_reconnect_backoff(usp_client, settings.controller_endpoint_id)

    assert gateway.get_values(path) == {path: "1300"}


async def test_writes_the_posix_rule_of_a_time_zone(usp_client, capabilities, gateway):
    assert await apply_time_zone(usp_client, capabilities, ZoneInfo("America/Chicago"), JULY)
    assert gateway.time_zone == "CST6CDT,M3.2.0,M11.1.0"


async def test_refused_rule_is_replaced_by_the_current_offset(usp_client, capabilities, gateway):
    assert not await apply_time_zone(usp_client, capabilities, ZoneInfo("Asia/Jerusalem"), JULY)
    assert gateway.time_zone == "LOC-3:00"


@pytest.mark.parametrize(
    ("key", "expected"),
    [("Asia/Kathmandu", "LOC-5:45"), ("America/St_Johns", "LOC2:30"), ("UTC", "LOC0:00")],
)
def test_fixed_offset_is_positive_west_of_greenwich(key, expected):
    assert format_fixed_offset(ZoneInfo(key), JULY) == expected


async def test_gateway_reconnects_after_a_reboot(usp_client, gateway):
    await reboot_gateway(usp_client)

    assert await wait_until(lambda: gateway.connection_count == 2)


async def test_keeps_the_reconnect_backoff_of_another_controller():
    controller = "Device.LocalAgent.Controller.1."
    client = RecordingClient(
        {
            controller: {"EndpointID": "self::other"},
            f"{controller}MTP.1.WebSocket.": {"SessionRetryIntervalMultiplier": "2000"},
        }
    )

    await configure_reconnect_backoff(client, "self::trellis")

    assert client.updates == {}


def test_schedules_are_unsupported_without_a_time_zone():
    schema = {"Device.Hosts.AccessControl.{i}.Schedule.{i}.": build_supported_object("Day")}
    time_zone = {"Device.Time.": build_supported_object("LocalTimeZone")}

    assert not parse_capabilities(schema).has_schedules
    assert parse_capabilities(schema | time_zone).has_schedules
