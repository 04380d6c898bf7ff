"""Steps that establish a connection and keep its record correct."""

from contextlib import suppress
from datetime import timedelta

from sqlalchemy import update
from starlette import status

from trellis.equipment.models import Equipment
from trellis.gateway import subscriptions
from trellis.gateway.capabilities import Capabilities, discover_capabilities
from trellis.gateway.identity import read_identity
from trellis.locations.models import GatewaySetting, LocationStatus
from trellis.sync.context import SyncContext
from trellis.sync.presence import record_connection
from trellis.usp.errors import GatewayRefusedError


async def update_capabilities(context: SyncContext) -> None:
    """Discover capabilities once per firmware version, and when the server checks for new ones."""
    client = context.create_client()
    identity = await read_identity(client)
    if identity.uptime_seconds is not None:
        uptime = timedelta(seconds=identity.uptime_seconds)
        context.gateway.booted_at = context.runtime.clock.now() - uptime
    stored_fields = (context.stored_capabilities or {}).keys()
    if (
        identity.software_version == context.software_version
        and stored_fields >= Capabilities.model_fields.keys()
    ):
        return
    capabilities = await discover_capabilities(client)
    async with context.runtime.database.transaction() as session:
        await session.execute(
            update(Equipment)
            .where(Equipment.id == context.gateway.equipment_id)
            .values(
                capabilities=capabilities.model_dump(mode="json"),
                software_version=identity.software_version,
            )
        )


async def mark_settings_for_restore(context: SyncContext) -> None:
    """Must precede `create_subscriptions`: their absence is the only sign of a factory reset."""
    if context.location_id is None:
        return
    # Neither a restart nor a factory reset turns automatic channels off.
    settings = set(GatewaySetting) - {GatewaySetting.CHANNELS}
    # Writing a passphrase drops every client, so an ordinary reconnect leaves Wi-Fi alone.
    if await subscriptions.has_subscriptions(context.create_client()):
        settings -= {GatewaySetting.WIFI, GatewaySetting.GUEST_NETWORK}
    await context.mark_for_restore(*settings)


async def create_subscriptions(context: SyncContext) -> None:
    await subscriptions.ensure_subscriptions(context.create_client(), context.capabilities)
    context.gateway.is_subscribed = True


async def try_create_subscriptions(context: SyncContext) -> None:
    """A gateway that refuses them can still be polled and paused, so its handshake continues."""
    with suppress(GatewayRefusedError):
        await create_subscriptions(context)


async def configure_reconnect_backoff(context: SyncContext) -> None:
    controller_id = context.runtime.settings.controller_endpoint_id
    await subscriptions.configure_reconnect_backoff(context.create_client(), controller_id)


async def verify_connection(context: SyncContext) -> None:
    """Close a connection whose token was reissued, and record one that is wrongly taken as lost."""
    if context.token_hash != context.gateway.token_hash:
        context.gateway.connection.close(status.WS_1008_POLICY_VIOLATION)
    elif context.connection_id is None or context.location_status is LocationStatus.OFFLINE:
        await record_connection(context)
