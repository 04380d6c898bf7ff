from enum import IntEnum


class ErrorCode(IntEnum):
    MESSAGE_UNSUPPORTED = 7001
    REQUEST_DENIED = 7002
    BAD_ARGUMENTS = 7004
    BAD_PATH_SYNTAX = 7008
    UNKNOWN_PARAMETER = 7010
    WRONG_TYPE = 7011
    BAD_VALUE = 7012
    READ_ONLY = 7013
    NO_SUCH_INSTANCE = 7016
    NOT_A_TABLE = 7018
    ADD_NOT_ALLOWED = 7019
    REQUIRED_PARAMETER_FAILED = 7021
    DELETE_FAILED = 7024
    DUPLICATE_KEY = 7025
    INVALID_PATH = 7026
    BAD_COMMAND_ARGUMENTS = 7027


class UspError(Exception):
    """A failure that the Agent reports to the Controller with a USP error code."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
