from sqlalchemy import select

from dev.polling import wait_until
from dev.simulator import Fault, FaultKind
from tests.support.homes import for_each_capability_set
from tests.support.sync import run_poll
from trellis.devices.models import Device

MAC = "00:00:5E:00:53:77"


async def wait_for_device(runtime, *conditions):
    async def find_device():
        async with runtime.database.read() as session:
            return await session.scalar(select(Device).where(Device.mac == MAC, *conditions))

    return await wait_until(find_device)


@for_each_capability_set
async def test_new_client_reaches_a_phone_on_another_process(home, second_server, listen_to_events):
    events = await listen_to_events(home.client, second_server)
    home.gateway.home.add_client(MAC, host_name="printer")
    assert (await events.wait_for_topic("devices"))["locationId"] == home.location_id


async def test_duplicate_notifications_store_one_device(home):
    home.gateway.behavior.duplicates_notifications = True
    await home.add_client(MAC)
    assert [device["mac"] for device in await home.get_devices()].count(MAC) == 1


async def test_stores_every_client_of_a_burst(home):
    for index in range(100):
        home.gateway.home.add_client(f"00:00:5E:00:53:{index:02X}")

    async def has_all_devices():
        return len(await home.get_devices()) == len(home.devices) + 100

    assert await wait_until(has_all_devices)


async def test_retries_the_reading_of_a_notified_host(runtime, home):
    home.gateway.inject_fault(Fault(FaultKind.REFUSE, count=1))
    home.gateway.home.add_client(MAC, is_wired=True)
    assert await wait_for_device(runtime)


@for_each_capability_set
async def test_records_the_departure_of_a_client(runtime, home):
    await home.add_client(MAC)
    home.gateway.home.disconnect_client(MAC)
    assert await wait_for_device(runtime, Device.absent_since.is_not(None))


async def test_polls_values_that_are_not_notified(home):
    await home.add_client(MAC, signal_dbm=-50)
    home.gateway.home.set_client_signal(MAC, -80)
    await run_poll(home.gateway)
    assert (await home.get_device(MAC))["signalDbm"] == -80
