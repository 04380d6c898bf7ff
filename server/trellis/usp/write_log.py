"""Detection of writes that a gateway completes after their caller has stopped waiting."""

import time
from dataclasses import dataclass

from trellis.usp.generated.usp_msg_pb2 import Request

MAX_TRACKED_WRITES = 128


@dataclass(frozen=True, slots=True)
class _Write:
    # Paths only: values include passphrases.
    paths: tuple[str, ...]
    deadline: float


class WriteLog:
    """The most recent unanswered writes of a connection, by msg_id or command_key."""

    def __init__(self) -> None:
        self._writes: dict[str, _Write] = {}

    def record_request(self, msg_id: str, request: Request, deadline: float) -> None:
        paths = _list_written_paths(request)
        if not paths:
            return
        self._writes[msg_id] = _Write(paths, deadline)
        if request.HasField("operate"):
            self._writes[request.operate.command_key] = self._writes[msg_id]
        while len(self._writes) > MAX_TRACKED_WRITES:
            del self._writes[next(iter(self._writes))]

    def pop_late_paths(self, key: str) -> tuple[str, ...]:
        """Forget the write that `key` answers. Return its paths if its deadline has passed."""
        write = self._writes.pop(key, None)
        return write.paths if write and time.time() >= write.deadline else ()


def _list_written_paths(request: Request) -> tuple[str, ...]:
    match request.WhichOneof("req_type"):
        case "set":
            return tuple(
                update.obj_path + setting.param
                for update in request.set.update_objs
                for setting in update.param_settings
            )
        case "add":
            return tuple(creation.obj_path for creation in request.add.create_objs)
        case "delete":
            return tuple(request.delete.obj_paths)
        case "operate":
            return (request.operate.command,)
        case _:
            return ()
