"""Calls every route as someone who must not reach it."""

from collections import defaultdict
from uuid import uuid4

import pytest
from starlette.routing import WebSocketRoute

from tests.security.operations import OPERATIONS
from tests.support.responses import get_error
from trellis.routes import ROUTERS

PUBLIC_OPERATION_NAMES = {
    "get_health",
    "request_code",
    "revoke_session",
    "verify_code",
    "upload_diagnostics",
}
# They act on the caller's own account or session, or read no stored data.
ACCOUNT_OPERATION_NAMES = {
    "accept_invite",
    "create_location",
    "delete_account",
    "get_account",
    "get_layout_advice",
    "list_locations",
    "list_push_messages",
    "list_time_zones",
    "preview_account_deletion",
    "preview_invite",
    "register_push",
    "sign_out",
    "unregister_push",
    "update_account",
}
# The kind of object that a client-generated `id` names.
CREATED_ID_NAMES = {
    "create_location": "locationId",
    "create_profile": "profileId",
    "create_schedule": "scheduleId",
    "start_guest_change": "changeId",
    "start_setup_wifi": "changeId",
    "start_wifi_change": "changeId",
}
OBJECT_ERROR_CODES = {
    "admin_not_found",
    "alert_not_found",
    "device_not_found",
    "invite_not_found",
    "merge_not_suggested",
    "node_not_found",
    "profile_not_found",
    "schedule_not_found",
    "not_found",
    "wifi_change_not_found",
}

PRIVATE_OPERATIONS = [entry for entry in OPERATIONS if entry.name not in PUBLIC_OPERATION_NAMES]
LOCATION_OPERATIONS = [
    entry for entry in PRIVATE_OPERATIONS if entry.name not in ACCOUNT_OPERATION_NAMES
]


async def list_unexpected_results(operations, client, ids, expected_error):
    responses = {entry.name: await entry.send_request(client, ids) for entry in operations}
    return {
        name: (response.status_code, response.text)
        for name, response in responses.items()
        if response.is_success or get_error(response) != expected_error
    }


def test_routes_outside_the_openapi_document_are_the_known_ones():
    paths = {
        route.path
        for router in ROUTERS
        for route in router.routes
        if isinstance(route, WebSocketRoute) or not route.include_in_schema
    }

    assert paths == {"/events", "/usp/{token}", "/invite/{code}", "/alert/{location_id}/{alert_id}"}


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer unknown"}])
async def test_private_routes_refuse_a_caller_without_a_session(client, home, headers):
    client.headers.update(headers)
    ids = defaultdict(lambda: str(uuid4()), locationId=home.location_id)

    results = await list_unexpected_results(PRIVATE_OPERATIONS, client, ids, (401, "unauthorized"))

    assert results == {}


async def test_location_routes_refuse_a_stranger(create_filled_home, create_home):
    _, ids = await create_filled_home()
    stranger = (await create_home()).client

    results = await list_unexpected_results(
        LOCATION_OPERATIONS, stranger, ids, (404, "location_not_found")
    )

    assert results == {}


async def test_location_routes_refuse_a_removed_admin(create_filled_home, add_admin):
    home, ids = await create_filled_home()
    admin = await add_admin(home)
    assert (await admin.get(home.path)).is_success
    await home.send("DELETE", f"/admins/{admin.user_id}")

    results = await list_unexpected_results(
        LOCATION_OPERATIONS, admin, ids, (404, "location_not_found")
    )

    assert results == {}


async def test_routes_refuse_the_object_ids_of_another_location(create_filled_home):
    home, ids = await create_filled_home()
    _, foreign_ids = await create_filled_home()
    unexpected_results = {}

    for operation in LOCATION_OPERATIONS:
        values = {field.name: field.select_id(foreign_ids) for field in operation.object_fields}
        # Each id alone, then all together, as in a foreign schedule under its own profile.
        for names in {*((name,) for name in values), tuple(values)} - {()}:
            replaced_values = {name: values[name] for name in names}
            response = await operation.send_request(home.client, ids, **replaced_values)
            if response.is_success or response.json()["code"] not in OBJECT_ERROR_CODES:
                unexpected_results[operation.name, names] = (response.status_code, response.text)

    assert unexpected_results == {}


async def test_creation_refuses_the_id_of_another_locations_object(create_filled_home):
    home, ids = await create_filled_home()
    _, foreign_ids = await create_filled_home()
    errors = {}

    for operation in OPERATIONS:
        if operation.has_field("id"):
            foreign_id = foreign_ids[CREATED_ID_NAMES[operation.name]]
            response = await operation.send_request(home.client, ids, id=foreign_id)
            errors[operation.name] = get_error(response)

    assert errors == dict.fromkeys(CREATED_ID_NAMES, (409, "id_conflict"))


async def test_cursor_of_another_location_gives_an_empty_page(create_filled_home):
    home, ids = await create_filled_home()
    foreign_home, foreign_ids = await create_filled_home()
    pages = {}

    for operation in OPERATIONS:
        if operation.has_field("cursor"):
            foreign_page = await operation.send_request(foreign_home.client, foreign_ids)
            cursor = foreign_page.json()["items"][0]["id"]
            response = await operation.send_request(home.client, ids, cursor=cursor)
            pages[operation.name] = response.json()["items"]

    assert pages == {name: [] for name in pages}


async def test_account_routes_reveal_no_location_of_another_account(create_filled_home, user):
    home, ids = await create_filled_home()
    operations = [entry for entry in PRIVATE_OPERATIONS if entry.name in ACCOUNT_OPERATION_NAMES]

    texts = [
        (await operation.send_request(user, ids)).text
        for operation in operations
        if operation.method == "GET"
    ]

    assert [text for text in texts if home.location_id in text or home.name in text] == []


async def test_response_with_personal_data_is_not_cacheable(user):
    assert (await user.get("/account")).headers["Cache-Control"] == "no-store"
