"""The process that holds the simulated gateways, the SMTP catcher and the control API."""

import asyncio
import socket
import textwrap

from dev.api_client import ApiClient, check_response
from dev.clock import AdjustableClock
from dev.control.app import create_control_app
from dev.control.dependencies import StandIns
from dev.demo import DEMO_EMAIL, load_demo_data
from dev.embedded_server import serve_app
from dev.equipment import list_unclaimed_labels
from dev.fleet import open_fleet
from dev.installation import install_claimed_equipment, replenish_unclaimed_equipment
from dev.listeners import get_loopback_url
from dev.smtp_catcher import Mail, Mailbox, run_smtp_catcher
from trellis.core.settings import Settings
from trellis.runtime import Runtime, open_runtime

INSTALLATION_INTERVAL_SECONDS = 1


async def run_stand_ins(
    settings: Settings,
    clock: AdjustableClock,
    *,
    api_url: str,
    control_listener: socket.socket,
    smtp_listener: socket.socket,
    has_demo_data: bool,
) -> None:
    mailbox = Mailbox(on_mail=print_mail)
    await wait_for_api(api_url)
    async with (
        run_smtp_catcher(mailbox, smtp_listener),
        open_runtime(settings, clock) as runtime,
        open_fleet(runtime, api_url) as fleet,
        serve_app(create_control_app(StandIns(fleet, mailbox, clock)), control_listener),
    ):
        if has_demo_data:
            await load_demo_data(fleet)
            await replenish_unclaimed_equipment(fleet)
            await print_demo_data(runtime)
        print(f"API:         {api_url}", flush=True)
        print(f"Control API: {get_loopback_url(control_listener)}", flush=True)

        while True:
            await asyncio.sleep(INSTALLATION_INTERVAL_SECONDS)
            await install_claimed_equipment(fleet)
            if has_demo_data:
                await replenish_unclaimed_equipment(fleet)


async def wait_for_api(api_url: str) -> None:
    # The API's socket is already listening, so the request waits until the API has started.
    async with ApiClient(api_url) as client:
        check_response(await client.get("/health"))


async def print_demo_data(runtime: Runtime) -> None:
    print(f"Demo login:  {DEMO_EMAIL} (the sign-in code is printed here)")
    for label in await list_unclaimed_labels(runtime):
        print(f"Unclaimed:   {label.role:<8}  MAC {label.mac}  serial {label.serial}")


def print_mail(mail: Mail) -> None:
    body = textwrap.indent(mail.text.strip(), "    ")
    print(f"\nMail to {mail.to}: {mail.subject}\n{body}\n", flush=True)
