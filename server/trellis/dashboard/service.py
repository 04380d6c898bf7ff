from sqlalchemy import bindparam, func, select

from trellis.alerts.queries import load_overview
from trellis.dashboard.schemas import DashboardResponse
from trellis.devices.models import Device
from trellis.equipment.nodes import list_nodes
from trellis.locations.access import Access
from trellis.locations.service import build_location_response
from trellis.pauses.subjects import DEVICE_PAUSE_COLUMNS, PauseEvaluator, load_profile_summaries
from trellis.runtime import Runtime

# Devices with the same pause rules share a row, so the result stays small in a large home.
DEVICE_GROUPS_QUERY = (
    select(
        *DEVICE_PAUSE_COLUMNS,
        func.count().label("device_count"),
        func.count().filter(Device.online).label("online_count"),
    )
    .where(Device.location_id == bindparam("location_id"))
    .group_by(*DEVICE_PAUSE_COLUMNS)
)


async def get_dashboard(runtime: Runtime, access: Access) -> DashboardResponse:
    location = access.location
    async with runtime.database.read_columns() as connection:
        groups = (await connection.execute(DEVICE_GROUPS_QUERY, {"location_id": location.id})).all()
        profiles = await load_profile_summaries(connection, location.id)
        nodes = await list_nodes(connection, location)
        alerts = await load_overview(connection, access)

    now = runtime.clock.now()
    evaluator = PauseEvaluator(profiles, location.time_zone, now)
    device_count = sum(group.device_count for group in groups)
    online_count = sum(group.online_count for group in groups)
    return DashboardResponse(
        location=build_location_response(location, access.role, device_count, online_count, now),
        device_count=device_count,
        online_device_count=online_count,
        paused_device_count=sum(
            group.device_count
            for group in groups
            if evaluator.get_state(evaluator.get_rules(group)).is_paused
        ),
        nodes=nodes,
        alerts=alerts,
        latest_tuning_change=location.latest_tuning_change,
    )
