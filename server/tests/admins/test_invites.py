import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from tests.support.equipment import take_home_offline
from tests.support.invites import get_roles, list_invited_emails, request_invite
from tests.support.responses import count_statuses, get_error
from tests.support.setup import start_setup
from trellis.admins.invites import RESERVATION_LIFETIME
from trellis.admins.models import Invite
from trellis.admins.tasks import delete_old_invites

EMAIL = "invitee@example.com"


async def fill_slots(home):
    for index in range(4):
        await request_invite(home, f"guest{index}@example.com")


async def revoke_first_invite(home):
    invite = (await home.send("GET", "/admins"))["invites"][0]
    return await home.client.delete(f"{home.path}/invites/{invite['id']}")


@pytest.fixture
async def held_delivery(runtime, monkeypatch):
    """Holds each mail until `release` is set; `started` is set once one is held."""
    started, release = asyncio.Event(), asyncio.Event()

    async def hold_mail(*arguments, **context):
        started.set()
        await release.wait()

    monkeypatch.setattr(runtime.mailer, "send_mail", hold_mail)
    yield started, release
    release.set()


async def test_invite_is_listed_in_lower_case(home):
    await request_invite(home, " Invitee@Example.com ")

    assert await list_invited_emails(home) == [EMAIL]


async def test_invite_notifies_the_other_admins(home, add_admin, listen_to_events):
    events = await listen_to_events(await add_admin(home))

    await request_invite(home, EMAIL)

    assert (await events.wait_for_topic("admins"))["locationId"] == home.location_id


async def test_duplicate_invite_is_refused(home):
    await request_invite(home, EMAIL)

    assert get_error(await request_invite(home, EMAIL.upper())) == (409, "already_invited")


async def test_invite_to_an_admin_is_refused(home):
    assert get_error(await request_invite(home, home.client.email)) == (409, "already_admin")


async def test_pending_invites_count_toward_the_limit(home):
    await fill_slots(home)

    assert get_error(await request_invite(home, EMAIL)) == (409, "admin_limit_reached")


async def test_expired_invites_free_their_slots(home, clock):
    await fill_slots(home)
    clock.advance(timedelta(days=7))

    await request_invite(home, "guest0@example.com")

    assert await list_invited_emails(home) == ["guest0@example.com"]


async def test_revocation_frees_a_slot(home):
    await fill_slots(home)
    await revoke_first_invite(home)

    assert (await request_invite(home, EMAIL)).status_code == 201


async def test_limit_holds_under_concurrent_invites(home, add_admin, mailbox):
    senders = [home.client, *[await add_admin(home) for _ in range(3)]]

    responses = await asyncio.gather(
        *(request_invite(home, f"to-{sender.email}", sender) for sender in senders)
    )

    assert (count_statuses(responses, 201), len(mailbox.messages)) == (1, 1)


async def test_concurrent_duplicates_send_one_mail(home, add_admin, mailbox):
    senders = [home.client, await add_admin(home)]

    await asyncio.gather(*(request_invite(home, EMAIL, sender) for sender in senders))

    assert len(mailbox.messages) == 1


async def test_failed_mail_is_reported(home, mailbox):
    mailbox.is_refusing = True

    assert get_error(await request_invite(home, EMAIL)) == (502, "mail_failed")


async def test_failed_mail_takes_no_slot_and_no_quota(home, mailbox, override_settings):
    override_settings(invite_rate_limit="1/day")
    mailbox.is_refusing = True
    await fill_slots(home)
    mailbox.is_refusing = False

    assert (await request_invite(home, EMAIL)).status_code == 201


async def test_delivery_does_not_lock_the_location(home, held_delivery):
    started, release = held_delivery
    request = asyncio.create_task(request_invite(home, EMAIL))
    await started.wait()

    rename = await home.client.patch(home.path, json={"name": "Renamed"})
    release.set()

    assert (rename.status_code, (await request).status_code) == (200, 201)


async def test_removal_during_the_delivery_revokes_the_invite(home, add_admin, held_delivery):
    started, release = held_delivery
    admin = await add_admin(home)
    request = asyncio.create_task(request_invite(home, EMAIL, admin))
    await started.wait()

    await home.send("DELETE", f"/admins/{admin.user_id}")
    release.set()

    assert ((await request).status_code, await list_invited_emails(home)) == (404, [])


async def test_invites_are_rate_limited(home, override_settings):
    override_settings(invite_rate_limit="1/day")
    await request_invite(home, EMAIL)

    assert get_error(await request_invite(home, "other@example.com")) == (429, "rate_limited")


async def test_offline_location_allows_a_revocation(home, server, clock):
    await request_invite(home, EMAIL)
    await take_home_offline(home, server, clock)

    assert (await revoke_first_invite(home)).status_code == 204


async def test_invite_of_another_location_cannot_be_revoked(home, create_home):
    invite = (await request_invite(home, EMAIL)).json()
    other_home = await create_home()

    response = await other_home.client.delete(f"{other_home.path}/invites/{invite['id']}")

    assert get_error(response) == (404, "invite_not_found")


async def test_revoking_an_accepted_invite_keeps_the_admin(home, user, send_invite):
    code = await send_invite(home, user.email)
    invite = (await home.send("GET", "/admins"))["invites"][0]
    await user.post(f"/invites/{code}/accept")

    response = await home.client.delete(f"{home.path}/invites/{invite['id']}")

    assert get_error(response) == (409, "invite_accepted")
    assert user.email in await get_roles(home)


async def test_code_is_stored_hashed(home, runtime, send_invite):
    code = await send_invite(home, EMAIL)

    async with runtime.database.read() as session:
        row = (await session.execute(select(Invite.__table__))).one()
    assert code.replace("-", "") not in str(row).replace("-", "")


async def test_location_name_stays_text_in_the_mail(create_home, mailbox):
    await request_invite(await create_home(name="<b>Home</b>"), EMAIL)

    mail = mailbox.messages[0]
    assert "&lt;b&gt;Home&lt;/b&gt;" in mail.html
    assert "admin of <b>Home</b>." in mail.text


async def test_cleanup_deletes_only_invites_older_than_90_days(home, runtime, clock, jobs):
    await request_invite(home, EMAIL)
    clock.advance(timedelta(days=2))
    await request_invite(home, "other@example.com")
    clock.advance(timedelta(days=89))

    await jobs.run(delete_old_invites)

    async with runtime.database.read() as session:
        assert await session.scalar(select(func.array_agg(Invite.email))) == ["other@example.com"]


async def test_location_in_setup_refuses_an_invite(user):
    path = (await start_setup(user)).replace("/setup", "/invites")

    assert get_error(await user.post(path, json={"email": EMAIL})) == (409, "setup_step_skipped")


async def test_delivery_that_outlasts_its_reservation_fails(home, clock, held_delivery):
    started, release = held_delivery
    request = asyncio.create_task(request_invite(home, EMAIL))
    await started.wait()

    clock.advance(RESERVATION_LIFETIME)
    release.set()

    assert ((await request).json()["code"], await list_invited_emails(home)) == ("mail_failed", [])


async def test_rate_limit_applies_to_each_admin_separately(home, add_admin, override_settings):
    override_settings(invite_rate_limit="1/day")
    await request_invite(home, "other@example.com", await add_admin(home))

    assert (await request_invite(home, EMAIL)).status_code == 201


async def test_admin_revokes_the_owners_invite(home, add_admin):
    invite = (await request_invite(home, EMAIL)).json()

    await (await add_admin(home)).delete(f"{home.path}/invites/{invite['id']}")

    assert await list_invited_emails(home) == []
