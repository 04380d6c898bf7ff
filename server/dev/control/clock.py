from fastapi import APIRouter
from pydantic import AwareDatetime

from dev.control.dependencies import StandInsDependency
from trellis.core.schemas import ApiModel

router = APIRouter(prefix="/clock", tags=["clock"])


class ClockReading(ApiModel):
    timestamp: AwareDatetime


@router.get("")
async def get_clock(stand_ins: StandInsDependency) -> ClockReading:
    return ClockReading(timestamp=stand_ins.clock.now())


@router.put("", status_code=204)
async def set_clock(body: ClockReading, stand_ins: StandInsDependency) -> None:
    """Set the time of the API, the workers and the simulator. It keeps running from there."""
    stand_ins.clock.set(body.timestamp)


@router.delete("", status_code=204)
async def reset_clock(stand_ins: StandInsDependency) -> None:
    stand_ins.clock.reset()
