"""The server's dev entry: `python -m dev`."""

import signal
import sys
from contextlib import ExitStack

import typer

from dev.listeners import LOOPBACK_HOST, PortError, create_listener
from dev.processes import Listeners, create_processes
from dev.settings import DevelopmentSettings, raise_rate_limits
from dev.storage import (
    StorageError,
    disable_synchronous_commit,
    open_temporary_storage,
    prepare_storage,
)
from dev.supervisor import supervise_processes
from trellis.core.settings import Settings

ALL_INTERFACES = "0.0.0.0"
API_PORT = 8000
CONTROL_PORT = 8025

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@cli.command()
def run_stack(temporary: bool = False) -> None:
    """Run the API, the workers, beat, the simulator, the SMTP catcher and the control API.

    With --temporary they use free loopback ports, and an empty database that is dropped on exit.
    """
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    settings: Settings = DevelopmentSettings()
    raise_rate_limits(settings)
    try:
        with ExitStack() as stack:
            if temporary:
                listeners = Listeners(create_listener(), create_listener(), create_listener())
                settings = stack.enter_context(open_temporary_storage(settings))
                disable_synchronous_commit(settings)
            else:
                listeners = Listeners(
                    api=create_listener(API_PORT, ALL_INTERFACES),
                    control=create_listener(CONTROL_PORT, LOOPBACK_HOST),
                    smtp=create_listener(),
                )
                prepare_storage(settings)
            sys.exit(
                supervise_processes(
                    create_processes(settings, listeners, has_demo_data=not temporary)
                )
            )
    except (StorageError, PortError) as error:
        sys.exit(str(error))


if __name__ == "__main__":
    cli()
