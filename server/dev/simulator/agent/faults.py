"""Faults that a test injects into the handling of requests, and the record of writes."""

import asyncio
from contextlib import suppress
from dataclasses import dataclass
from enum import StrEnum, auto

from trellis.usp.generated.usp_msg_pb2 import Request

MAX_RECORDED_WRITES = 10_000


class FaultKind(StrEnum):
    # Applied and answered late. Later requests wait behind it, as in the reference Agent.
    DELAY = auto()
    # Applied and answered late, while later requests overtake it.
    REORDER = auto()
    # Applied at once and answered late.
    DELAY_RESPONSE = auto()
    # Not applied, and answered with an Error.
    REFUSE = auto()
    # Neither applied nor answered.
    IGNORE = auto()
    # Applied and never answered.
    DROP_RESPONSE = auto()


@dataclass(frozen=True)
class Fault:
    kind: FaultKind
    writes_only: bool = False
    # Text that a path, name or value of the request must contain.
    match: str = ""
    # The number of requests to affect. None affects all of them until the faults are cleared.
    count: int | None = None
    # None holds a delayed request until the faults are cleared.
    delay_seconds: float | None = None


@dataclass(frozen=True)
class Write:
    """One object of a Set, Add or Delete, or one Operate."""

    message_type: str
    path: str
    values: dict[str, str]


@dataclass(eq=False)
class ActiveFault:
    fault: Fault
    cleared: asyncio.Event
    use_count: int = 0

    async def wait_for_delay(self, arrival_time: float) -> None:
        delay_seconds = self.fault.delay_seconds
        with suppress(TimeoutError):
            async with asyncio.timeout_at(
                None if delay_seconds is None else arrival_time + delay_seconds
            ):
                await self.cleared.wait()


class RequestMonitor:
    """Sees each request on arrival. It outlives reboots."""

    def __init__(self) -> None:
        self.writes: list[Write] = []
        self._faults: list[ActiveFault] = []

    def inject_fault(self, fault: Fault) -> None:
        self._faults.append(ActiveFault(fault, asyncio.Event()))

    def clear_faults(self) -> None:
        for active_fault in self._faults:
            active_fault.cleared.set()
        self._faults.clear()

    def inspect_request(self, request: Request) -> ActiveFault | None:
        """Record the writes of `request`, and return the first fault that applies to it."""
        writes = _list_writes(request)
        self.writes.extend(writes)
        del self.writes[:-MAX_RECORDED_WRITES]
        for active_fault in self._faults:
            fault = active_fault.fault
            if active_fault.use_count == fault.count or (fault.writes_only and not writes):
                continue
            if fault.match.encode() in request.SerializeToString():
                active_fault.use_count += 1
                return active_fault
        return None


def _list_writes(request: Request) -> list[Write]:
    if request.HasField("operate"):
        return [Write("operate", request.operate.command, dict(request.operate.input_args))]
    return [
        *(
            Write(
                "set", update.obj_path, {item.param: item.value for item in update.param_settings}
            )
            for update in request.set.update_objs
        ),
        *(
            Write(
                "add",
                creation.obj_path,
                {item.param: item.value for item in creation.param_settings},
            )
            for creation in request.add.create_objs
        ),
        *(Write("delete", path, {}) for path in request.delete.obj_paths),
    ]
