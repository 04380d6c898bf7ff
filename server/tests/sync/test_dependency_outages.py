"""The gateway's API process loses PostgreSQL or Redis, while the phone's keeps both."""

import pytest

from dev.polling import wait_until
from tests.support.proxy import TcpProxy
from tests.support.server import run_api_server
from tests.sync.rows import load_equipment

MAC = "00:00:5E:00:53:77"


@pytest.fixture(params=["database_url", "redis_url"])
def url_setting(request):
    return request.param


@pytest.fixture
async def proxy(settings, url_setting, exit_stack):
    return await exit_stack.enter_async_context(TcpProxy(getattr(settings, url_setting)).serve())


@pytest.fixture
async def home(settings, clock, url_setting, proxy, exit_stack, create_home):
    proxied_settings = settings.model_copy(update={url_setting: proxy.url})
    server = await exit_stack.enter_async_context(run_api_server(proxied_settings, clock))
    return await create_home(server=server)


@pytest.fixture
def wait_for_failure(proxy):
    """Wait until the server has tried, and failed, to reach the dependency again."""
    return lambda: wait_until(lambda: proxy.refusal_count)


async def test_stores_a_client_that_joined_during_the_outage(home, proxy, wait_for_failure):
    proxy.cut_connections()
    home.gateway.home.add_client(MAC)
    await wait_for_failure()
    proxy.allow_connections()

    async def is_listed():
        return any(device["mac"] == MAC for device in await home.get_devices())

    assert await wait_until(is_listed)


async def test_routes_requests_again_on_the_same_connection(home, proxy, wait_for_failure):
    proxy.cut_connections()
    await wait_for_failure()
    proxy.allow_connections()

    async def is_pause_confirmed():
        path = f"{home.path}/devices/{home.devices[0]['id']}/pause"
        return (await home.client.post(path, json={})).is_success

    await wait_until(is_pause_confirmed)
    assert home.gateway.connection_count == 1


async def test_records_a_disconnection_from_the_outage(runtime, home, proxy, wait_for_failure):
    proxy.cut_connections()
    home.gateway.power_off()
    await wait_for_failure()
    proxy.allow_connections()

    async def get_offline_deadline():
        return (await load_equipment(runtime, home.gateway)).offline_due_at

    assert await wait_until(get_offline_deadline)


async def test_accepts_a_gateway_that_was_refused_during_the_outage(home, proxy, wait_for_failure):
    proxy.cut_connections()
    home.gateway.drop_connection()
    await wait_for_failure()
    proxy.allow_connections()
    assert await wait_until(lambda: home.gateway.connection_count > 1)
