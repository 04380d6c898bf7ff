from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from trellis.alerts import queries, security, service
from trellis.alerts.models import AlertStatus
from trellis.alerts.schemas import (
    AlertCoverage,
    AlertDetail,
    AlertPage,
    ReadAllRequest,
    SecurityCheckResult,
)
from trellis.locations.access import LocationAccess
from trellis.runtime import RuntimeDependency

router = APIRouter(prefix="/locations/{locationId}/alerts", tags=["alerts"])

AlertId = Annotated[UUID, Path(alias="alertId")]


@router.get("")
async def list_alerts(
    access: LocationAccess,
    runtime: RuntimeDependency,
    status: AlertStatus = AlertStatus.OPEN,
    cursor: UUID | None = None,
) -> AlertPage:
    """List the alerts of one status, newest first. `cursor` is the previous page's `nextCursor`."""
    return await queries.list_alerts(runtime, access, status, cursor)


@router.post("/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_all_alerts_read(
    body: ReadAllRequest, access: LocationAccess, runtime: RuntimeDependency
) -> None:
    await service.mark_all_read(runtime, access, body.created_until)


@router.get("/coverage")
async def get_alert_coverage(access: LocationAccess, runtime: RuntimeDependency) -> AlertCoverage:
    return await queries.get_coverage(runtime, access.location)


@router.post("/security-check")
async def check_security(access: LocationAccess, runtime: RuntimeDependency) -> SecurityCheckResult:
    """Read the gateway's security settings now, instead of at the next periodic check."""
    return await security.check_security_now(runtime, access.location)


@router.get("/{alertId}")
async def get_alert(
    alert_id: AlertId, access: LocationAccess, runtime: RuntimeDependency
) -> AlertDetail:
    return await queries.get_alert_detail(runtime, access, alert_id)


@router.post("/{alertId}/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_alert_read(
    alert_id: AlertId, access: LocationAccess, runtime: RuntimeDependency
) -> None:
    await service.mark_read(runtime, access, alert_id)


@router.post("/{alertId}/resolve")
async def resolve_alert(
    alert_id: AlertId, access: LocationAccess, runtime: RuntimeDependency
) -> AlertDetail:
    await service.resolve_alert(runtime, access, alert_id)
    return await queries.get_alert_detail(runtime, access, alert_id)


@router.post("/{alertId}/fix")
async def fix_alert(
    alert_id: AlertId, access: LocationAccess, runtime: RuntimeDependency
) -> AlertDetail:
    """Correct the insecure setting on the gateway, which resolves the alert."""
    await security.fix_alert(runtime, access, alert_id)
    return await queries.get_alert_detail(runtime, access, alert_id)
