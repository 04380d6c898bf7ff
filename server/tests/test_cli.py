import asyncio
import csv

import pytest
from typer.testing import CliRunner

from trellis.cli import cli

EQUIPMENT_CSV = "serial,mac,role,endpoint_id\nTG1,00005E0053A1,gateway,os::00005E-TG1\n"


@pytest.fixture
def run_command(settings):
    environment = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_PREFIX": settings.redis_prefix,
        "ENCRYPTION_KEY": settings.encryption_key.get_secret_value(),
        "TRANSFER_BASE_URL": str(settings.transfer_base_url),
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
