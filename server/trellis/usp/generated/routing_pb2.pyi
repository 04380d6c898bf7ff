from google.protobuf.internal import enum_type_wrapper as _enum_type_wrapper
from google.protobuf import descriptor as _descriptor
from google.protobuf import message as _message
from collections.abc import Mapping as _Mapping
from typing import ClassVar as _ClassVar, Optional as _Optional, Union as _Union

DESCRIPTOR: _descriptor.FileDescriptor

class GatewayEnvelope(_message.Message):
    __slots__ = ("request", "connected_at")
    REQUEST_FIELD_NUMBER: _ClassVar[int]
    CONNECTED_AT_FIELD_NUMBER: _ClassVar[int]
    request: RoutedRequest
    connected_at: float
    def __init__(self, request: _Optional[_Union[RoutedRequest, _Mapping]] = ..., connected_at: _Optional[float] = ...) -> None: ...

class RoutedRequest(_message.Message):
    __slots__ = ("request_id", "reply_channel", "deadline", "usp_request")
    REQUEST_ID_FIELD_NUMBER: _ClassVar[int]
    REPLY_CHANNEL_FIELD_NUMBER: _ClassVar[int]
    DEADLINE_FIELD_NUMBER: _ClassVar[int]
    USP_REQUEST_FIELD_NUMBER: _ClassVar[int]
    request_id: str
    reply_channel: str
    deadline: float
    usp_request: bytes
    def __init__(self, request_id: _Optional[str] = ..., reply_channel: _Optional[str] = ..., deadline: _Optional[float] = ..., usp_request: _Optional[bytes] = ...) -> None: ...

class RoutedReply(_message.Message):
    __slots__ = ("request_id", "usp_body", "failure")
    class Failure(int, metaclass=_enum_type_wrapper.EnumTypeWrapper):
        __slots__ = ()
        OUTCOME_UNKNOWN: _ClassVar[RoutedReply.Failure]
        NOT_SENT: _ClassVar[RoutedReply.Failure]
    OUTCOME_UNKNOWN: RoutedReply.Failure
    NOT_SENT: RoutedReply.Failure
    REQUEST_ID_FIELD_NUMBER: _ClassVar[int]
    USP_BODY_FIELD_NUMBER: _ClassVar[int]
    FAILURE_FIELD_NUMBER: _ClassVar[int]
    request_id: str
    usp_body: bytes
    failure: RoutedReply.Failure
    def __init__(self, request_id: _Optional[str] = ..., usp_body: _Optional[bytes] = ..., failure: _Optional[_Union[RoutedReply.Failure, str]] = ...) -> None: ...
