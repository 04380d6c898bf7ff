import pytest

from dev.simulator import CapabilitySet, Fault, FaultKind, InsecureSetting
from tests.support.alerts import AlertDriver
from tests.support.homes import for_each_capability_set
from trellis.sync.alert_steps import check_security

RULES_BY_SETTING = {
    InsecureSetting.OPEN_NETWORK: "weak_encryption",
    InsecureSetting.WEP: "weak_encryption",
    InsecureSetting.WPA1: "weak_encryption",
    InsecureSetting.TKIP: "weak_encryption",
    InsecureSetting.WPS_PIN: "wps_pin",
    InsecureSetting.REMOTE_ADMINISTRATION: "remote_administration",
    InsecureSetting.UPNP_PORT: "upnp_port",
}
for_each_setting = pytest.mark.parametrize("setting", list(InsecureSetting))


async def request_fix(driver):
    [alert] = await driver.list_alerts()
    return await driver.home.client.post(f"{driver.home.path}/alerts/{alert['id']}/fix")


@for_each_capability_set
async def test_secure_gateway_opens_no_alert(driver):
    await driver.run_step(check_security)
    assert await driver.list_alerts() == []


@for_each_setting
async def test_poll_opens_the_alert_of_an_insecure_setting(home, driver, setting):
    home.gateway.enable_insecure_setting(setting)
    await driver.run_step(check_security)
    assert await driver.list_rules() == [RULES_BY_SETTING[setting]]


@for_each_setting
async def test_fix_changes_the_gateway_and_resolves_the_alert(home, driver, setting):
    await driver.enable_setting(setting)
    response = await request_fix(driver)
    assert response.json()["status"] == "resolved"
    assert not home.gateway.has_insecure_setting(setting)


@for_each_capability_set
async def test_encryption_fix_keeps_the_name_and_the_password(home, driver):
    await driver.enable_setting(InsecureSetting.OPEN_NETWORK)
    (await request_fix(driver)).raise_for_status()
    assert (home.gateway.ssid, home.gateway.passphrase) == (home.ssid, home.password)


async def test_alert_resolves_when_the_setting_is_corrected_on_the_gateway(home, driver):
    await driver.enable_setting(InsecureSetting.WPS_PIN)
    for path in home.gateway.get_values("Device.WiFi.AccessPoint.*.WPS.Enable"):
        home.gateway.set_value(path, "false")
    await driver.advance(minutes=15)
    await driver.run_step(check_security)
    assert await driver.list_rules("resolved") == ["wps_pin"]


async def test_poll_skips_the_reading_within_the_interval(home, driver):
    await driver.run_step(check_security)
    home.gateway.enable_insecure_setting(InsecureSetting.WPS_PIN)
    await driver.run_step(check_security)
    assert await driver.list_alerts() == []


async def test_only_weak_encryption_is_mailed(driver, mailbox):
    for setting in (InsecureSetting.WEP, InsecureSetting.WPS_PIN, InsecureSetting.UPNP_PORT):
        await driver.enable_setting(setting)
    await driver.advance()
    assert [mail.subject for mail in mailbox.messages] == ["Maple Street: Wi-Fi uses old security"]


async def test_refused_fix_leaves_the_alert_open(home, driver):
    await driver.enable_setting(InsecureSetting.WPS_PIN)
    home.gateway.inject_fault(Fault(FaultKind.REFUSE, writes_only=True))
    response = await request_fix(driver)
    assert response.json()["code"] == "gateway_refused"
    assert await driver.list_rules() == ["wps_pin"]


async def test_fix_that_the_gateway_acknowledges_without_effect_fails(monkeypatch, driver):
    async def ignore_fix(_client):
        pass

    monkeypatch.setattr("trellis.gateway.security.disable_wps_pin", ignore_fix)
    await driver.enable_setting(InsecureSetting.WPS_PIN)
    assert (await request_fix(driver)).json()["code"] == "gateway_refused"


async def test_alert_without_a_fix_refuses_one(driver):
    await driver.flap(5)
    assert (await request_fix(driver)).json()["code"] == "alert_not_fixable"


async def test_capable_gateway_has_every_rule(home):
    assert (await home.send("GET", "/alerts/coverage"))["unsupportedRules"] == []


async def test_gateway_without_a_mesh_has_no_extender_rules(create_home):
    home = await create_home(capability_set=CapabilitySet.GATEWAY_ONLY)
    coverage = await home.send("GET", "/alerts/coverage")
    assert {"extender_offline", "extender_weak_link"} <= set(coverage["unsupportedRules"])


async def test_gateway_that_hides_port_origins_gets_no_port_alert(create_home, server, clock):
    home = await create_home(capability_set=CapabilitySet.RETIRED_NAMES)
    driver = AlertDriver(home, server, clock)
    await driver.enable_setting(InsecureSetting.UPNP_PORT)
    assert "upnp_port" in (await home.send("GET", "/alerts/coverage"))["unsupportedRules"]
    assert await driver.list_alerts() == []


async def test_fix_is_applied_after_another_admin_marked_the_alert_resolved(home, driver):
    await driver.enable_setting(InsecureSetting.WPS_PIN)
    alert = await driver.mark_resolved()
    await home.send("POST", f"/alerts/{alert['id']}/fix")
    assert not home.gateway.has_insecure_setting(InsecureSetting.WPS_PIN)


async def test_encryption_alert_resolves_at_the_first_poll_after_a_correction(home, driver):
    await driver.enable_setting(InsecureSetting.OPEN_NETWORK)
    for path in home.gateway.get_values("Device.WiFi.AccessPoint.*.Security.ModeEnabled"):
        home.gateway.set_value(path, "WPA2-Personal")
    await driver.run_step(check_security)
    assert await driver.list_rules("resolved") == ["weak_encryption"]


async def test_accepted_port_does_not_hide_the_port_of_another_device(home, driver):
    await driver.enable_setting(InsecureSetting.UPNP_PORT)
    await driver.mark_resolved()
    home.gateway.enable_insecure_setting(InsecureSetting.UPNP_PORT)
    *_, path = home.gateway.get_values("Device.NAT.PortMapping.*.InternalClient")
    home.gateway.set_value(path, "192.168.1.99")
    await home.send("POST", "/alerts/security-check")
    assert await driver.list_rules() == ["upnp_port"]
