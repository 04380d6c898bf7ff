"""A new write route needs a request in write_requests.py, or an exemption here."""

import json
from pathlib import Path

import pytest

from dev.api_client import check_response
from tests.activity.write_requests import RequestBuilder

EXEMPT_OPERATIONS = {
    # The log is deleted with the location.
    "delete_location",
    "discard_setup",
    # These change no setting.
    "save_setup_step",
    "dismiss_extender_advice",
    "check_security",
    "mark_alert_read",
    "mark_all_alerts_read",
}

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
WRITE_OPERATIONS = {
    operation["operationId"]: (method, template)
    for template, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
    if template.startswith("/locations/{locationId}") and method != "get"
}


def test_every_exemption_names_an_operation():
    assert WRITE_OPERATIONS.keys() >= EXEMPT_OPERATIONS


@pytest.mark.parametrize("operation_id", sorted(WRITE_OPERATIONS.keys() - EXEMPT_OPERATIONS))
async def test_write_is_logged_with_its_actor(
    operation_id, home, clock, jobs, add_admin, register_equipment, gateway
):
    method, template = WRITE_OPERATIONS[operation_id]
    builder = RequestBuilder(home, clock, add_admin, register_equipment, gateway)
    path = await builder.build_path(operation_id, template)
    body = await builder.build_body(operation_id)
    activity_path = "/".join([*path.split("/")[:3], "activity"])
    earlier_entries = (await home.client.get(activity_path)).json()["items"]
    home.gateway.behavior.max_test_seconds = 0.01

    check_response(await home.client.request(method, path, json=body))
    await jobs.wait_until_idle()

    latest_entry = (await home.client.get(activity_path)).json()["items"][0]
    assert latest_entry["id"] not in {entry["id"] for entry in earlier_entries}
    assert latest_entry["isCurrentUser"]
