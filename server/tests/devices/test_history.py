"""Readings are stored directly, for a location whose gateway is powered off."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest
from sqlalchemy import func, select

from dev.polling import wait_until
from tests.support.responses import get_error
from trellis.core import retention
from trellis.devices import tasks
from trellis.devices.history_models import DailyUsage, SignalSample
from trellis.devices.network_state import store_network_state
from trellis.gateway.state import Band, Host, NetworkState

MAC = "00:00:5E:00:53:01"
MINUTE = timedelta(minutes=1)


class History:
    def __init__(self, home, clock):
        self._home, self._clock = home, clock

    async def report(self, after=MINUTE, **host_fields):
        self._clock.advance(after)
        state = NetworkState(hosts=(Host(MAC, band=Band.GHZ_5, **host_fields),))
        await store_network_state(self._home.runtime, UUID(self._home.location_id), state)

    async def get(self):
        device = await self._home.get_device(MAC)
        return await self._home.send("GET", f"/devices/{device['id']}/history")

    async def count_rows(self, model):
        async with self._home.runtime.database.read() as session:
            return await session.scalar(select(func.count()).select_from(model))


@pytest.fixture
async def history(create_home, clock):
    # Noon in New York.
    clock.set(datetime(2027, 3, 2, 17, tzinfo=UTC))
    home = await create_home(clients=[], time_zone="America/New_York")
    home.gateway.power_off()
    return History(home, clock)


async def test_signal_has_one_sample_an_interval_and_gaps_while_absent(history):
    await history.report(signal_dbm=-50)
    await history.report(signal_dbm=-55)
    await history.report(after=timedelta(minutes=30), signal_dbm=-70)
    signal = (await history.get())["signal"]
    assert [point["signalDbm"] for point in signal[-4:]] == [None, -50, None, -70]


async def test_signal_covers_24_hours(history):
    await history.report(signal_dbm=-50)
    signal = (await history.get())["signal"]
    assert (signal[0]["at"], signal[-1]["at"]) == ("2027-03-01T17:00:00Z", "2027-03-02T17:00:00Z")


async def test_history_is_empty_without_signal_or_counters(history):
    await history.report()
    assert await history.get() == {"signal": [], "usage": []}


@pytest.mark.parametrize(
    ("counters", "expected"),
    [
        pytest.param([5000, 5300, 5400], 400, id="growth"),
        pytest.param([5000, 5300, 0, 100, 250], 550, id="reset"),
        pytest.param([5000, None, 5300], 300, id="missing reading"),
        pytest.param([5000, 0, 5300], 300, id="momentary zero"),
        pytest.param([2**64 - 400, 2**64 - 100, 50], 350, id="wrap-around"),
    ],
)
async def test_usage_adds_up_across_readings(history, counters, expected):
    for counter in counters:
        await history.report(downloaded_bytes=counter)
    usage = (await history.get())["usage"]
    assert usage[-1] == {"day": "2027-03-02", "downloadedBytes": expected, "uploadedBytes": 0}


async def test_usage_days_end_at_midnight_at_the_location(history):
    await history.report(uploaded_bytes=100)
    await history.report(after=timedelta(hours=11), uploaded_bytes=300)
    await history.report(after=timedelta(hours=2), uploaded_bytes=1000)
    usage = (await history.get())["usage"]
    assert [day["uploadedBytes"] for day in usage] == [0] * 28 + [200, 700]


@pytest.mark.parametrize(
    ("model", "age", "expected_count"),
    [
        (SignalSample, timedelta(hours=23), 2),
        (SignalSample, timedelta(hours=25), 0),
        (DailyUsage, timedelta(days=29), 1),
        (DailyUsage, timedelta(days=31), 0),
    ],
)
async def test_retention_deletes_only_expired_records(
    history, clock, jobs, monkeypatch, model, age, expected_count
):
    monkeypatch.setattr(retention, "BATCH_SIZE", 1)
    await history.report(signal_dbm=-50, downloaded_bytes=100)
    await history.report(after=timedelta(minutes=15), signal_dbm=-50, downloaded_bytes=200)
    clock.advance(age)
    await jobs.run(tasks.delete_expired_device_history)
    assert await history.count_rows(model) == expected_count


async def test_traffic_on_the_gateway_becomes_usage(home, clock):
    device, other_device = home.devices[:2]
    home.gateway.home.add_traffic(device["mac"], download_bytes=7000, upload_bytes=900)
    clock.advance(MINUTE)
    # A departure makes the server read every host.
    home.gateway.home.disconnect_client(other_device["mac"])

    async def get_usage():
        return (await home.send("GET", f"/devices/{device['id']}/history"))["usage"]

    today = (await wait_until(get_usage))[-1]
    assert (today["downloadedBytes"], today["uploadedBytes"]) == (7000, 900)


async def test_history_of_another_location_is_not_found(home, create_home):
    other_home = await create_home(home.client)
    response = await home.client.get(f"{home.path}/devices/{other_home.devices[0]['id']}/history")
    assert get_error(response) == (404, "device_not_found")
