"""One-time transfer URLs and their live rates, which reach the transfer app through Redis."""

import secrets
from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from redis.asyncio import Redis

from trellis.core.encryption import hash_token


class TransferDirection(StrEnum):
    DOWNLOAD = "download"
    UPLOAD = "upload"


class Grant(BaseModel):
    test_id: UUID
    direction: TransferDirection
    max_bytes: int


class TransferStore:
    """A grant has two keys: one that its first request consumes, and one that holds its rate.

    A transfer continues only while the rate key exists, so expiry and revocation also end it.
    """

    def __init__(self, redis: Redis, prefix: str) -> None:
        self._redis = redis
        self._prefix = prefix

    async def issue_token(self, grant: Grant, lifetime: timedelta) -> str:
        token = secrets.token_urlsafe()
        async with self._redis.pipeline() as pipeline:
            pipeline.set(self._get_grant_key(token), grant.model_dump_json(), px=lifetime)
            pipeline.set(self._get_rate_key(grant.test_id, grant.direction), "", px=lifetime)
            await pipeline.execute()
        return token

    async def redeem_token(self, token: str, direction: TransferDirection) -> Grant | None:
        """Consume `token`. Return None if it is used, expired, revoked or not for `direction`."""
        payload = await self._redis.getdel(self._get_grant_key(token))
        if payload is None:
            return None
        grant = Grant.model_validate_json(payload)
        is_active = await self._redis.exists(self._get_rate_key(grant.test_id, direction))
        return grant if is_active and grant.direction is direction else None

    async def report_rate(self, grant: Grant, rate_mbps: float) -> bool:
        """Store the rate, and return False if `grant` has expired or was revoked."""
        key = self._get_rate_key(grant.test_id, grant.direction)
        return bool(await self._redis.set(key, rate_mbps, xx=True, keepttl=True))

    async def get_rate(self, test_id: UUID, direction: TransferDirection) -> float | None:
        payload = await self._redis.get(self._get_rate_key(test_id, direction))
        return float(payload) if payload else None

    async def revoke_grants(self, test_id: UUID) -> None:
        await self._redis.delete(
            *(self._get_rate_key(test_id, direction) for direction in TransferDirection)
        )

    def _get_grant_key(self, token: str) -> str:
        return f"{self._prefix}:transfer-grant:{hash_token(token)}"

    def _get_rate_key(self, test_id: UUID, direction: TransferDirection) -> str:
        return f"{self._prefix}:transfer-rate:{test_id}:{direction}"
