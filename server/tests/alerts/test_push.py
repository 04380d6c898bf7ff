import pytest
from sqlalchemy import select

from dev.simulator import InsecureSetting
from tests.support.alerts import AlertDriver
from trellis.alerts.models import PushRegistration


async def list_titles(client):
    return [message["title"] for message in (await client.get("/push/messages")).json()]


@pytest.fixture
async def phone(home):
    (await home.client.put("/push/registration")).raise_for_status()
    return home.client


async def test_registered_phone_gets_the_alerts_of_all_its_locations(
    phone, driver, create_home, server, clock
):
    other_driver = AlertDriver(await create_home(owner=phone), server, clock)
    await driver.enable_setting(InsecureSetting.WEP)
    await other_driver.enable_setting(InsecureSetting.OPEN_NETWORK)
    assert await list_titles(phone) == ["Wi-Fi has no password", "Wi-Fi uses old security"]


async def test_phone_gets_no_alerts_of_other_accounts(user, driver):
    await user.put("/push/registration")
    await driver.enable_setting(InsecureSetting.WEP)
    assert await list_titles(user) == []


async def test_alert_from_before_the_registration_is_no_message(home, driver):
    await driver.enable_setting(InsecureSetting.WEP)
    await home.client.put("/push/registration")
    assert await list_titles(home.client) == []


async def test_read_alert_is_no_message(phone, home, driver):
    await driver.enable_setting(InsecureSetting.WEP)
    await home.send("POST", f"/alerts/{(await driver.get_detail())['id']}/read")
    assert await list_titles(phone) == []


async def test_unregistered_phone_gets_no_messages(phone, driver):
    await phone.delete("/push/registration")
    await driver.enable_setting(InsecureSetting.WEP)
    assert await list_titles(phone) == []


async def test_sign_out_deletes_the_registration(runtime, phone):
    (await phone.post("/auth/sign-out")).raise_for_status()
    async with runtime.database.read() as session:
        assert await session.scalar(select(PushRegistration)) is None


async def test_resolved_alert_is_no_message(phone, driver):
    await driver.enable_setting(InsecureSetting.WEP)
    await driver.mark_resolved()
    assert await list_titles(phone) == []


async def test_unregistering_keeps_the_registration_of_another_phone(phone, driver, sign_in):
    await (await sign_in(phone.email)).delete("/push/registration")
    await driver.enable_setting(InsecureSetting.WEP)

    assert await list_titles(phone) == ["Wi-Fi uses old security"]


async def test_registration_does_not_apply_to_another_phone(phone, driver, sign_in):
    await driver.enable_setting(InsecureSetting.WEP)

    assert await list_titles(await sign_in(phone.email)) == []
