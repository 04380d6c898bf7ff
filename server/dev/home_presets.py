"""The kinds of home that the control API creates."""

from enum import StrEnum

from dev.api_client import UserClient
from dev.demo import create_demo_home
from dev.homes import Home, set_up_home
from dev.households import generate_clients, register_extenders
from dev.simulator import SimulatedGateway
from trellis.runtime import Runtime


class HomePreset(StrEnum):
    EMPTY = "empty"
    BASIC = "basic"
    DEMO = "demo"
    USUAL = "usual"
    LARGE = "large"


CLIENT_COUNTS = {HomePreset.USUAL: 60, HomePreset.LARGE: 600}
EXTENDER_COUNTS = {HomePreset.USUAL: 2, HomePreset.LARGE: 7}


async def create_preset_home(
    runtime: Runtime, owner: UserClient, gateway: SimulatedGateway, preset: HomePreset, name: str
) -> Home:
    match preset:
        case HomePreset.EMPTY:
            return await set_up_home(runtime, owner, gateway, name=name, clients=())
        case HomePreset.BASIC:
            return await set_up_home(runtime, owner, gateway, name=name)
        case HomePreset.DEMO:
            return await create_demo_home(runtime, owner, gateway, name)
        case HomePreset.USUAL | HomePreset.LARGE:
            extenders = await register_extenders(runtime, EXTENDER_COUNTS[preset])
            clients = generate_clients(CLIENT_COUNTS[preset], extenders, seed=1)
            return await set_up_home(
                runtime, owner, gateway, name=name, clients=clients, extenders=extenders
            )
