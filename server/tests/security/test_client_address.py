"""The address that a rate limit counts. Every request comes from loopback."""

from ipaddress import ip_network

import pytest

from dev.api_client import ApiClient
from dev.settings import DevelopmentSettings
from tests.support.server import run_api_server

ALLOWED, REFUSED = 200, 429


@pytest.fixture
def request_codes(settings, clock, exit_stack):
    """Request a code for each X-Forwarded-For value, at one an hour; return the last status."""

    async def send_requests(trusted_proxy, *forwarded_values):
        values = {
            "trusted_proxies": [ip_network(trusted_proxy)] if trusted_proxy else [],
            "sign_in_rate_limit_per_ip": "1/hour",
        }
        server = await exit_stack.enter_async_context(
            run_api_server(settings.model_copy(update=values), clock)
        )
        async with ApiClient(server.url) as client:
            for index, value in enumerate(forwarded_values):
                response = await client.post(
                    "/auth/code",
                    json={"email": f"user{index}@example.com"},
                    headers={"X-Forwarded-For": value},
                )
        return response.status_code

    return send_requests


@pytest.mark.parametrize("trusted_proxy", [None, "192.0.2.0/24"])
async def test_header_from_an_untrusted_peer_is_ignored(request_codes, trusted_proxy):
    assert await request_codes(trusted_proxy, "203.0.113.1", "203.0.113.2") == REFUSED


@pytest.mark.parametrize(
    "addresses", [("203.0.113.1", "203.0.113.2"), ("2001:db8:0:100::1", "2001:db8:0:200::1")]
)
async def test_subscribers_behind_a_trusted_proxy_count_separately(request_codes, addresses):
    assert await request_codes("127.0.0.1", *addresses) == ALLOWED


@pytest.mark.parametrize(
    "values",
    [
        pytest.param(("198.51.100.1, 203.0.113.1", "198.51.100.2, 203.0.113.1"), id="forged entry"),
        pytest.param(("2001:db8:0:100::1", "2001:db8:0:1ff::2"), id="one IPv6 prefix"),
        pytest.param(("203.0.113.1", "::ffff:203.0.113.1"), id="IPv4-mapped"),
        pytest.param(("203.0.113.1:1000", "203.0.113.1:2000"), id="source port"),
        pytest.param(("first", "second"), id="not addresses"),
    ],
)
async def test_one_subscriber_behind_a_trusted_proxy_has_one_quota(request_codes, values):
    assert await request_codes("127.0.0.1", *values) == REFUSED


def test_trusted_proxies_are_read_as_a_comma_separated_list(monkeypatch):
    monkeypatch.setenv("TRUSTED_PROXIES", "192.0.2.1, 2001:db8::/32")

    assert list(map(str, DevelopmentSettings().trusted_proxies)) == [
        "192.0.2.1/32",
        "2001:db8::/32",
    ]
