from contextlib import suppress
from datetime import timedelta
from itertools import chain, repeat
from types import SimpleNamespace
from uuid import UUID

import pytest
from redis import RedisError

from trellis.core import request_time
from trellis.locations.gateway_writes import hold_lease, mark_unconfirmed
from trellis.locations.models import GatewaySetting, Location
from trellis.sync import restore_steps
from trellis.usp.errors import GatewayTimeoutError

ACCESS = GatewaySetting.ACCESS


@pytest.fixture
def location_id(home, monkeypatch):
    # Without restorers, the marks stay as the lease leaves them.
    monkeypatch.setattr(restore_steps, "RESTORERS", {})
    return UUID(home.location_id)


async def load_marks(runtime, location_id):
    async with runtime.database.read() as session:
        return (await session.get(Location, location_id)).unconfirmed_settings


async def send_write(lease):
    await lease.start_write().delete(["Device.Hosts.AccessControl.*."])


async def test_mark_is_stored_before_the_write(runtime, location_id):
    async with hold_lease(runtime, location_id, ACCESS):
        assert await load_marks(runtime, location_id) == [ACCESS]


async def test_commit_clears_the_mark(runtime, location_id):
    async with hold_lease(runtime, location_id, ACCESS) as lease, lease.commit():
        await send_write(lease)
    assert await load_marks(runtime, location_id) == []


async def test_uncommitted_write_keeps_the_mark(runtime, location_id):
    async with hold_lease(runtime, location_id, ACCESS) as lease:
        await send_write(lease)
    assert await load_marks(runtime, location_id) == [ACCESS]


async def test_lease_without_a_write_leaves_no_mark(runtime, location_id):
    async with hold_lease(runtime, location_id, GatewaySetting.WIFI):
        pass
    assert await load_marks(runtime, location_id) == []


async def test_lease_that_only_read_leaves_no_mark(runtime, location_id):
    async with hold_lease(runtime, location_id, GatewaySetting.WIFI) as lease:
        await lease.start_write().get(["Device.WiFi.SSID.*.SSID"])
    assert await load_marks(runtime, location_id) == []


async def test_lease_outlasts_a_write_that_redis_may_still_deliver(runtime, location_id):
    with suppress(RedisError):
        async with hold_lease(runtime, location_id, ACCESS) as lease:
            await send_write(lease)
            raise RedisError
    with pytest.raises(GatewayTimeoutError):
        async with hold_lease(runtime, location_id, timeout_seconds=0.05):
            pass


async def test_mark_added_during_the_lease_survives_its_commit(runtime, location_id):
    async with hold_lease(runtime, location_id, ACCESS) as lease:
        async with runtime.database.transaction() as session:
            await mark_unconfirmed(session, location_id, ACCESS)
        async with lease.commit():
            pass
    assert await load_marks(runtime, location_id) == [ACCESS]


async def test_second_writer_times_out_while_the_lease_is_held(runtime, location_id):
    async with hold_lease(runtime, location_id):
        with pytest.raises(GatewayTimeoutError):
            async with hold_lease(runtime, location_id, timeout_seconds=0.05):
                pass


async def test_holder_of_an_expired_lease_cannot_commit(runtime, location_id, clock):
    async with hold_lease(runtime, location_id, ACCESS) as expired_lease:
        clock.advance(timedelta(seconds=20))
        async with hold_lease(runtime, location_id, ACCESS):
            with pytest.raises(GatewayTimeoutError):
                async with expired_lease.commit():
                    pass


async def test_timeout_counts_from_the_arrival_of_the_request(home, settings, monkeypatch):
    # The first reading is the request's arrival, and every later one is past its timeout.
    readings = chain([0], repeat(settings.gateway_timeout_seconds + 1))
    monkeypatch.setattr(request_time, "time", SimpleNamespace(monotonic=lambda: next(readings)))

    response = await home.client.post(f"{home.path}/devices/{home.devices[0]['id']}/pause", json={})

    assert (response.status_code, home.gateway.writes) == (504, [])
