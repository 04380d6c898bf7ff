"""The /events socket.

The phone sends `{"token": ...}` and nothing else. The server answers `{"type": "ready"}`, then
`{"type": "changed", "locationId": ..., "topics": [...]}` for each change.
"""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError

from trellis.auth.schemas import SessionToken
from trellis.core.cancellation import cancel_tasks
from trellis.core.dependency_errors import DEPENDENCY_ERRORS
from trellis.live_events.connection import EventConnection
from trellis.runtime import RuntimeDependency

TOKEN_TIMEOUT_SECONDS = 10

router = APIRouter()


async def receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(TOKEN_TIMEOUT_SECONDS):
            message = await websocket.receive()
        return SessionToken.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError) as error:
        raise WebSocketException(
            status.WS_1008_POLICY_VIOLATION, 'The first message must be {"token": ...}'
        ) from error


async def send_events_until_closed(websocket: WebSocket, connection: EventConnection) -> None:
    sender = asyncio.create_task(connection.send_events())
    # The phone sends nothing after its token, so the next message is the disconnection.
    receiver = asyncio.create_task(websocket.receive())
    try:
        await asyncio.wait([sender, receiver], return_when=asyncio.FIRST_COMPLETED)
    finally:
        receiver.cancel()
        await cancel_tasks(sender)
    if not sender.cancelled():
        # Raises the error that ended the sender.
        sender.result()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, runtime: RuntimeDependency) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            token = await receive_token(websocket)
            await send_events_until_closed(websocket, EventConnection(runtime, websocket, token))
        except WebSocketException as error:
            await websocket.close(error.code, error.reason)
        except DEPENDENCY_ERRORS:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
