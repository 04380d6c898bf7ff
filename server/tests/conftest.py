"""Fixtures are in tests/support, one module per topic."""

from hypothesis import settings

pytest_plugins = [
    "tests.support.jobs",
    "tests.support.statements",
    "tests.support.server",
    "tests.support.clients",
    "tests.support.gateways",
    "tests.support.homes",
    "tests.support.events",
    "tests.support.invites",
    "tests.support.profiles",
]

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.register_profile("long", max_examples=2000, deadline=None, database=None)
settings.load_profile("seeded")
