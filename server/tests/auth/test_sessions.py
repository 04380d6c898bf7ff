from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.support.setup import start_setup
from trellis.auth.models import UserSession
from trellis.auth.tasks import delete_expired_credentials


async def test_request_without_a_token_is_unauthorized(client):
    response = await client.get("/account")

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_sign_out_ends_the_session(user):
    await user.post("/auth/sign-out")

    assert (await user.get("/account")).status_code == 401


async def test_sign_out_keeps_the_other_sessions(user, sign_in):
    second_phone = await sign_in(user.email)

    await user.post("/auth/sign-out")

    assert (await second_phone.get("/account")).status_code == 200


@pytest.mark.parametrize(("early_seconds", "expected_status"), [(1, 200), (0, 401)])
async def test_session_ends_after_90_days_without_use(user, clock, early_seconds, expected_status):
    clock.advance(timedelta(days=90, seconds=-early_seconds))

    assert (await user.get("/account")).status_code == expected_status


async def test_use_of_a_location_extends_the_session(user, clock):
    setup_path = await start_setup(user)
    clock.advance(timedelta(days=60))
    await user.get(setup_path)
    clock.advance(timedelta(days=60))

    assert (await user.get(setup_path)).status_code == 200


async def test_use_extends_the_session(user, clock):
    clock.advance(timedelta(days=60))
    await user.get("/account")
    clock.advance(timedelta(days=60))

    assert (await user.get("/account")).status_code == 200


async def test_token_is_stored_hashed(user, runtime):
    async with runtime.database.read() as session:
        assert user.token not in await session.scalar(select(UserSession.token_hash))


async def test_cleanup_deletes_only_idle_sessions(user, sign_in, runtime, clock, jobs):
    clock.advance(timedelta(days=60))
    recent_user = await sign_in("recent@example.com")
    clock.advance(timedelta(days=30))

    await jobs.run(delete_expired_credentials)

    async with runtime.database.read() as session:
        assert list(await session.scalars(select(UserSession.user_id))) == [recent_user.user_id]
