"""The size limits. Each feature's tests cover its count limits, such as 16 nodes a location."""

import asyncio
import json
from collections import defaultdict
from contextlib import suppress
from uuid import uuid4

import pytest
from websockets import ConnectionClosed
from websockets.asyncio.client import connect

from tests.security.operations import OPERATIONS
from tests.support.responses import get_error

KIB = 1024
JSON_HEADERS = {"Content-Type": "application/json"}
BODY_LIMITS = [
    ("/auth/code", "application/json", 64 * KIB),
    ("/diagnostics", "multipart/form-data; boundary=x", 256 * KIB),
]
FILE_PART_HEADER = b'--x\r\nContent-Disposition: form-data; name="stack"; filename="s"\r\n\r\n'


def build_location_body(byte_count):
    return json.dumps({"name": "Home"}).ljust(byte_count).encode()


async def iterate_chunks(body):
    for start in range(0, len(body), KIB):
        yield body[start : start + KIB]


async def send_incomplete_request(client, path, header_lines, body=b""):
    """Return the response's status line, which can only arrive if the server stops reading."""
    reader, writer = await asyncio.open_connection(client.base_url.host, client.base_url.port)
    head = "\r\n".join([f"POST {path} HTTP/1.1", "Host: localhost", *header_lines, "", ""])
    writer.write(head.encode() + body)
    status_line = await asyncio.wait_for(reader.readline(), timeout=20)
    writer.close()
    return status_line


@pytest.mark.parametrize("encode_body", [bytes, iterate_chunks])
async def test_body_at_the_limit_is_accepted(user, encode_body):
    content = encode_body(build_location_body(64 * KIB))

    response = await user.post("/locations", content=content, headers=JSON_HEADERS)

    assert response.status_code == 201


@pytest.mark.parametrize("encode_body", [bytes, iterate_chunks])
async def test_body_over_the_limit_gets_an_error_body(user, encode_body):
    content = encode_body(build_location_body(64 * KIB + 1))

    response = await user.post("/locations", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


@pytest.mark.parametrize(("path", "content_type", "max_bytes"), BODY_LIMITS)
async def test_declared_length_is_refused_before_the_body(client, path, content_type, max_bytes):
    header_lines = [f"Content-Type: {content_type}", f"Content-Length: {max_bytes + 1}"]

    assert b" 413 " in await send_incomplete_request(client, path, header_lines)


@pytest.mark.parametrize(("path", "content_type", "max_bytes"), BODY_LIMITS)
async def test_chunked_body_is_refused_before_its_end(client, path, content_type, max_bytes):
    header_lines = [f"Content-Type: {content_type}", "Transfer-Encoding: chunked"]
    chunk = FILE_PART_HEADER.ljust(max_bytes + 1)
    body = b"%x\r\n%s\r\n" % (len(chunk), chunk)

    assert b" 413 " in await send_incomplete_request(client, path, header_lines, body)


async def test_deeply_nested_json_is_refused(user):
    response = await user.post("/locations", content=b"[" * 60_000, headers=JSON_HEADERS)

    assert response.status_code in (400, 422)


@pytest.mark.parametrize("fragment_count", [1, 4])
async def test_events_socket_closes_on_a_message_over_its_limit(server, fragment_count):
    async with connect(f"{server.websocket_url}/events", proxy=None) as socket:
        with suppress(ConnectionClosed):
            await socket.send(["x" * (2 * KIB // fragment_count)] * fragment_count)
        await socket.wait_closed()

    # 1006 when the reset of the unread socket overtakes the close frame.
    assert socket.close_code in (1009, 1006)


async def test_events_socket_closes_on_a_second_message(user, listen_to_events):
    events = await listen_to_events(user)

    await events.websocket.send("{}")

    assert await events.wait_for_close() in (1000, 1006)


@pytest.mark.parametrize(("length", "is_refused"), [(40, False), (41, True)])
async def test_every_name_has_at_most_40_characters(home, length, is_refused):
    ids = defaultdict(lambda: str(uuid4()), locationId=home.location_id)
    refusals = {}

    for operation in OPERATIONS:
        if operation.has_field("name"):
            response = await operation.send_request(home.client, ids, name="家" * length)
            refusals[operation.name] = response.status_code == 422

    assert refusals == dict.fromkeys(refusals, is_refused)
