"""Drives a simulated gateway's hardware and faults."""

from fastapi import APIRouter

from dev.control.dependencies import EditedGateway, GatewayDependency, StandInsDependency
from dev.simulator import Fault, FaultKind, InsecureSetting, LedState, SimulatedGateway
from trellis.core.schemas import ApiModel

router = APIRouter(prefix="/gateways", tags=["gateways"])


class ClientState(ApiModel):
    mac: str
    host_name: str
    ip_address: str
    is_active: bool
    has_internet_access: bool


class NetworkState(ApiModel):
    ssid: str
    passphrase: str
    role: str


class GatewayState(ApiModel):
    mac: str
    serial: str
    is_powered: bool
    is_connected: bool
    led_state: LedState
    networks: list[NetworkState]
    clients: list[ClientState]


class GatewayUpdate(ApiModel):
    """Only the fields that are present change."""

    is_powered: bool | None = None
    is_coax_connected: bool | None = None
    is_controller_reachable: bool | None = None
    # Null makes the LED follow the power and the coax cable again.
    led_state: LedState | None = None


class FaultCreate(ApiModel):
    kind: FaultKind
    writes_only: bool = False
    match: str = ""
    count: int | None = None
    delay_seconds: float | None = None


def describe_gateway(gateway: SimulatedGateway) -> GatewayState:
    return GatewayState(
        mac=gateway.config.mac,
        serial=gateway.config.serial,
        is_powered=gateway.is_powered,
        is_connected=gateway.is_connected,
        led_state=gateway.led_state,
        networks=[NetworkState.model_validate(network) for network in gateway.get_networks()],
        clients=[
            ClientState(
                mac=mac.upper(),
                host_name=client.host_name,
                ip_address=client.ip_address,
                is_active=client.is_active,
                has_internet_access=gateway.has_internet_access(mac),
            )
            for mac, client in gateway.home.clients.items()
        ],
    )


@router.get("")
async def list_gateways(stand_ins: StandInsDependency) -> list[GatewayState]:
    return [describe_gateway(member.gateway) for member in stand_ins.fleet.members.values()]


@router.delete("", status_code=204)
async def remove_gateways(stand_ins: StandInsDependency) -> None:
    """Stop simulating every gateway. Their locations go offline."""
    await stand_ins.fleet.remove_gateways()


@router.get("/{gateway_mac}")
async def get_gateway_state(gateway: GatewayDependency) -> GatewayState:
    return describe_gateway(gateway)


@router.patch("/{gateway_mac}")
async def update_gateway(body: GatewayUpdate, gateway: EditedGateway) -> GatewayState:
    if body.is_powered is not None:
        (gateway.power_on if body.is_powered else gateway.power_off)()
    if body.is_coax_connected is not None:
        gateway.set_coax(body.is_coax_connected)
    if body.is_controller_reachable is not None:
        gateway.set_controller_reachable(body.is_controller_reachable)
    if "led_state" in body.model_fields_set:
        gateway.set_led(body.led_state)
    return describe_gateway(gateway)


@router.post("/{gateway_mac}/factory-reset", status_code=204)
async def reset_gateway(gateway: GatewayDependency) -> None:
    gateway.factory_reset()


@router.post("/{gateway_mac}/faults", status_code=204)
async def inject_fault(body: FaultCreate, gateway: GatewayDependency) -> None:
    """Make the gateway delay, refuse or ignore the requests that match."""
    gateway.inject_fault(Fault(**body.model_dump(by_alias=False)))


@router.delete("/{gateway_mac}/faults", status_code=204)
async def clear_faults(gateway: GatewayDependency) -> None:
    gateway.clear_faults()


@router.post("/{gateway_mac}/insecure-settings/{setting}", status_code=204)
async def enable_insecure_setting(setting: InsecureSetting, gateway: GatewayDependency) -> None:
    gateway.enable_insecure_setting(setting)
