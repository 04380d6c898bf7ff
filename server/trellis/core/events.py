"""Live events. They name what changed and carry no data; publish them after the commit."""

from enum import StrEnum
from uuid import UUID

import structlog
from redis import RedisError

from trellis.core.pubsub import PubSub

logger = structlog.get_logger()


class Topic(StrEnum):
    """The path segment after `/locations/{locationId}/` whose responses are stale."""

    LOCATION = "location"
    SETUP = "setup"
    NODES = "nodes"
    DEVICES = "devices"
    PROFILES = "profiles"
    NEW_DEVICE_POLICY = "new-device-policy"
    WIFI = "wifi"
    ADMINS = "admins"
    ALERTS = "alerts"
    SPEED_TESTS = "speed-tests"
    TUNING = "tuning"
    OUTAGES = "outages"


def get_location_channel(location_id: UUID) -> str:
    return f"location:{location_id}"


def get_user_channel(user_id: UUID) -> str:
    return f"user:{user_id}"


def decode_topics(payload: bytes) -> list[str]:
    return payload.decode().split()


class EventPublisher:
    def __init__(self, pubsub: PubSub) -> None:
        self._pubsub = pubsub

    async def publish(self, location_id: UUID, *topics: Topic) -> None:
        await self._send_payload(get_location_channel(location_id), " ".join(topics).encode())

    async def publish_access_change(self, user_id: UUID) -> None:
        """Make the user's sockets check their session and memberships again."""
        await self._send_payload(get_user_channel(user_id), b"")

    async def _send_payload(self, channel: str, payload: bytes) -> None:
        # The change is committed, so the request succeeds; phones refetch after Redis returns.
        try:
            await self._pubsub.publish(channel, payload)
        except RedisError as error:
            logger.warning("Event was not published", channel=channel, error=str(error))
