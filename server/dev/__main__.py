"""The server's dev entry: `python -m dev`."""

import signal
import sys
from typing import NoReturn

import typer

from dev.listeners import PortError, create_listener
from dev.processes import Listeners, create_processes
from dev.settings import DevelopmentSettings, raise_rate_limits
from dev.storage import (
    StorageError,
    disable_synchronous_commit,
    open_temporary_storage,
    prepare_storage,
)
from dev.supervisor import supervise_processes

# A phone on the same network has to reach the API.
API_HOST = "0.0.0.0"
API_PORT = 8000
CONTROL_PORT = 8025

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command("prepare")
def prepare_database() -> None:
    """Check PostgreSQL and Redis, create the database if it is missing, and migrate it."""
    prepare_storage(DevelopmentSettings())


@cli.command("run")
def run_stack(temporary: bool = False) -> NoReturn:
    """Run the API, the workers, beat, the simulator, the SMTP catcher and the control API.

    With --temporary they use free loopback ports, and an empty database that is dropped on exit.
    """
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    base_settings = DevelopmentSettings()
    raise_rate_limits(base_settings)
    if temporary:
        listeners = Listeners(create_listener(), create_listener(), create_listener())
        with open_temporary_storage(base_settings) as settings:
            disable_synchronous_commit(settings)
            status = supervise_processes(create_processes(settings, listeners, has_demo_data=False))
    else:
        listeners = Listeners(
            api=create_listener(API_PORT, API_HOST),
            control=create_listener(CONTROL_PORT),
            smtp=create_listener(),
        )
        prepare_storage(base_settings)
        status = supervise_processes(create_processes(base_settings, listeners, has_demo_data=True))
    sys.exit(status)


if __name__ == "__main__":
    try:
        cli()
    except (StorageError, PortError) as error:
        sys.exit(str(error))
