"""Sets up a location as a user does: through the API, with a simulated gateway."""

import secrets
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import select

from dev.api_client import UserClient, check_response
from dev.equipment import connect_gateway
from dev.households import BASIC_CLIENTS, ClientSpec, ExtenderSpec, add_client, add_extender
from dev.polling import wait_until
from dev.simulator import SimulatedGateway
from trellis.locations.models import AdminMembership, AdminRole, Location
from trellis.locations.setup import SetupStep
from trellis.runtime import Runtime

LAYOUT = {"dwelling": "house", "shape": "rectangle", "floors": 2, "size": 2400, "unit": "sqft"}
DEFAULT_HOME_NAME = "Maple Street"
# The wizard reports reaching these steps; no other request implies them.
LAST_SETUP_STEPS = (SetupStep.POWER, SetupStep.LED, SetupStep.WIFI)

JsonObject = dict[str, Any]


@dataclass
class Home:
    runtime: Runtime
    client: UserClient
    gateway: SimulatedGateway
    location_id: str
    name: str
    ssid: str
    password: str
    # The device list at the end of setup.
    devices: list[JsonObject] = field(default_factory=list)

    @property
    def path(self) -> str:
        return f"/locations/{self.location_id}"

    async def send(self, method: str, route: str, body: JsonObject | None = None) -> Any:
        """Call a route of this location as its owner, and return the JSON of a success."""
        response = check_response(await self.client.request(method, self.path + route, json=body))
        return response.json() if response.content else None

    async def get_devices(self) -> list[JsonObject]:
        devices: list[JsonObject] = await self.send("GET", "/devices")
        return devices

    async def get_device(self, mac: str) -> JsonObject:
        for device in await self.get_devices():
            if device["mac"] == mac.upper():
                return device
        raise LookupError(f"location {self.location_id} has no device {mac}")

    async def add_client(self, mac: str | None = None, **options: Any) -> JsonObject:
        """Join a client to the gateway, and return its device once the API lists it."""
        mac = (mac or f"F0:18:98:{secrets.token_bytes(3).hex(':')}").upper()
        self.gateway.home.add_client(mac, **options)
        await self.wait_for_devices({mac})
        return await self.get_device(mac)

    async def wait_for_devices(self, macs: set[str]) -> None:
        async def are_devices_listed() -> bool:
            return macs <= {device["mac"] for device in await self.get_devices()}

        await wait_until(are_devices_listed, timeout_seconds=60)

    async def wait_until_synchronized(self) -> None:
        """Wait until the gateway has confirmed every stored setting, and no write is under way."""
        statement = select(Location.id).where(
            Location.id == UUID(self.location_id),
            Location.unconfirmed_settings == [],
            Location.lease_id.is_(None),
        )

        async def is_synchronized() -> bool:
            async with self.runtime.database.read() as session:
                return await session.scalar(statement) is not None

        await wait_until(is_synchronized, timeout_seconds=60)

    async def add_admin(self, admin: UserClient) -> None:
        async with self.runtime.database.transaction() as session:
            session.add(
                AdminMembership(
                    location_id=UUID(self.location_id),
                    user_id=admin.user_id,
                    role=AdminRole.ADMIN,
                    added_at=self.runtime.clock.now(),
                )
            )
        await self.runtime.events.publish_access_change(admin.user_id)


async def set_up_home(
    runtime: Runtime,
    owner: UserClient,
    gateway: SimulatedGateway,
    *,
    name: str = DEFAULT_HOME_NAME,
    time_zone: str = "America/New_York",
    ssid: str = "Maple Street Wi-Fi",
    password: str = "garden-gate-42",
    clients: Sequence[ClientSpec] = BASIC_CLIENTS,
    extenders: Sequence[ExtenderSpec] = (),
    run_sweep: Callable[[], Awaitable[None]] | None = None,
) -> Home:
    """Run every setup step with the registered, unclaimed `gateway`.

    The first devices are stored after the server's next sweep; `run_sweep` saves the wait for it.
    """
    for extender in extenders:
        add_extender(gateway, extender)
    for client in clients:
        add_client(gateway, client)
    await connect_gateway(runtime, gateway)

    response = await owner.post("/locations", json={"name": name, "timeZone": time_zone})
    location_id = check_response(response).json()["id"]
    home = Home(runtime, owner, gateway, location_id, name, ssid, password)
    await complete_setup_steps(home)
    if run_sweep:
        await run_sweep()

    await home.wait_until_synchronized()
    await home.wait_for_devices({client.mac.upper() for client in clients})
    home.devices = await home.get_devices()
    return home


async def complete_setup_steps(home: Home) -> None:
    config = home.gateway.config
    await home.send("PUT", "/setup/claim", {"mac": config.mac, "serial": config.serial})
    await home.send("PUT", "/setup/layout", LAYOUT)
    for step in LAST_SETUP_STEPS:
        await home.send("PUT", "/setup/step", {"step": step})
    await home.send("POST", "/setup/wifi", {"ssid": home.ssid, "password": home.password})

    async def is_setup_complete() -> bool:
        return bool((await home.send("GET", "/setup"))["isComplete"])

    await wait_until(is_setup_complete, timeout_seconds=60)
