from datetime import UTC, datetime

import pytest

from dev.homes import LAYOUT
from dev.polling import wait_until
from dev.simulator import Fault, FaultKind
from tests.support.responses import get_error
from trellis.locations.tasks import update_fixed_utc_offsets

WINTER = datetime(2027, 3, 13, 12, tzinfo=UTC)
SUMMER = datetime(2027, 3, 14, 12, tzinfo=UTC)


async def set_time_zone(home, name):
    return await home.client.put(f"{home.path}/time-zone", json={"timeZone": name})


async def test_rename_keeps_the_layout(home):
    location = await home.send("PATCH", "", {"name": " Cottage "})

    assert (location["name"], location["layout"]) == ("Cottage", LAYOUT)


@pytest.mark.parametrize(
    "body", [{"name": " "}, {"name": "x" * 41}, {"layout": LAYOUT | {"floors": 6}}]
)
async def test_invalid_change_is_refused(home, body):
    assert get_error(await home.client.patch(home.path, json=body)) == (422, "validation_failed")


async def test_unknown_time_zone_is_refused(home):
    assert get_error(await set_time_zone(home, "Mars/Olympus")) == (422, "validation_failed")


async def test_refused_time_zone_is_not_stored(home):
    home.gateway.inject_fault(Fault(FaultKind.REFUSE, writes_only=True, match="LocalTimeZone"))

    assert get_error(await set_time_zone(home, "Asia/Tokyo")) == (502, "gateway_refused")
    assert (await home.send("GET", ""))["timeZone"] == "America/New_York"


async def test_fixed_offset_follows_a_daylight_saving_transition(create_family, clock, jobs):
    home = (await create_family(now=WINTER)).home
    home.gateway.inject_fault(Fault(FaultKind.REFUSE, writes_only=True, match="M3.2.0"))
    await set_time_zone(home, "America/Denver")
    assert home.gateway.time_zone == "LOC7:00"

    clock.set(SUMMER)
    await jobs.run(update_fixed_utc_offsets)

    assert await wait_until(lambda: home.gateway.time_zone == "LOC6:00")


async def test_catalog_names_the_country_and_the_current_offset(user):
    zones = {zone["name"]: zone for zone in (await user.get("/time-zones")).json()}

    assert (zones["Asia/Kolkata"]["country"], zones["Asia/Kolkata"]["utcOffsetMinutes"]) == (
        "India",
        330,
    )
