import asyncio
from datetime import timedelta

import pytest

from tests.support.invites import get_roles, list_invited_emails
from tests.support.responses import count_statuses, get_error
from trellis.admins.codes import normalize_code
from trellis.core.logging import redact_secret_paths


@pytest.fixture
async def code(home, user, send_invite):
    return await send_invite(home, user.email)


def accept_invite(client, code):
    return client.post(f"/invites/{code}/accept")


async def test_acceptance_lists_the_location_with_role_admin(home, user, code):
    await accept_invite(user, code)

    locations = (await user.get("/locations")).json()
    assert [(entry["id"], entry["role"]) for entry in locations] == [(home.location_id, "admin")]


async def test_preview_names_the_location_and_the_inviter(home, user, code):
    preview = (await user.get(f"/invites/{code}")).json()

    assert (preview["locationName"], preview["inviterEmail"]) == (home.name, home.client.email)


async def test_code_is_accepted_as_typed(user, code):
    typed_code = code.lower().replace("-", " ").replace("0", "o").replace("1", "l")

    assert (await accept_invite(user, typed_code)).status_code == 200


def test_look_alike_letters_read_as_digits():
    assert normalize_code(" oO-iI–lL ") == "001111"


async def test_another_account_is_refused_and_the_invite_stays_pending(home, user, code, sign_in):
    response = await accept_invite(await sign_in(), code)

    assert get_error(response) == (403, "invite_wrong_account")
    assert await list_invited_emails(home) == [user.email]


async def test_invitee_accepts_after_another_account_was_refused(user, code, sign_in):
    await accept_invite(await sign_in(), code)

    assert (await accept_invite(user, code)).status_code == 200


async def test_invite_works_on_its_seventh_day(user, code, clock):
    clock.advance(timedelta(days=6, hours=23))

    assert (await accept_invite(user, code)).status_code == 200


async def test_invite_expires_after_seven_days(user, code, clock):
    clock.advance(timedelta(days=7))

    assert get_error(await accept_invite(user, code)) == (410, "invite_expired")


async def test_revoked_invite_is_refused(home, user, code):
    invite = (await home.send("GET", "/admins"))["invites"][0]
    await home.send("DELETE", f"/invites/{invite['id']}")

    assert get_error(await accept_invite(user, code)) == (410, "invite_revoked")


async def test_removed_admin_cannot_reuse_the_code(home, user, code):
    await accept_invite(user, code)
    await home.send("DELETE", f"/admins/{user.user_id}")

    assert get_error(await accept_invite(user, code)) == (409, "invite_accepted")


async def test_unknown_code_is_refused(user):
    assert get_error(await accept_invite(user, "AAAA-AAAA-AAAA")) == (404, "invite_not_found")


async def test_concurrent_acceptances_succeed_once(user, code):
    responses = await asyncio.gather(*(accept_invite(user, code) for _ in range(4)))

    assert (count_statuses(responses, 200), count_statuses(responses, 409)) == (1, 3)


async def test_location_limit_refuses_the_acceptance(home, user, code, monkeypatch):
    monkeypatch.setattr("trellis.locations.service.MAX_LOCATIONS_PER_USER", 0)

    assert get_error(await accept_invite(user, code)) == (409, "location_limit_reached")
    assert user.email not in await get_roles(home)


async def test_attempts_are_rate_limited(user, code, override_settings):
    override_settings(invite_lookup_rate_limit="1/hour")
    await user.get("/invites/AAAA-AAAA-AAAA")

    assert get_error(await accept_invite(user, code)) == (429, "rate_limited")


@pytest.mark.parametrize("path", ["/invite/7KQ2-M9XA-41TB", "/invites/7KQ2-M9XA-41TB/accept"])
def test_code_is_redacted_from_the_access_log(path):
    entry = redact_secret_paths(None, "info", {"event": f'"GET {path} HTTP/1.1" 200'})

    assert "7KQ2" not in entry["event"]


async def test_preview_is_refused_to_another_account(code, sign_in):
    response = await (await sign_in()).get(f"/invites/{code}")

    assert get_error(response) == (403, "invite_wrong_account")
