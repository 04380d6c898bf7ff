from datetime import timedelta

from tests.support.sync import wait_for_sync
from trellis.devices.tasks import ABSENCE_TIMEOUT, mark_absent_devices_offline


async def reconnect_device(home, device):
    home.gateway.home.reconnect_client(device["mac"])
    await wait_for_sync()


async def take_device_offline(home, clock, device, duration=timedelta(hours=1)):
    """Disconnect the client from the gateway, and advance the clock by `duration`."""
    home.gateway.home.disconnect_client(device["mac"])
    await wait_for_sync()
    clock.advance(max(duration, ABSENCE_TIMEOUT))
    await home.runtime.jobs.run(mark_absent_devices_offline)
