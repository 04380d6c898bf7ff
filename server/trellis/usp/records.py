"""Encoding and decoding of USP Records, one per binary WebSocket message."""

from dataclasses import dataclass

from google.protobuf.message import DecodeError

from trellis.usp.errors import MalformedRecordError
from trellis.usp.generated.usp_msg_pb2 import Msg
from trellis.usp.generated.usp_record_pb2 import (
    NoSessionContextRecord,
    Record,
)

USP_VERSION = "1.3"
USP_SUBPROTOCOL = "v1.usp"
MAX_RECORD_BYTES = 4 * 1024 * 1024


@dataclass(frozen=True, slots=True)
class DecodedRecord:
    from_id: str
    to_id: str
    # The selected field of the Record's oneof, or None for a type that this server does not use.
    record_type: str | None
    # Present when record_type is "no_session_context".
    message: Msg | None


def encode_record(message: Msg, *, from_id: str, to_id: str) -> bytes:
    context = NoSessionContextRecord(payload=message.SerializeToString())
    record = Record(version=USP_VERSION, from_id=from_id, to_id=to_id, no_session_context=context)
    return record.SerializeToString()


def decode_record(data: bytes) -> DecodedRecord:
    """Raise MalformedRecordError if `data` or its payload is not valid protobuf."""
    try:
        record = Record.FromString(data)
        has_message = record.HasField("no_session_context")
        message = Msg.FromString(record.no_session_context.payload) if has_message else None
    except DecodeError as error:
        raise MalformedRecordError(f"{len(data)} bytes are not a USP Record") from error
    return DecodedRecord(record.from_id, record.to_id, record.WhichOneof("record_type"), message)
