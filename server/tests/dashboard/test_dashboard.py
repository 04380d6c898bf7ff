async def test_dashboard_counts_online_and_paused_devices(home):
    await home.send("POST", f"/devices/{home.devices[0]['id']}/pause", {})
    dashboard = await home.send("GET", "/dashboard")
    assert dashboard["location"]["status"] == "online"
    assert dashboard["onlineDeviceCount"] == len(home.devices)
    assert dashboard["pausedDeviceCount"] == 1


async def test_dashboard_lists_the_gateway_with_its_devices(home):
    [node] = (await home.send("GET", "/dashboard"))["nodes"]
    assert (node["role"], node["online"]) == ("gateway", True)
    assert node["deviceCount"] == len(home.devices)


async def test_dashboard_takes_at_most_six_statements(home, count_statements):
    with count_statements() as statements:
        await home.send("GET", "/dashboard")
    assert len(statements) <= 6
