"""Creates accounts, unclaimed equipment and finished homes."""

from fastapi import APIRouter

from dev.api_client import create_user_client
from dev.control.dependencies import StandInsDependency
from dev.equipment import Label, generate_label, register_unit
from dev.home_presets import HomePreset, create_preset_home
from dev.homes import DEFAULT_HOME_NAME, JsonObject
from dev.simulator import CapabilitySet
from trellis.core.schemas import ApiModel, EmailAddress
from trellis.equipment.models import NodeRole

router = APIRouter(tags=["provisioning"])


class AccountCreate(ApiModel):
    email: EmailAddress | None = None


class AccountResponse(ApiModel):
    email: str
    token: str


class EquipmentCreate(ApiModel):
    role: NodeRole = NodeRole.GATEWAY
    capability_set: CapabilitySet = CapabilitySet.ALL_CAPABILITIES
    powers_on_automatically: bool = True


class HomeCreate(AccountCreate):
    name: str = DEFAULT_HOME_NAME
    capability_set: CapabilitySet = CapabilitySet.ALL_CAPABILITIES
    preset: HomePreset = HomePreset.BASIC


class HomeResponse(AccountResponse):
    api_url: str
    location_id: str
    name: str
    gateway: Label
    devices: list[JsonObject]


@router.post("/accounts")
async def create_account(body: AccountCreate, stand_ins: StandInsDependency) -> AccountResponse:
    """Start a session for `email`, or for a new account, without a mailed code."""
    fleet = stand_ins.fleet
    async with await create_user_client(fleet.runtime, fleet.api_url, body.email) as client:
        return AccountResponse.model_validate(client)


@router.post("/equipment")
async def create_equipment(body: EquipmentCreate, stand_ins: StandInsDependency) -> Label:
    label = generate_label(body.role)
    if body.role is NodeRole.GATEWAY:
        await stand_ins.fleet.create_gateway(
            label, body.capability_set, powers_on_automatically=body.powers_on_automatically
        )
    else:
        await register_unit(stand_ins.fleet.runtime, label)
    return label


@router.post("/homes")
async def create_home(body: HomeCreate, stand_ins: StandInsDependency) -> HomeResponse:
    """Set up a location with a new gateway, for `email` or for a new account."""
    fleet = stand_ins.fleet
    label = generate_label(NodeRole.GATEWAY)
    gateway = await fleet.create_gateway(label, body.capability_set)
    async with await create_user_client(fleet.runtime, fleet.api_url, body.email) as owner:
        home = await create_preset_home(fleet.runtime, owner, gateway, body.preset, body.name)
        await fleet.save_gateway(gateway)
        return HomeResponse(
            email=owner.email,
            token=owner.token,
            api_url=fleet.api_url,
            location_id=home.location_id,
            name=home.name,
            gateway=label,
            devices=await home.get_devices(),
        )
