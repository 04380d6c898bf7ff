import asyncio
from collections.abc import Awaitable
from typing import Literal

from fastapi import APIRouter, Response
from sqlalchemy import select

from trellis.core.database import Database
from trellis.core.dependency_errors import STORAGE_ERRORS
from trellis.core.schemas import ApiModel
from trellis.runtime import RuntimeDependency

CHECK_TIMEOUT_SECONDS = 2

DependencyStatus = Literal["up", "down"]

router = APIRouter(tags=["health"])


class Health(ApiModel):
    database: DependencyStatus
    redis: DependencyStatus


async def ping_database(database: Database) -> None:
    async with database.read() as session:
        await session.execute(select(1))


async def check_dependency(ping: Awaitable[object]) -> DependencyStatus:
    try:
        await asyncio.wait_for(ping, CHECK_TIMEOUT_SECONDS)
    except STORAGE_ERRORS:
        return "down"
    return "up"


@router.get("/health", responses={503: {"model": Health}})
async def get_health(response: Response, runtime: RuntimeDependency) -> Health:
    database, redis = await asyncio.gather(
        check_dependency(ping_database(runtime.database)), check_dependency(runtime.redis.ping())
    )
    if "down" in (database, redis):
        response.status_code = 503
    return Health(database=database, redis=redis)
