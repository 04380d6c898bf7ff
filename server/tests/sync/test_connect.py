import pytest
from sqlalchemy import update

from dev.polling import wait_until
from dev.simulator import Fault, FaultKind
from tests.sync.rows import load_equipment, reconnect_gateway, wait_for_equipment
from trellis.equipment.models import Equipment

MULTIPLIER_PATH = "Device.LocalAgent.Controller.*.MTP.*.WebSocket.SessionRetryIntervalMultiplier"
SUBSCRIPTION_PATH = "Device.LocalAgent.Subscription.*.ID"


async def update_equipment(runtime, **values):
    async with runtime.database.transaction() as session:
        await session.execute(update(Equipment).values(**values))


async def test_shortens_the_reconnect_backoff(gateway):
    assert await wait_until(lambda: "1300" in gateway.get_values(MULTIPLIER_PATH).values())


async def test_refused_step_does_not_block_later_steps(create_gateway):
    gateway = await create_gateway()
    gateway.inject_fault(Fault(FaultKind.REFUSE, writes_only=True, match="Subscription"))
    gateway.power_on()
    assert await wait_until(lambda: "1300" in gateway.get_values(MULTIPLIER_PATH).values())


async def test_keeps_the_capabilities_of_unchanged_firmware(runtime, gateway):
    capabilities = (await load_equipment(runtime, gateway)).capabilities | {"has_leds": False}
    await update_equipment(runtime, capabilities=capabilities)
    await reconnect_gateway(runtime, gateway, gateway.drop_connection)
    assert (await load_equipment(runtime, gateway)).capabilities == capabilities


@pytest.mark.parametrize("cause", ["firmware_update", "server_update"])
async def test_discovers_capabilities_again_after_an_update(runtime, gateway, cause):
    capabilities = (await load_equipment(runtime, gateway)).capabilities
    if cause == "firmware_update":
        outdated = capabilities | {"has_leds": False}
        await update_equipment(runtime, capabilities=outdated, software_version="0.1")
    else:
        await update_equipment(runtime, capabilities={"has_leds": False})
    await reconnect_gateway(runtime, gateway, gateway.drop_connection)
    assert (await load_equipment(runtime, gateway)).capabilities == capabilities


async def test_closes_a_connection_whose_token_was_reissued(
    runtime, override_settings, create_gateway
):
    override_settings(gateway_poll_interval_seconds=0.05)
    gateway = await create_gateway()
    gateway.power_on()
    await gateway.wait_until_connected()
    await update_equipment(runtime, token_hash="reissued")
    assert await wait_until(lambda: not gateway.is_connected)


async def test_gateway_counts_as_connected_only_once_subscribed(runtime, create_gateway):
    gateway = await create_gateway()
    gateway.inject_fault(Fault(FaultKind.DELAY, writes_only=True, match="Subscription"))
    gateway.power_on()
    await wait_until(lambda: gateway.writes)

    assert (await load_equipment(runtime, gateway)).connection_id is None
    gateway.clear_faults()


async def test_gateway_that_refuses_subscriptions_connects_and_is_asked_again(
    runtime, create_gateway
):
    gateway = await create_gateway()
    gateway.inject_fault(Fault(FaultKind.REFUSE, writes_only=True, match="Subscription"))
    gateway.power_on()
    await wait_for_equipment(runtime, gateway, lambda row: row.connection_id)
    gateway.clear_faults()

    assert await wait_until(lambda: gateway.get_values("Device.LocalAgent.Subscription.*.ID"))
