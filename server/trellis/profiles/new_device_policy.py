from trellis.activity.models import ActivityAction
from trellis.core.events import Topic
from trellis.gateway.capabilities import Capabilities
from trellis.gateway.errors import UnsupportedOperationError
from trellis.locations.access import Access
from trellis.locations.gateway_writes import get_connected_gateway
from trellis.locations.models import NewDevicePolicy
from trellis.pauses.enforcement import change_access
from trellis.profiles.schemas import NewDeviceSettings
from trellis.runtime import Runtime


async def set_new_device_policy(
    runtime: Runtime, access: Access, settings: NewDeviceSettings
) -> None:
    # No rule is written until a device joins, so the write below cannot reveal missing support.
    if settings.policy is not NewDevicePolicy.ALLOW:
        async with runtime.database.read() as session:
            gateway = await get_connected_gateway(session, access.location.id)
        if not Capabilities.model_validate(gateway.capabilities).has_access_control:
            raise UnsupportedOperationError(f"policy {settings.policy} needs access control")

    async with change_access(runtime, access.location.id) as state:
        profile = state.get_profile(settings.profile_id) if settings.profile_id else None
        state.location.new_device_policy = settings.policy
        state.location.new_device_profile_id = profile.id if profile else None
        profile_name = profile.name if profile else None
        access.activity.record(
            state, ActivityAction.NEW_DEVICE_POLICY_CHANGED, profile_name, settings.policy
        )
    await runtime.events.publish(access.location.id, Topic.NEW_DEVICE_POLICY)
