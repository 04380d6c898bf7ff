from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from dev.clock import AdjustableClock
from dev.fleet import Fleet
from dev.simulator import SimulatedGateway
from dev.smtp_catcher import Mailbox


@dataclass(frozen=True)
class StandIns:
    fleet: Fleet
    mailbox: Mailbox
    clock: AdjustableClock


async def get_stand_ins(request: Request) -> StandIns:
    stand_ins: StandIns = request.app.state.stand_ins
    return stand_ins


StandInsDependency = Annotated[StandIns, Depends(get_stand_ins)]


async def get_gateway(gateway_mac: str, stand_ins: StandInsDependency) -> SimulatedGateway:
    member = stand_ins.fleet.members.get(gateway_mac.upper())
    if member is None:
        raise LookupError(f"no simulated gateway has the MAC {gateway_mac}")
    return member.gateway


GatewayDependency = Annotated[SimulatedGateway, Depends(get_gateway)]


async def edit_gateway(
    gateway: GatewayDependency, stand_ins: StandInsDependency
) -> AsyncIterator[SimulatedGateway]:
    yield gateway
    await stand_ins.fleet.save_gateway(gateway)


EditedGateway = Annotated[SimulatedGateway, Depends(edit_gateway, scope="function")]
"""The gateway of the path, saved after the handler has changed it."""
