"""One misbehaving peer shares a real API process with a home that must not notice."""

import asyncio
import itertools
import json
import statistics
import subprocess
import time
from contextlib import suppress
from urllib.parse import quote

import pytest
from websockets import ConnectionClosed, InvalidStatus
from websockets.asyncio.client import connect

from dev.equipment import generate_label, register_unit
from dev.simulator import CapabilitySet
from tests.faults.stack import API_NAMES
from tests.usp.scripted_agent import build_notify_message
from trellis.core.events import Topic
from trellis.equipment.models import NodeRole
from trellis.usp.generated.usp_msg_pb2 import Notify
from trellis.usp.records import MAX_RECORD_BYTES, encode_record

API_NAME = API_NAMES[0]
FLOOD_NAMES = ("malformed", "oversized", "duplicated", "distinct", "large", "pings", "fragments")
MAX_GROWTH_MIB = 5
EVENT_COUNT = 100_000
EVENT_BATCH_SIZE = 40


def get_resident_mib(process):
    return int(subprocess.check_output(["ps", "-o", "rss=", "-p", str(process.pid)])) / 1024


def get_socket_url(stack, path):
    return stack.get_url(API_NAME).replace("http", "ws", 1) + path


def build_sender(flood_name, unit, controller_id):
    """Return a function that sends the flood's message with a given index."""

    def encode_notify(msg_id, value="1"):
        change = Notify.ValueChange(param_path="Device.Hosts.Host.1.Active", param_value=value)
        message = build_notify_message(Notify(send_resp=True, value_change=change), msg_id)
        return encode_record(message, from_id=unit.endpoint_id, to_id=controller_id)

    large_record = encode_notify("large", "x" * (MAX_RECORD_BYTES - 1024))
    return {
        "malformed": lambda socket, _: socket.send(b"\xff" * 64),
        "oversized": lambda socket, _: socket.send(bytes(MAX_RECORD_BYTES + 1)),
        "duplicated": lambda socket, _: socket.send(encode_notify("duplicate")),
        "distinct": lambda socket, index: socket.send(encode_notify(str(index))),
        "large": lambda socket, _: socket.send(large_record),
        "pings": lambda socket, index: socket.ping(str(index)),
        "fragments": lambda socket, _: socket.send([b"x"] * 1000),
    }[flood_name]


async def flood_forever(url, send_message, is_flooding):
    """Reconnect at once whenever the server closes the connection."""
    while True:
        with suppress(ConnectionClosed, InvalidStatus):
            socket = await connect(url, subprotocols=["v1.usp"], compression=None, proxy=None)
            try:
                for index in itertools.count():
                    is_flooding.set()
                    await send_message(socket, index)
                    await asyncio.sleep(0)
            finally:
                socket.transport.abort()


async def measure_pause_seconds(home, pause_count):
    """Return the median latency of pauses and resumes, each of which must take effect."""
    device, durations = home.devices[0], []
    for action in ("pause", "resume") * (pause_count // 2):
        start_time = time.monotonic()
        await home.send("POST", f"/devices/{device['id']}/{action}", {})
        durations.append(time.monotonic() - start_time)
        assert home.gateway.has_internet_access(device["mac"]) == (action == "resume")
    return statistics.median(durations)


@pytest.mark.parametrize("pause_count", [6, pytest.param(200, marks=pytest.mark.long)])
async def test_floods_from_one_gateway_do_not_affect_another(stack, pause_count):
    home = await stack.create_home(CapabilitySet.ALL_CAPABILITIES, API_NAME)
    print(f"no flood: median pause {await measure_pause_seconds(home, pause_count):.3f} s")
    initial_mib = get_resident_mib(stack.processes[API_NAME])

    for name in FLOOD_NAMES:
        unit = await register_unit(stack.runtime, generate_label(NodeRole.GATEWAY))
        url = get_socket_url(stack, f"/usp/{unit.token}?eid={quote(unit.endpoint_id)}")
        send_message = build_sender(name, unit, stack.runtime.settings.controller_endpoint_id)
        is_flooding = asyncio.Event()
        async with asyncio.TaskGroup() as tasks:
            flood = tasks.create_task(flood_forever(url, send_message, is_flooding))
            await is_flooding.wait()
            median_seconds = await measure_pause_seconds(home, pause_count)
            flood.cancel()
        growth_mib = get_resident_mib(stack.processes[API_NAME]) - initial_mib
        print(f"{name}: median pause {median_seconds:.3f} s, memory {growth_mib:+.1f} MiB")

    assert home.gateway.connection_count == 1


@pytest.mark.long
async def test_phone_that_stops_reading_does_not_grow_the_process(stack):
    home = await stack.create_home(CapabilitySet.ALL_CAPABILITIES, API_NAME)
    events = stack.runtime.events

    async def publish_events(event_count):
        for _ in range(event_count // EVENT_BATCH_SIZE):
            batch = (events.publish(home.location_id, *Topic) for _ in range(EVENT_BATCH_SIZE))
            await asyncio.gather(*batch)

    async with connect(get_socket_url(stack, "/events"), proxy=None, close_timeout=0) as socket:
        await socket.send(json.dumps({"token": home.client.token}))
        await socket.recv()
        socket.transport.pause_reading()
        await publish_events(EVENT_COUNT // 20)
        initial_mib = get_resident_mib(stack.processes[API_NAME])
        await publish_events(EVENT_COUNT)
        growth_mib = get_resident_mib(stack.processes[API_NAME]) - initial_mib

    print(f"{EVENT_COUNT} unread events: memory {growth_mib:+.1f} MiB")
    # Queueing the events would take over 12 MiB.
    assert growth_mib < MAX_GROWTH_MIB
