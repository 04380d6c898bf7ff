from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, update

from dev.homes import Home, JsonObject
from dev.households import ClientSpec
from dev.polling import wait_until
from dev.simulator import Band
from trellis.devices.history_models import SignalSample
from trellis.devices.models import Device

GATEWAY, UPSTAIRS, GARAGE = range(3)
WIRED = None

# Host name, MAC, node, band and signal in dBm.
CLIENTS = (
    ("iPhone", "F0:18:98:4C:21:7A", GATEWAY, Band.GHZ_5, -46),
    ("Pixel-9", "DA:A1:19:6E:03:B4", GATEWAY, Band.GHZ_5, -52),
    ("MacBook-Air", "F0:18:98:9D:55:10", GATEWAY, Band.GHZ_5, -49),
    ("Kitchen-iPad", "F0:18:98:72:C8:3E", GATEWAY, Band.GHZ_5, -58),
    ("Living-Room-TV", "8C:79:F5:1B:E2:64", GATEWAY, WIRED, 0),
    ("PlayStation-5", "00:E4:21:8F:47:D9", GATEWAY, WIRED, 0),
    ("Sonos-Living-Room", "48:A6:B8:30:9C:51", GATEWAY, Band.GHZ_5, -44),
    ("Kitchen-Echo", "FC:65:DE:A7:12:8B", GATEWAY, Band.GHZ_2_4, -57),
    ("Nest-Thermostat", "18:B4:30:5A:F6:2C", GATEWAY, Band.GHZ_2_4, -55),
    ("Ring-Doorbell", "54:E0:19:C3:78:0F", GATEWAY, Band.GHZ_2_4, -68),
    ("Hue-Bridge", "EC:B5:FA:26:4D:E3", GATEWAY, WIRED, 0),
    ("Roomba", "50:14:79:B1:0A:96", GATEWAY, Band.GHZ_2_4, -62),
    ("Galaxy-S24", "8C:79:F5:D4:6B:27", UPSTAIRS, Band.GHZ_5, -51),
    ("Kids-iPad", "F0:18:98:E8:3F:C5", UPSTAIRS, Band.GHZ_5, -56),
    ("Fire-Tablet", "FC:65:DE:59:B0:43", UPSTAIRS, Band.GHZ_5, -63),
    ("School-Chromebook", "A4:C3:F0:17:DE:82", UPSTAIRS, Band.GHZ_5, -54),
    ("Nintendo-Switch", "98:B6:E9:6C:25:F1", UPSTAIRS, Band.GHZ_5, -60),
    ("Bedroom-Roku", "D8:31:34:83:7E:1D", UPSTAIRS, Band.GHZ_5, -59),
    ("Office-iMac", "F0:18:98:0E:A9:68", UPSTAIRS, WIRED, 0),
    ("Office-Printer", "3C:52:82:F5:31:BA", UPSTAIRS, Band.GHZ_2_4, -53),
    ("Work-ThinkPad", "A4:C3:F0:BC:64:09", UPSTAIRS, Band.GHZ_5, -47),
    ("Bedroom-HomePod", "F0:18:98:35:8A:D7", UPSTAIRS, Band.GHZ_5, -61),
    ("Workshop-Desktop", "3C:52:82:4B:97:EC", GARAGE, WIRED, 0),
    ("Garage-Door", "24:0A:C4:92:5D:36", GARAGE, Band.GHZ_2_4, -48),
    ("Driveway-Camera", "2C:AA:8E:7F:C2:A0", GARAGE, Band.GHZ_2_4, -71),
    ("Backyard-Camera", "2C:AA:8E:E1:08:5B", GARAGE, Band.GHZ_2_4, -78),
    ("Patio-Smart-Plug", "24:0A:C4:2A:B7:74", GARAGE, Band.GHZ_2_4, -65),
    ("Xbox-Series-S", "98:5F:D3:C9:13:4E", UPSTAIRS, Band.GHZ_5, -57),
    ("Kindle", "FC:65:DE:04:EF:99", UPSTAIRS, Band.GHZ_2_4, -64),
    ("Galaxy-Tab-A8", "8C:79:F5:68:42:CD", GATEWAY, Band.GHZ_5, -60),
)

ABSENCES = {
    "Xbox-Series-S": timedelta(hours=5),
    "Kindle": timedelta(days=3),
    # Long enough that the device can be removed.
    "Galaxy-Tab-A8": timedelta(days=34),
}
HOME_AGE = timedelta(days=45)


def build_clients(upstairs_mac: str, garage_mac: str) -> list[ClientSpec]:
    node_macs = {GATEWAY: None, UPSTAIRS: upstairs_mac, GARAGE: garage_mac}
    return [
        ClientSpec(
            mac=mac,
            host_name=host_name,
            node_mac=node_macs[node],
            is_wired=band is WIRED,
            band=band or Band.GHZ_5,
            signal_dbm=signal_dbm,
        )
        for host_name, mac, node, band, signal_dbm in CLIENTS
    ]


def find_device(home: Home, host_name: str) -> JsonObject:
    """Return the demo home's device, as the API listed it at the end of setup."""
    mac = next(mac for name, mac, *_ in CLIENTS if name == host_name)
    return next(device for device in home.devices if device["mac"] == mac)


async def disconnect_absent_devices(home: Home) -> None:
    """Take some devices offline, and backdate all of them, which no route can do."""
    now = home.runtime.clock.now()
    is_home_device = Device.location_id == UUID(home.location_id)
    for host_name in ABSENCES:
        home.gateway.home.disconnect_client(find_device(home, host_name)["mac"])

    async with home.runtime.database.autocommit() as session:

        async def are_absences_stored() -> bool:
            query = select(func.count(Device.absent_since)).where(is_home_device)
            return await session.scalar(query) == len(ABSENCES)

        # An earlier reading that is stored later would bring a device back online.
        await wait_until(are_absences_stored)
        await session.execute(
            update(Device).where(is_home_device).values(first_seen=now - HOME_AGE)
        )
        for host_name, absence in ABSENCES.items():
            device_id = UUID(find_device(home, host_name)["id"])
            await session.execute(delete(SignalSample).filter_by(device_id=device_id))
            await session.execute(
                update(Device)
                .filter_by(id=device_id)
                .values(
                    online=False,
                    last_seen=now - absence,
                    absent_since=None,
                    node_id=None,
                    signal_dbm=None,
                )
            )
