"""Reads alerts as one user sees them."""

from uuid import UUID

from sqlalchemy import bindparam, case, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.alerts.catalog import RULES
from trellis.alerts.evidence import load_evidence
from trellis.alerts.models import Alert, AlertRead, AlertStatus
from trellis.alerts.schemas import (
    AlertCoverage,
    AlertDetail,
    AlertOverview,
    AlertPage,
    AlertResponse,
)
from trellis.core.database import Executor
from trellis.core.errors import ApiError, ErrorCode
from trellis.core.pagination import select_page, split_page
from trellis.equipment.capabilities import load_capabilities
from trellis.locations.access import Access
from trellis.locations.models import Location
from trellis.pauses.subjects import AnyRow
from trellis.runtime import Runtime

PAGE_SIZE = 30

IS_READ = exists().where(AlertRead.alert_id == Alert.id, AlertRead.user_id == bindparam("user_id"))
NEWEST_FIRST = (Alert.created_at.desc(), Alert.id.desc())

ALERTS_QUERY = select(*Alert.__table__.columns, IS_READ.label("is_read")).where(
    Alert.location_id == bindparam("location_id")
)
_SEVERITY_RANK = case(
    *((Alert.rule == rule, definition.severity_rank) for rule, definition in RULES.items())
)
OVERVIEW_QUERY = (
    ALERTS_QUERY.add_columns(
        func.count().over().label("open_count"),
        func.count().filter(~IS_READ).over().label("unread_count"),
    )
    .where(Alert.status == AlertStatus.OPEN)
    .order_by(_SEVERITY_RANK.desc(), *NEWEST_FIRST)
    .limit(1)
)


async def load_overview(executor: Executor, access: Access) -> AlertOverview:
    row = (await executor.execute(OVERVIEW_QUERY, _build_parameters(access))).one_or_none()
    if row is None:
        return AlertOverview(open_count=0, unread_count=0, top_alert=None)
    return AlertOverview(
        open_count=row.open_count, unread_count=row.unread_count, top_alert=_build_response(row)
    )


async def list_alerts(
    runtime: Runtime, access: Access, status: AlertStatus, cursor: UUID | None
) -> AlertPage:
    listed = ALERTS_QUERY.where(Alert.status == status)
    query = select_page(listed, Alert.created_at, access.location.id, cursor, PAGE_SIZE)
    async with runtime.database.read() as session:
        rows = (await session.execute(query, _build_parameters(access))).all()
    items, next_cursor = split_page([_build_response(row) for row in rows], PAGE_SIZE)
    return AlertPage(items=items, next_cursor=next_cursor)


async def get_alert(session: AsyncSession, location_id: UUID, alert_id: UUID) -> Alert:
    alert = await session.get(Alert, alert_id)
    if alert is None or alert.location_id != location_id:
        raise ApiError(ErrorCode.ALERT_NOT_FOUND, f"No alert has alertId {alert_id}")
    return alert


async def get_alert_detail(runtime: Runtime, access: Access, alert_id: UUID) -> AlertDetail:
    async with runtime.database.read() as session:
        alert = await get_alert(session, access.location.id, alert_id)
        read = await session.get(AlertRead, (alert_id, access.user_id))
        evidence = await load_evidence(session, alert, runtime.clock.now())
    return AlertDetail.model_validate(
        {**vars(alert), **vars(RULES[alert.rule]), "is_read": bool(read), "evidence": evidence}
    )


async def get_coverage(runtime: Runtime, location: Location) -> AlertCoverage:
    async with runtime.database.read() as session:
        capabilities = await load_capabilities(session, location.id)
    unsupported_rules = [
        rule for rule in RULES if capabilities and not RULES[rule].is_supported(capabilities)
    ]
    return AlertCoverage(
        unsupported_rules=unsupported_rules, security_checked_at=location.security_checked_at
    )


def _build_parameters(access: Access) -> dict[str, UUID]:
    return {"location_id": access.location.id, "user_id": access.user_id}


def _build_response(row: AnyRow) -> AlertResponse:
    return AlertResponse.model_validate(row._asdict() | vars(RULES[row.rule]))
