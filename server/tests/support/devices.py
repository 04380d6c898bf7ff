from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from dev.polling import wait_until
from trellis.devices.models import Device
from trellis.devices.tasks import ABSENCE_TIMEOUT, mark_absent_devices_offline


async def reconnect_device(home, device):
    home.gateway.home.reconnect_client(device["mac"])

    async def is_online():
        return (await home.send("GET", f"/devices/{device['id']}"))["online"]

    await wait_until(is_online)


async def take_device_offline(home, clock, device, duration=timedelta(hours=1)):
    """Disconnect the client from the gateway, and advance the clock by `duration`."""
    home.gateway.home.disconnect_client(device["mac"])

    async def get_absence():
        async with home.runtime.database.read() as session:
            return await session.scalar(
                select(Device.absent_since).filter_by(id=UUID(device["id"]))
            )

    await wait_until(get_absence)
    clock.advance(max(duration, ABSENCE_TIMEOUT))
    await mark_absent_devices_offline.run(home.runtime)
