"""Fixtures are in tests/support, one module per topic."""

from hypothesis import settings

pytest_plugins = [
    "tests.support.server",
    "tests.support.jobs",
    "tests.support.clients",
    "tests.support.events",
    "tests.support.statements",
]

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")
