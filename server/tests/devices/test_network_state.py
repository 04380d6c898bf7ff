"""Reports are stored directly, for a location whose gateway sends none of its own."""

from dataclasses import replace
from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import update

from tests.support.setup import reach_wifi_step
from trellis.devices import hosts
from trellis.devices.models import Device
from trellis.devices.network_state import store_network_state
from trellis.devices.tasks import mark_absent_devices_offline
from trellis.gateway.state import Band, Extender, Host, LinkType, NetworkState
from trellis.locations.models import Location, LocationStatus
from trellis.profiles.models import Profile

UPSTAIRS = Extender("00:00:5E:00:53:0A", link_type=LinkType.WIFI, signal_dbm=-60)
GARAGE = Extender("00:00:5E:00:53:0B", parent_mac=UPSTAIRS.mac, signal_dbm=-73)
PHONE = Host("00:00:5E:00:53:01", "iPhone", extender_mac=UPSTAIRS.mac, band=Band.GHZ_5)
TABLET = Host("00:00:5E:00:53:02", "iPad", band=Band.GHZ_5)
LAPTOP = Host("00:00:5E:00:53:03", "MacBook", band=Band.GHZ_5)


class Network:
    def __init__(self, runtime, user, location_id):
        self._runtime, self._user, self._location_id = runtime, user, location_id

    async def report(self, *hosts, extenders=(UPSTAIRS, GARAGE)):
        await store_network_state(self._runtime, self._location_id, NetworkState(extenders, hosts))

    async def edit_device(self, host, **values):
        async with self._runtime.database.transaction() as session:
            await session.execute(update(Device).where(Device.mac == host.mac).values(**values))

    async def add_profile(self):
        now = self._runtime.clock.now()
        profile = Profile(location_id=self._location_id, name="Kids", created_at=now)
        async with self._runtime.database.transaction() as session:
            session.add(profile)
        return profile.id

    async def get_devices(self):
        return await self._get_by_mac("devices")

    async def get_nodes(self):
        return await self._get_by_mac("nodes")

    async def _get_by_mac(self, route):
        response = await self._user.get(f"/locations/{self._location_id}/{route}")
        return {item["mac"]: item for item in response.json()}


@pytest.fixture
async def network(runtime, user, register_equipment):
    setup_path = await reach_wifi_step(user, await register_equipment())
    async with runtime.database.transaction() as session:
        await session.execute(update(Location).values(status=LocationStatus.ONLINE))
    return Network(runtime, user, UUID(setup_path.split("/")[2]))


@pytest.fixture
def advance_seconds(clock, jobs):
    async def advance_and_sweep(seconds):
        clock.advance(timedelta(seconds=seconds))
        await jobs.run(mark_absent_devices_offline)

    return advance_and_sweep


@pytest.mark.parametrize(("seconds", "is_online"), [(59, True), (60, False)])
async def test_device_is_offline_after_a_minute_of_absence(
    network, advance_seconds, seconds, is_online
):
    await network.report(PHONE)
    await network.report()
    await advance_seconds(seconds)
    assert (await network.get_devices())[PHONE.mac]["online"] is is_online


async def test_return_ends_the_absence(network, advance_seconds):
    for reported_hosts in ([PHONE], [], [PHONE]):
        await network.report(*reported_hosts)
    await advance_seconds(60)
    assert (await network.get_devices())[PHONE.mac]["online"]


async def test_device_keeps_its_node_during_a_roam(network):
    await network.report(PHONE)
    await network.report(replace(PHONE, extender_mac=None, band=None))
    device = (await network.get_devices())[PHONE.mac]
    assert device["nodeId"] == (await network.get_nodes())[UPSTAIRS.mac]["id"]


async def test_late_host_name_improves_the_guess(network):
    await network.report(replace(PHONE, host_name=None))
    await network.report(PHONE)
    device = (await network.get_devices())[PHONE.mac]
    assert (device["name"], device["type"]) == ("iPhone", "phone")


