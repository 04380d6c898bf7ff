import asyncio

from sqlalchemy import Text, cast, func, select

from dev.api_client import check_response
from tests.support.invites import get_roles, list_invited_emails
from tests.support.responses import count_statuses, get_error
from trellis.models import metadata


async def find_tables_containing(runtime, text):
    table_names = []
    async with runtime.database.read() as session:
        for table in metadata.tables.values():
            row_text = cast(func.to_jsonb(table.table_valued()), Text)
            query = select(func.count()).select_from(table).where(row_text.icontains(text))
            if await session.scalar(query):
                table_names.append(table.name)
    return table_names


async def test_no_table_holds_the_address_name_or_phone_number_afterwards(
    runtime, client, user, create_home, send_invite, jobs
):
    contact = {"displayName": "Quillon Vex", "phoneNumber": "(212) 555-0142"}
    check_response(await user.patch("/account", json=contact))
    await create_home(owner=user)
    shared_home = await create_home()
    code = await send_invite(shared_home, user.email)
    check_response(await user.post(f"/invites/{code}/accept"))
    await send_invite(shared_home, "invitee@example.com", user)
    device_path = f"{shared_home.path}/devices/{shared_home.devices[0]['id']}"
    check_response(await user.post(f"{device_path}/pause", json={}))
    await shared_home.send("PUT", "/owner", {"userId": str(user.user_id)})
    owner_update = {"userId": str(shared_home.client.user_id)}
    check_response(await user.put(f"{shared_home.path}/owner", json=owner_update))
    await send_invite(await create_home(), user.email)
    check_response(await client.post("/auth/code", json={"email": user.email}))
    await jobs.wait_until_idle()
    assert {"users", "invites"} <= set(await find_tables_containing(runtime, user.email))
    assert "activity_entries" in await find_tables_containing(runtime, str(user.user_id))

    check_response(await user.delete("/account"))

    for text in (user.email, str(user.user_id), *contact.values()):
        assert await find_tables_containing(runtime, text) == []


async def test_preview_gives_each_location_its_outcome(user, create_home, add_admin):
    await create_home(owner=user, name="Alone")
    await add_admin(await create_home(owner=user, name="Shared"))
    await (await create_home(name="Joined")).add_admin(user)

    locations = (await user.get("/account/deletion-preview")).json()

    assert [(entry["name"], entry["outcome"], entry["otherAdminCount"]) for entry in locations] == [
        ("Alone", "deleted", 0),
        ("Shared", "blocking", 1),
        ("Joined", "left", 1),
    ]


async def test_shared_location_blocks_the_deletion_and_nothing_is_lost(
    user, create_home, add_admin
):
    await create_home(owner=user)
    await add_admin(await create_home(owner=user))

    response = await user.delete("/account")

    assert get_error(response) == (409, "account_deletion_blocked")
    assert len((await user.get("/locations")).json()) == 2


async def test_deletion_releases_the_equipment(home, user):
    await home.client.delete("/account")
    location = (await user.post("/locations", json={"name": "Next"})).json()

    label = {"mac": home.gateway.config.mac, "serial": home.gateway.config.serial}
    response = await user.put(f"/locations/{location['id']}/setup/claim", json=label)

    assert response.status_code == 200


async def test_deletion_ends_the_session(user, listen_to_events):
    events = await listen_to_events(user)

    await user.delete("/account")

    assert (await events.wait_for_close(), (await user.get("/account")).status_code) == (4401, 401)


async def test_deletion_revokes_the_sent_invites(home, add_admin, send_invite):
    admin = await add_admin(home)
    await send_invite(home, "invitee@example.com", admin)

    await admin.delete("/account")

    assert await list_invited_emails(home) == []
    assert list(await get_roles(home)) == [home.client.email]


async def test_deletion_and_a_concurrent_acceptance_never_both_succeed(home, user, send_invite):
    code = await send_invite(home, user.email)

    responses = await asyncio.gather(
        home.client.delete("/account"), user.post(f"/invites/{code}/accept")
    )

    assert count_statuses(responses, 204) + count_statuses(responses, 200) == 1
