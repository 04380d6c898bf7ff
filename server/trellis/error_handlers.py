"""Conversion of every exception to an `ErrorBody` response."""

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from trellis.core.dependency_errors import DEPENDENCY_ERRORS
from trellis.core.errors import ApiError, ErrorCode
from trellis.usp.errors import GatewayOfflineError, GatewayRefusedError, GatewayTimeoutError

HTTP_ERROR_CODES = {
    401: ErrorCode.UNAUTHORIZED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}

logger = structlog.get_logger()


def convert_error(error: Exception) -> ApiError:
    match error:
        case ApiError():
            return error
        case RequestValidationError():
            # Pydantic's entries also hold the input, which can be a password.
            fields = {
                ".".join(map(str, entry["loc"][1:] or entry["loc"])): entry["msg"]
                for entry in error.errors()
            }
            return ApiError(ErrorCode.VALIDATION_FAILED, "The request is invalid", fields=fields)
        case HTTPException():
            code = HTTP_ERROR_CODES.get(error.status_code, ErrorCode.BAD_REQUEST)
            return ApiError(code, error.detail, headers=dict(error.headers or {}))
        case GatewayOfflineError():
            return ApiError(ErrorCode.GATEWAY_OFFLINE, "The gateway is not connected")
        case GatewayTimeoutError():
            return ApiError(ErrorCode.GATEWAY_TIMEOUT, "The gateway did not answer in time")
        case GatewayRefusedError():
            logger.warning("Gateway refused a request", error=str(error))
            return ApiError(ErrorCode.GATEWAY_REFUSED, "The gateway refused the request")
        case _ if isinstance(error, DEPENDENCY_ERRORS):
            logger.warning("Dependency is unavailable", error=repr(error))
            return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "PostgreSQL or Redis is unavailable")
        case _:
            return ApiError(ErrorCode.INTERNAL_ERROR, "The server failed to handle the request")


async def handle_error(_request: Request, error: Exception) -> JSONResponse:
    api_error = convert_error(error)
    return JSONResponse(
        api_error.body.model_dump(exclude_none=True), api_error.code.status, api_error.headers
    )


def add_error_handlers(app: FastAPI) -> None:
    for error_type in (
        ApiError,
        RequestValidationError,
        HTTPException,
        GatewayOfflineError,
        GatewayTimeoutError,
        GatewayRefusedError,
        *DEPENDENCY_ERRORS,
        Exception,
    ):
        app.add_exception_handler(error_type, handle_error)
