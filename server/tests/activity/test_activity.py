from datetime import timedelta
from uuid import uuid4

import pytest

from dev.api_client import check_response
from dev.demo.history import add_activity
from dev.simulator import Fault, FaultKind
from tests.support.wifi import change_guest_network, run_change
from trellis.activity.service import PAGE_SIZE
from trellis.activity.tasks import delete_expired_activity


async def list_entries(home):
    return (await home.send("GET", "/activity"))["items"]


async def list_actions(home):
    return [entry["action"] for entry in await list_entries(home)]


async def pause_first_device(home, client):
    path = f"{home.path}/devices/{home.devices[0]['id']}/pause"
    return await client.post(path, json={"duration": "one_hour"})


async def test_setup_is_logged_newest_first(home):
    assert await list_actions(home) == [
        "setup_completed",
        "layout_changed",
        "gateway_claimed",
        "setup_started",
    ]


async def test_entry_says_who_changed_what(home, add_admin):
    admin = await add_admin(home)
    await admin.patch("/account", json={"displayName": "Partner"})
    await pause_first_device(home, admin)

    expected = {
        "actorName": "Partner",
        "isCurrentUser": False,
        "action": "paused",
        "subject": home.devices[0]["name"],
        "detail": "one_hour",
    }
    assert (await list_entries(home))[0].items() >= expected.items()


async def test_refused_pause_is_not_logged(home):
    home.gateway.inject_fault(Fault(FaultKind.REFUSE, writes_only=True))
    assert (await pause_first_device(home, home.client)).status_code == 502
    assert "paused" not in await list_actions(home)


async def test_failed_wifi_change_is_not_logged(home):
    home.gateway.inject_fault(Fault(FaultKind.REFUSE, writes_only=True))
    await run_change(home, "changes", ssid=home.ssid, password="orchard2048")
    assert (await list_actions(home))[0] == "setup_completed"


async def test_password_change_is_logged_without_the_password(home):
    await run_change(home, "changes", ssid=home.ssid, password="orchard2048")
    entry = (await list_entries(home))[0]
    assert (entry["action"], entry["subject"], entry["detail"]) == (
        "wifi_password_changed",
        None,
        None,
    )


@pytest.mark.parametrize(
    ("fields", "expected_action"),
    [
        ({"isEnabled": False}, "guest_network_disabled"),
        ({"ssid": "Visitors"}, "guest_network_renamed"),
        ({"regeneratePassword": True}, "guest_password_changed"),
        ({"endsAt": "2100-01-01T00:00:00Z"}, "guest_end_time_changed"),
    ],
)
async def test_guest_change_logs_only_what_differs(home, fields, expected_action):
    await change_guest_network(home, isEnabled=True)
    await change_guest_network(home, **fields)
    assert (await list_actions(home))[:3] == [
        expected_action,
        "guest_network_enabled",
        "setup_completed",
    ]


async def test_retried_creation_is_logged_once(home):
    body = {"id": str(uuid4()), "name": "Kids"}
    for _ in range(2):
        await home.send("POST", "/profiles", body)
    assert (await list_actions(home)).count("profile_created") == 1


async def test_invite_shows_its_address_and_its_acceptance(home, user, send_invite):
    code = await send_invite(home, user.email)
    check_response(await user.post(f"/invites/{code}/accept"))
    accepted, sent, *_ = await list_entries(home)
    assert (sent["action"], sent["subject"]) == ("invite_sent", user.email)
    assert (accepted["action"], accepted["actorName"]) == ("invite_accepted", user.email)


async def test_entries_of_a_deleted_account_remain_without_its_name(home, add_admin):
    admin = await add_admin(home)
    await pause_first_device(home, admin)
    check_response(await admin.delete("/account"))
    entries = [(entry["action"], entry["actorName"]) for entry in await list_entries(home)]
    assert entries[:2] == [("admin_left", None), ("paused", None)]


async def test_cursor_continues_after_a_new_entry_is_added(home):
    await add_activity(home, day_count=15)
    first_page = await home.send("GET", "/activity")
    await pause_first_device(home, home.client)
    last_page = await home.send("GET", f"/activity?cursor={first_page['nextCursor']}")

    times = [entry["createdAt"] for entry in first_page["items"] + last_page["items"]]
    assert times == sorted(set(times), reverse=True)
    assert (len(times) > PAGE_SIZE, last_page["nextCursor"]) == (True, None)


async def test_retention_deletes_only_entries_older_than_90_days(home, clock, jobs):
    clock.advance(timedelta(days=2))
    await pause_first_device(home, home.client)
    clock.advance(timedelta(days=89))
    await jobs.run(delete_expired_activity)
    assert await list_actions(home) == ["paused"]
