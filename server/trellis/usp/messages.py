"""Construction of the messages that a Controller sends."""

from uuid import uuid4

from trellis.usp.generated.usp_msg_pb2 import (
    Body,
    GetSupportedProtocol,
    Header,
    Msg,
    NotifyResp,
    Request,
    Response,
)
from trellis.usp.records import USP_VERSION
from trellis.usp.responses import decode_text

# OB-USP-A sometimes holds a finished response or Notify until it receives another frame.
# This request supplies that frame and has no side effect.
FLUSH_REQUEST = Request(
    get_supported_protocol=GetSupportedProtocol(controller_supported_protocol_versions=USP_VERSION)
)

_MESSAGE_TYPES = {
    "get": Header.GET,
    "get_supported_dm": Header.GET_SUPPORTED_DM,
    "get_supported_protocol": Header.GET_SUPPORTED_PROTO,
    "set": Header.SET,
    "add": Header.ADD,
    "delete": Header.DELETE,
    "operate": Header.OPERATE,
}


def build_request_message(request: Request) -> Msg:
    message_type = _MESSAGE_TYPES[str(request.WhichOneof("req_type"))]
    return Msg(header=Header(msg_id=uuid4().hex, msg_type=message_type), body=Body(request=request))


def build_notify_response(message: Msg) -> Msg:
    subscription_id = decode_text(message.body.request.notify.subscription_id)
    return Msg(
        header=Header(msg_id=decode_text(message.header.msg_id), msg_type=Header.NOTIFY_RESP),
        body=Body(response=Response(notify_resp=NotifyResp(subscription_id=subscription_id))),
    )
