import pytest

from tests.support.alerts import AlertDriver


@pytest.fixture
def driver(home, server, clock):
    return AlertDriver(home, server, clock)
