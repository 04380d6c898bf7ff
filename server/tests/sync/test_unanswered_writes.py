"""A write that is applied after its restore, and whose answer never arrives."""

import pytest

from dev.polling import wait_until
from dev.simulator import CapabilitySet, Fault, FaultKind
from tests.support.sync import (
    fire_poll_timer,
    run_poll,
    wait_for_sync,
)
from trellis.usp.errors import GatewayTimeoutError

TIMEOUT_SECONDS = 1
PASSPHRASES = {"Device.WiFi.AccessPoint.1.Security.": {"KeyPassphrase": "unconfirmed-1"}}


async def send_unanswered_write(runtime, home, send_write):
    """The write bypasses the lease, so no mark remains, as is the case after its restore."""
    home.gateway.inject_fault(Fault(FaultKind.DROP_RESPONSE, writes_only=True, count=1))
    with pytest.raises(GatewayTimeoutError):
        await send_write(
            runtime.usp.create_client(home.gateway.config.endpoint_id, TIMEOUT_SECONDS)
        )
    await wait_for_sync()
    home.gateway.writes.clear()


def has_restored_passphrase(home):
    return any(home.password in str(write.values) for write in home.gateway.writes)


async def test_poll_reverts_an_access_rule(runtime, home):
    mac = home.devices[0]["mac"]
    rule = {"Alias": "trellis-late", "PhysAddress": mac, "Enable": "true", "AccessPolicy": "Deny"}

    await send_unanswered_write(
        runtime, home, lambda client: client.add([("Device.Hosts.AccessControl.", rule)])
    )

    await run_poll(home.gateway)
    assert home.gateway.has_internet_access(mac)


async def test_poll_rewrites_a_passphrase(runtime, create_home, override_settings):
    home = await create_home(capability_set=CapabilitySet.GATEWAY_ONLY)
    await send_unanswered_write(runtime, home, lambda client: client.set(PASSPHRASES))
    # The rewrite waits for the poll that follows the deadline by a whole interval.
    override_settings(gateway_poll_interval_seconds=0.1)
    fire_poll_timer(home.gateway)
    assert await wait_until(lambda: has_restored_passphrase(home))


async def test_reconnect_rewrites_a_passphrase(runtime, create_home):
    home = await create_home(capability_set=CapabilitySet.GATEWAY_ONLY)

    await send_unanswered_write(runtime, home, lambda client: client.set(PASSPHRASES))
    home.gateway.drop_connection()

    await wait_until(lambda: has_restored_passphrase(home))
    await home.wait_until_synchronized()
    assert home.gateway.passphrase == home.password
