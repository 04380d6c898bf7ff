"""Evaluates the rules that need only the database."""

import asyncio
from collections.abc import Sequence
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import exists, select

from trellis.alerts import observations
from trellis.alerts.checks import claim_check, list_due_checks
from trellis.alerts.disconnections import load_disconnections
from trellis.alerts.lifecycle import AlertEditor, edit_alerts
from trellis.alerts.models import AlertCondition, AlertRule
from trellis.alerts.rules.connection import CONNECTION_RULES, find_connection_problems
from trellis.alerts.rules.devices import DEVICE_RULES
from trellis.alerts.rules.signals import OFFLINE_DELAY, SIGNAL_RULES
from trellis.alerts.rules.speed import find_slow_internet
from trellis.core.dependency_errors import DEPENDENCY_ERRORS
from trellis.core.errors import ApiError
from trellis.devices.merge_suggestions import MAX_OVERLAP
from trellis.equipment.extenders import refresh_extenders
from trellis.equipment.models import Equipment, Node
from trellis.equipment.nodes import load_nodes
from trellis.locations.gateway_writes import IS_GATEWAY_READY
from trellis.runtime import Runtime
from trellis.usp.errors import GatewayError

# A device's previous address can count as online for this long after the new one joins.
ADDRESS_CHANGE_PERIOD = MAX_OVERLAP + timedelta(minutes=5)
ADDRESS_CHANGE_CHECK_INTERVAL = timedelta(minutes=1)
DEVICE_CHECK_INTERVAL = timedelta(hours=1)
# Short, because the rest of the batch waits for this reading.
EXTENDER_READING_TIMEOUT_SECONDS = 2

logger = structlog.get_logger()


async def evaluate_due_locations(runtime: Runtime) -> None:
    while True:
        async with runtime.database.read() as session:
            location_ids = await list_due_checks(session, runtime.clock.now())
        if not location_ids:
            return
        for location_id in location_ids:
            await _run_check(runtime, location_id)


async def _run_check(runtime: Runtime, location_id: UUID) -> None:
    async with runtime.database.transaction() as session:
        if not await claim_check(session, location_id, runtime.clock.now()):
            return
    try:
        await evaluate_location(runtime, location_id)
    except DEPENDENCY_ERRORS:
        raise
    except Exception:
        # One location must not hold up the alerts of the rest of its batch.
        logger.exception("Alert evaluation failed", location_id=str(location_id))


async def evaluate_location(runtime: Runtime, location_id: UUID) -> None:
    await _confirm_offline_extenders(runtime, location_id)
    async with edit_alerts(runtime, location_id) as editor:
        if editor is None:
            return
        editor.location.next_alert_check_at = None
        nodes = await load_nodes(editor.session, location_id)
        await _evaluate_connection(editor, nodes)
        await _evaluate_signals(editor, nodes)
        await _evaluate_speed(editor)
        await _evaluate_devices(editor)


async def _confirm_offline_extenders(runtime: Runtime, location_id: UUID) -> None:
    """Read the mesh before an alert opens: an extender may have returned since the last poll."""
    is_about_to_open = exists().where(
        AlertCondition.location_id == location_id,
        AlertCondition.rule == AlertRule.EXTENDER_OFFLINE,
        AlertCondition.alert_id.is_(None),
        AlertCondition.started_at <= runtime.clock.now() - OFFLINE_DELAY,
    )
    async with runtime.database.read() as session:
        if not await session.scalar(select(is_about_to_open)):
            return
    # Without an answer, the stored reading decides.
    with suppress(ApiError, GatewayError, TimeoutError):
        async with asyncio.timeout(EXTENDER_READING_TIMEOUT_SECONDS):
            await refresh_extenders(runtime, location_id)


async def _evaluate_connection(editor: AlertEditor, nodes: Sequence[Node]) -> None:
    findings = find_connection_problems(
        observations.get_gateway_node_id(nodes),
        editor.location.offline_since,
        await load_disconnections(editor.session, editor.location.id),
        editor.now,
    )
    await editor.store_findings(CONNECTION_RULES, findings)


async def _evaluate_signals(editor: AlertEditor, nodes: Sequence[Node]) -> None:
    session, location_id = editor.session, editor.location.id
    is_connected = exists().where(Equipment.location_id == location_id, IS_GATEWAY_READY)
    # Without the gateway the stored readings are stale. Its next reading requests a check.
    if await session.scalar(select(is_connected)):
        findings = await observations.detect_signal_problems(
            session, location_id, nodes, editor.conditions.values(), editor.now
        )
        await editor.store_findings(SIGNAL_RULES, findings)


async def _evaluate_speed(editor: AlertEditor) -> None:
    results = await observations.load_download_results(
        editor.session, editor.location.id, editor.now
    )
    findings = find_slow_internet(results, editor.location.plan_speed_mbps, editor.now)
    await editor.store_findings({AlertRule.SLOW_INTERNET}, findings)


async def _evaluate_devices(editor: AlertEditor) -> None:
    session, location, now = editor.session, editor.location, editor.now
    arrivals = await observations.load_arrivals(session, location.id, now)
    findings = await observations.detect_device_problems(session, location, arrivals, now)
    await editor.store_findings(DEVICE_RULES, findings)
    # Devices go online and offline too often for each change to request a check.
    if any(now - device.joined_at < ADDRESS_CHANGE_PERIOD for device, _ in arrivals):
        editor.schedule_check(now + ADDRESS_CHANGE_CHECK_INTERVAL)
    elif any(finding.rule is AlertRule.ADDRESS_CHANGE for finding in findings):
        editor.schedule_check(now + DEVICE_CHECK_INTERVAL)
