import pytest

from dev.clock import AdjustableClock
from dev.settings import DevelopmentSettings
from dev.storage import disable_synchronous_commit, open_temporary_storage
from tests.faults.stack import run_stack
from tests.support.clock import START_TIME
from trellis.core.settings import Settings


@pytest.fixture
def stack_settings():
    base_settings = DevelopmentSettings(
        # Several stacks run at once, within PostgreSQL's default of 100 connections.
        database_pool_size=4,
        database_timeout_seconds=Settings.model_fields["database_timeout_seconds"].default,
        max_concurrent_nightly_tests=0,
    )
    with open_temporary_storage(base_settings) as settings:
        disable_synchronous_commit(settings)
        yield settings


@pytest.fixture
async def stack(stack_settings, tmp_path):
    """Each process writes its log to `tmp_path`."""
    clock = AdjustableClock()
    clock.set(START_TIME)
    async with run_stack(stack_settings, clock, tmp_path) as stack:
        yield stack
