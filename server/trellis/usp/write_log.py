"""Detection of writes that a gateway completes after their caller has stopped waiting."""

import time
from dataclasses import dataclass

from trellis.usp.generated.usp_msg_pb2 import Body, Request

MAX_TRACKED_WRITES = 128


@dataclass(slots=True)
class _Write:
    # Paths only: values include passphrases.
    paths: tuple[str, ...]
    deadline: float
    command_key: str
    is_reported: bool = False


class WriteLog:
    """The most recent unfinished writes of a connection, by msg_id or command_key."""

    def __init__(self) -> None:
        self._writes: dict[str, _Write] = {}

    def record_request(self, msg_id: str, request: Request, deadline: float) -> None:
        paths = list_written_paths(request)
        if not paths:
            return
        write = self._writes[msg_id] = _Write(paths, deadline, request.operate.command_key)
        if write.command_key:
            self._writes[write.command_key] = write
        while len(self._writes) > MAX_TRACKED_WRITES:
            del self._writes[next(iter(self._writes))]

    def record_answer(self, msg_id: str, body: Body) -> tuple[str, ...]:
        """Return the paths of the write that `body` answers, if its deadline has passed."""
        results = body.response.operate_resp.operation_results
        is_command_running = any(result.HasField("req_obj_path") for result in results)
        if msg_id in self._writes and not is_command_running:
            self._writes.pop(self._writes[msg_id].command_key, None)
        return self._pop_late_paths(msg_id)

    def record_completion(self, command_key: str) -> tuple[str, ...]:
        """Return the path of the completed command, if its deadline has passed."""
        return self._pop_late_paths(command_key)

    def list_overdue_paths(self) -> list[str]:
        """Return the paths of the unfinished writes whose deadlines have passed."""
        return [path for write in self._list_overdue_writes(0) for path in write.paths]

    def take_overdue_paths(self, overdue_seconds: float) -> list[str]:
        """Return the paths of the writes that are `overdue_seconds` late, each write only once."""
        paths: list[str] = []
        for write in self._list_overdue_writes(overdue_seconds):
            if not write.is_reported:
                write.is_reported = True
                paths += write.paths
        return paths

    def _list_overdue_writes(self, overdue_seconds: float) -> list[_Write]:
        latest_deadline = time.time() - overdue_seconds
        return [write for write in self._writes.values() if write.deadline <= latest_deadline]

    def _pop_late_paths(self, key: str) -> tuple[str, ...]:
        write = self._writes.pop(key, None)
        return write.paths if write and time.time() >= write.deadline else ()


def list_written_paths(request: Request) -> tuple[str, ...]:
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
