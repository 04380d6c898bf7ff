from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator, model_validator
from pydantic.dataclasses import dataclass

from trellis.core.schemas import ApiModel, Name
from trellis.locations.models import NewDevicePolicy
from trellis.pauses.schemas import PauseState

Day = Annotated[int, Field(ge=0, le=6, description="0 is Sunday.")]
Days = Annotated[list[Day], Field(min_length=1), AfterValidator(lambda days: sorted(set(days)))]
ClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$", examples=["21:00"])]


class ScheduleUpdate(ApiModel):
    name: Name | None = None
    days: Days
    start: ClockTime
    end: ClockTime = Field(description="An end before the start is on the next day.")
    enabled: bool = True

    @field_validator("end")
    @classmethod
    def validate_end(cls, end: str, validation: ValidationInfo) -> str:
        if end == validation.data.get("start"):
            raise ValueError("must differ from start")
        return end


class ScheduleCreate(ScheduleUpdate):
    id: UUID | None = Field(default=None, description="Makes a repeated request idempotent.")


class ScheduleResponse(ApiModel):
    id: UUID
    profile_id: UUID
    name: str | None
    days: list[Day]
    start: ClockTime
    end: ClockTime
    enabled: bool


# A location can have more than a thousand segments, and a model is ten times this size.
@dataclass(slots=True, config=ApiModel.model_config)
class WeekSegment:
    day: Day
    start_minute: int = Field(ge=0, lt=1440)
    end_minute: int = Field(gt=0, le=1440)


class ProfileCreate(ApiModel):
    id: UUID | None = Field(default=None, description="Makes a repeated request idempotent.")
    name: Name
    device_ids: set[UUID] = Field(default_factory=set)


class ProfileUpdate(ApiModel):
    name: Name | None = None
    device_ids: set[UUID] | None = Field(
        default=None, description="Replaces the profile's devices."
    )


class ProfileResponse(ApiModel):
    id: UUID
    location_id: UUID
    name: str
    paused_now: bool = Field(description="The manual pause; pauseState counts every cause.")
    paused_until: datetime | None = Field(description="The end of a timed manual pause.")
    pause_state: PauseState
    device_ids: list[UUID]
    schedules: list[ScheduleResponse]
    week: list[WeekSegment] = Field(description="The enabled schedules, merged and split by day.")


class NewDeviceSettings(ApiModel):
    policy: NewDevicePolicy
    profile_id: UUID | None = Field(default=None, description="Set for the policy `assign` only.")

    @model_validator(mode="after")
    def validate_profile_id(self) -> Self:
        if (self.policy is NewDevicePolicy.ASSIGN) != (self.profile_id is not None):
            raise ValueError("profileId must be set if and only if policy is 'assign'")
        return self
