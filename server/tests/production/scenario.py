"""Uses every kind of credential once, through the public interfaces only."""

import csv
import json
from contextlib import suppress

from websockets import InvalidStatus
from websockets.asyncio.client import connect

from dev.api_client import ApiClient, check_response
from dev.homes import Home, complete_setup_steps
from dev.households import BASIC_CLIENTS, add_client
from dev.polling import wait_until
from dev.simulator import Fault, FaultKind, GatewayConfig, SimulatedGateway
from dev.speed_tests import run_speed_test
from tests.support.invites import CODE_PATTERN
from tests.support.wifi import change_guest_network, run_change
from trellis.core.clock import SystemClock
from trellis.core.settings import Settings

SERIAL, MAC, ENDPOINT_ID = "TG1", "00:00:5E:00:53:A1", "os::00005E-TG1"
OWNER_EMAIL, INVITEE_EMAIL = "owner@example.com", "invitee@example.com"


class Scenario:
    def __init__(self, deployment, mailbox, exit_stack):
        self.deployment = deployment
        self.secrets = {}
        self.home = None
        self._mailbox = mailbox
        self._exit_stack = exit_stack

    async def run_steps(self):
        gateway = await self._provision_gateway()
        await self._set_up_home(gateway)
        await self.home.send("POST", f"/devices/{self.home.devices[0]['id']}/pause", {})
        await self._change_wifi()
        await self._run_speed_test()
        await self._invite_admin()
        await self._misplace_tokens()

    async def _provision_gateway(self):
        csv_path = self.deployment.log_directory / "equipment.csv"
        csv_path.write_text(f"serial,mac,role,endpoint_id\n{SERIAL},{MAC},gateway,{ENDPOINT_ID}\n")
        output = await self.deployment.run_command("import-equipment", csv_path)
        [row] = csv.DictReader(output.splitlines())
        self.secrets["gateway token"] = row["token"]
        await self.deployment.wait_until_ready()
        config = GatewayConfig(
            serial=SERIAL,
            mac=MAC,
            endpoint_id=ENDPOINT_ID,
            url=f"{self._get_websocket_url()}/usp/{row['token']}",
            controller_endpoint_id=Settings.model_fields["controller_endpoint_id"].default,
        )
        gateway = SimulatedGateway(config, SystemClock())
        await self._exit_stack.enter_async_context(gateway)
        for client in BASIC_CLIENTS:
            add_client(gateway, client)
        gateway.power_on()
        await wait_until(lambda: gateway.get_values("Device.LocalAgent.Subscription.*.ID"))
        return gateway

    async def _sign_in(self, email):
        client = await self._exit_stack.enter_async_context(ApiClient(self.deployment.api_url))
        check_response(await client.post("/auth/code", json={"email": email}))
        code = self.secrets[f"code of {email}"] = self._mailbox.get_sign_in_code(email)
        response = await client.post("/auth/verify", json={"email": email, "code": code})
        token = self.secrets[f"token of {email}"] = check_response(response).json()["token"]
        client.headers["Authorization"] = f"Bearer {token}"
        return client

    async def _set_up_home(self, gateway):
        owner = await self._sign_in(OWNER_EMAIL)
        location = check_response(await owner.post("/locations", json={"name": "Home"})).json()
        password = self.secrets["first password"] = "first-password-1"
        self.home = Home(None, owner, gateway, location["id"], "Home", "Home Wi-Fi", password)
        await complete_setup_steps(self.home)
        self.home.devices = await wait_until(self.home.get_devices)

    async def _change_wifi(self):
        home = self.home
        passwords = {"invalid": "invalid-pässword-2", "refused": "refused-3", "new": "new-one-4"}
        self.secrets |= {f"{name} password": value for name, value in passwords.items()}
        body = {"ssid": home.ssid, "password": passwords["invalid"]}
        await home.client.post(f"{home.path}/wifi/changes", json=body)
        home.gateway.inject_fault(Fault(FaultKind.REFUSE, match=passwords["refused"]))
        await run_change(home, "changes", ssid=home.ssid, password=passwords["refused"])
        await run_change(home, "changes", ssid=home.ssid, password=passwords["new"])
        guest_network = await change_guest_network(home, isEnabled=True)
        self.secrets["guest password"] = guest_network["password"]

    async def _run_speed_test(self):
        await run_speed_test(self.home)
        for write in self.home.gateway.writes:
            for name in write.values.keys() & {"DownloadURL", "UploadURL"}:
                self.secrets[name] = write.values[name].rpartition("/")[2]

    async def _invite_admin(self):
        await self.home.send("POST", "/invites", {"email": INVITEE_EMAIL})
        mail = self._mailbox.get_messages(INVITEE_EMAIL)[0]
        code = self.secrets["invite code"] = CODE_PATTERN.search(mail.text)[1]
        invitee = await self._sign_in(INVITEE_EMAIL)
        check_response(await invitee.get(f"/invite/{code}"))
        check_response(await invitee.get(f"/invites/{code}"))
        check_response(await invitee.post(f"/invites/{code}/accept"))
        async with connect(f"{self._get_websocket_url()}/events", proxy=None) as socket:
            await socket.send(json.dumps({"token": self.secrets[f"token of {INVITEE_EMAIL}"]}))
            await socket.recv()
        check_response(await invitee.post("/auth/sign-out"))

    async def _misplace_tokens(self):
        """Send what a wrongly configured gateway sends."""
        token = self.secrets["gateway token"]
        for path in (f"/usp/{token}", f"/USP/{token}", f"/{token}", f"/usp?token={token}"):
            await self.home.client.get(path)
            with suppress(InvalidStatus):
                await connect(self._get_websocket_url() + path, proxy=None)

    def _get_websocket_url(self):
        return self.deployment.api_url.replace("http", "ws", 1)
