from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from trellis.core.schemas import ApiModel, MacAddress, Name
from trellis.equipment.models import NodeRole
from trellis.equipment.signal_quality import SignalQuality
from trellis.gateway.state import LedState
from trellis.locations.layout import LayoutAdvice

Serial = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, to_upper=True, min_length=1, max_length=64, pattern=r"^[ -~]+$"
    ),
]


class ClaimRequest(ApiModel):
    mac: MacAddress
    serial: Serial


class NodeResponse(ApiModel):
    id: UUID
    location_id: UUID
    name: str
    role: NodeRole
    mac: str
    serial: str | None
    online: bool
    offline_since: datetime | None
    led_state: LedState | None
    parent_id: UUID | None = Field(description="Null for the gateway.")
    is_wired: bool = Field(description="Whether the link to the parent is a cable.")
    signal_dbm: int | None
    link_quality: SignalQuality | None = Field(description="Null without a wireless link.")
    device_count: int = Field(description="The online devices connected to this node.")


class NodeUpdate(ApiModel):
    name: Name


class ExtenderAdvice(ApiModel):
    is_supported: bool = Field(description="False if the gateway cannot manage extenders.")
    missing_count: int = Field(description="The advised extenders that are not installed.")
    is_dismissed: bool
    layout_advice: LayoutAdvice | None


class GatewayStatus(ApiModel):
    is_connected: bool
    has_settings: bool = Field(description="Whether it has confirmed every stored setting.")
