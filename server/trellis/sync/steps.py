"""The steps of a sync: their order, and which of them each occasion requests.

Steps are idempotent. One that fails is retried with back-off, while the others continue.
"""

from trellis.sync.alert_steps import check_security
from trellis.sync.connect_steps import (
    configure_reconnect_backoff,
    create_subscriptions,
    mark_settings_for_restore,
    try_create_subscriptions,
    update_capabilities,
    verify_connection,
)
from trellis.sync.context import Step
from trellis.sync.presence import record_connection
from trellis.sync.restore_steps import mark_late_writes, restore_unconfirmed_settings
from trellis.sync.state_steps import (
    refresh_notified_hosts,
    refresh_state,
    refresh_state_after_setup,
)

# These succeed in order, once per connection, before any other step runs.
HANDSHAKE_STEPS: tuple[Step, ...] = (
    update_capabilities,
    mark_settings_for_restore,
    # A connected gateway is sent commands, whose results arrive only through a subscription.
    try_create_subscriptions,
    record_connection,
)

STEP_ORDER: tuple[Step, ...] = (
    verify_connection,
    create_subscriptions,
    configure_reconnect_backoff,
    mark_late_writes,
    refresh_notified_hosts,
    refresh_state,
    restore_unconfirmed_settings,
    refresh_state_after_setup,
    check_security,
)

ON_CONNECT: tuple[Step, ...] = (
    configure_reconnect_backoff,
    refresh_state,
    restore_unconfirmed_settings,
    refresh_state_after_setup,
)
ON_SUBSCRIPTIONS_REFUSED: tuple[Step, ...] = (create_subscriptions,)
ON_POLL: tuple[Step, ...] = (verify_connection, refresh_state, check_security)
ON_NOTIFY: tuple[Step, ...] = (refresh_state,)
ON_HOST_NOTIFY: tuple[Step, ...] = (refresh_notified_hosts,)
ON_LATE_WRITE: tuple[Step, ...] = (mark_late_writes, restore_unconfirmed_settings)
# A claim and the end of setup leave unconfirmed settings too, and need the state read.
ON_UNCONFIRMED: tuple[Step, ...] = (
    verify_connection,
    refresh_state,
    restore_unconfirmed_settings,
    refresh_state_after_setup,
)
