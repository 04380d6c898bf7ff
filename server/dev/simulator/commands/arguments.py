"""Inputs and results that several commands share."""

from dev.simulator.data_model.schema import Arguments
from dev.simulator.errors import ErrorCode, UspError

SUCCESS = {"Status": "Success"}
INVALID_INPUT = {"Status": "Error_Invalid_Input"}
OTHER_ERROR = {"Status": "Error_Other"}


def read_unsigned(inputs: Arguments, name: str, default: int = 0) -> int:
    text = inputs.get(name, str(default))
    if not text.isdecimal():
        raise UspError(ErrorCode.BAD_COMMAND_ARGUMENTS, f"{name} {text!r} is not an unsignedInt")
    return int(text)
