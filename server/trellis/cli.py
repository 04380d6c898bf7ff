"""The `trellis` command: the production processes and the operator's tasks."""

import asyncio
import csv
import json
import sys
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated, NoReturn, TypeVar

import typer
from prometheus_client import start_http_server
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from trellis.app import build_api, create_app
from trellis.core.clock import SystemClock
from trellis.core.dependency_errors import STORAGE_ERRORS
from trellis.core.logging import configure_logging
from trellis.core.settings import RedisSettings, Settings
from trellis.diagnostics.service import iterate_reports
from trellis.equipment.csv_import import EquipmentEntry, EquipmentImportError, parse_equipment_csv
from trellis.equipment.operator_tasks import OperatorTaskError, reissue_gateway_token, release_claim
from trellis.equipment.registry import import_equipment
from trellis.jobs import QueueName
from trellis.runtime import Runtime, open_runtime
from trellis.schema_migrations import upgrade_database
from trellis.serving import create_server
from trellis.speed_tests.transfer_app import create_transfer_app
from trellis.wifi.key_rotation import KeyRotationError, rotate_passwords
from trellis.worker import create_celery_app, run_worker

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

SettingsT = TypeVar("SettingsT", bound=RedisSettings)
Result = TypeVar("Result")

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    try:
        return settings_type()
    except ValidationError as error:
        exit_with_error(
            "\n".join(f"{str(entry['loc'][0]).upper()}: {entry['msg']}" for entry in error.errors())
        )


def start_telemetry(settings: RedisSettings) -> None:
    configure_logging()
    if settings.metrics_port is None:
        return
    try:
        start_http_server(settings.metrics_port, settings.metrics_host)
    except OSError as error:
        exit_with_error(f"METRICS_PORT: Cannot listen on {settings.metrics_port}: {error.strerror}")


@contextmanager
def exit_on_storage_error() -> Iterator[None]:
    try:
        yield
    except STORAGE_ERRORS as error:
        cause = error.orig if isinstance(error, DBAPIError) else error
        exit_with_error(f"The command failed: {type(cause).__name__}: {cause}")


def run_operator_task(task: Callable[[Runtime], Awaitable[Result]]) -> Result:
    async def run_in_runtime(settings: Settings) -> Result:
        async with open_runtime(settings, SystemClock()) as runtime:
            return await task(runtime)

    try:
        with exit_on_storage_error():
            return asyncio.run(run_in_runtime(load_settings(Settings)))
    except OperatorTaskError as error:
        exit_with_error(str(error))


@cli.command("api")
def run_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Serve the API and the gateways' sockets."""
    settings = load_settings(Settings)
    start_telemetry(settings)
    create_server(create_app(settings, SystemClock()), host, port).run()


@cli.command("transfers")
def run_transfer_app(host: str = "127.0.0.1", port: int = 8001) -> None:
    """Serve the speed tests' downloads and uploads. It needs only the API's Redis."""
    settings = load_settings(RedisSettings)
    start_telemetry(settings)
    create_server(create_transfer_app(settings), host, port).run()


@cli.command("worker")
def start_worker(queue: QueueName = "default") -> None:
    """Run the jobs of one queue."""
    settings = load_settings(Settings)
    start_telemetry(settings)
    run_worker(settings, SystemClock(), queue)


@cli.command("beat")
def run_beat() -> None:
    """Enqueue the periodic jobs. Run exactly one."""
    settings = load_settings(Settings)
    start_telemetry(settings)
    create_celery_app(settings, SystemClock()).start(["--quiet", "beat"])


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database to the newest schema."""
    with exit_on_storage_error():
        upgrade_database(load_settings(Settings).database_url)


@cli.command("export-openapi")
def export_openapi(output_path: Annotated[Path, typer.Argument()] = OPENAPI_PATH) -> None:
    """Write the OpenAPI file."""
    output_path.write_text(json.dumps(build_api().openapi(), indent=2) + "\n")


@cli.command("import-equipment")
def import_equipment_file(
    csv_path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
) -> None:
    """Register the units of a CSV file, and print the new gateways' tokens, once, as CSV."""
    try:
        entries = parse_equipment_csv(csv_path.read_text(encoding="utf-8-sig"))
        new_count = run_operator_task(lambda runtime: register_entries(runtime, entries))
    except UnicodeDecodeError as error:
        exit_with_error(f"{csv_path} is not UTF-8 at byte {error.start}; save it as CSV UTF-8")
    except (EquipmentImportError, csv.Error) as error:
        exit_with_error(f"{error}\nNothing was imported.")
    typer.echo(f"Registered {new_count} units; {len(entries) - new_count} were known.", err=True)


async def register_entries(runtime: Runtime, entries: dict[int, EquipmentEntry]) -> int:
    async with runtime.database.transaction() as session:
        tokens = await import_equipment(session, entries)
        # Written before the commit, so a failed write cannot lose the only copy of a token.
        writer = csv.writer(sys.stdout, lineterminator="\n")
        writer.writerow(["serial", "mac", "endpoint_id", "token"])
        for entry, token in tokens.items():
            if token:
                writer.writerow([entry.serial, entry.mac, entry.endpoint_id, token])
        sys.stdout.flush()
    return len(tokens)


@cli.command("release-claim")
def release_equipment_claim(serial: str) -> None:
    """Let another account claim a returned or resold unit. Its location keeps its settings."""
    location_id = run_operator_task(lambda runtime: release_claim(runtime, serial))
    outcome = f"was released from location {location_id}" if location_id else "is not claimed"
    typer.echo(f"{serial} {outcome}.", err=True)


@cli.command("reissue-token")
def reissue_token(serial: str) -> None:
    """Void a gateway's token, close its connection, and print its new token, once."""

    async def replace_token(runtime: Runtime) -> None:
        async with runtime.database.transaction() as session:
            endpoint_id, token = await reissue_gateway_token(session, serial)
            # Written before the commit, so a failed write cannot lose the only copy.
            typer.echo(token)
        await runtime.usp.close_connection(endpoint_id)

    run_operator_task(replace_token)


@cli.command("export-diagnostics")
def export_diagnostics() -> None:
    """Print the app's error reports as JSON lines, oldest first."""

    async def print_reports(runtime: Runtime) -> None:
        async for report in iterate_reports(runtime):
            typer.echo(json.dumps(dict(report), default=str))

    run_operator_task(print_reports)


@cli.command("rotate-encryption-key")
def rotate_encryption_key() -> None:
    """Re-encrypt the stored Wi-Fi passwords from PREVIOUS_ENCRYPTION_KEY to ENCRYPTION_KEY.

    First restart every API and worker process with both keys.
    """
    if load_settings(Settings).previous_encryption_key is None:
        exit_with_error("PREVIOUS_ENCRYPTION_KEY: Set it to the key that is being replaced")
    try:
        password_count = run_operator_task(rotate_passwords)
    except KeyRotationError as error:
        exit_with_error(f"{error}\nThe rotation is incomplete; keep both keys.")
    typer.echo(f"Re-encrypted {password_count} passwords. PREVIOUS_ENCRYPTION_KEY can be removed.")
