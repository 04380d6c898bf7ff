"""Descriptions of what is connected in a simulated home."""

import random

from dev.equipment import generate_label, register_unit
from dev.simulator import Band, SimulatedGateway
from trellis.core.schemas import ApiModel
from trellis.equipment.models import NodeRole
from trellis.runtime import Runtime


class ClientSpec(ApiModel):
    mac: str
    host_name: str = ""
    vendor_class: str = ""
    # None is the gateway.
    node_mac: str | None = None
    band: Band = Band.GHZ_5
    signal_dbm: int = -55
    is_wired: bool = False
    is_guest: bool = False


class ExtenderSpec(ApiModel):
    mac: str
    serial: str
    parent_mac: str | None = None
    signal_dbm: int = -55
    is_wired: bool = False


# A home's first client gets the address that the app's network stand-in reports: it is the phone.
BASIC_CLIENTS = (
    ClientSpec(mac="F0:18:98:10:00:01", host_name="iPhone", signal_dbm=-48),
    ClientSpec(mac="F0:18:98:10:00:02", host_name="iPad", signal_dbm=-61),
    ClientSpec(mac="F0:18:98:10:00:03", host_name="MacBook-Air", signal_dbm=-54),
    ClientSpec(mac="8C:79:F5:10:00:04", host_name="Living-Room-TV", is_wired=True),
    ClientSpec(
        mac="98:B6:E9:10:00:05", host_name="Nintendo-Switch", band=Band.GHZ_2_4, signal_dbm=-70
    ),
)

# MAC vendor prefixes and host names of common products.
PRODUCTS = (
    ("F0:18:98", "iPhone"),
    ("F0:18:98", "iPad"),
    ("F0:18:98", "MacBook-Pro"),
    ("8C:79:F5", "Galaxy-S24"),
    ("D8:31:34", "Roku-Ultra"),
    ("98:B6:E9", "Nintendo-Switch"),
    ("3C:52:82", "DESKTOP"),
    ("24:0A:C4", "Smart-Plug"),
    ("24:0A:C4", ""),
)


async def register_extenders(runtime: Runtime, count: int) -> list[ExtenderSpec]:
    units = [await register_unit(runtime, generate_label(NodeRole.EXTENDER)) for _ in range(count)]
    return [ExtenderSpec(mac=unit.mac, serial=unit.serial) for unit in units]


def generate_clients(count: int, extenders: list[ExtenderSpec], seed: int) -> list[ClientSpec]:
    """Return `count` clients spread over the gateway and the extenders."""
    generator = random.Random(seed)
    clients = []
    for index, serial_number in enumerate(generator.sample(range(2**24), count)):
        vendor_prefix, product_name = generator.choice(PRODUCTS)
        clients.append(
            ClientSpec(
                mac=f"{vendor_prefix}:{serial_number.to_bytes(3).hex(':').upper()}",
                host_name=product_name and f"{product_name}-{index + 1}",
                node_mac=generator.choice([None, *(extender.mac for extender in extenders)]),
                band=generator.choice([Band.GHZ_2_4, Band.GHZ_5, Band.GHZ_5]),
                signal_dbm=generator.randint(-74, -40),
                is_wired=generator.random() < 0.1,
            )
        )
    return clients


def add_extender(gateway: SimulatedGateway, extender: ExtenderSpec) -> None:
    gateway.home.add_extender(**extender.model_dump(by_alias=False))


def add_client(gateway: SimulatedGateway, client: ClientSpec) -> None:
    gateway.home.add_client(**client.model_dump(by_alias=False))


def describe_extenders(gateway: SimulatedGateway) -> list[ExtenderSpec]:
    nodes = gateway.home.nodes.values()
    return [ExtenderSpec.model_validate(node) for node in nodes if node.parent_mac]


def describe_clients(gateway: SimulatedGateway) -> list[ClientSpec]:
    return [ClientSpec.model_validate(client) for client in gateway.home.clients.values()]
