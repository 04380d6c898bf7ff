"""Typed access to the result of a Get. A missing or malformed value reads as None."""

import re
from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime

from trellis.gateway import values
from trellis.usp.client import UspClient

DATA_ELEMENTS_NETWORK = "Device.WiFi.DataElements.Network."
MESH_NODES = f"{DATA_ELEMENTS_NETWORK}Device."
MESH_RADIOS = f"{MESH_NODES}*.Radio."
MESH_BSSES = f"{MESH_RADIOS}*.BSS."

_INSTANCE_NUMBER = re.compile(r"(?<=\.)[0-9]{1,10}(?=\.)")
_MAX_PATH_LENGTH = 256


class DataModel:
    """An index of the objects in a Get result, by path and by table."""

    def __init__(self, objects: Mapping[str, Mapping[str, str]]) -> None:
        self.objects = objects
        self.instance_numbers: defaultdict[str, set[int]] = defaultdict(set)
        for path in objects:
            if len(path) <= _MAX_PATH_LENGTH:
                for match in _INSTANCE_NUMBER.finditer(path):
                    self.instance_numbers[path[: match.start()]].add(int(match[0]))

    def get_object(self, path: str) -> "DataObject":
        return DataObject(self, path)

    def get_rows(self, table_path: str) -> list["DataObject"]:
        """Return the rows of `table_path` in instance order. It may contain `*` wildcards."""
        table_path, wildcard, child_table_path = table_path.partition("*.")
        rows = [
            DataObject(self, f"{table_path}{number}.")
            for number in sorted(self.instance_numbers.get(table_path, ()))
        ]
        if wildcard:
            return [child for row in rows for child in row.get_rows(child_table_path)]
        return rows


@dataclass(frozen=True, slots=True)
class DataObject:
    """One object. A parameter name may descend into sub-objects, as in `Stats.BytesSent`."""

    model: DataModel
    path: str

    def get_rows(self, table_path: str) -> list["DataObject"]:
        return self.model.get_rows(self.path + table_path)

    def get_raw(self, name: str) -> str:
        object_path, dot, parameter = name.rpartition(".")
        return self.model.objects.get(self.path + object_path + dot, {}).get(parameter, "")

    def has_parameter(self, name: str) -> bool:
        object_path, dot, parameter = name.rpartition(".")
        return parameter in self.model.objects.get(self.path + object_path + dot, {})

    def get_text(self, name: str) -> str | None:
        return values.sanitize_text(self.get_raw(name))

    def get_list(self, name: str) -> list[str]:
        return values.parse_list(self.get_raw(name))

    def get_boolean(self, name: str) -> bool | None:
        return values.parse_boolean(self.get_raw(name))

    def get_unsigned(self, name: str) -> int | None:
        return values.parse_unsigned(self.get_raw(name))

    def get_counter(self, name: str) -> int | None:
        return values.parse_counter(self.get_raw(name))

    def get_mac(self, name: str) -> str | None:
        return values.parse_mac(self.get_raw(name))

    def get_ip_address(self, name: str) -> str | None:
        return values.parse_ip_address(self.get_raw(name))

    def get_signal_dbm(self, name: str) -> int | None:
        return values.parse_signal_dbm(self.get_raw(name))

    def get_timestamp(self, name: str) -> datetime | None:
        return values.parse_timestamp(self.get_raw(name))

    def follow_reference(self, name: str) -> "DataObject":
        """Return the first row that `name` references, or an empty object."""
        references = values.parse_references(self.get_raw(name))
        return DataObject(self.model, references[0] if references else "")


async def read_data_model(client: UspClient, paths: Sequence[str]) -> DataModel:
    """Get `paths` without their sub-objects, which can be as large as a radio's scan results."""
    return DataModel(await client.get(list(dict.fromkeys(paths)), max_depth=1))
