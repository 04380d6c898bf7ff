"""Answers the Controller's requests in order of arrival, unless a fault intervenes."""

import asyncio

from dev.simulator.agent.connection import Connection
from dev.simulator.agent.faults import ActiveFault, FaultKind, RequestMonitor
from dev.simulator.agent.notifier import Notifier
from dev.simulator.agent.operations import handle_operate
from dev.simulator.agent.reads import handle_get, handle_get_instances, handle_get_supported_dm
from dev.simulator.agent.tasks import TaskSet
from dev.simulator.agent.writes import describe_error, handle_add, handle_delete, handle_set
from dev.simulator.device import Device
from dev.simulator.errors import ErrorCode, UspError
from trellis.usp.generated.usp_msg_pb2 import (
    Body,
    GetSupportedProtocolResp,
    Header,
    Msg,
    Request,
    Response,
)

SUPPORTED_VERSIONS = "1.0,1.1,1.2,1.3"


class Dispatcher:
    def __init__(
        self,
        device: Device,
        connection: Connection,
        notifier: Notifier,
        monitor: RequestMonitor,
        tasks: TaskSet,
    ) -> None:
        self._device = device
        self._connection = connection
        self._notifier = notifier
        self._monitor = monitor
        self._tasks = tasks
        # Fair, so requests that wait behind a delayed one keep their order.
        self._order_lock = asyncio.Lock()

    def receive_message(self, message: Msg) -> None:
        if message.body.HasField("request"):
            active_fault = self._monitor.inspect_request(message.body.request)
            self._tasks.start(self._process_request(message, active_fault))
        elif message.body.response.HasField("notify_resp"):
            self._notifier.acknowledge(message.header.msg_id)

    async def _process_request(self, message: Msg, active_fault: ActiveFault | None) -> None:
        arrival_time = asyncio.get_running_loop().time()
        kind = active_fault.fault.kind if active_fault else None
        if kind == FaultKind.IGNORE:
            return
        if active_fault and kind == FaultKind.REORDER:
            await active_fault.wait_for_delay(arrival_time)
        async with self._order_lock:
            if active_fault and kind == FaultKind.DELAY:
                await active_fault.wait_for_delay(arrival_time)
            reply = self._build_reply(message, is_refused=kind == FaultKind.REFUSE)
        if active_fault and kind == FaultKind.DELAY_RESPONSE:
            await active_fault.wait_for_delay(arrival_time)
        request = message.body.request
        is_awaited = request.operate.send_resp or not request.HasField("operate")
        if is_awaited and kind != FaultKind.DROP_RESPONSE:
            self._connection.send(reply)
        if self._connection.is_path_stale:
            await self._connection.close()

    def _build_reply(self, message: Msg, *, is_refused: bool) -> Msg:
        try:
            if is_refused:
                raise UspError(ErrorCode.REQUEST_DENIED, "request denied by an injected fault")
            message_type, response = self._execute_request(message.body.request)
            body = Body(response=response)
        except UspError as error:
            message_type, body = Header.ERROR, Body(error=describe_error(error))
        return Msg(header=Header(msg_id=message.header.msg_id, msg_type=message_type), body=body)

    def _execute_request(self, request: Request) -> tuple[Header.MsgType, Response]:
        device = self._device
        match request.WhichOneof("req_type"):
            case "get":
                return Header.GET_RESP, Response(get_resp=handle_get(device, request.get))
            case "set":
                return Header.SET_RESP, Response(set_resp=handle_set(device, request.set))
            case "add":
                return Header.ADD_RESP, Response(add_resp=handle_add(device, request.add))
            case "delete":
                return Header.DELETE_RESP, Response(
                    delete_resp=handle_delete(device, request.delete)
                )
            case "operate":
                results = handle_operate(device, request.operate, self._notifier, self._tasks)
                return Header.OPERATE_RESP, Response(operate_resp=results)
            case "get_instances":
                instances = handle_get_instances(device, request.get_instances)
                return Header.GET_INSTANCES_RESP, Response(get_instances_resp=instances)
            case "get_supported_dm":
                schema = handle_get_supported_dm(device, request.get_supported_dm)
                return Header.GET_SUPPORTED_DM_RESP, Response(get_supported_dm_resp=schema)
            case "get_supported_protocol":
                versions = GetSupportedProtocolResp(
                    agent_supported_protocol_versions=SUPPORTED_VERSIONS
                )
                return Header.GET_SUPPORTED_PROTO_RESP, Response(
                    get_supported_protocol_resp=versions
                )
            case request_type:
                raise UspError(ErrorCode.MESSAGE_UNSUPPORTED, f"unsupported request {request_type}")
