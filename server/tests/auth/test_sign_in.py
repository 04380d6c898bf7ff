import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from tests.support.responses import get_error
from trellis.accounts.models import User
from trellis.auth.models import SignInCode
from trellis.auth.service import consume_code, send_code, store_code
from trellis.auth.tasks import delete_expired_credentials
from trellis.core.errors import ApiError

EMAIL = "user@example.com"
OTHER_ADDRESS = "203.0.113.1"


async def request_code(client, email=EMAIL):
    return await client.post("/auth/code", json={"email": email})


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def count_rows(runtime, model):
    async with runtime.database.read() as session:
        return await session.scalar(select(func.count()).select_from(model))


async def test_mailed_code_gives_a_token_for_the_account(client, mailbox):
    await request_code(client)
    token = (await verify_code(client, mailbox.get_sign_in_code(EMAIL))).json()["token"]

    response = await client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


async def test_email_case_and_white_space_lead_to_one_account(client, mailbox, runtime, sign_in):
    await sign_in(EMAIL)
    await request_code(client, " User@Example.com ")

    response = await verify_code(client, mailbox.get_sign_in_code(EMAIL), "USER@example.com")

    assert response.status_code == 200
    assert await count_rows(runtime, User) == 1


async def test_pasted_code_may_hold_spaces_and_leading_zeros(client, runtime):
    await store_code(runtime, EMAIL, "004271")

    assert (await verify_code(client, " 004 271 ")).status_code == 200


async def test_wrong_code_reports_the_attempts_left(client, runtime):
    await store_code(runtime, EMAIL, "111111")

    response = await verify_code(client, "222222")

    assert response.status_code == 400
    assert (response.json()["code"], response.json()["attemptsLeft"]) == ("code_incorrect", 2)


async def test_three_wrong_codes_void_the_code(client, runtime):
    await store_code(runtime, EMAIL, "111111")
    for _ in range(3):
        await verify_code(client, "222222")

    assert (await verify_code(client, "111111")).json()["code"] == "code_expired"


async def test_concurrent_guesses_get_only_three_attempts(client, runtime):
    await store_code(runtime, EMAIL, "111111")

    responses = await asyncio.gather(*(verify_code(client, "222222") for _ in range(8)))

    assert [response.json()["code"] for response in responses].count("code_incorrect") == 3


async def test_code_works_once(client, runtime):
    await store_code(runtime, EMAIL, "111111")
    await verify_code(client, "111111")

    assert (await verify_code(client, "111111")).json()["code"] == "code_expired"


@pytest.mark.parametrize(
    ("age_seconds", "expected"), [(599, (200, None)), (600, (400, "code_expired"))]
)
async def test_code_lasts_ten_minutes(client, runtime, clock, age_seconds, expected):
    await store_code(runtime, EMAIL, "111111")
    clock.advance(timedelta(seconds=age_seconds))

    assert get_error(await verify_code(client, "111111")) == expected


async def test_new_code_has_three_attempts_again(client, runtime):
    await store_code(runtime, EMAIL, "111111")
    await verify_code(client, "000000")
    await store_code(runtime, EMAIL, "222222")

    assert (await verify_code(client, "000000")).json()["attemptsLeft"] == 2


async def test_new_code_replaces_an_expired_one(client, runtime, clock):
    await store_code(runtime, EMAIL, "111111")
    clock.advance(timedelta(minutes=10))
    await store_code(runtime, EMAIL, "222222")

    assert (await verify_code(client, "222222")).status_code == 200


async def test_sign_in_keeps_the_code_of_another_address(client, runtime):
    for email in (EMAIL, "other@example.com"):
        await store_code(runtime, email, "111111")
    await verify_code(client, "111111", "other@example.com")

    assert (await verify_code(client, "111111")).status_code == 200


async def test_mailed_code_keeps_its_leading_zeros(client, mailbox, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: 42)
    await request_code(client)

    assert mailbox.messages[0].subject.startswith("000042 ")


async def test_new_code_voids_the_previous_one(client, runtime):
    await store_code(runtime, EMAIL, "111111")
    await store_code(runtime, EMAIL, "222222")

    assert (await verify_code(client, "111111")).status_code == 400


