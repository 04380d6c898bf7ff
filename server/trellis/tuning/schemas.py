from datetime import datetime
from uuid import UUID

from pydantic import Field, computed_field

from trellis.core.schemas import ApiModel
from trellis.equipment.signal_quality import WEAK_DEVICE_SIGNAL_DBM, SignalQuality, classify_signal
from trellis.gateway.state import Band
from trellis.tuning.models import TuningKind, TuningOutcome


class TuningStatus(ApiModel):
    is_enabled: bool
    can_tune_channels: bool
    can_tune_extender_channels: bool
    can_steer_devices: bool
    recent_change_count: int = Field(description="Changes applied in the last 7 days.")


class TuningUpdate(ApiModel):
    is_enabled: bool


class TuningSummary(ApiModel):
    id: UUID
    created_at: datetime
    kind: TuningKind
    outcome: TuningOutcome
    value_before: int = Field(
        description="The airtime of other networks in percent; for `steering`, the signal in dBm."
    )
    value_after: int | None

    @computed_field
    def quality_before(self) -> SignalQuality | None:
        return self._classify_value(self.value_before)

    @computed_field
    def quality_after(self) -> SignalQuality | None:
        return self._classify_value(self.value_after)

    def _classify_value(self, value: int | None) -> SignalQuality | None:
        is_signal = self.kind is TuningKind.STEERING
        return classify_signal(value, WEAK_DEVICE_SIGNAL_DBM) if is_signal else None


class TuningChangeResponse(TuningSummary):
    """A name is null once its node or device has been removed."""

    band: Band
    node_name: str | None
    previous_channel: int | None
    channel: int | None
    device_name: str | None
    previous_node_name: str | None


class TuningChangePage(ApiModel):
    items: list[TuningChangeResponse]
    next_cursor: UUID | None
