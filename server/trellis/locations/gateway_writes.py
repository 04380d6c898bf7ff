"""The protocol of every write to a location's gateway.

1. `hold_lease` serializes the location's writes and marks the settings as unconfirmed.
2. The caller writes to the gateway through `Lease.start_write`, holding no database connection.
3. `Lease.commit` stores the new state, clears the marks and releases the lease, atomically.

After a failure or a crash the marks remain, and `sync` restores the stored state.
"""

import asyncio
import time
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from redis import RedisError
from sqlalchemy import ColumnElement, Integer, String, bindparam, func, or_, select, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.core.dependency_errors import DEPENDENCY_ERRORS
from trellis.core.request_time import get_request_age_seconds, is_in_request
from trellis.equipment.models import Equipment
from trellis.gateway.capabilities import Capabilities
from trellis.locations.models import GatewaySetting, Location
from trellis.runtime import Runtime
from trellis.usp.client import UspClient
from trellis.usp.errors import GatewayOfflineError, GatewayTimeoutError

# Covers the commit that follows an answer received just before the timeout.
LEASE_MARGIN = timedelta(seconds=5)
MIN_LEASE_POLL_SECONDS = 0.02
MAX_LEASE_POLL_SECONDS = 0.25
RELEASE_RETRY_SECONDS = 1

IS_GATEWAY_READY = Equipment.connection_id.is_not(None) & Equipment.capabilities.is_not(None)


