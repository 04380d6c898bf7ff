import zlib
from datetime import timedelta
from uuid import uuid4

import httpx
import pytest

from dev.polling import wait_until
from trellis.speed_tests.lifecycle import create_transfer_store
from trellis.speed_tests.transfers import Grant, TransferDirection

MAX_BYTES = 300_000
TEST_ID = uuid4()
DOWNLOAD, UPLOAD = TransferDirection


@pytest.fixture
def store(runtime):
    return create_transfer_store(runtime)


@pytest.fixture
def issue_path(store):
    async def issue_transfer_path(direction, max_bytes=MAX_BYTES, lifetime=timedelta(minutes=1)):
        grant = Grant(test_id=TEST_ID, direction=direction, max_bytes=max_bytes)
        return f"/transfers/{await store.issue_token(grant, lifetime)}"

    return issue_transfer_path


@pytest.fixture
async def gateway_client(transfer_url):
    async with httpx.AsyncClient(base_url=transfer_url, trust_env=False) as client:
        yield client


async def test_download_ends_at_the_size_cap(gateway_client, issue_path):
    assert len((await gateway_client.get(await issue_path(DOWNLOAD))).content) == MAX_BYTES


async def test_download_is_incompressible(gateway_client, issue_path):
    content = (await gateway_client.get(await issue_path(DOWNLOAD))).content
    assert len(zlib.compress(content)) >= MAX_BYTES


@pytest.mark.parametrize(("direction", "method"), [(DOWNLOAD, "GET"), (UPLOAD, "PUT")])
async def test_url_works_once(gateway_client, issue_path, direction, method):
    path = await issue_path(direction)
    responses = [await gateway_client.request(method, path) for _ in range(2)]
    assert [response.status_code for response in responses] == [200, 410]


async def test_expired_url_is_refused(gateway_client, issue_path, runtime):
    path = await issue_path(DOWNLOAD, lifetime=timedelta(milliseconds=1))

    async def has_expired():
        return not await runtime.redis.keys(f"{runtime.settings.redis_prefix}:transfer-*")

    await wait_until(has_expired)
    assert (await gateway_client.get(path)).status_code == 410


async def test_revoked_url_is_refused(gateway_client, issue_path, store):
    path = await issue_path(DOWNLOAD)
    await store.revoke_grants(TEST_ID)
    assert (await gateway_client.get(path)).status_code == 410


async def test_upload_url_serves_no_download(gateway_client, issue_path):
    await issue_path(DOWNLOAD)
    assert (await gateway_client.get(await issue_path(UPLOAD))).status_code == 410


async def test_upload_at_the_size_cap_is_accepted(gateway_client, issue_path):
    response = await gateway_client.put(await issue_path(UPLOAD), content=bytes(MAX_BYTES))
    assert response.status_code == 200


async def test_oversized_upload_is_refused(gateway_client, issue_path):
    response = await gateway_client.put(await issue_path(UPLOAD, max_bytes=10), content=bytes(11))
    assert response.status_code == 413


async def test_oversized_upload_without_a_length_is_refused(gateway_client, issue_path):
    async def generate_content():
        yield bytes(11)

    path = await issue_path(UPLOAD, max_bytes=10)
    assert (await gateway_client.put(path, content=generate_content())).status_code == 413


async def test_revocation_ends_a_download_in_progress(gateway_client, issue_path, store):
    max_bytes = 4_000_000_000
    async with gateway_client.stream("GET", await issue_path(DOWNLOAD, max_bytes)) as response:
        await store.revoke_grants(TEST_ID)
        byte_count = sum([len(chunk) async for chunk in response.aiter_raw()])
    assert byte_count < max_bytes
