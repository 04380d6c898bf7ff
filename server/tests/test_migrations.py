import asyncio
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import MetaData, select, text

from dev.api_client import UserClient, check_response
from dev.settings import DevelopmentSettings
from dev.storage import open_temporary_storage
from tests.security.operations import OPERATIONS
from tests.support.server import run_api_server
from trellis.alerts.models import PushRegistration
from trellis.core.clock import SystemClock
from trellis.core.database import Base
from trellis.core.encryption import hash_token
from trellis.models import metadata
from trellis.runtime import open_runtime
from trellis.schema_migrations import upgrade_database

FIRST_REVISION, PUSH_REVISION = "0001", "0002"
ROWS_PATH = Path(__file__).with_name("first_revision.sql")
ID_NAMES = ("process", "user", "location", "node", "profile", "change", "device")
TOKEN, PASSWORD = "session token", "garden-gate-42"


@dataclass
class Upgrade:
    client: UserClient
    ids: dict[str, str]
    rows_before: dict[str, list]
    rows_after: dict[str, list]


def list_schema_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), metadata)


async def insert_rows(runtime, ids):
    """Fill the database, and return its tables."""
    parameters = {f"{name}_id": value for name, value in ids.items()} | {
        "now": runtime.clock.now(),
        "token_hash": hash_token(TOKEN),
        "encrypted_password": runtime.cipher.encrypt(PASSWORD),
    }
    first_metadata = MetaData()
    async with runtime.database.engine.begin() as connection:
        for statement in ROWS_PATH.read_text().split(";\n")[:-1]:
            await connection.execute(text(statement), parameters)
        await connection.run_sync(first_metadata.reflect)
    return [table for name, table in first_metadata.tables.items() if name != "alembic_version"]


async def read_rows(runtime, tables):
    async with runtime.database.read() as session:
        return {table.name: (await session.execute(select(table))).all() for table in tables}


@pytest.fixture(scope="module")
def first_revision_settings():
    with open_temporary_storage(DevelopmentSettings(), FIRST_REVISION) as settings:
        yield settings


@pytest.fixture(scope="module")
async def upgrade(first_revision_settings):
    settings, clock = first_revision_settings, SystemClock()
    ids = {name: uuid4() for name in ID_NAMES}
    async with open_runtime(settings, clock) as runtime:
        tables = await insert_rows(runtime, ids)
        rows_before = await read_rows(runtime, tables)
        await asyncio.to_thread(upgrade_database, settings.database_url, PUSH_REVISION)
        # Its foreign key fails the upgrade unless it is rehashed with its session.
        async with runtime.database.transaction() as session:
            session.add(PushRegistration(token_hash=hash_token(TOKEN), registered_at=clock.now()))
    await asyncio.to_thread(upgrade_database, settings.database_url)
    async with open_runtime(settings, clock) as runtime, runtime.database.read() as session:
        rows_after = await read_rows(runtime, tables)
        # Loading each model converts the stored enums and JSON, including the new defaults.
        for mapper in Base.registry.mappers:
            (await session.scalars(select(mapper))).unique().all()
    async with (
        run_api_server(settings, clock) as server,
        UserClient(server.url, ids["user"], "owner@example.com", TOKEN) as client,
    ):
        path_ids = defaultdict(uuid4, {f"{name}Id": value for name, value in ids.items()})
        yield Upgrade(client, path_ids, rows_before, rows_after)


async def test_migrations_match_the_models(runtime):
    async with runtime.database.engine.connect() as connection:
        assert await connection.run_sync(list_schema_differences) == []


def test_upgrade_keeps_every_stored_value(upgrade):
    assert [name for name, rows in upgrade.rows_before.items() if not rows] == []
    [(token_hash, *values)] = upgrade.rows_before["user_sessions"]
    rehashed_sessions = [(hash_token(token_hash), *values)]
    assert upgrade.rows_after == upgrade.rows_before | {"user_sessions": rehashed_sessions}


async def test_upgraded_location_answers_every_read_route(upgrade):
    refusals = {}

    for operation in OPERATIONS:
        if operation.method == "GET":
            response = await operation.send_request(upgrade.client, upgrade.ids)
            if response.is_error:
                refusals[operation.name] = response.status_code

    # The first revision has no alerts, invites or speed tests, and the gateway is offline.
    assert refusals == {
        "get_alert": 404,
        "get_speed_test": 404,
        "preview_invite": 404,
        "read_node_links": 409,
    }


async def test_upgraded_wifi_password_is_readable(upgrade):
    response = await upgrade.client.get(f"/locations/{upgrade.ids['locationId']}/wifi")

    assert check_response(response).json()["password"] == PASSWORD
