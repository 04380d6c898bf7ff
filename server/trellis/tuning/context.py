"""What a review works with, and the protocol of its writes."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.core.events import Topic
from trellis.equipment.models import Node, NodeRole
from trellis.gateway.capabilities import Capabilities
from trellis.locations.gateway_writes import get_connected_gateway, hold_lease
from trellis.locations.models import Location
from trellis.locations.service import lock_location
from trellis.runtime import Runtime
from trellis.speed_tests.lifecycle import IS_RUNNING
from trellis.speed_tests.models import SpeedTest
from trellis.tuning.models import TuningChange, TuningOutcome, TuningReview
from trellis.tuning.schemas import TuningSummary
from trellis.usp.client import UspClient
from trellis.usp.errors import GatewayRefusedError


class ReviewInterruptedError(Exception):
    """The review must not disturb the network at this time."""


@dataclass(frozen=True)
class ReviewContext:
    runtime: Runtime
    location_id: UUID
    claim_id: UUID
    endpoint_id: str
    capabilities: Capabilities
    # By extender MAC. The gateway's key is None.
    node_ids: dict[str | None, UUID]
    # Oldest first.
    history: list[TuningChange]

    def create_client(self, timeout_seconds: float | None = None) -> UspClient:
        timeout_seconds = timeout_seconds or self.runtime.settings.gateway_timeout_seconds
        return self.runtime.usp.create_client(self.endpoint_id, timeout_seconds)

    async def raise_if_interrupted(self) -> None:
        """Call before each scan and change, since any of these conditions can arise meanwhile."""
        is_testing = select(SpeedTest.id).where(
            SpeedTest.location_id == self.location_id,
            IS_RUNNING,
            SpeedTest.deadline_at > self.runtime.clock.now(),
        )
        query = (
            select(Location.id)
            .join(TuningReview)
            .where(Location.id == self.location_id, TuningReview.claim_id == self.claim_id)
            .where(Location.is_tuning_enabled, ~is_testing.exists())
        )
        async with self.runtime.database.read() as session:
            if await session.scalar(query) is None:
                raise ReviewInterruptedError(
                    "A speed test is running, tuning is turned off or claim_id has expired"
                )

    async def apply_change(
        self, change: TuningChange, send_request: Callable[[UspClient], Awaitable[object]]
    ) -> None:
        """Store `change` and send it. Without an answer, it stays `checking` and is read back."""
        async with hold_lease(self.runtime, self.location_id) as lease:
            await self.raise_if_interrupted()
            change.location_id = self.location_id
            change.created_at = self.runtime.clock.now()
            await store_change(self.runtime, change)
            self.history.append(change)
            try:
                await send_request(lease.start_write())
            except GatewayRefusedError:
                await store_outcome(self.runtime, change, TuningOutcome.REFUSED)


async def load_context(
    runtime: Runtime, location_id: UUID, claim_id: UUID, history: list[TuningChange]
) -> ReviewContext:
    async with runtime.database.read() as session:
        gateway = await get_connected_gateway(session, location_id)
        node_ids = await load_node_ids(session, location_id)
    capabilities = Capabilities.model_validate(gateway.capabilities)
    endpoint_id = str(gateway.endpoint_id)
    return ReviewContext(
        runtime, location_id, claim_id, endpoint_id, capabilities, node_ids, history
    )


async def load_node_ids(session: AsyncSession, location_id: UUID) -> dict[str | None, UUID]:
    nodes = await session.execute(
        select(Node.id, Node.mac, Node.role).where(Node.location_id == location_id)
    )
    return {None if node.role is NodeRole.GATEWAY else node.mac: node.id for node in nodes}


async def store_outcome(
    runtime: Runtime, change: TuningChange, outcome: TuningOutcome, value_after: int | None = None
) -> None:
    change.outcome, change.value_after = outcome, value_after
    await store_change(runtime, change)


async def store_change(runtime: Runtime, change: TuningChange) -> None:
    async with runtime.database.transaction() as session:
        location = await lock_location(session, change.location_id)
        session.add(change)
        await session.flush()
        store_latest_change(location, change)
    await runtime.events.publish(change.location_id, Topic.TUNING)


def store_latest_change(location: Location, change: TuningChange) -> None:
    """Copy the newest change to its location, which the dashboard reads anyway."""
    latest = location.latest_tuning_change
    if latest is None or TuningSummary.model_validate(latest).created_at <= change.created_at:
        summary = TuningSummary.model_validate(change)
        location.latest_tuning_change = summary.model_dump(mode="json")
