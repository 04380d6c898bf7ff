"""The caller's IP address. Uvicorn takes it from X-Forwarded-For only behind a trusted proxy."""

from typing import Annotated

from fastapi import Depends, Request


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]
