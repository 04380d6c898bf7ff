"""Reads a gateway's security settings, and applies the one-tap fixes."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, or_, select, update

from trellis.activity.models import ActivityAction
from trellis.alerts.catalog import RULES
from trellis.alerts.findings import Finding
from trellis.alerts.lifecycle import edit_alerts
from trellis.alerts.models import Alert, AlertResolution, AlertRule, AlertStatus
from trellis.alerts.observations import get_gateway_node_id
from trellis.alerts.queries import get_alert
from trellis.alerts.rules.security import find_insecure_settings
from trellis.alerts.schemas import SecurityCheckResult
from trellis.core.errors import ApiError, ErrorCode
from trellis.core.events import Topic
from trellis.devices.models import Device
from trellis.equipment.nodes import load_nodes
from trellis.gateway import security
from trellis.gateway.capabilities import Capabilities
from trellis.locations.access import Access
from trellis.locations.gateway_writes import get_connected_gateway, hold_lease
from trellis.locations.models import Location
from trellis.locations.service import require_setup_complete
from trellis.runtime import Runtime
from trellis.usp.client import UspClient
from trellis.wifi.broadcast import store_broadcast
from trellis.wifi.networks import read_credentials

# Each has a one-tap fix.
SECURITY_RULES = frozenset(
    {
        AlertRule.WEAK_ENCRYPTION,
        AlertRule.WPS_PIN,
        AlertRule.REMOTE_ADMINISTRATION,
        AlertRule.UPNP_PORT,
    }
)


async def check_security_if_due(
    runtime: Runtime, location_id: UUID, client: UspClient, capabilities: Capabilities
) -> None:
    interval = timedelta(seconds=runtime.settings.security_check_interval_seconds)
    # A Wi-Fi change also corrects the encryption, so that critical alert is checked at each poll.
    has_encryption_alert = exists().where(
        Alert.location_id == location_id,
        Alert.rule == AlertRule.WEAK_ENCRYPTION,
        Alert.status == AlertStatus.OPEN,
    )
    is_due = or_(
        Location.security_checked_at.is_(None),
        Location.security_checked_at <= runtime.clock.now() - interval,
        has_encryption_alert,
    )
    async with runtime.database.read() as session:
        due_id = await session.scalar(select(Location.id).where(Location.id == location_id, is_due))
    if due_id:
        await _check_security(runtime, location_id, client, capabilities)


async def check_security_now(runtime: Runtime, location: Location) -> SecurityCheckResult:
    require_setup_complete(location)
    async with runtime.database.read() as session:
        gateway = await get_connected_gateway(session, location.id)
    client = runtime.usp.create_client(
        str(gateway.endpoint_id), runtime.settings.gateway_timeout_seconds
    )
    capabilities = Capabilities.model_validate(gateway.capabilities)
    findings = await _check_security(runtime, location.id, client, capabilities)
    return SecurityCheckResult(problem_count=len(findings))


async def fix_alert(runtime: Runtime, access: Access, alert_id: UUID) -> None:
    """Change the setting, and succeed only if a new reading shows that the cause is gone."""
    location_id = access.location.id
    async with runtime.database.read() as session:
        alert = await get_alert(session, location_id, alert_id)
    if alert.rule not in SECURITY_RULES:
        raise ApiError(ErrorCode.ALERT_NOT_FIXABLE, f"Rule {alert.rule} has no fix")
    # Another admin may have been quicker. An alert that was only marked resolved still needs it.
    if alert.resolution is AlertResolution.CLEARED:
        return
    async with hold_lease(runtime, location_id) as lease:
        client = lease.start_write()
        await _apply_fix(runtime, location_id, alert.rule, client, lease.capabilities)
        findings = await _check_security(runtime, location_id, client, lease.capabilities)
        if any(finding.rule is alert.rule for finding in findings):
            raise ApiError(
                ErrorCode.GATEWAY_REFUSED, f"The gateway still reports {alert.rule} after the fix"
            )
        async with lease.commit() as session:
            # The reading closes only an open alert, not one that was marked resolved.
            await session.execute(
                update(Alert)
                .filter_by(id=alert_id, resolution=AlertResolution.MARKED)
                .values(resolution=AlertResolution.CLEARED, resolved_at=runtime.clock.now())
            )
            access.activity.record(session, ActivityAction.ALERT_FIXED, alert.title)
    await runtime.events.publish(location_id, Topic.ALERTS)


async def _apply_fix(
    runtime: Runtime,
    location_id: UUID,
    rule: AlertRule,
    client: UspClient,
    capabilities: Capabilities,
) -> None:
    match rule:
        case AlertRule.WEAK_ENCRYPTION:
            credentials = await read_credentials(runtime, location_id)
            await security.fix_weak_encryption(client, capabilities, credentials)
        case AlertRule.WPS_PIN:
            await security.disable_wps_pin(client)
        case AlertRule.REMOTE_ADMINISTRATION:
            await security.disable_remote_administration(client)
        case AlertRule.UPNP_PORT:
            await security.disable_upnp(client, capabilities)


async def _check_security(
    runtime: Runtime, location_id: UUID, client: UspClient, capabilities: Capabilities
) -> list[Finding]:
    """Store the findings of a new reading, and return them."""
    ssids = [network.ssid for network in await read_credentials(runtime, location_id)]
    read_at = runtime.clock.now()
    state = await security.read_security_state(client, ssids)
    async with edit_alerts(runtime, location_id) as editor:
        if editor is None:
            return []
        session, location = editor.session, editor.location
        addresses = [port.host_address for port in state.upnp_ports]
        devices = await session.scalars(
            select(Device).where(
                Device.location_id == location_id, Device.online, Device.ip.in_(addresses)
            )
        )
        gateway_node_id = get_gateway_node_id(await load_nodes(session, location_id))
        findings = [
            finding
            for finding in find_insecure_settings(state, gateway_node_id, devices.all())
            if RULES[finding.rule].is_supported(capabilities)
        ]
        # A slow reading from before a fix must not bring the fixed alert back.
        if location.security_checked_at and read_at < location.security_checked_at <= editor.now:
            return findings
        location.security_checked_at = read_at
        await editor.store_findings(SECURITY_RULES, findings)
        is_broadcast_changed = await store_broadcast(session, location_id, state.broadcasts)
    if is_broadcast_changed:
        await runtime.events.publish(location_id, Topic.WIFI)
    return findings
