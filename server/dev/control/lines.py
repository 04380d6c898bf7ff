"""Sets the speed of a simulated gateway's internet line."""

from fastapi import APIRouter
from pydantic import PositiveFloat

from dev.control.dependencies import GatewayDependency
from trellis.core.schemas import ApiModel

router = APIRouter(prefix="/gateways", tags=["gateways"])


class LineUpdate(ApiModel):
    """Only the fields that have a value change, until the dev entry restarts."""

    download_mbps: PositiveFloat | None = None
    upload_mbps: PositiveFloat | None = None
    latency_ms: PositiveFloat | None = None
    # Ends each phase of a speed test early.
    max_test_seconds: PositiveFloat | None = None


@router.patch("/{gateway_mac}/line", status_code=204)
async def update_line(body: LineUpdate, gateway: GatewayDependency) -> None:
    for name, value in body.model_dump(by_alias=False, exclude_none=True).items():
        setattr(gateway.behavior, name, value)
