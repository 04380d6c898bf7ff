from tests.support.setup import reach_wifi_step, send_claim, start_setup
from tests.support.sync import suspend_sync
from tests.sync.rows import wait_for_equipment


async def test_deleting_a_location_keeps_its_wifi_on_the_air(home, runtime):
    await home.send("DELETE", "")
    await wait_for_equipment(runtime, home.gateway, lambda row: not row.is_release_pending)
    assert (home.gateway.ssid, home.gateway.passphrase) == (home.ssid, home.password)


async def test_next_claimant_cannot_read_the_previous_wifi(home, user):
    await home.send("DELETE", "")
    setup_path = await start_setup(user)
    (await send_claim(user, setup_path, home.gateway.config)).raise_for_status()

    location_path = setup_path.removesuffix("/setup")
    for route in ("", "/setup", "/wifi", "/dashboard", "/devices", "/activity"):
        response = await user.get(location_path + route)
        assert home.ssid not in response.text
        assert home.password not in response.text


async def test_next_claimants_first_write_completes_the_release(home, user, jobs):
    device = home.devices[0]
    await home.send("POST", f"/devices/{device['id']}/pause", {})

    async with suspend_sync():
        await home.send("DELETE", "")
        setup_path = await reach_wifi_step(user, home.gateway.config)
        await user.post(f"{setup_path}/wifi", json={"ssid": "Birch", "password": "birch-lane-7"})
        await jobs.wait_until_idle()

        assert home.gateway.has_internet_access(device["mac"])
