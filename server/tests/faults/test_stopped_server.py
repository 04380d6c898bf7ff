from dev.simulator import CapabilitySet
from tests.faults.stack import PROCESS_NAMES
from tests.support.profiles import BEDTIME, TUESDAY_EVENING, get_time

# The home is in New York, so this starts an hour after TUESDAY_EVENING.
NEW_YORK_BEDTIME = BEDTIME | {"start": "22:00"}


async def test_gateway_keeps_every_boundary_after_the_server_is_killed(stack):
    stack.clock.set(TUESDAY_EVENING)
    home = await stack.create_home(CapabilitySet.ALL_CAPABILITIES)
    scheduled, paused, allowed = home.devices[:3]
    profile = await home.send("POST", "/profiles", {"name": "Kids", "deviceIds": [scheduled["id"]]})
    await home.send("POST", f"/profiles/{profile['id']}/schedules", NEW_YORK_BEDTIME)
    await home.send("POST", f"/devices/{paused['id']}/pause", {"duration": "thirty_minutes"})
    await home.send("POST", f"/devices/{allowed['id']}/pause", {})
    await home.send("POST", f"/devices/{allowed['id']}/allowance", {"minutes": 15})

    stack.kill_processes(PROCESS_NAMES)

    def list_access(minutes):
        stack.clock.set(get_time(minutes=minutes))
        devices = (scheduled, paused, allowed)
        return [home.gateway.has_internet_access(device["mac"]) for device in devices]

    # The setup takes under a minute, which can move the two timed ends by one.
    assert {minutes: list_access(minutes) for minutes in (14, 16, 29, 31, 59, 60)} == {
        14: [True, False, True],
        16: [True, False, False],
        29: [True, False, False],
        31: [True, True, False],
        59: [True, True, False],
        60: [False, True, False],
    }
