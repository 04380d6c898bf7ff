import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.support.responses import count_statuses, get_error
from trellis.locations import service
from trellis.locations.schemas import LocationCreate


async def test_new_user_has_no_locations(user):
    assert (await user.get("/locations")).json() == []


async def test_creator_owns_a_location_in_setup(user):
    await user.post("/locations", json={"name": "  Maple Street "})
    [location] = (await user.get("/locations")).json()
    assert location["name"] == "Maple Street"
    assert (location["role"], location["status"], location["setupStep"]) == ("owner", "setup", 2)


async def test_list_counts_the_devices_of_each_location(home):
    await home.client.post("/locations", json={"name": "Studio"})
    locations = (await home.client.get("/locations")).json()
    assert [(item["status"], item["deviceCount"]) for item in locations] == [
        ("online", len(home.devices)),
        ("setup", 0),
    ]


async def list_utc_offsets(user, time_zone):
    response = await user.post("/locations", json={"name": "Home", "timeZone": time_zone})
    return [tuple(period.values()) for period in response.json()["utcOffsetPeriods"]]


async def test_utc_offsets_follow_daylight_saving_for_three_years(clock, sign_in):
    clock.set(datetime(2027, 7, 15, tzinfo=UTC))
    assert await list_utc_offsets(await sign_in(), "America/Chicago") == [
        ("2026-01-01T00:00:00Z", -360),
        ("2026-03-08T08:00:00Z", -300),
        ("2026-11-01T07:00:00Z", -360),
        ("2027-03-14T08:00:00Z", -300),
        ("2027-11-07T07:00:00Z", -360),
        ("2028-03-12T08:00:00Z", -300),
        ("2028-11-05T07:00:00Z", -360),
    ]


async def test_zone_without_daylight_saving_has_one_utc_offset(user):
    assert [offset for _, offset in await list_utc_offsets(user, "Asia/Kolkata")] == [330]


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", " "), ("name", "a" * 41), ("timeZone", "Mars/Base"), ("timeZone", "America")],
)
async def test_invalid_field_is_named(user, field, value):
    response = await user.post("/locations", json={"name": "Home", field: value})
    assert list(response.json()["fields"]) == [field]


async def test_repeated_client_id_creates_one_location(user):
    body = {"id": str(uuid4()), "name": "Home"}
    responses = await asyncio.gather(*(user.post("/locations", json=body) for _ in range(3)))
    assert count_statuses(responses, 201) == 3
    assert len((await user.get("/locations")).json()) == 1


async def test_id_of_another_users_location_grants_nothing(user, sign_in):
    location = (await user.post("/locations", json={"name": "Home"})).json()
    stranger = await sign_in()
    response = await stranger.post("/locations", json={"id": location["id"], "name": "Mine"})
    assert get_error(response) == (409, "id_conflict")
    assert (await stranger.get("/locations")).json() == []
    assert (await user.get("/locations")).json() == [location]


async def test_location_limit_holds_under_concurrent_requests(user, monkeypatch):
    monkeypatch.setattr(service, "MAX_LOCATIONS_PER_USER", 3)
    requests = (user.post("/locations", json={"name": "Home"}) for _ in range(6))
    responses = await asyncio.gather(*requests)
    assert count_statuses(responses, 201) == 3
    assert (409, "location_limit_reached") in map(get_error, responses)


async def test_limit_is_fifty_locations(runtime, user):
    for _ in range(50):
        await service.create_location(runtime, user.user_id, LocationCreate(name="Home"))

    response = await user.post("/locations", json={"name": "Home"})

    assert get_error(response) == (409, "location_limit_reached")


async def test_retry_at_the_limit_succeeds(user, monkeypatch):
    monkeypatch.setattr(service, "MAX_LOCATIONS_PER_USER", 1)
    body = {"id": str(uuid4()), "name": "Home"}
    await user.post("/locations", json=body)

    assert (await user.post("/locations", json=body)).status_code == 201


async def test_id_of_a_finished_location_is_refused(home):
    response = await home.client.post("/locations", json={"id": home.location_id, "name": "Loft"})

    assert get_error(response) == (409, "id_conflict")
