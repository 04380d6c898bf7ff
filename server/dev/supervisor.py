"""Runs child processes as a group: when one exits, or on Ctrl-C, all of them stop."""

import signal
import sys
import time
from collections.abc import Sequence
from multiprocessing import Process
from multiprocessing.connection import wait

STOP_TIMEOUT_SECONDS = 5


def supervise_processes(processes: Sequence[Process]) -> int:
    """Block until the group has stopped, and return the exit status for this process."""
    try:
        for process in processes:
            process.start()
        sentinels = wait([process.sentinel for process in processes])
        names = [process.name for process in processes if process.sentinel in sentinels]
        print(f"Stopping, because this process exited: {', '.join(names)}", file=sys.stderr)
        return 1
    except KeyboardInterrupt:
        return 0
    finally:
        # The terminal and the process runner both signal; a second one must not abort the cleanup.
        signal.signal(signal.SIGINT, signal.SIG_IGN)
        signal.signal(signal.SIGTERM, signal.SIG_IGN)
        stop_processes([process for process in processes if process.is_alive()])


def stop_processes(processes: Sequence[Process]) -> None:
    for process in processes:
        process.terminate()
    deadline = time.monotonic() + STOP_TIMEOUT_SECONDS
    for process in processes:
        process.join(max(0, deadline - time.monotonic()))
        process.kill()
