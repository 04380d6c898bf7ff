"""The parameter types of the data model, and their text forms."""

import re
from collections.abc import Callable
from dataclasses import KW_ONLY, dataclass
from datetime import UTC, datetime
from typing import Any, ClassVar

from dev.simulator.device import Device
from dev.simulator.errors import ErrorCode, UspError
from dev.simulator.settings import split_list
from trellis.usp.generated.usp_msg_pb2 import GetSupportedDMResp

# The second argument is the source: the piece of state that one object instance presents.
Getter = Callable[[Device, Any], Any]
Setter = Callable[[Device, Any, Any], None]
Validator = Callable[[Device, Any], bool]

UNKNOWN_TIME = "0001-01-01T00:00:00Z"
BOOLEAN_VALUES = {"true": True, "1": True, "false": False, "0": False}


@dataclass(frozen=True)
class Parameter:
    value_type: ClassVar[GetSupportedDMResp.ParamValueType]

    # The name of an attribute of the source, or a function that computes the value.
    accessor: str | Getter
    _: KW_ONLY
    # Allows writes to the attribute that `accessor` names.
    writable: bool = False
    # Performs writes that are more than an assignment.
    setter: Setter | None = None
    validator: Validator | None = None
    # Accepts a value only in the Add that creates the row.
    is_immutable: bool = False

    @property
    def is_writable(self) -> bool:
        return self.writable or self.setter is not None

    def read(self, device: Device, source: object) -> str:
        if isinstance(self.accessor, str):
            return self.format(getattr(source, self.accessor))
        return self.format(self.accessor(device, source))

    def validate(self, device: Device, text: str) -> object:
        """Return the typed value of `text`, or raise UspError if it cannot be written."""
        if not self.is_writable:
            raise UspError(ErrorCode.READ_ONLY, "parameter is read-only")
        value = self.parse(text)
        if self.validator and not self.validator(device, value):
            raise UspError(ErrorCode.BAD_VALUE, "value is outside the parameter's range")
        return value

    def write(self, device: Device, source: object, value: object) -> None:
        if self.setter:
            self.setter(device, source, value)
        else:
            setattr(source, str(self.accessor), value)

    def format(self, value: Any) -> str:
        return str(value)

    def parse(self, text: str) -> Any:
        return text


class String(Parameter):
    value_type = GetSupportedDMResp.PARAM_STRING


class Secured(String):
    def format(self, value: Any) -> str:
        return ""


@dataclass(frozen=True)
class Reference(String):
    # The path of the table whose rows the value names.
    table_path: str


class HexBinary(Parameter):
    value_type = GetSupportedDMResp.PARAM_HEX_BINARY


class Base64(Parameter):
    value_type = GetSupportedDMResp.PARAM_BASE_64


class Boolean(Parameter):
    value_type = GetSupportedDMResp.PARAM_BOOLEAN

    def format(self, value: Any) -> str:
        return "1" if value else "0"

    def parse(self, text: str) -> bool:
        if text.lower() not in BOOLEAN_VALUES:
            raise UspError(ErrorCode.WRONG_TYPE, f"{text!r} is not a boolean")
        return BOOLEAN_VALUES[text.lower()]


class Int(Parameter):
    value_type = GetSupportedDMResp.PARAM_INT
    pattern: ClassVar[str] = r"-?[0-9]{1,20}"

    def parse(self, text: str) -> int:
        if not re.fullmatch(self.pattern, text):
            raise UspError(ErrorCode.WRONG_TYPE, f"{text!r} is not of type {type(self).__name__}")
        return int(text)


class UnsignedInt(Int):
    value_type = GetSupportedDMResp.PARAM_UNSIGNED_INT
    pattern = r"[0-9]{1,20}"


class Counter(UnsignedInt):
    value_type = GetSupportedDMResp.PARAM_UNSIGNED_LONG

    def format(self, value: Any) -> str:
        return str(value % 2**64)


class DateTime(Parameter):
    value_type = GetSupportedDMResp.PARAM_DATE_TIME

    def format(self, value: datetime | None) -> str:
        return format_timestamp(value) if value else UNKNOWN_TIME


def format_timestamp(timestamp: datetime) -> str:
    return timestamp.astimezone(UTC).isoformat().replace("+00:00", "Z")


def return_constant(value: object) -> Getter:
    return lambda _device, _source: value


def accept_pattern(pattern: str) -> Validator:
    return lambda _, value: re.fullmatch(pattern, value, re.DOTALL) is not None


def accept_range(minimum: int, maximum: int) -> Validator:
    return lambda _, value: minimum <= value <= maximum


def accept_values(*values: str) -> Validator:
    return lambda _, value: value in values


def accept_list_of(*items: str) -> Validator:
    return lambda _, value: set(split_list(value)) <= set(items)


ALIAS = String("alias", writable=True, validator=accept_pattern("[A-Za-z].{0,63}"))
ENABLE = Boolean("is_enabled", writable=True)
