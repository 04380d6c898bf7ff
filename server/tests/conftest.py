"""Fixtures are in tests/support, one module per topic."""

from hypothesis import HealthCheck, settings

pytest_plugins = [
    "tests.support.timeouts",
    "tests.support.clock",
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

UNTIMED = settings(deadline=None, suppress_health_check=[HealthCheck.too_slow], database=None)
settings.register_profile("seeded", UNTIMED, derandomize=True)
settings.register_profile("long", UNTIMED, max_examples=2000)
settings.load_profile("seeded")
