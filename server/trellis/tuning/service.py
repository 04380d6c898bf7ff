"""Reads a location's tuning status and its changes."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import aliased

from trellis.core.pagination import select_page, split_page
from trellis.devices.models import Device
from trellis.equipment.models import Equipment, Node, NodeRole
from trellis.gateway.capabilities import Capabilities
from trellis.locations.models import Location
from trellis.runtime import Runtime
from trellis.tuning.models import TuningChange, TuningOutcome
from trellis.tuning.schemas import TuningChangePage, TuningChangeResponse, TuningStatus

PAGE_SIZE = 20
RECENT_PERIOD = timedelta(days=7)

PREVIOUS_NODE = aliased(Node)
CHANGES_QUERY = (
    select(
        *TuningChange.__table__.columns,
        Node.name.label("node_name"),
        PREVIOUS_NODE.name.label("previous_node_name"),
        Device.name.label("device_name"),
    )
    .outerjoin(Node, Node.id == TuningChange.node_id)
    .outerjoin(PREVIOUS_NODE, PREVIOUS_NODE.id == TuningChange.previous_node_id)
    .outerjoin(Device, Device.id == TuningChange.device_id)
)


async def get_status(runtime: Runtime, location: Location) -> TuningStatus:
    stored_capabilities = select(Equipment.capabilities).where(
        Equipment.location_id == location.id, Equipment.role == NodeRole.GATEWAY
    )
    query = select(stored_capabilities.scalar_subquery(), func.count()).where(
        TuningChange.location_id == location.id,
        TuningChange.created_at > runtime.clock.now() - RECENT_PERIOD,
        TuningChange.outcome.not_in([TuningOutcome.REFUSED, TuningOutcome.NOT_APPLIED]),
    )
    async with runtime.database.read() as session:
        values, change_count = (await session.execute(query)).one()
    capabilities = Capabilities.model_validate(values or {})
    return TuningStatus(
        is_enabled=location.is_tuning_enabled,
        can_tune_channels=capabilities.has_channel_tuning,
        can_tune_extender_channels=(
            capabilities.has_channel_tuning and capabilities.has_mesh_channel_selection
        ),
        can_steer_devices=capabilities.has_steering,
        recent_change_count=change_count,
    )


async def list_changes(
    runtime: Runtime, location_id: UUID, cursor: UUID | None
) -> TuningChangePage:
    query = select_page(CHANGES_QUERY, TuningChange.created_at, location_id, cursor, PAGE_SIZE)
    async with runtime.database.read() as session:
        rows = (await session.execute(query)).all()
    items, next_cursor = split_page(
        [TuningChangeResponse.model_validate(row) for row in rows], PAGE_SIZE
    )
    return TuningChangePage(items=items, next_cursor=next_cursor)
