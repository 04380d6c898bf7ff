from datetime import timedelta

from tests.support.invites import list_invited_emails

EMAIL = "invitee@example.com"


async def test_page_links_to_the_app(client, home, send_invite):
    code = await send_invite(home, EMAIL)

    assert f'href="trellis://invite/{code}"' in (await client.get(f"/invite/{code}")).text


async def test_invite_stays_pending_after_a_mail_scanner_opens_it(client, home, send_invite):
    code = await send_invite(home, EMAIL)

    for _ in range(2):
        await client.get(f"/invite/{code}")

    assert await list_invited_emails(home) == [EMAIL]


async def test_location_name_stays_text(client, create_home, send_invite):
    code = await send_invite(await create_home(name="<b>Home</b>"), EMAIL)

    assert "&lt;b&gt;Home&lt;/b&gt;" in (await client.get(f"/invite/{code}")).text


async def test_expired_page_does_not_name_the_location(client, home, send_invite, clock):
    code = await send_invite(home, EMAIL)
    clock.advance(timedelta(days=8))

    response = await client.get(f"/invite/{code}")

    assert (response.status_code, "Invite expired" in response.text) == (410, True)
    assert home.name not in response.text


async def test_unknown_code_gets_a_page(client):
    response = await client.get("/invite/AAAA")

    assert (response.status_code, "Invite not found" in response.text) == (404, True)


async def test_page_is_rate_limited(client, override_settings):
    override_settings(invite_lookup_rate_limit="1/hour")
    await client.get("/invite/AAAA")

    response = await client.get("/invite/AAAA")

    assert (response.status_code, "Retry-After" in response.headers) == (429, True)
