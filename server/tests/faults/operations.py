"""The calls that phones make during a fault, and what each phone learns of the outcome."""

import asyncio
import time
from contextlib import suppress
from dataclasses import dataclass
from enum import StrEnum, auto
from uuid import UUID

import httpx

from dev.homes import Home

MAX_START_DELAY_SECONDS = 1.2


class OperationKind(StrEnum):
    PAUSE = auto()
    WIFI_CHANGE = auto()
    SPEED_TEST = auto()


@dataclass
class Operation:
    kind: OperationKind
    home: Home
    route: str
    body: dict
    start_delay_seconds: float
    # For a pause: the device as it was listed before. For a Wi-Fi change: the earlier network.
    previous_state: dict | None = None
    is_sent: bool = False
    # None if the API process died before it answered.
    response: httpx.Response | None = None
    duration_seconds: float | None = None

    def __str__(self):
        return f"{self.kind} of {self.home.location_id} (status {self.status_code})"

    @property
    def status_code(self):
        return self.response.status_code if self.response else None

    @property
    def is_acknowledged(self):
        return self.status_code in (200, 202)

    @property
    def is_outcome_unknown(self):
        """The process or its database connection may have died just after the commit."""
        return self.status_code in (None, 503)

    async def send(self, stack, random):
        await asyncio.sleep(self.start_delay_seconds)
        url = stack.get_url(random.choice(stack.list_running_apis())) + self.home.path + self.route
        self.is_sent = True
        start_time = time.monotonic()
        with suppress(httpx.TransportError):
            # A pooled connection to a killed process would fail a call that never reached one.
            headers = {"Connection": "close"}
            self.response = await self.home.client.post(url, json=self.body, headers=headers)
        self.duration_seconds = time.monotonic() - start_time


async def plan_operations(home, random):
    """Return a pause or resume, a Wi-Fi change and a speed test, which overlap in time."""
    device = random.choice((await home.get_devices())[:2])
    action = "resume" if device["pauseState"]["isPaused"] else "pause"
    pause_body = {"duration": random.choice(["until_resumed", "one_hour"])}

    network = await home.send("GET", "/wifi")
    change_id = UUID(int=random.getrandbits(128), version=4)
    # A new password under the old name is the change that no reading of the gateway reveals.
    ssid = random.choice([network["ssid"], f"Home {change_id.hex[:8]}"])
    change_body = {"id": str(change_id), "ssid": ssid, "password": f"key-1-{change_id.hex[:12]}"}

    requests = [
        (OperationKind.PAUSE, f"/devices/{device['id']}/{action}", pause_body, device),
        (OperationKind.WIFI_CHANGE, "/wifi/changes", change_body, network),
        (OperationKind.SPEED_TEST, "/speed-tests", {"kind": "internet"}, None),
    ]
    return [
        Operation(kind, home, route, body, random.uniform(0, MAX_START_DELAY_SECONDS), state)
        for kind, route, body, state in requests
    ]
