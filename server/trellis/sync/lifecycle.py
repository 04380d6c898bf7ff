"""The gateway sessions of one API process, and the periodic sweep over them."""

import asyncio
from collections import deque
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from starlette import status

from trellis.core.cancellation import cancel_tasks
from trellis.core.dependency_errors import DEPENDENCY_ERRORS
from trellis.locations.models import GatewaySetting
from trellis.runtime import Runtime
from trellis.sync import presence, steps
from trellis.sync.admission import AdmissionLimiter
from trellis.sync.context import ConnectedGateway
from trellis.sync.failures import log_failure
from trellis.sync.heartbeat import remove_dead_processes, store_heartbeat
from trellis.sync.restore_steps import (
    find_written_settings,
    list_gateways_to_restore,
    mark_gateway_settings,
)
from trellis.sync.session import GatewaySession

# These bound how long phones queue for the database pool during a reconnect storm.
AUTHENTICATION_CONCURRENCY = 16
# Most of a slot's time is spent waiting for the gateway: 12 slots poll 2,000 gateways in time if
# each answers within 0.7 s. Handshakes get more, because they end a gateway's grace period.
HANDSHAKE_CONCURRENCY = 16
BACKGROUND_CONCURRENCY = 12


@dataclass(frozen=True, slots=True)
class Disconnection:
    equipment_id: UUID
    connection_id: UUID
    timestamp: datetime
    # The settings that a late or unanswered write may have overwritten after their restore.
    doubtful_settings: set[GatewaySetting]


class SyncService:
    def __init__(self, runtime: Runtime) -> None:
        self.process_id = uuid4()
        self.sessions: dict[UUID, GatewaySession] = {}
        # Its own queue, because a gateway gives up on an upgrade request that waits.
        self.authentication_limiter = AdmissionLimiter(AUTHENTICATION_CONCURRENCY)
        self._handshake_limiter = AdmissionLimiter(HANDSHAKE_CONCURRENCY)
        self._background_limiter = AdmissionLimiter(BACKGROUND_CONCURRENCY)
        self._runtime = runtime
        # They wait here until the database accepts them.
        self._disconnections: deque[Disconnection] = deque()
        self._sweep_lock = asyncio.Lock()

    async def serve_gateway(self, gateway: ConnectedGateway) -> None:
        """Keep `gateway` synchronized until its connection closes."""
        session = GatewaySession(
            self._runtime, gateway, self._handshake_limiter, self._background_limiter
        )
        self.sessions[gateway.equipment_id] = session
        close_code = None
        try:
            async with session:
                close_code = await gateway.connection.serve(session)
        finally:
            if self.sessions.get(gateway.equipment_id) is session:
                del self.sessions[gateway.equipment_id]
            # The server's own shutdown is recorded by `stop`, with a longer grace period.
            if close_code != status.WS_1012_SERVICE_RESTART:
                self._queue_disconnection(gateway)

    async def run_sweep(self) -> None:
        runtime = self._runtime
        async with self._sweep_lock:
            await self._record_disconnections()
            # The heartbeat comes first: after a gap it postpones the offline deadlines.
            if await store_heartbeat(runtime, self.process_id):
                for session in self.sessions.values():
                    session.request_background_steps(steps.ON_POLL)
            await remove_dead_processes(runtime)
            await presence.mark_overdue_locations_offline(runtime)
            for equipment_id in await list_gateways_to_restore(runtime, self.process_id):
                if equipment_id in self.sessions:
                    self.sessions[equipment_id].request_restore()

    async def sweep_forever(self) -> None:
        while True:
            try:
                await self.run_sweep()
            except Exception as error:
                log_failure("Sync sweep failed", error)
            await asyncio.sleep(self._runtime.settings.sync_sweep_interval_seconds)

    async def stop(self) -> None:
        # Without the database, another process does this once the heartbeat is stale.
        with suppress(*DEPENDENCY_ERRORS):
            await self._record_disconnections()
            async with self._runtime.database.transaction() as session:
                now = self._runtime.clock.now()
                await presence.release_process_connections(session, self.process_id, now)

    def _queue_disconnection(self, gateway: ConnectedGateway) -> None:
        overdue_paths = gateway.connection.write_log.take_overdue_paths(overdue_seconds=0)
        settings = gateway.late_written_settings | find_written_settings(overdue_paths)
        now = self._runtime.clock.now()
        self._disconnections.append(
            Disconnection(gateway.equipment_id, gateway.connection_id, now, settings)
        )

    async def _record_disconnections(self) -> None:
        for _ in range(min(len(self._disconnections), presence.MAX_GATEWAYS_PER_SWEEP)):
            entry = self._disconnections[0]
            if entry.doubtful_settings:
                await mark_gateway_settings(
                    self._runtime, entry.equipment_id, entry.doubtful_settings
                )
            await presence.record_disconnection(
                self._runtime, entry.equipment_id, entry.connection_id, entry.timestamp
            )
            self._disconnections.popleft()


@asynccontextmanager
async def run_sync(runtime: Runtime) -> AsyncIterator[SyncService]:
    service = SyncService(runtime)
    sweeper = asyncio.create_task(service.sweep_forever())
    try:
        yield service
    finally:
        await cancel_tasks(sweeper)
        await service.stop()
