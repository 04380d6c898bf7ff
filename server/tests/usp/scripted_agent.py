"""An Agent on a real socket whose every message is chosen by the test."""

import asyncio
from contextlib import suppress

from websockets import ConnectionClosed

from trellis.usp.generated.usp_msg_pb2 import Body, Header, Msg, Request, Response
from trellis.usp.records import decode_record, encode_record

TEST_PATH = "Device.Test."
TIMEOUT_SECONDS = 20


def build_get_response(request_message, value):
    message = Msg(header=Header(msg_id=request_message.header.msg_id, msg_type=Header.GET_RESP))
    results = message.body.response.get_resp.req_path_results.add().resolved_path_results
    results.add(resolved_path=TEST_PATH, result_params={"Value": value})
    return message


def build_notify_message(notify, msg_id="notify-1"):
    header = Header(msg_id=msg_id, msg_type=Header.NOTIFY)
    return Msg(header=header, body=Body(request=Request(notify=notify)))


class ScriptedAgent:
    """Requests of the server's sync get empty responses. All else is queued for the test."""

    def __init__(self, websocket, unit, controller_id):
        self.websocket = websocket
        self.unit = unit
        self.endpoint_id = unit.endpoint_id
        self.controller_id = controller_id
        self.flush_requests = asyncio.Queue()
        self.is_contacted = asyncio.Event()
        self._messages = asyncio.Queue()

    def encode_message(self, message):
        return encode_record(message, from_id=self.endpoint_id, to_id=self.controller_id)

    async def send_message(self, message):
        await self.websocket.send(self.encode_message(message))

    async def receive_message(self):
        return await asyncio.wait_for(self._messages.get(), TIMEOUT_SECONDS)

    async def answer_get(self, value):
        await self.send_message(build_get_response(await self.receive_message(), value))

    async def wait_for_close(self):
        await asyncio.wait_for(self.websocket.wait_closed(), TIMEOUT_SECONDS)
        return self.websocket.close_code

    async def read_until_closed(self):
        with suppress(ConnectionClosed):
            async for data in self.websocket:
                self.is_contacted.set()
                message = decode_record(data).message
                request_type = message.body.request.WhichOneof("req_type")
                if request_type == "get_supported_protocol":
                    self.flush_requests.put_nowait(message)
                elif request_type is None or TEST_PATH.encode() in data:
                    self._messages.put_nowait(message)
                else:
                    body = Body(response=Response(**{f"{request_type}_resp": {}}))
                    header = Header(msg_id=message.header.msg_id)
                    await self.send_message(Msg(header=header, body=body))
