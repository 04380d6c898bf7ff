"""The WebSocket endpoint that gateways connect to."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from sqlalchemy import select

from trellis.core.dependency_errors import DEPENDENCY_ERRORS
from trellis.core.encryption import hash_token
from trellis.core.errors import ApiError
from trellis.core.rate_limits import Quota
from trellis.equipment.models import Equipment
from trellis.runtime import Runtime, RuntimeDependency
from trellis.sync.context import ConnectedGateway
from trellis.sync.failures import log_failure
from trellis.sync.lifecycle import SyncService
from trellis.usp.handshake import get_claimed_endpoint_id, offers_usp_subprotocol

RATE_LIMIT_DELAY_SECONDS = 1

router = APIRouter()


@router.websocket("/usp/{token}")
async def connect_gateway(websocket: WebSocket, token: str, runtime: RuntimeDependency) -> None:
    # ASGI servers raise OSError when the client has stopped waiting for the handshake.
    with suppress(WebSocketDisconnect, OSError):
        try:
            await _authenticate_and_serve(runtime, websocket, hash_token(token))
        except DEPENDENCY_ERRORS as error:
            log_failure("Gateway connection failed", error)
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _authenticate_and_serve(runtime: Runtime, websocket: WebSocket, token_hash: str) -> None:
    # Refusals precede `accept`, as HTTP 403: an accepted connection resets the Agent's back-off.
    endpoint_id = get_claimed_endpoint_id(websocket)
    if endpoint_id is None or not offers_usp_subprotocol(websocket):
        await websocket.close(status.WS_1002_PROTOCOL_ERROR)
        return
    service: SyncService = websocket.app.state.sync
    async with service.authentication_limiter.admit():
        equipment_id = await _find_gateway_id(runtime, endpoint_id, token_hash)
    if equipment_id is None:
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
        return
    # This uses Redis, so its outage too is found out before `accept`.
    if not await _is_connection_allowed(runtime, equipment_id):
        # The delay slows down firmware that retries without a back-off.
        await asyncio.sleep(RATE_LIMIT_DELAY_SECONDS)
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
        return

    public_ip = websocket.client.host if websocket.client else None
    async with runtime.usp.accept_connection(websocket, endpoint_id) as connection:
        await service.serve_gateway(
            ConnectedGateway(connection, equipment_id, token_hash, public_ip, service.process_id)
        )


async def _is_connection_allowed(runtime: Runtime, equipment_id: UUID) -> bool:
    """Each connection costs a handshake, in a queue that all gateways of the process share."""
    quota = Quota(runtime.settings.gateway_connection_rate_limit, f"gateway:{equipment_id}")
    try:
        await runtime.rate_limiter.count_attempt(quota)
    except ApiError:
        return False
    return True


async def _find_gateway_id(runtime: Runtime, endpoint_id: str, token_hash: str) -> UUID | None:
    async with runtime.database.read() as session:
        result = await session.execute(
            select(Equipment.id, Equipment.endpoint_id).where(Equipment.token_hash == token_hash)
        )
    # Compared here because PostgreSQL rejects text that contains NUL.
    row = result.one_or_none()
    return row.id if row and row.endpoint_id == endpoint_id else None
