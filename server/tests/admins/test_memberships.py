import asyncio

import pytest

from tests.support.equipment import take_home_offline
from tests.support.invites import get_roles
from tests.support.responses import count_statuses, get_error


@pytest.fixture
async def admin(home, add_admin):
    return await add_admin(home)


def remove_admin(home, actor, target):
    return actor.delete(f"{home.path}/admins/{target.user_id}")


def transfer_ownership(home, actor, target):
    return actor.put(f"{home.path}/owner", json={"userId": str(target.user_id)})


async def test_list_has_the_owner_first_and_marks_the_caller(home, admin):
    admins = (await admin.get(f"{home.path}/admins")).json()["admins"]

    assert [(entry["role"], entry["isCurrentUser"]) for entry in admins] == [
        ("owner", False),
        ("admin", True),
    ]


async def test_removed_admin_loses_access(home, admin, add_admin):
    await remove_admin(home, await add_admin(home), admin)

    assert (await admin.get(f"{home.path}/devices")).status_code == 404


async def test_removal_closes_the_socket(home, admin, listen_to_events):
    events = await listen_to_events(admin)

    await remove_admin(home, home.client, admin)

    assert await events.wait_for_close() == 4403


@pytest.mark.parametrize("is_leaving", [False, True])
async def test_invites_end_with_their_sender(home, admin, user, send_invite, is_leaving):
    code = await send_invite(home, user.email, admin)

    await remove_admin(home, admin if is_leaving else home.client, admin)

    assert get_error(await user.get(f"/invites/{code}")) == (410, "invite_revoked")


async def test_removal_keeps_the_invites_of_others(home, admin, user, send_invite):
    code = await send_invite(home, user.email)

    await remove_admin(home, home.client, admin)

    assert (await user.get(f"/invites/{code}")).status_code == 200


async def test_owner_cannot_be_removed(home, admin):
    assert get_error(await remove_admin(home, admin, home.client)) == (409, "owner_not_removable")


async def test_owner_cannot_leave(home):
    response = await remove_admin(home, home.client, home.client)

    assert get_error(response) == (409, "owner_cannot_leave")


async def test_admins_cannot_remove_each_other_at_once(home, admin, add_admin):
    other_admin = await add_admin(home)

    responses = await asyncio.gather(
        remove_admin(home, admin, other_admin), remove_admin(home, other_admin, admin)
    )

    assert count_statuses(responses, 204) == 1


async def test_transfer_swaps_the_roles(home, admin):
    await transfer_ownership(home, home.client, admin)

    assert await get_roles(home) == {admin.email: "owner", home.client.email: "admin"}
    assert (await home.send("GET", ""))["ownerId"] == str(admin.user_id)


async def test_only_the_owner_transfers(home, admin):
    assert get_error(await transfer_ownership(home, admin, admin)) == (403, "owner_only")


async def test_transfer_requires_an_admin(home, user):
    assert get_error(await transfer_ownership(home, home.client, user)) == (404, "admin_not_found")


async def test_concurrent_transfers_and_a_departure_leave_one_owner(home, admin, add_admin):
    other_admin = await add_admin(home)

    await asyncio.gather(
        transfer_ownership(home, home.client, admin),
        remove_admin(home, admin, admin),
        transfer_ownership(home, home.client, other_admin),
    )

    assert list((await get_roles(home)).values()).count("owner") == 1


@pytest.mark.parametrize("change", [remove_admin, transfer_ownership])
async def test_ways_out_work_while_the_location_is_offline(home, admin, change, server, clock):
    await take_home_offline(home, server, clock)

    assert (await change(home, home.client, admin)).status_code == 204


async def test_removal_keeps_the_invites_to_another_location(
    home, admin, user, create_home, send_invite
):
    code = await send_invite(await create_home(owner=admin), user.email)

    await remove_admin(home, home.client, admin)

    assert (await user.get(f"/invites/{code}")).status_code == 200
