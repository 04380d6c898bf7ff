"""A write that is applied after its restore, and whose answer never arrives."""

import pytest

from dev.polling import wait_until
from dev.simulator import CapabilitySet, Fault, FaultKind
from tests.sync.rows import wait_until_restored
from trellis.usp.errors import GatewayTimeoutError

PASSPHRASES = {"Device.WiFi.AccessPoint.1.Security.": {"KeyPassphrase": "unconfirmed-1"}}


async def send_unanswered_write(runtime, home, send_write):
    """The write bypasses the lease, so no mark remains, as is the case after its restore."""
    home.gateway.inject_fault(Fault(FaultKind.DROP_RESPONSE, writes_only=True, count=1))
    with pytest.raises(GatewayTimeoutError):
        await send_write(runtime.usp.create_client(home.gateway.config.endpoint_id, 0.3))
    home.gateway.writes.clear()


def has_restored_passphrase(home):
    return any(home.password in str(write.values) for write in home.gateway.writes)


async def test_poll_reverts_an_access_rule(runtime, create_home, override_settings):
    override_settings(gateway_poll_interval_seconds=0.3)
    home = await create_home()
    mac = home.devices[0]["mac"]
    rule = {"Alias": "trellis-late", "PhysAddress": mac, "Enable": "true", "AccessPolicy": "Deny"}

    await send_unanswered_write(
        runtime, home, lambda client: client.add([("Device.Hosts.AccessControl.", rule)])
    )

    assert await wait_until(lambda: home.gateway.has_internet_access(mac))


async def test_poll_rewrites_a_passphrase(runtime, create_home, override_settings):
    override_settings(gateway_poll_interval_seconds=0.3)
    home = await create_home(capability_set=CapabilitySet.GATEWAY_ONLY)

    await send_unanswered_write(runtime, home, lambda client: client.set(PASSPHRASES))

    assert await wait_until(lambda: has_restored_passphrase(home))


async def test_reconnect_rewrites_a_passphrase(runtime, create_home):
    home = await create_home(capability_set=CapabilitySet.GATEWAY_ONLY)

    await send_unanswered_write(runtime, home, lambda client: client.set(PASSPHRASES))
    home.gateway.drop_connection()

    await wait_until(lambda: has_restored_passphrase(home))
    await wait_until_restored(runtime, home)
    assert home.gateway.passphrase == home.password
