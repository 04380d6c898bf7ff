from trellis.alerts.schemas import AlertOverview
from trellis.core.schemas import ApiModel
from trellis.equipment.schemas import NodeResponse
from trellis.locations.schemas import LocationResponse
from trellis.tuning.schemas import TuningSummary


class DashboardResponse(ApiModel):
    location: LocationResponse
    device_count: int
    online_device_count: int
    paused_device_count: int
    nodes: list[NodeResponse]
    alerts: AlertOverview
    latest_tuning_change: TuningSummary | None
