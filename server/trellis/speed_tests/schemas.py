from datetime import datetime
from ipaddress import IPv4Address
from uuid import UUID

from pydantic import Field

from trellis.core.schemas import ApiModel
from trellis.speed_tests.models import (
    SpeedTestFailure,
    SpeedTestKind,
    SpeedTestPhase,
    SpeedTestStatus,
)

MAX_PLAN_SPEED_MBPS = 10_000


class SpeedTestCreate(ApiModel):
    kind: SpeedTestKind
    lan_address: IPv4Address | None = Field(
        default=None, description="The phone's address while it is on Wi-Fi. `wifi` needs it."
    )


class SpeedTestResponse(ApiModel):
    id: UUID
    location_id: UUID
    kind: SpeedTestKind
    at: datetime
    is_nightly: bool
    status: SpeedTestStatus
    phase: SpeedTestPhase = Field(description="The last phase that was started.")
    failure: SpeedTestFailure | None
    latency_ms: float | None
    down_mbps: float | None
    up_mbps: float | None
    is_estimate: bool = Field(description="The rates are link rates, not measured throughput.")
    live_mbps: float | None = Field(
        description="The rate of an internet test's current transfer. Null in a list."
    )


class SpeedTestPage(ApiModel):
    items: list[SpeedTestResponse]
    next_cursor: UUID | None


class SpeedSummary(ApiModel):
    at: datetime
    latency_ms: float
    down_mbps: float
    up_mbps: float


class SpeedSettings(ApiModel):
    plan_speed_mbps: int | None
    is_nightly_test_enabled: bool


class SpeedSettingsUpdate(ApiModel):
    """Only the fields that are present change."""

    plan_speed_mbps: int | None = Field(default=None, ge=1, le=MAX_PLAN_SPEED_MBPS)
    # A factory keeps the default out of the OpenAPI schema, so generated clients do not send it.
    is_nightly_test_enabled: bool = Field(default_factory=lambda: True)
