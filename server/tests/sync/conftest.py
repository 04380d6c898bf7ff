import pytest


@pytest.fixture
def sync_service(server):
    return server.app.state.sync


@pytest.fixture
async def paused_mac(home):
    device = home.devices[0]
    response = await home.client.post(f"{home.path}/devices/{device['id']}/pause", json={})
    response.raise_for_status()
    return device["mac"]
