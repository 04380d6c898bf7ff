from uuid import UUID

import pytest
from sqlalchemy import update

from tests.support.devices import take_device_offline
from tests.support.responses import get_error
from trellis.devices.phone import find_phone_device_id, is_other_network
from trellis.equipment.models import Equipment


async def find_phone(home, lan_address):
    return (await home.send("GET", f"/devices/this-phone?lanAddress={lan_address}"))["deviceId"]


async def test_online_wireless_device_with_the_address_is_the_phone(home):
    device = await home.add_client()
    assert await find_phone(home, device["ip"]) == device["id"]


async def test_wired_device_is_not_the_phone(home):
    device = await home.add_client(is_wired=True)
    assert await find_phone(home, device["ip"]) is None


async def test_offline_device_is_not_the_phone(home, clock):
    device = await home.add_client()
    await take_device_offline(home, clock, device)
    assert await find_phone(home, device["ip"]) is None


async def test_same_lan_address_in_another_home_is_not_the_phone(home, runtime):
    device = await home.add_client()
    async with runtime.database.transaction() as session:
        await session.execute(update(Equipment).values(public_ip="73.10.0.1"))
    location_id = UUID(home.location_id)
    assert await find_phone_device_id(runtime, location_id, device["ip"], "73.10.0.2") is None


async def test_invalid_lan_address_is_refused(home):
    response = await home.client.get(f"{home.path}/devices/this-phone?lanAddress=192.168")
    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("request_address", "gateway_address", "expected"),
    [
        ("73.10.0.1", "73.10.0.1", False),
        ("73.10.0.2", "73.10.0.1", True),
        ("::ffff:73.10.0.2", "73.10.0.1", True),
        ("2601:1:2:301::9", "2601:1:2:300::1", False),
        ("2601:9:2:300::9", "2601:1:2:300::1", True),
        ("2601:9:2:300::9", "73.10.0.1", False),
        ("73.10.0.2", "100.64.0.1", False),
        ("10.0.0.2", "73.10.0.1", False),
        ("73.10.0.2", None, False),
    ],
)
def test_only_comparable_addresses_reveal_another_network(
    request_address, gateway_address, expected
):
    assert is_other_network(request_address, gateway_address) is expected
