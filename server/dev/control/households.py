"""Drives what surrounds a simulated gateway: clients, extenders and neighbors' networks."""

from fastapi import APIRouter
from pydantic import Field

from dev import households
from dev.control.dependencies import EditedGateway, GatewayDependency
from dev.households import ClientSpec, ExtenderSpec
from dev.simulator import Band, NeighborNetwork
from trellis.core.schemas import ApiModel

router = APIRouter(prefix="/gateways/{gateway_mac}", tags=["households"])


class ClientUpdate(ApiModel):
    """Only the fields that are present change."""

    is_active: bool | None = None
    node_mac: str | None = Field(default=None, description="The node to roam to.")
    signal_dbm: int | None = None


class ExtenderUpdate(ApiModel):
    """Only the fields that are present change."""

    is_powered: bool | None = None
    signal_dbm: int | None = None


class NeighborSpec(ApiModel):
    ssid: str = "Neighbor"
    band: Band = Band.GHZ_2_4
    channel: int
    load: float = Field(ge=0, le=1, description="The fraction of airtime that it uses.")
    signal_dbm: int = -60


@router.post("/clients", status_code=204)
async def add_client(body: ClientSpec, gateway: EditedGateway) -> None:
    households.add_client(gateway, body)


@router.patch("/clients/{mac}", status_code=204)
async def update_client(mac: str, body: ClientUpdate, gateway: EditedGateway) -> None:
    home = gateway.home
    if body.is_active is not None:
        (home.reconnect_client if body.is_active else home.disconnect_client)(mac)
    if body.node_mac is not None:
        home.roam_client(mac, body.node_mac)
    if body.signal_dbm is not None:
        home.set_client_signal(mac, body.signal_dbm)


@router.delete("/clients/{mac}", status_code=204)
async def remove_client(mac: str, gateway: EditedGateway) -> None:
    gateway.home.remove_client(mac)


@router.post("/extenders", status_code=204)
async def add_extender(body: ExtenderSpec, gateway: EditedGateway) -> None:
    households.add_extender(gateway, body)


@router.patch("/extenders/{mac}", status_code=204)
async def update_extender(mac: str, body: ExtenderUpdate, gateway: EditedGateway) -> None:
    home = gateway.home
    if body.is_powered:
        home.plug_in_extender(mac)
    elif body.is_powered is not None:
        home.unplug_extender(mac)
    if body.signal_dbm is not None:
        home.set_link_signal(mac, body.signal_dbm)


@router.put("/neighbors/{bssid}", status_code=204)
async def set_neighbor(bssid: str, body: NeighborSpec, gateway: GatewayDependency) -> None:
    """Add or change a source of interference."""
    gateway.home.neighbors[bssid] = NeighborNetwork(bssid=bssid, **body.model_dump(by_alias=False))


@router.delete("/neighbors/{bssid}", status_code=204)
async def remove_neighbor(bssid: str, gateway: GatewayDependency) -> None:
    del gateway.home.neighbors[bssid]
