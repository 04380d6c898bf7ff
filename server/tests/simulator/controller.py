"""A minimal Controller, so that the simulator is tested without the server's USP code."""

import asyncio
from datetime import UTC, datetime
from http import HTTPStatus
from uuid import uuid4

from websockets import ConnectionClosed

from trellis.usp.generated.usp_msg_pb2 import Add, Body, Get, Header, Msg, Operate, Request, Set
from trellis.usp.records import decode_record, encode_record

CONTROLLER_ID = "self::controller"
AGENT_ID = "os::A41162-TG%211"
GATEWAY_MAC = "a4:11:62:0b:3c:9d"
EXTENDER_MAC = "a4:11:62:0b:3c:9e"
CLIENT_MAC = "00:00:5e:00:53:a1"
NETWORK = "Device.WiFi.DataElements.Network."
ACCESS_CONTROL = "Device.Hosts.AccessControl."


class ManualClock:
    def __init__(self):
        self.timestamp = datetime(2027, 1, 11, 12, tzinfo=UTC)

    def now(self):
        return self.timestamp


def build_settings(values, required=True):
    return [{"param": name, "value": value, "required": required} for name, value in values.items()]


def build_set(values_by_path, allow_partial=False, required=True):
    objects = [
        {"obj_path": path, "param_settings": build_settings(values, required)}
        for path, values in values_by_path.items()
    ]
    return Request(set=Set(allow_partial=allow_partial, update_objs=objects))


def build_add(table_path, *rows, allow_partial=False):
    objects = [{"obj_path": table_path, "param_settings": build_settings(row)} for row in rows]
    return Request(add=Add(allow_partial=allow_partial, create_objs=objects))


def build_get(*paths, max_depth=0):
    return Request(get=Get(param_paths=paths, max_depth=max_depth))


class Controller:
    def __init__(self):
        self.url = ""
        self.is_accepting = True
        self.handshakes = asyncio.Queue()
        self.connections = asyncio.Queue()
        self.close_codes = asyncio.Queue()
        self.notifications = asyncio.Queue()
        self._websocket = None
        self._replies = {}

    def inspect_handshake(self, websocket, request):
        self.handshakes.put_nowait(request)
        return None if self.is_accepting else websocket.respond(HTTPStatus.FORBIDDEN, "")

    async def handle_connection(self, websocket):
        self._websocket = websocket
        try:
            while True:
                record = decode_record(await websocket.recv())
                if record.message is None:
                    self.connections.put_nowait(record)
                elif record.message.body.HasField("request"):
                    self.notifications.put_nowait(record.message)
                else:
                    self._replies.pop(record.message.header.msg_id).set_result(record.message.body)
        except ConnectionClosed:
            self.close_codes.put_nowait(websocket.close_code)

    async def send_message(self, message_id, body, to_id=AGENT_ID):
        message = Msg(header=Header(msg_id=message_id), body=body)
        await self._websocket.send(encode_record(message, from_id=CONTROLLER_ID, to_id=to_id))

    async def start_request(self, request, to_id=AGENT_ID):
        """Send `request` and return the future of the reply's body."""
        message_id = uuid4().hex
        reply = self._replies[message_id] = asyncio.get_running_loop().create_future()
        await self.send_message(message_id, Body(request=request), to_id)
        return reply

    async def send_request(self, request):
        return await (await self.start_request(request))

    async def get_objects(self, path, max_depth=0):
        body = await self.send_request(build_get(path, max_depth=max_depth))
        [result] = body.response.get_resp.req_path_results
        assert result.err_code == 0, result.err_msg
        return {row.resolved_path: dict(row.result_params) for row in result.resolved_path_results}

    async def get_values(self, path):
        objects = await self.get_objects(path)
        return [value for values in objects.values() for value in values.values()]

    async def set_values(self, path, **values):
        body = await self.send_request(build_set({path: values}))
        assert not body.HasField("error"), body.error.err_msg

    async def add_row(self, table_path, **values):
        body = await self.send_request(build_add(table_path, values))
        assert not body.HasField("error"), body.error.err_msg
        [result] = body.response.add_resp.created_obj_results
        return result.oper_status.oper_success.instantiated_path

    async def add_subscription(self, notification_type, references, **values):
        await self.add_row(
            "Device.LocalAgent.Subscription.",
            Enable="true",
            NotifType=notification_type,
            ReferenceList=references,
            **values,
        )

    async def start_command(self, command, **inputs):
        operate = Operate(command=command, command_key="key", send_resp=True, input_args=inputs)
        return await self.send_request(Request(operate=operate))

    async def run_command(self, command, **inputs):
        """Return the outputs of an asynchronous command."""
        if not await self.get_objects('Device.LocalAgent.Subscription.[ID=="operations"].'):
            await self.add_subscription("OperationComplete", "Device.", ID="operations")
        await self.start_command(command, **inputs)
        return dict((await self.receive_notification()).oper_complete.req_output_args.output_args)

    async def receive_notification(self):
        return (await self.notifications.get()).body.request.notify

    async def complete_round_trip(self):
        """Return once everything that the Agent sent earlier has arrived."""
        await self.get_objects("Device.RootDataModelVersion")
