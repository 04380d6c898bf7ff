from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from trellis.core.schemas import ApiModel


class PauseReason(StrEnum):
    APPROVAL = "approval"
    DEVICE = "device"
    PROFILE = "profile"
    SCHEDULE = "schedule"


class PauseState(ApiModel):
    is_paused: bool
    reason: PauseReason | None
    schedule_name: str | None = Field(description="Set when a named schedule is the reason.")
    resumes_at: datetime | None = Field(description="Counts every cause; null without an end.")
    allowed_until: datetime | None = Field(description="The end of the running allowance.")
    next_pause_at: datetime | None = Field(description="Null while paused.")


class PauseDuration(StrEnum):
    UNTIL_RESUMED = "until_resumed"
    THIRTY_MINUTES = "thirty_minutes"
    ONE_HOUR = "one_hour"
    UNTIL_MORNING = "until_morning"


class PauseRequest(ApiModel):
    # A misspelled field must not turn a timed pause into one without an end.
    model_config = ConfigDict(extra="forbid")

    duration: PauseDuration = PauseDuration.UNTIL_RESUMED


class AllowanceRequest(ApiModel):
    minutes: Literal[15, 30, 60]


class DeviceProfileUpdate(ApiModel):
    profile_id: UUID | None
