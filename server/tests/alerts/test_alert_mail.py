import re

import pytest

from dev.simulator import InsecureSetting


@pytest.fixture
def raise_alert(driver):
    async def raise_and_send():
        await driver.enable_setting(InsecureSetting.WEP)
        await driver.advance()

    return raise_and_send


async def test_every_admin_gets_the_mail(home, add_admin, raise_alert, mailbox):
    admin = await add_admin(home)
    await raise_alert()
    assert sorted(mail.to for mail in mailbox.messages) == sorted([home.client.email, admin.email])


async def test_refused_mail_is_sent_once_when_smtp_recovers(driver, raise_alert, mailbox):
    mailbox.is_refusing = True
    await raise_alert()
    mailbox.is_refusing = False
    await driver.advance(minutes=1)
    await driver.advance(minutes=10)
    assert len(mailbox.messages) == 1


async def test_waiting_mail_of_a_resolved_alert_is_dropped(driver, raise_alert, mailbox):
    mailbox.is_refusing = True
    await raise_alert()
    await driver.mark_resolved()
    mailbox.is_refusing = False
    await driver.advance(minutes=1)
    assert mailbox.messages == []


@pytest.mark.parametrize(
    ("name", "expected_html"), [("<b>Home</b>", "&lt;b&gt;Home&lt;/b&gt;"), ("=1+1", "=1+1")]
)
async def test_location_name_stays_text(home, raise_alert, mailbox, name, expected_html):
    await home.send("PATCH", "", {"name": name})
    await raise_alert()
    [mail] = mailbox.messages
    assert mail.text.startswith(name)
    assert expected_html in mail.html
    assert "<b>" not in mail.html


async def test_mail_links_to_a_page_that_opens_the_alert(
    home, driver, client, raise_alert, mailbox
):
    await raise_alert()
    [alert] = await driver.list_alerts()
    page = await client.get(re.search(r"/alert/\S+", mailbox.messages[0].text)[0])
    assert f"trellis://alert/{home.location_id}/{alert['id']}" in page.text


async def test_mail_is_abandoned_after_the_last_attempt(monkeypatch, driver, raise_alert, mailbox):
    monkeypatch.setattr("trellis.alerts.mail.MAX_ATTEMPT_COUNT", 2)
    mailbox.is_refusing = True
    await raise_alert()
    await driver.advance(minutes=1)
    mailbox.is_refusing = False
    await driver.advance(minutes=10)
    assert mailbox.messages == []


async def test_waiting_mail_of_a_removed_admin_is_dropped(
    home, driver, add_admin, raise_alert, mailbox
):
    admin = await add_admin(home)
    mailbox.is_refusing = True
    await raise_alert()
    await home.send("DELETE", f"/admins/{admin.user_id}")

    mailbox.is_refusing = False
    await driver.advance(minutes=1)

    assert [mail.to for mail in mailbox.messages] == [home.client.email]
