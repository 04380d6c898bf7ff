"""What a sync step works with."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select

from trellis.equipment.models import Equipment
from trellis.gateway.capabilities import Capabilities
from trellis.gateway.notifications import Notification
from trellis.locations.gateway_writes import mark_unconfirmed
from trellis.locations.models import GatewaySetting, Location, LocationStatus
from trellis.runtime import Runtime
from trellis.tuning.watch import TuningWatch
from trellis.usp.client import UspClient
from trellis.usp.connection import GatewayConnection
from trellis.usp.throttle import Throttle
from trellis.wifi.models import WifiConfig

# In readings of one host. They bound the work that a flood of notifications can cause.
READS_PER_SECOND = 10
READ_BURST = 500


@dataclass(slots=True)
class ConnectedGateway:
    """The in-memory state of one connection."""

    connection: GatewayConnection
    equipment_id: UUID
    token_hash: str
    public_ip: str | None
    process_id: UUID
    connection_id: UUID = field(default_factory=uuid4)
    read_throttle: Throttle = field(default_factory=lambda: Throttle(READS_PER_SECOND, READ_BURST))
    # From the uptime that the gateway reported when it connected.
    booted_at: datetime | None = None
    is_subscribed: bool = False
    # A reading during setup stores no devices.
    was_last_read_in_setup: bool = False
    # Work noted by the receive loop for the steps.
    host_notifications: set[Notification] = field(default_factory=set)
    late_written_settings: set[GatewaySetting] = field(default_factory=set)
    # The reported network names for which the stored Wi-Fi settings were last restored.
    mismatched_ssids: frozenset[str] | None = None
    # None while the gateway is unclaimed or its location is in setup.
    tuning_watch: TuningWatch | None = None


@dataclass(frozen=True, slots=True)
class SyncContext:
    """A gateway and its rows as they were when the step began."""

    runtime: Runtime
    gateway: ConnectedGateway
    token_hash: str | None
    connection_id: UUID | None
    stored_capabilities: dict[str, Any] | None
    software_version: str | None
    is_clock_synchronized: bool
    is_release_pending: bool
    # None while the gateway is unclaimed.
    location_id: UUID | None
    location_status: LocationStatus | None
    unrestored_extender_macs: list[str] | None
    ssid: str | None

    @property
    def capabilities(self) -> Capabilities:
        return Capabilities.model_validate(self.stored_capabilities or {})

    def create_client(self) -> UspClient:
        return self.runtime.usp.create_client(
            self.gateway.connection.endpoint_id, self.runtime.settings.gateway_timeout_seconds
        )

    async def mark_for_restore(self, *settings: GatewaySetting) -> None:
        if self.location_id is not None:
            async with self.runtime.database.transaction() as session:
                await mark_unconfirmed(session, self.location_id, *settings)


Step = Callable[[SyncContext], Awaitable[None]]

_CONTEXT_QUERY = (
    select(
        Equipment.token_hash,
        Equipment.connection_id,
        Equipment.capabilities.label("stored_capabilities"),
        Equipment.software_version,
        Equipment.is_clock_synchronized,
        Equipment.is_release_pending,
        Equipment.location_id,
        Location.status.label("location_status"),
        Location.unrestored_extender_macs,
        WifiConfig.ssid,
    )
    .outerjoin(Location, Location.id == Equipment.location_id)
    .outerjoin(WifiConfig, WifiConfig.location_id == Equipment.location_id)
    .where(Equipment.id == bindparam("equipment_id"))
)


async def load_context(runtime: Runtime, gateway: ConnectedGateway) -> SyncContext:
    async with runtime.database.read_columns() as connection:
        result = await connection.execute(_CONTEXT_QUERY, {"equipment_id": gateway.equipment_id})
    return SyncContext(runtime, gateway, **result.mappings().one())
