"""An offline location is read-only. A new write route is checked by itself."""

from tests.security.operations import OPERATIONS
from tests.support.equipment import take_home_offline
from tests.support.responses import get_error

EXEMPT_OPERATION_NAMES = {
    # Without these, a dead gateway would trap its owner.
    "delete_location",
    "remove_admin",
    "replace_gateway",
    "revoke_invite",
    "transfer_ownership",
    # These change only what the caller has read.
    "mark_alert_read",
    "mark_all_alerts_read",
}
WRITE_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if operation.method != "GET"
    and operation.path.startswith("/locations/{locationId}")
    and "/setup" not in operation.path
    and operation.name not in EXEMPT_OPERATION_NAMES
]


async def test_every_control_is_read_only(create_filled_home, server, clock):
    home, ids = await create_filled_home()
    await take_home_offline(home, server, clock)

    accepted_names = [
        operation.name
        for operation in WRITE_OPERATIONS
        if (response := await operation.send_request(home.client, ids)).is_success
        or get_error(response) != (409, "gateway_offline")
    ]

    assert accepted_names == []
