"""No input gets a 5xx or a response outside the OpenAPI document."""

import asyncio

import hypothesis
import pytest
import requests
import schemathesis
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.security.operations import OPENAPI, OPERATIONS
from tests.support.sync import wait_for_sync

SCHEMA = schemathesis.openapi.from_dict(OPENAPI)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# An example is an HTTP request, which costs far more than one of another property test.
EXAMPLE_COUNT_DIVISOR = 20

# Values that Python parses, but that PostgreSQL, UTF-8 or date arithmetic can reject.
EDGE_NUMBERS = [-1, 2**31, 2**63, 10**400, 1e308, float("nan"), float("inf")]
EDGE_TEXTS = ["a\0b12345678", "a\ud800b12345678", "", "../..", "9" * 5000]
EDGE_VALUES_BY_FORMAT = {
    "date-time": ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "9999-12-31T23:59:59Z"],
    "email": ["\0@example.com", "\ud800@example.com", "é@例え.jp", "A <a@example.com>"],
    "uuid": ["\0", "00000000-0000-0000-0000-000000000000"],
}


def list_operations(method):
    """Put inner objects before outer ones, and sign-out last, so that none is gone too early."""
    operations = [entry for entry in OPERATIONS if entry.method == method]
    return sorted(operations, key=lambda entry: (entry.name == "sign_out", -len(entry.path)))


def list_edge_values(schema):
    if schema["type"] == "array":
        return [[], *([value] for value in list_edge_values(schema["items"]))]
    if schema["type"] in ("integer", "number"):
        return EDGE_NUMBERS
    return EDGE_VALUES_BY_FORMAT.get(schema.get("format"), EDGE_TEXTS)


def send_generated_requests(operation, mode, client, ids):
    strategy = SCHEMA[operation.path][operation.method].as_strategy(
        mode, path_parameters=operation.select_path_values(ids)
    )

    @hypothesis.given(strategy, hypothesis.strategies.booleans())
    @hypothesis.settings(
        max_examples=hypothesis.settings().max_examples // EXAMPLE_COUNT_DIVISOR,
        # Requests change the home, so a failing one cannot be shrunk reliably.
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    def send_case(case, has_random_ids):
        for field in operation.object_fields:
            if not has_random_ids and isinstance(case.body, dict) and field.name in case.body:
                case.body[field.name] = field.select_id(ids)
        headers = {"Authorization": f"Bearer {client.token}"}
        case.call_and_validate(str(client.base_url), session, headers, checks=CHECKS)

    with requests.Session() as session:
        session.trust_env = False
        send_case()


# The server draws its jitter from `random` while Hypothesis generates a request.
@pytest.mark.filterwarnings("ignore:Do not use the `random` module")
@pytest.mark.parametrize("method", sorted({entry.method for entry in OPERATIONS}))
async def test_generated_requests_get_documented_responses(create_filled_home, method):
    home, ids = await create_filled_home()

    for operation in list_operations(method):
        modes = [GenerationMode.POSITIVE]
        if any(field.location != "path" for field in operation.fields):
            modes.insert(0, GenerationMode.NEGATIVE)
        for mode in modes:
            # The server runs on this event loop, and Schemathesis blocks.
            await asyncio.to_thread(send_generated_requests, operation, mode, home.client, ids)
        await wait_for_sync()


async def test_edge_values_get_documented_responses(create_filled_home):
    home, ids = await create_filled_home()
    server_errors = {}

    for operation in OPERATIONS:
        case = SCHEMA[operation.path][operation.method].Case(
            path_parameters=operation.select_path_values(ids)
        )
        for field in operation.fields:
            if field.location == "path" and field.is_id:
                continue
            for value in [None, *list_edge_values(field.schema)]:
                if field.location == "path" and value == "":
                    continue
                response = await operation.send_request(home.client, ids, **{field.name: value})
                if response.is_server_error:
                    server_errors[operation.name, field.name, ascii(value)[:50]] = response.text
                else:
                    # Schemathesis reads the request too, and httpx streams a multipart one.
                    response.request.read()
                    case.validate_response(response, checks=CHECKS)

    assert server_errors == {}