async def test_guess_never_overwrites_the_users_choice(network):
    await network.report(PHONE)
    await network.edit_device(PHONE, name="Spare", is_name_edited=True, is_type_edited=True)
    await network.report(replace(PHONE, host_name="iPad"))
    device = (await network.get_devices())[PHONE.mac]
    assert (device["name"], device["type"]) == ("Spare", "phone")


async def test_nodes_have_parents_link_quality_and_device_counts(network):
    await network.report(PHONE, TABLET, LAPTOP)
    gateway, upstairs, garage = (await network.get_nodes()).values()
    assert (upstairs["parentId"], garage["parentId"]) == (gateway["id"], upstairs["id"])
    assert (upstairs["linkQuality"], garage["linkQuality"]) == ("good", "weak")
    assert [node["deviceCount"] for node in (gateway, upstairs, garage)] == [2, 1, 0]


async def test_missing_node_does_not_stop_the_others(network):
    await network.report()
    await network.report(PHONE, extenders=(replace(UPSTAIRS, signal_dbm=-50),))
    nodes = await network.get_nodes()
    assert (nodes[UPSTAIRS.mac]["signalDbm"], nodes[GARAGE.mac]["online"]) == (-50, False)


async def test_extender_is_not_listed_as_a_device(network):
    await network.report(Host(UPSTAIRS.mac))
    assert await network.get_devices() == {}


async def test_known_extender_that_the_mesh_omits_is_not_listed_as_a_device(network):
    await network.report()
    await network.report(Host(UPSTAIRS.mac), extenders=())
    assert await network.get_devices() == {}


async def test_device_that_turns_out_to_be_an_extender_is_removed(network):
    await network.report(Host(UPSTAIRS.mac), extenders=())
    await network.report()
    assert await network.get_devices() == {}


async def test_reported_nodes_stop_at_sixteen(network):
    """Each report is within the limit, but the nodes of earlier ones remain."""
    for first_index in (0, 10):
        indexes = range(first_index, first_index + 10)
        await network.report(extenders=[Extender(f"00:00:5E:00:53:{i:02X}") for i in indexes])

    assert len(await network.get_nodes()) == 16


async def test_devices_stop_at_a_thousand(network):
    await network.report(
        *(Host(f"02:00:5E:00:{i.to_bytes(2).hex(':').upper()}") for i in range(1000))
    )
    await network.report(LAPTOP)

    assert len(await network.get_devices()) == 1000


class TestDeviceLimit:
    @pytest.fixture(autouse=True)
    async def reach_limit(self, network, advance_seconds, monkeypatch):
        """PHONE has been offline for longer than TABLET."""
        monkeypatch.setattr(hosts, "MAX_DEVICES_PER_LOCATION", 2)
        for reported_hosts in ([PHONE], [TABLET], []):
            await network.report(*reported_hosts)
            await advance_seconds(60)

    async def test_longest_offline_device_is_dropped(self, network):
        await network.report(LAPTOP)
        assert set(await network.get_devices()) == {TABLET.mac, LAPTOP.mac}

    @pytest.mark.parametrize("column", ["is_name_edited", "is_type_edited", "paused"])
    async def test_edited_device_is_kept(self, network, column):
        await network.edit_device(PHONE, **{column: True})
        await network.report(LAPTOP)
        assert set(await network.get_devices()) == {PHONE.mac, LAPTOP.mac}

    async def test_device_in_a_profile_is_kept(self, network):
        await network.edit_device(PHONE, profile_id=await network.add_profile())
        await network.report(LAPTOP)
        assert set(await network.get_devices()) == {PHONE.mac, LAPTOP.mac}

    async def test_online_device_is_kept(self, network):
        await network.report(PHONE, TABLET)
        await network.report(PHONE, TABLET, LAPTOP)

        assert set(await network.get_devices()) == {PHONE.mac, TABLET.mac}
