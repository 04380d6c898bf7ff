import pytest

from dev.households import ExtenderSpec
from tests.gateway.results import EXTENDER_MAC
from tests.support.tuning import TunedHome


@pytest.fixture
def tuned(home, jobs, clock):
    return TunedHome(home, jobs, clock)


@pytest.fixture
async def mesh(create_home, jobs, clock):
    """A home with one extender."""
    home = await create_home(extenders=[ExtenderSpec(mac=EXTENDER_MAC, serial="TE1")])
    return TunedHome(home, jobs, clock)
