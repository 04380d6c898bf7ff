import asyncio
from types import SimpleNamespace

import pytest

from tests.support.responses import count_statuses, get_error
from tests.support.setup import get_setup, reach_wifi_step, send_claim, start_setup
from trellis.equipment.models import NodeRole


@pytest.fixture
async def label(register_equipment):
    return await register_equipment()


@pytest.fixture
async def setup_path(user):
    return await start_setup(user)


async def test_claim_leads_to_the_layout_step(user, setup_path, label):
    assert (await send_claim(user, setup_path, label)).json()["step"] == 4


async def test_serial_ignores_case_and_surrounding_spaces(user, setup_path, label):
    typed_label = SimpleNamespace(mac=label.mac, serial=f" {label.serial.lower()} ")
    assert (await send_claim(user, setup_path, typed_label)).status_code == 200


async def test_repeating_the_own_claim_succeeds(user, setup_path, label):
    responses = await asyncio.gather(*(send_claim(user, setup_path, label) for _ in range(3)))
    assert count_statuses(responses, 200) == 3


async def test_only_one_location_wins_concurrent_claims(user, label):
    setup_paths = [await start_setup(user) for _ in range(4)]
    responses = await asyncio.gather(*(send_claim(user, path, label) for path in setup_paths))
    assert count_statuses(responses, 200) == 1
    assert list(map(get_error, responses)).count((409, "equipment_claimed")) == 3


async def test_wrong_serial_and_unknown_mac_get_the_same_answer(user, setup_path, label):
    wrong_serial = SimpleNamespace(mac=label.mac, serial="WRONG1")
    unknown_mac = SimpleNamespace(mac="00:00:5E:00:53:A1", serial=label.serial)
    first, second = [
        await send_claim(user, setup_path, item) for item in (wrong_serial, unknown_mac)
    ]
    assert get_error(first) == (404, "equipment_not_found")
    assert first.json() == second.json()


async def test_extender_is_not_accepted_as_the_gateway(user, setup_path, register_equipment):
    response = await send_claim(user, setup_path, await register_equipment(NodeRole.EXTENDER))
    assert get_error(response) == (409, "equipment_role_mismatch")


@pytest.mark.parametrize("mac", ["A4:11:62:0B:3C:9D\n", "A4-11", "a4:11:62:0b:3c:9d", ""])
async def test_mac_must_be_canonical(user, setup_path, mac):
    response = await send_claim(user, setup_path, SimpleNamespace(mac=mac, serial="TG1"))
    assert (response.status_code, list(response.json()["fields"])) == (422, ["mac"])


async def test_claiming_another_gateway_releases_the_first(user, label, register_equipment):
    setup_path = await reach_wifi_step(user, label)
    other_label = await register_equipment()
    setup = (await send_claim(user, setup_path, other_label)).json()
    assert (setup["gateway"]["mac"], setup["step"]) == (other_label.mac, 4)
    assert (await send_claim(user, await start_setup(user), label)).status_code == 200


async def test_failed_claim_keeps_the_earlier_one(user, label):
    setup_path = await reach_wifi_step(user, label)
    await send_claim(user, setup_path, SimpleNamespace(mac=label.mac, serial="WRONG1"))
    assert (await get_setup(user, setup_path))["gateway"]["mac"] == label.mac


async def test_attempts_are_rate_limited(user, setup_path, label, override_settings):
    override_settings(claim_rate_limit="1/hour")
    await send_claim(user, setup_path, SimpleNamespace(mac=label.mac, serial="WRONG1"))
    assert get_error(await send_claim(user, setup_path, label)) == (429, "rate_limited")


async def test_rate_limit_spares_other_users(user, sign_in, setup_path, label, override_settings):
    override_settings(claim_rate_limit="1/hour")
    other_user = await sign_in()
    wrong_label = SimpleNamespace(mac=label.mac, serial="WRONG1")
    await send_claim(other_user, await start_setup(other_user), wrong_label)

    assert (await send_claim(user, setup_path, label)).status_code == 200