def is_lease_free(now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    return or_(Location.lease_id.is_(None), Location.lease_expires_at <= now)


# Building these statements takes longer than running them, so they are built once.
_stored_marks = Location.unconfirmed_settings
_marks = bindparam("marks", type_=ARRAY(String))
ADD_MARKS = (
    update(Location)
    .where(Location.id == bindparam("target_id"))
    .values(unconfirmed_settings=_stored_marks + _marks)
    .execution_options(synchronize_session=False)
)
ACQUIRE_LEASE = (
    ADD_MARKS.where(
        is_lease_free(bindparam("now")), Equipment.location_id == Location.id, IS_GATEWAY_READY
    )
    .values(lease_id=bindparam("holder_id"), lease_expires_at=bindparam("expires_at"))
    .returning(Location, Equipment)
)
# Only the holder removes marks, and everyone else appends. The marks after those that a lease saw
# are therefore newer than the state it wrote, and must stay.
_newer_marks = _stored_marks[
    bindparam("seen_count", type_=Integer) + 1 : func.cardinality(_stored_marks)
]
RELEASE_LEASE = (
    update(Location)
    .where(Location.id == bindparam("target_id"), Location.lease_id == bindparam("holder_id"))
    .values(lease_id=None, lease_expires_at=None, unconfirmed_settings=_marks + _newer_marks)
    .returning(Location.id)
    .execution_options(synchronize_session=False)
)


class Lease:
    """`location` and `gateway` are detached entities; `commit` stores changes to them."""

    def __init__(
        self,
        runtime: Runtime,
        location: Location,
        gateway: Equipment,
        settings: Sequence[GatewaySetting],
        deadline: float,
    ) -> None:
        self.location = location
        self.gateway = gateway
        self.capabilities = Capabilities.model_validate(gateway.capabilities)
        self.is_committed = False

        self._runtime = runtime
        self._settings = settings
        self._client = runtime.usp.create_client(
            str(gateway.endpoint_id), deadline - time.monotonic()
        )
        self._location_id = location.id
        self._id = location.lease_id
        self._mark_count = len(location.unconfirmed_settings)
        self.earlier_marks = set(location.unconfirmed_settings[: self._mark_count - len(settings)])

    @property
    def has_sent_write(self) -> bool:
        return self._client.has_sent_write

    def start_write(self) -> UspClient:
        return self._client

    @asynccontextmanager
    async def commit(self) -> AsyncIterator[AsyncSession]:
        async with self._runtime.database.transaction() as session:
            if not await self._release(session, self.earlier_marks.difference(self._settings)):
                raise GatewayTimeoutError(f"The lease of location {self._location_id} expired")
            session.add_all([self.location, self.gateway])
            yield session
        self.is_committed = True

    async def abandon(self) -> None:
        # A failed reading changed nothing, and restoring a passphrase would drop every client.
        own_marks = self._settings if self.has_sent_write else ()
        async with self._runtime.database.transaction() as session:
            if not await self._release(session, self.earlier_marks.union(own_marks)):
                # The next holder may have confirmed its state before this write arrived.
                await mark_unconfirmed(session, self._location_id, *own_marks)

    async def _release(self, session: AsyncSession, marks: set[str]) -> bool:
        parameters = {
            "target_id": self._location_id,
            "holder_id": self._id,
            "marks": sorted(marks),
            "seen_count": self._mark_count,
        }
        return await session.scalar(RELEASE_LEASE, parameters) is not None


@asynccontextmanager
async def hold_lease(
    runtime: Runtime,
    location_id: UUID,
    *settings: GatewaySetting,
    timeout_seconds: float | None = None,
) -> AsyncIterator[Lease]:
    """Wait for the location's lease. The wait and the gateway's answers share one timeout.

    In an HTTP request, the timeout counts from the request's arrival.
    """
    if timeout_seconds is None:
        timeout_seconds = runtime.settings.gateway_timeout_seconds
    deadline = time.monotonic() + timeout_seconds - get_request_age_seconds()
    poll_seconds = MIN_LEASE_POLL_SECONDS
    while not (lease := await _acquire_lease(runtime, location_id, settings, deadline)):
        async with runtime.database.read() as session:
            await get_connected_gateway(session, location_id)
        await asyncio.sleep(min(poll_seconds, deadline - time.monotonic()))
        poll_seconds = min(poll_seconds * 1.5, MAX_LEASE_POLL_SECONDS)
        if time.monotonic() >= deadline:
            raise GatewayTimeoutError(f"Another write holds the lease of location {location_id}")

    is_write_in_transit = False
    try:
        yield lease
    except RedisError:
        # Redis can still deliver the write until its deadline, and so after a restore. The lease
        # is left to expire, which holds the restore back until then.
        is_write_in_transit = lease.has_sent_write
        raise
    finally:
        if not (lease.is_committed or is_write_in_transit):
            await _abandon_lease(lease, deadline)


async def get_connected_gateway(session: AsyncSession, location_id: UUID) -> Equipment:
    gateway = await session.scalar(
        select(Equipment).where(Equipment.location_id == location_id, IS_GATEWAY_READY)
    )
    if gateway is None:
        raise GatewayOfflineError(f"Location {location_id} has no connected gateway")
    return gateway


async def mark_unconfirmed(
    session: AsyncSession, location_id: UUID, *settings: GatewaySetting
) -> None:
    """Have `sync` write the stored `settings` to the gateway."""
    await session.execute(ADD_MARKS, {"target_id": location_id, "marks": list(settings)})


async def _abandon_lease(lease: Lease, deadline: float) -> None:
    """Retry while the database is down, so that a brief outage does not block writes until expiry.

    An HTTP request fails at once instead. Its lease is short, and a phone is waiting.
    """
    while True:
        try:
            return await lease.abandon()
        except DEPENDENCY_ERRORS:
            if is_in_request() or time.monotonic() >= deadline:
                raise
        await asyncio.sleep(RELEASE_RETRY_SECONDS)


async def _acquire_lease(
    runtime: Runtime, location_id: UUID, settings: Sequence[GatewaySetting], deadline: float
) -> Lease | None:
    now = runtime.clock.now()
    parameters = {
        "target_id": location_id,
        "marks": list(settings),
        "now": now,
        "holder_id": uuid4(),
        "expires_at": now + timedelta(seconds=deadline - time.monotonic()) + LEASE_MARGIN,
    }
    # A single statement is atomic on the autocommit session, which saves two round trips.
    async with runtime.database.read() as session:
        row = (await session.execute(ACQUIRE_LEASE, parameters)).one_or_none()
    return Lease(runtime, row.Location, row.Equipment, settings, deadline) if row else None
