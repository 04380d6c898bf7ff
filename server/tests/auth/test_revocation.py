from hashlib import sha256

from sqlalchemy import select

from tests.support.responses import get_error
from trellis.auth.models import UserSession


def compute_token_hash(user):
    return sha256(user.token.encode()).hexdigest()


async def test_token_hash_ends_its_session(client, user):
    await client.post("/auth/revoke", json={"tokenHash": compute_token_hash(user)})

    assert (await user.get("/account")).status_code == 401


async def test_revocation_keeps_the_other_sessions(client, user, sign_in):
    second_phone = await sign_in(user.email)

    await client.post("/auth/revoke", json={"tokenHash": compute_token_hash(user)})

    assert (await second_phone.get("/account")).status_code == 200


async def test_unknown_token_hash_succeeds(client):
    response = await client.post("/auth/revoke", json={"tokenHash": "0" * 64})

    assert response.status_code == 204


async def test_token_hash_is_not_a_bearer_token(client, user):
    headers = {"Authorization": f"Bearer {compute_token_hash(user)}"}

    assert (await client.get("/account", headers=headers)).status_code == 401


async def test_stored_hash_does_not_end_its_session(client, user, runtime):
    async with runtime.database.read() as session:
        stored_hash = await session.scalar(select(UserSession.token_hash))

    await client.post("/auth/revoke", json={"tokenHash": stored_hash})

    assert (await user.get("/account")).status_code == 200


async def test_revocations_are_rate_limited(client, override_settings):
    override_settings(revocation_rate_limit="1/hour")
    await client.post("/auth/revoke", json={"tokenHash": "0" * 64})

    response = await client.post("/auth/revoke", json={"tokenHash": "0" * 64})

    assert get_error(response) == (429, "rate_limited")
