"""HTTP clients of the API under test."""

import pytest

from dev.api_client import ApiClient, create_user_client


@pytest.fixture
async def client(server, exit_stack):
    return await exit_stack.enter_async_context(ApiClient(server.url))


@pytest.fixture
def sign_in(server, exit_stack):
    first_server = server

    async def create_client(email=None, server=None):
        server = server or first_server
        client = await create_user_client(server.runtime, server.url, email)
        return await exit_stack.enter_async_context(client)

    return create_client


@pytest.fixture
async def user(sign_in):
    return await sign_in()
