"""Open alerts whose causes exist in the simulated home, and resolved ones from the past."""

import random
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import update

from dev.demo.devices import HOME_AGE
from dev.homes import Home
from dev.simulator import InsecureSetting
from trellis.alerts.evaluation import evaluate_location
from trellis.alerts.findings import Finding
from trellis.alerts.models import Alert, AlertCondition, AlertResolution, AlertStatus
from trellis.alerts.observations import get_gateway_node_id
from trellis.alerts.readings import REPLACE_SAMPLE
from trellis.alerts.rules.connection import find_connection_problems
from trellis.alerts.rules.interference import CongestedRadio, find_interference
from trellis.alerts.rules.security import find_insecure_settings
from trellis.devices.history_models import SIGNAL_RETENTION, SIGNAL_SAMPLE_INTERVAL, get_sample_time
from trellis.equipment.models import Node
from trellis.equipment.nodes import load_nodes
from trellis.gateway.security import SecurityState
from trellis.gateway.state import Band
from trellis.locations.models import Location

PAST_ALERT_AGES = tuple(timedelta(days=days, hours=3) for days in (3, 6, 12))
PAST_ALERT_DURATION = timedelta(minutes=40)
WEAK_SIGNAL_AGE = timedelta(hours=3)


async def add_alerts(home: Home) -> None:
    runtime, location_id = home.runtime, UUID(home.location_id)
    await add_resolved_alerts(home, PAST_ALERT_AGES)
    await add_link_samples(home)
    async with runtime.database.transaction() as session:
        # No device counts as new during a location's first day.
        location = await session.get_one(Location, location_id)
        location.activated_at = runtime.clock.now() - HOME_AGE
    await evaluate_location(runtime, location_id)
    async with runtime.database.transaction() as session:
        await session.execute(
            update(AlertCondition)
            .filter_by(location_id=location_id, alert_id=None)
            .values(started_at=runtime.clock.now() - WEAK_SIGNAL_AGE)
        )
    await evaluate_location(runtime, location_id)
    home.gateway.enable_insecure_setting(InsecureSetting.WPS_PIN)
    await home.send("POST", "/alerts/security-check")


async def add_resolved_alerts(home: Home, ages: Sequence[timedelta]) -> None:
    now, location_id = home.runtime.clock.now(), UUID(home.location_id)
    async with home.runtime.database.transaction() as session:
        findings = _build_past_findings(await load_nodes(session, location_id), now)
        for index, age in enumerate(ages):
            finding = findings[index % len(findings)]
            session.add(
                Alert(
                    location_id=location_id,
                    rule=finding.rule,
                    subject=finding.subject,
                    node_id=finding.node_id,
                    title=finding.title,
                    summary=finding.summary,
                    steps=list(finding.steps),
                    started_at=now - age - finding.delay,
                    created_at=now - age,
                    status=AlertStatus.RESOLVED,
                    resolution=AlertResolution.CLEARED,
                    resolved_at=now - age + PAST_ALERT_DURATION,
                )
            )


async def add_link_samples(home: Home) -> None:
    latest_time = get_sample_time(home.runtime.clock.now())
    generator = random.Random(1)
    async with home.runtime.database.transaction() as session:
        samples = [
            {
                "node_id": node.id,
                "sampled_at": latest_time - age * SIGNAL_SAMPLE_INTERVAL,
                "signal_dbm": round(generator.gauss(node.signal_dbm, 1)),
            }
            for node in await load_nodes(session, UUID(home.location_id))
            if node.signal_dbm is not None
            for age in range(SIGNAL_RETENTION // SIGNAL_SAMPLE_INTERVAL)
        ]
        await session.execute(REPLACE_SAMPLE, samples)


def _build_past_findings(nodes: Sequence[Node], now: datetime) -> list[Finding]:
    gateway_id = get_gateway_node_id(nodes)
    security_state = SecurityState(is_remote_administration_enabled=True)
    return [
        *find_connection_problems(gateway_id, now, [], now),
        *find_interference([CongestedRadio(Band.GHZ_2_4, nodes[0].name, 0.68)]),
        *find_insecure_settings(security_state, gateway_id, []),
    ]