async def test_reply_is_the_same_with_and_without_an_account(client, sign_in):
    await sign_in(EMAIL)

    with_account = await request_code(client)
    without_account = await request_code(client, "other@example.com")

    assert with_account.status_code == without_account.status_code == 200
    assert with_account.json().keys() == without_account.json().keys()


async def test_invalid_email_names_the_field(client):
    response = await request_code(client, "user@example")

    assert response.status_code == 422
    assert list(response.json()["fields"]) == ["email"]


async def test_second_request_within_30_seconds_gets_retry_after(client):
    await request_code(client)

    response = await request_code(client)

    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 30


async def test_concurrent_requests_send_one_mail(client, mailbox):
    await asyncio.gather(*(request_code(client) for _ in range(5)))

    assert len(mailbox.messages) == 1


async def test_limit_per_email_spans_ip_addresses(client, runtime, override_settings):
    override_settings(sign_in_rate_limit_per_email="1/day")
    await send_code(runtime, EMAIL, OTHER_ADDRESS)

    assert (await request_code(client)).status_code == 429


async def test_limit_per_ip_address_spares_other_ip_addresses(client, runtime, override_settings):
    override_settings(sign_in_rate_limit_per_ip="1/hour")
    await send_code(runtime, "other@example.com", OTHER_ADDRESS)

    assert (await request_code(client)).status_code == 200


async def test_limit_per_ip_address_spans_emails(client, override_settings):
    override_settings(sign_in_rate_limit_per_ip="1/hour")
    await request_code(client)

    assert (await request_code(client, "other@example.com")).status_code == 429


async def test_smtp_failure_is_reported(client, mailbox):
    mailbox.is_refusing = True

    assert (await request_code(client)).json()["code"] == "mail_failed"


async def test_smtp_failure_keeps_the_previous_code(client, mailbox, runtime):
    await store_code(runtime, EMAIL, "111111")
    mailbox.is_refusing = True
    await request_code(client)

    assert (await verify_code(client, "111111")).status_code == 200


async def test_smtp_failure_does_not_count_against_the_limit(client, mailbox):
    mailbox.is_refusing = True
    await request_code(client)
    mailbox.is_refusing = False

    assert (await request_code(client)).status_code == 200


async def test_code_is_stored_hashed(runtime):
    await store_code(runtime, EMAIL, "123456")

    async with runtime.database.read() as session:
        assert "123456" not in await session.scalar(select(SignInCode.code_hash))


async def test_cleanup_deletes_only_expired_codes(runtime, clock, jobs):
    await store_code(runtime, EMAIL, "111111")
    clock.advance(timedelta(minutes=11))
    await store_code(runtime, "other@example.com", "111111")

    await jobs.run(delete_expired_credentials)

    async with runtime.database.read() as session:
        assert list(await session.scalars(select(SignInCode.email))) == ["other@example.com"]


async def test_tries_over_the_rate_limit_do_not_void_a_code(client, runtime, override_settings):
    override_settings(verification_rate_limit="1/hour")
    await verify_code(client, "000000")
    await store_code(runtime, EMAIL, "123456")

    statuses = [(await verify_code(client, "000000")).status_code for _ in range(3)]

    assert statuses == [429, 429, 429]
    async with runtime.database.read() as session:
        assert await session.scalar(select(SignInCode.attempts_left)) == 3


async def test_reply_gives_the_time_until_the_next_code(client):
    assert 0 < (await request_code(client)).json()["resendAfterSeconds"] <= 30


async def test_request_from_another_ip_address_does_not_lock_the_user_out(client, runtime):
    await send_code(runtime, EMAIL, OTHER_ADDRESS)

    assert (await request_code(client)).status_code == 200


async def test_guesses_from_another_ip_address_do_not_lock_the_user_out(
    client, runtime, override_settings
):
    override_settings(verification_rate_limit="1/hour")
    await store_code(runtime, EMAIL, "111111")
    with pytest.raises(ApiError):
        await consume_code(runtime, EMAIL, "000000", OTHER_ADDRESS)

    assert (await verify_code(client, "111111")).status_code == 200
