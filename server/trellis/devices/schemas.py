from datetime import datetime
from uuid import UUID

from pydantic import Field

from trellis.core.schemas import ApiModel
from trellis.devices.models import DeviceType
from trellis.equipment.signal_quality import SignalQuality
from trellis.gateway.state import Band
from trellis.pauses.schemas import PauseState


class DeviceResponse(ApiModel):
    id: UUID
    location_id: UUID
    mac: str
    is_private_address: bool
    name: str
    type: DeviceType
    online: bool
    first_seen: datetime
    last_seen: datetime
    is_new: bool = Field(description="Joined within a day, but not on the day of the setup.")
    node_id: UUID | None
    is_wired: bool
    band: Band | None
    signal_dbm: int | None
    signal_quality: SignalQuality | None
    ip: str | None
    profile_id: UUID | None
    profile_name: str | None
    paused: bool = Field(description="The device's own pause; pauseState counts every cause.")
    pause_state: PauseState
