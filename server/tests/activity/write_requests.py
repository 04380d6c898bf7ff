"""A valid request for each write operation under a location."""

from datetime import timedelta

from dev.homes import LAYOUT
from dev.simulator import InsecureSetting
from tests.support.devices import take_device_offline
from tests.support.equipment import build_label
from tests.support.profiles import BEDTIME
from tests.support.setup import reach_wifi_step, start_setup
from trellis.equipment.models import NodeRole

CREDENTIALS = {"ssid": "Birch Lane", "password": "orchard2048"}

BODIES = {
    "update_location": {"name": "Cabin"},
    "set_time_zone": {"timeZone": "Europe/Paris"},
    "save_setup_name": {"name": "Cabin"},
    "save_setup_layout": LAYOUT | {"floors": 5},
    "start_setup_wifi": CREDENTIALS,
    "rename_node": {"name": "Attic"},
    "restart_gateway": None,
    "remove_extender": None,
    "update_device": {"name": "Den TV"},
    "remove_device": None,
    "pause_device": {},
    "resume_device": None,
    "start_device_allowance": {"minutes": 15},
    "end_device_allowance": None,
    "approve_device": None,
    "set_device_profile": {"profileId": None},
    "create_profile": {"name": "Teens"},
    "update_profile": {"name": "Teens"},
    "delete_profile": None,
    "pause_profile": {},
    "resume_profile": None,
    "start_profile_allowance": {"minutes": 15},
    "end_profile_allowance": None,
    "create_schedule": BEDTIME,
    "update_schedule": BEDTIME | {"enabled": False},
    "delete_schedule": None,
    "set_new_device_policy": {"policy": "approve"},
    "start_wifi_change": CREDENTIALS,
    "start_guest_change": {"isEnabled": True},
    "start_speed_test": {"kind": "internet"},
    "update_speed_settings": {"planSpeedMbps": 300},
    "update_tuning": {"isEnabled": False},
    "remove_admin": None,
    "send_invite": {"email": "invitee@example.com"},
    "revoke_invite": None,
    "resolve_alert": None,
    "fix_alert": None,
}


class RequestBuilder:
    def __init__(self, home, clock, add_admin, register_equipment, gateway):
        self.home = home
        self.clock = clock
        self.add_admin = add_admin
        self.register_equipment = register_equipment
        self.unclaimed_gateway = gateway

    async def build_body(self, operation_id):
        match operation_id:
            case "claim_gateway" | "replace_gateway":
                return build_label(self.unclaimed_gateway.config)
            case "claim_extender":
                return build_label(await self.register_equipment(NodeRole.EXTENDER))
            case "transfer_ownership":
                return {"userId": await self.create_resource("userId")}
            case "merge_devices" | "dismiss_merge_suggestion":
                return await self.create_merge_suggestion()
        return BODIES[operation_id]

    async def build_path(self, operation_id, template):
        """Create what `template` refers to, and return it with the ids filled in."""
        path = await self.create_location(operation_id, template)
        for segment in template.split("/")[3:]:
            if segment.startswith("{"):
                collection_route = path.removeprefix(self.home.path)
                path += f"/{await self.create_resource(segment.strip('{}'), collection_route)}"
            else:
                path += f"/{segment}"
        if operation_id == "remove_device":
            device = self.home.devices[0]
            await take_device_offline(self.home, self.clock, device, timedelta(days=31))
        return path

    async def create_location(self, operation_id, template):
        owner = self.home.client
        if operation_id == "claim_gateway":
            return (await start_setup(owner)).removesuffix("/setup")
        if "/setup" in template:
            setup_path = await reach_wifi_step(owner, self.unclaimed_gateway.config)
            return setup_path.removesuffix("/setup")
        return self.home.path

    async def create_resource(self, parameter, route=None):
        home = self.home
        match parameter:
            case "deviceId":
                return home.devices[0]["id"]
            case "userId":
                return str((await self.add_admin(home)).user_id)
            case "scheduleId":
                return (await home.send("POST", route, BEDTIME))["schedules"][0]["id"]
            case "alertId":
                return await self.create_security_alert()
        operation_id = {
            "nodeId": "claim_extender",
            "profileId": "create_profile",
            "inviteId": "send_invite",
        }[parameter]
        body = {"name": "Kids"} if parameter == "profileId" else await self.build_body(operation_id)
        return (await home.send("POST", route, body))["id"]

    async def create_merge_suggestion(self):
        previous = await self.home.add_client("DA:00:00:00:00:01", host_name="Pixel-9")
        await take_device_offline(self.home, self.clock, previous)
        device = await self.home.add_client("E6:00:00:00:00:02", host_name="Pixel-9")
        return {"deviceId": device["id"], "previousDeviceId": previous["id"]}

    async def create_security_alert(self):
        self.home.gateway.enable_insecure_setting(InsecureSetting.WPS_PIN)
        await self.home.send("POST", "/alerts/security-check")
        return (await self.home.send("GET", "/alerts"))["items"][0]["id"]
