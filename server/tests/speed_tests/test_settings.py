import pytest

from tests.support.responses import get_error

SETTINGS_ROUTE = "/speed-tests/settings"


async def test_new_location_has_a_nightly_test_and_no_plan(home):
    expected = {"planSpeedMbps": None, "isNightlyTestEnabled": True}
    assert await home.send("GET", SETTINGS_ROUTE) == expected


async def test_update_keeps_the_absent_field(home):
    await home.send("PATCH", SETTINGS_ROUTE, {"isNightlyTestEnabled": False})
    await home.send("PATCH", SETTINGS_ROUTE, {"planSpeedMbps": 500})
    expected = {"planSpeedMbps": 500, "isNightlyTestEnabled": False}
    assert await home.send("GET", SETTINGS_ROUTE) == expected


async def test_null_removes_the_plan_speed(home):
    await home.send("PATCH", SETTINGS_ROUTE, {"planSpeedMbps": 500})
    settings = await home.send("PATCH", SETTINGS_ROUTE, {"planSpeedMbps": None})
    assert settings["planSpeedMbps"] is None


@pytest.mark.parametrize(
    "body", [{"planSpeedMbps": 0}, {"planSpeedMbps": 10_001}, {"isNightlyTestEnabled": None}]
)
async def test_invalid_value_is_refused(home, body):
    response = await home.client.patch(home.path + SETTINGS_ROUTE, json=body)
    assert get_error(response) == (422, "validation_failed")
