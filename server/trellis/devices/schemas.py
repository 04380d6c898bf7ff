from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field, with_config

from trellis.core.schemas import API_CONFIG, ApiModel, Name
from trellis.devices.models import DeviceType
from trellis.equipment.signal_quality import SignalQuality
from trellis.gateway.state import Band
from trellis.pauses.schemas import PauseState


# Not an ApiModel, whose constructor would validate every stored value of every listed device.
@with_config(API_CONFIG)
@dataclass(slots=True)
class DeviceResponse:
    id: UUID
    location_id: UUID
    mac: str
    is_private_address: bool
    name: str
    type: DeviceType
    online: bool
    first_seen: datetime
    last_seen: datetime
    is_new: Annotated[
        bool, Field(description="Joined within a day, but not on the day of the setup.")
    ]
    is_removable: Annotated[bool, Field(description="Offline for the last 30 days.")]
    node_id: UUID | None
    is_wired: bool
    band: Band | None
    signal_dbm: int | None
    signal_quality: SignalQuality | None
    ip: str | None
    profile_id: UUID | None
    profile_name: str | None
    paused: Annotated[
        bool, Field(description="The device's own pause; pauseState counts every cause.")
    ]
    pause_state: PauseState


class DeviceUpdate(ApiModel):
    """Only the fields that are present change."""

    model_config = ConfigDict(extra="forbid")

    name: Name | None = None
    type: DeviceType | None = None


class SignalPoint(ApiModel):
    at: datetime
    signal_dbm: int | None = Field(description="Null while the device was not on Wi-Fi.")


class UsageDay(ApiModel):
    day: date = Field(description="In the location's time zone.")
    downloaded_bytes: int
    uploaded_bytes: int


class DeviceHistory(ApiModel):
    """Each series is oldest first, and empty if nothing was recorded in its period."""

    signal: list[SignalPoint] = Field(description="Every 15 minutes of the last 24 hours.")
    usage: list[UsageDay] = Field(description="Each of the last 30 days, ending today.")


class MergeSuggestion(ApiModel):
    device_id: UUID = Field(description="The device whose address joined last, which remains.")
    previous_device_id: UUID = Field(description="The offline device with the same host name.")


class ThisPhone(ApiModel):
    device_id: UUID | None = Field(description="Null unless the phone is on this location's Wi-Fi.")
