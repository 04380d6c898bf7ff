"""Requests to one gateway, wherever its socket is held."""

import asyncio
import time
from collections.abc import AsyncIterator, Callable, Iterable, Mapping, Sequence
from contextlib import AbstractAsyncContextManager, asynccontextmanager, suppress
from typing import Protocol
from uuid import uuid4

from redis import RedisError

from trellis.core.cancellation import cancel_tasks
from trellis.usp import responses
from trellis.usp.errors import GatewayError, GatewayRefusedError, GatewayTimeoutError
from trellis.usp.generated.usp_msg_pb2 import (
    Add,
    Body,
    Delete,
    Get,
    GetSupportedDM,
    Notify,
    Operate,
    Request,
    Response,
    Set,
)
from trellis.usp.messages import FLUSH_REQUEST
from trellis.usp.metrics import measure_call
from trellis.usp.responses import Parameters, SupportedObject
from trellis.usp.write_log import list_written_paths

COMMAND_FLUSH_INTERVAL_SECONDS = 1


class UspTransport(Protocol):
    async def send_request(self, endpoint_id: str, request: Request, deadline: float) -> Body:
        """Send `request` unless the Unix time `deadline` has passed, and await the answer."""

    def watch_commands(
        self, endpoint_id: str, handler: Callable[[Notify], None]
    ) -> AbstractAsyncContextManager[None]:
        """Pass the gateway's OperationComplete and Boot! notifications to `handler`."""


class UspClient:
    """All calls share one deadline, which starts when the client is created.

    Every call can raise GatewayOfflineError, GatewayTimeoutError or GatewayRefusedError.
    Writes are atomic, and an empty write sends nothing.
    """

    def __init__(self, transport: UspTransport, endpoint_id: str, timeout_seconds: float) -> None:
        self.endpoint_id = endpoint_id
        # Whether a Set, an Add, a Delete or an Operate may have reached the gateway.
        self.has_sent_write = False
        self._transport = transport
        self._deadline = time.time() + timeout_seconds

    async def get(self, paths: Iterable[str], max_depth: int = 0) -> dict[str, Parameters]:
        """Return parameters by object path. A path that the gateway lacks yields no entry."""
        get = Get(param_paths=paths, max_depth=max_depth)
        with measure_call("get"):
            return responses.parse_get((await self._send(Request(get=get))).get_resp)

    async def get_supported_dm(self, paths: Iterable[str]) -> dict[str, SupportedObject]:
        """Return the schema at and below `paths`, by object path with "{i}" for instances."""
        query = GetSupportedDM(
            obj_paths=paths, return_commands=True, return_events=True, return_params=True
        )
        with measure_call("get_supported_dm"):
            response = await self._send(Request(get_supported_dm=query))
            return responses.parse_supported_dm(response.get_supported_dm_resp)

    async def set(self, updates: Mapping[str, Mapping[str, str]]) -> list[str]:
        """Write parameters by object or search path, and return the affected object paths."""
        if not updates:
            return []
        request = Set()
        for path, parameters in updates.items():
            settings = request.update_objs.add(obj_path=path).param_settings
            for name, value in parameters.items():
                settings.add(param=name, value=value, required=True)
        with measure_call("set"):
            return responses.parse_set((await self._send(Request(set=request))).set_resp)

    async def add(self, rows: Sequence[tuple[str, Mapping[str, str]]]) -> list[str]:
        """Create a row for each (table path, parameters), and return their paths in order."""
        if not rows:
            return []
        request = Add()
        for table_path, parameters in rows:
            settings = request.create_objs.add(obj_path=table_path).param_settings
            for name, value in parameters.items():
                settings.add(param=name, value=value, required=True)
        with measure_call("add"):
            paths = responses.parse_add((await self._send(Request(add=request))).add_resp)
        if len(paths) != len(rows):
            raise GatewayRefusedError(f"Add of {len(rows)} rows reported {len(paths)} results")
        return paths

    async def delete(self, paths: Sequence[str]) -> list[str]:
        """Delete rows by instance or search path, and return the paths of those that existed."""
        if not paths:
            return []
        with measure_call("delete"):
            response = await self._send(Request(delete=Delete(obj_paths=paths)))
            return responses.parse_delete(response.delete_resp)

    async def operate(self, command: str, inputs: Mapping[str, str] | None = None) -> Parameters:
        """Run `command` and return its outputs, awaiting the result of an asynchronous one.

        The caller checks the `Status` output, whose success value differs between commands.
        """
        with measure_call("operate"):
            return await self._run_command(command, inputs)

    async def _run_command(self, command: str, inputs: Mapping[str, str] | None) -> Parameters:
        command_key = uuid4().hex
        operate = Operate(
            command=command, command_key=command_key, send_resp=True, input_args=inputs
        )
        # None stands for a restart of the gateway.
        completions: asyncio.Queue[Notify.OperationComplete | None] = asyncio.Queue()
        is_running = False

        def handle_notify(notify: Notify) -> None:
            if not completions.empty():
                return
            if notify.oper_complete.command_key == command_key:
                completions.put_nowait(notify.oper_complete)
            elif notify.HasField("event") and is_running:
                completions.put_nowait(None)

        async with (
            self._enforce_deadline(),
            self._transport.watch_commands(self.endpoint_id, handle_notify),
        ):
            results = (await self._send(Request(operate=operate))).operate_resp.operation_results
            if not results:
                raise GatewayRefusedError(f"{command} matches no object")
            if not results[0].HasField("req_obj_path"):
                return responses.parse_command_result(results[0], command)
            is_running = True
            async with asyncio.TaskGroup() as tasks:
                flush_task = tasks.create_task(self._flush_periodically())
                completion = await completions.get()
                await cancel_tasks(flush_task)
        if completion is None:
            raise GatewayTimeoutError(f"The gateway restarted during {command}")
        return responses.parse_command_result(completion, command)

    async def _flush_periodically(self) -> None:
        while True:
            await asyncio.sleep(COMMAND_FLUSH_INTERVAL_SECONDS)
            # The command can outlive its connection and report its result on the next one.
            with suppress(GatewayError, RedisError):
                await self._send(FLUSH_REQUEST)

    async def _send(self, request: Request) -> Response:
        self.has_sent_write |= bool(list_written_paths(request))
        async with self._enforce_deadline():
            body = await self._transport.send_request(self.endpoint_id, request, self._deadline)
        return responses.parse_body(body, str(request.WhichOneof("req_type")))

    @asynccontextmanager
    async def _enforce_deadline(self) -> AsyncIterator[None]:
        try:
            async with asyncio.timeout(self._deadline - time.time()):
                yield
        except TimeoutError as error:
            raise GatewayTimeoutError(f"{self.endpoint_id} did not answer in time") from error
