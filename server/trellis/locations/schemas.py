from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from trellis.core.schemas import ApiModel, Name
from trellis.gateway.state import LedState
from trellis.locations.layout import Layout, LayoutAdvice
from trellis.locations.models import AdminRole, LocationStatus
from trellis.speed_tests.schemas import SpeedSummary
from trellis.wifi.schemas import WifiChangeResponse

# "localtime" is a link to the server's own zone, not an IANA name.
TIME_ZONE_NAMES = frozenset(available_timezones() - {"localtime"})


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("must be an IANA time zone name, such as America/Chicago")
    return name


TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]


class LocationCreate(ApiModel):
    id: UUID | None = Field(default=None, description="Makes a repeated request idempotent.")
    name: Name
    time_zone: TimeZoneName = "UTC"


class LocationUpdate(ApiModel):
    name: Name | None = None
    layout: Layout | None = None


class TimeZoneUpdate(ApiModel):
    time_zone: TimeZoneName


class TimeZoneResponse(ApiModel):
    name: str = Field(description="The IANA name.")
    country: str | None
    region: str | None = Field(description="The part of a country that has several zones.")
    utc_offset_minutes: int


class UtcOffsetPeriod(ApiModel):
    starts_at: datetime
    utc_offset_minutes: int


class LocationResponse(ApiModel):
    id: UUID
    name: str
    owner_id: UUID
    role: AdminRole
    status: LocationStatus
    offline_since: datetime | None
    setup_step: int = Field(ge=1, le=8)
    layout: Layout | None
    time_zone: str
    utc_offset_periods: list[UtcOffsetPeriod] = Field(
        description="The offsets of timeZone from last year through next year, oldest first."
    )
    device_count: int
    online_device_count: int
    latest_speed: SpeedSummary | None = Field(description="The latest finished internet test.")
    created_at: datetime


class SetupNameUpdate(ApiModel):
    name: Name


class SetupStepUpdate(ApiModel):
    step: Literal[3, 6, 7, 8] = Field(
        description="The step reached. The claim leads to step 4 and the layout to step 5."
    )


class SetupGateway(ApiModel):
    mac: str
    serial: str
    is_connected: bool
    led_state: LedState | None = Field(description="Null unless the gateway reports it.")


class SetupResponse(ApiModel):
    name: str
    step: int = Field(ge=1, le=8, description="The furthest step reached.")
    is_complete: bool
    gateway: SetupGateway | None
    layout: Layout | None
    advice: LayoutAdvice | None
    wifi_change: WifiChangeResponse | None = Field(description="The latest attempt at step 8.")
