"""Steps that feed the alert rules."""

from uuid import UUID

from trellis.alerts.readings import review_reading
from trellis.alerts.security import check_security_if_due
from trellis.gateway.state import NetworkState
from trellis.locations.models import LocationStatus
from trellis.sync.context import SyncContext


async def review_signals(context: SyncContext, location_id: UUID, _state: NetworkState) -> None:
    if context.location_status is not LocationStatus.SETUP:
        await review_reading(context.runtime, location_id)


async def check_security(context: SyncContext) -> None:
    if context.location_id is not None and context.location_status is LocationStatus.ONLINE:
        await check_security_if_due(
            context.runtime, context.location_id, context.create_client(), context.capabilities
        )
