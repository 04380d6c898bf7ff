import asyncio
import csv
import json

import pytest
from cryptography.fernet import Fernet
from sqlalchemy import select, union_all
from typer.testing import CliRunner

from dev.polling import wait_until
from tests.support.equipment import build_label
from tests.support.setup import get_setup, send_claim, start_setup
from tests.support.wifi import change_guest_network
from trellis.cli import cli
from trellis.equipment.models import NodeRole
from trellis.wifi.models import GuestNetwork, WifiChange, WifiConfig

EQUIPMENT_CSV = "serial,mac,role,endpoint_id\nTG1,00005E0053A1,gateway,os::00005E-TG1\n"


@pytest.fixture
def run_command(settings):
    environment = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_PREFIX": settings.redis_prefix,
        "ENCRYPTION_KEY": settings.encryption_key.get_secret_value(),
        "TRANSFER_BASE_URL": str(settings.transfer_base_url),
        "PUBLIC_URL": str(settings.public_url),
        "SMTP_HOST": settings.smtp_host,
        "MAIL_FROM": settings.mail_from,
    }

    async def run(*arguments, **overrides):
        return await asyncio.to_thread(
            CliRunner().invoke, cli, list(map(str, arguments)), env=environment | overrides
        )

    return run


async def test_command_refuses_to_start_without_the_encryption_key(run_command):
    result = await run_command("migrate", ENCRYPTION_KEY=None)

    assert (result.exit_code, result.stderr) == (1, "ENCRYPTION_KEY: Field required\n")


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig"])
async def test_import_prints_the_gateway_token(run_command, tmp_path, encoding):
    csv_path = tmp_path / "equipment.csv"
    csv_path.write_text(EQUIPMENT_CSV, encoding)

    result = await run_command("import-equipment", csv_path)

    [row] = csv.DictReader(result.stdout.splitlines())
    assert (row["serial"], len(row["token"])) == ("TG1", 64)


async def test_import_names_an_unsupported_encoding(run_command, tmp_path):
    csv_path = tmp_path / "equipment.csv"
    csv_path.write_text(EQUIPMENT_CSV, "utf-16")

    result = await run_command("import-equipment", csv_path)

    assert result.exit_code == 1
    assert "save it as CSV UTF-8" in result.stderr


async def list_ciphertexts(runtime):
    models = (WifiConfig, GuestNetwork, WifiChange)
    query = union_all(*(select(model.encrypted_password) for model in models))
    async with runtime.database.read() as session:
        return sorted(filter(None, await session.scalars(query)))


async def test_rotation_makes_every_password_readable_with_the_new_key_alone(
    run_command, runtime, settings, home, jobs, monkeypatch
):
    monkeypatch.setattr("trellis.wifi.key_rotation.BATCH_SIZE", 1)
    guest = await change_guest_network(home, isEnabled=True)
    jobs.is_paused = True
    await home.send("POST", "/wifi/changes", {"ssid": home.ssid, "password": "pending123"})
    new_key = Fernet.generate_key().decode()

    await run_command(
        "rotate-encryption-key",
        ENCRYPTION_KEY=new_key,
        PREVIOUS_ENCRYPTION_KEY=settings.encryption_key.get_secret_value(),
    )

    passwords = {Fernet(new_key).decrypt(text).decode() for text in await list_ciphertexts(runtime)}
    assert passwords == {home.password, guest["password"], "pending123"}


async def test_rotation_with_a_wrong_previous_key_loses_nothing(run_command, runtime, home):
    ciphertexts = await list_ciphertexts(runtime)

    result = await run_command(
        "rotate-encryption-key",
        ENCRYPTION_KEY=Fernet.generate_key().decode(),
        PREVIOUS_ENCRYPTION_KEY=Fernet.generate_key().decode(),
    )

    assert (result.exit_code, home.location_id in result.stderr) == (1, True)
    assert await list_ciphertexts(runtime) == ciphertexts


async def test_rotation_requires_the_previous_key(run_command):
    result = await run_command("rotate-encryption-key")

    assert (result.exit_code, "PREVIOUS_ENCRYPTION_KEY" in result.stderr) == (1, True)


async def test_released_gateway_can_be_claimed_by_another_account(run_command, home, user):
    await run_command("release-claim", home.gateway.config.serial.lower())

    assert (await send_claim(user, await start_setup(user), home.gateway.config)).status_code == 200


async def test_release_leaves_the_location_offline_with_its_devices(run_command, home):
    await run_command("release-claim", home.gateway.config.serial)

    location = await home.send("GET", "")
    assert (location["status"], location["deviceCount"]) == ("offline", len(home.devices))


async def test_release_returns_an_unfinished_setup_to_the_scan(
    run_command, user, register_equipment
):
    unit, setup_path = await register_equipment(), await start_setup(user)
    await send_claim(user, setup_path, unit)

    await run_command("release-claim", unit.serial)

    assert (await get_setup(user, setup_path))["step"] == 2


async def test_release_of_an_extender_keeps_the_gateway(run_command, home, register_equipment):
    extender = await register_equipment(NodeRole.EXTENDER)
    await home.send("POST", "/nodes", build_label(extender))

    await run_command("release-claim", extender.serial)

    assert [node["role"] for node in await home.send("GET", "/link-readings")] == ["gateway"]


@pytest.mark.parametrize("command", ["release-claim", "reissue-token"])
async def test_unknown_serial_is_named(run_command, command):
    result = await run_command(command, "TG404")

    assert (result.exit_code, result.stderr) == (1, "No registered unit has serial 'TG404'\n")


async def test_reissued_token_replaces_the_connection(run_command, server, gateway):
    result = await run_command("reissue-token", gateway.config.serial)
    await wait_until(lambda: not gateway.is_connected)
    connection_count = gateway.connection_count

    gateway.set_url(f"{server.websocket_url}/usp/{result.stdout.strip()}")

    assert await wait_until(lambda: gateway.connection_count > connection_count)


async def test_extender_has_no_token_to_reissue(run_command, register_equipment):
    extender = await register_equipment(NodeRole.EXTENDER)

    result = await run_command("reissue-token", extender.serial)

    assert (result.exit_code, result.stdout) == (1, "")


async def test_export_prints_each_diagnostic_report_as_json(run_command, client):
    fields = {"kind": "render", "appVersion": "1.0.0", "osName": "ios", "osVersion": "18.1"}
    await client.post("/diagnostics", data=fields | {"errorType": "TypeError"})

    result = await run_command("export-diagnostics")

    assert json.loads(result.stdout)["error_type"] == "TypeError"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "trellis"),
        ("REDIS_URL", "localhost:6379"),
        ("GATEWAY_POLL_INTERVAL_SECONDS", "0"),
    ],
)
async def test_invalid_setting_is_named(run_command, name, value):
    result = await run_command("migrate", **{name: value})

    assert (result.exit_code, result.stderr.split(":")[0]) == (1, name)


async def test_empty_setting_takes_its_default(run_command):
    assert (await run_command("export-diagnostics", PREVIOUS_ENCRYPTION_KEY="")).exit_code == 0


async def test_database_url_can_have_an_ssl_mode(run_command, settings):
    database_url = f"{settings.database_url}?sslmode=prefer"

    assert (await run_command("export-diagnostics", DATABASE_URL=database_url)).exit_code == 0


@pytest.mark.parametrize("command", ["migrate", "export-diagnostics"])
async def test_missing_database_is_named(run_command, settings, command):
    result = await run_command(command, DATABASE_URL=f"{settings.database_url}_missing")

    assert (result.exit_code, '_missing" does not exist' in result.stderr) == (1, True)
