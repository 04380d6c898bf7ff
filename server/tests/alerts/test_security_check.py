from dev.simulator import InsecureSetting


async def test_check_counts_the_problem_of_an_alert_marked_resolved(home, driver):
    await driver.enable_setting(InsecureSetting.WPS_PIN)
    await driver.mark_resolved()
    assert await home.send("POST", "/alerts/security-check") == {"problemCount": 1}


async def test_fix_clears_an_alert_marked_resolved(home, driver):
    await driver.enable_setting(InsecureSetting.WPS_PIN)
    alert = await driver.mark_resolved()
    assert (await home.send("POST", f"/alerts/{alert['id']}/fix"))["resolution"] == "cleared"
