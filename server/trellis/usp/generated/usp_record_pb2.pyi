from google.protobuf.internal import enum_type_wrapper as _enum_type_wrapper
from google.protobuf import descriptor as _descriptor
from google.protobuf import message as _message
from collections.abc import Mapping as _Mapping
from typing import ClassVar as _ClassVar, Optional as _Optional, Union as _Union

DESCRIPTOR: _descriptor.FileDescriptor

class Record(_message.Message):
    __slots__ = ("version", "to_id", "from_id", "payload_security", "mac_signature", "sender_cert", "originator_id", "destination_id", "no_session_context", "websocket_connect", "disconnect")
    class PayloadSecurity(int, metaclass=_enum_type_wrapper.EnumTypeWrapper):
        __slots__ = ()
        PLAINTEXT: _ClassVar[Record.PayloadSecurity]
        TLS12: _ClassVar[Record.PayloadSecurity]
    PLAINTEXT: Record.PayloadSecurity
    TLS12: Record.PayloadSecurity
    VERSION_FIELD_NUMBER: _ClassVar[int]
    TO_ID_FIELD_NUMBER: _ClassVar[int]
    FROM_ID_FIELD_NUMBER: _ClassVar[int]
    PAYLOAD_SECURITY_FIELD_NUMBER: _ClassVar[int]
    MAC_SIGNATURE_FIELD_NUMBER: _ClassVar[int]
    SENDER_CERT_FIELD_NUMBER: _ClassVar[int]
    ORIGINATOR_ID_FIELD_NUMBER: _ClassVar[int]
    DESTINATION_ID_FIELD_NUMBER: _ClassVar[int]
    NO_SESSION_CONTEXT_FIELD_NUMBER: _ClassVar[int]
    WEBSOCKET_CONNECT_FIELD_NUMBER: _ClassVar[int]
    DISCONNECT_FIELD_NUMBER: _ClassVar[int]
    version: str
    to_id: str
    from_id: str
    payload_security: Record.PayloadSecurity
    mac_signature: bytes
    sender_cert: bytes
    originator_id: str
    destination_id: str
    no_session_context: NoSessionContextRecord
    websocket_connect: WebSocketConnectRecord
    disconnect: DisconnectRecord
    def __init__(self, version: _Optional[str] = ..., to_id: _Optional[str] = ..., from_id: _Optional[str] = ..., payload_security: _Optional[_Union[Record.PayloadSecurity, str]] = ..., mac_signature: _Optional[bytes] = ..., sender_cert: _Optional[bytes] = ..., originator_id: _Optional[str] = ..., destination_id: _Optional[str] = ..., no_session_context: _Optional[_Union[NoSessionContextRecord, _Mapping]] = ..., websocket_connect: _Optional[_Union[WebSocketConnectRecord, _Mapping]] = ..., disconnect: _Optional[_Union[DisconnectRecord, _Mapping]] = ...) -> None: ...

class NoSessionContextRecord(_message.Message):
    __slots__ = ("payload",)
    PAYLOAD_FIELD_NUMBER: _ClassVar[int]
    payload: bytes
    def __init__(self, payload: _Optional[bytes] = ...) -> None: ...

class WebSocketConnectRecord(_message.Message):
    __slots__ = ()
    def __init__(self) -> None: ...

class DisconnectRecord(_message.Message):
    __slots__ = ("reason", "reason_code")
    REASON_FIELD_NUMBER: _ClassVar[int]
    REASON_CODE_FIELD_NUMBER: _ClassVar[int]
    reason: str
    reason_code: int
    def __init__(self, reason: _Optional[str] = ..., reason_code: _Optional[int] = ...) -> None: ...
