"""What the alerts do with each complete reading. A healthy home causes no evaluation."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.alerts.checks import request_check
from trellis.alerts.models import AlertCondition, LinkSample
from trellis.alerts.observations import detect_signal_problems
from trellis.alerts.rules.signals import SIGNAL_RULES
from trellis.devices.history_models import get_sample_time
from trellis.equipment.models import Node
from trellis.equipment.nodes import load_nodes
from trellis.runtime import Runtime

CONDITIONS_QUERY = select(AlertCondition).where(
    AlertCondition.location_id == bindparam("location_id"), AlertCondition.rule.in_(SIGNAL_RULES)
)

_insert_sample = insert(LinkSample)
REPLACE_SAMPLE = _insert_sample.on_conflict_do_update(
    index_elements=[LinkSample.node_id, LinkSample.sampled_at],
    set_={"signal_dbm": _insert_sample.excluded.signal_dbm},
)


async def review_reading(runtime: Runtime, location_id: UUID) -> None:
    """Request a check if the stored reading shows other causes than those that have alerts."""
    now = runtime.clock.now()
    async with runtime.database.read() as session:
        nodes = await load_nodes(session, location_id)
        await _store_link_samples(session, nodes, now)
        conditions = (await session.scalars(CONDITIONS_QUERY, {"location_id": location_id})).all()
        findings = await detect_signal_problems(session, location_id, nodes, conditions, now)
        if {item.subject for item in findings} != {item.subject for item in conditions} or any(
            condition.alert is None for condition in conditions
        ):
            await request_check(session, location_id, now)


async def _store_link_samples(session: AsyncSession, nodes: Sequence[Node], now: datetime) -> None:
    samples = [
        {"node_id": node.id, "sampled_at": get_sample_time(now), "signal_dbm": node.signal_dbm}
        for node in nodes
        if node.signal_dbm is not None
    ]
    if samples:
        await session.execute(REPLACE_SAMPLE, samples)
