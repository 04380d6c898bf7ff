from hashlib import sha256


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
