"""Resolution of USP paths: instance numbers, wildcards, searches and references."""

import operator
import re
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from functools import lru_cache
from typing import Any
from urllib.parse import unquote

from dev.simulator.data_model.parameters import Boolean, Parameter, Reference, String
from dev.simulator.data_model.root import build_root
from dev.simulator.data_model.schema import ObjectType, Table
from dev.simulator.device import Device
from dev.simulator.errors import ErrorCode, UspError
from dev.simulator.settings import split_list

SEARCH_PATTERN = r'\[(?:"[^"]*"|[^\]"])*\]'
SEGMENT = re.compile(rf"(?:{SEARCH_PATTERN}|[^.\[\]]+)(?=\.)")
CONDITION = re.compile(r'([\w.]+)(==|!=|<=|>=|~=|<|>)("[^"]*"|[\w:.-]+)(?:&&(?!$)|$)')
REFERENCE = re.compile(r"(\w+)(?:#(\*|[1-9]\d*))?\+")
COMPARISONS: dict[str, Callable[[Any, Any], bool]] = {
    "==": operator.eq,
    "!=": operator.ne,
    "<": operator.lt,
    ">": operator.gt,
    "<=": operator.le,
    ">=": operator.ge,
    "~=": lambda value, item: item in split_list(value),
}


@dataclass(frozen=True)
class Resolution:
    object_type: ObjectType
    # The source of each matching object, by its path with instance numbers.
    sources: dict[str, Any]
    # Set if the path ends at a table and selects no rows. `sources` then holds the tables' parents.
    table: Table | None = None

    def list_instances(self, device: Device) -> dict[str, Any]:
        if self.table is None:
            return self.sources
        return {
            f"{path}{number}.": row
            for path, parent in self.sources.items()
            for number, row in self.table.list_rows(device, parent).items()
        }

    def select_child(self, device: Device, name: str) -> "Resolution":
        child = self.object_type.children[name]
        sources = {
            f"{path}{name}.": child.get_source(device, source)
            for path, source in self.sources.items()
        }
        return Resolution(child, sources, child if isinstance(child, Table) else None)


def split_member(path: str) -> tuple[str, str]:
    """Split `path` into an object path and the name that follows it, which may be empty."""
    object_path, _, name = path.rpartition(".")
    return f"{object_path}.", name


@lru_cache(maxsize=1024)
def split_segments(object_path: str) -> tuple[str, ...]:
    segments = tuple(SEGMENT.findall(object_path))
    if ".".join(segments) + "." != object_path:
        raise UspError(ErrorCode.BAD_PATH_SYNTAX, f"{object_path!r} is not an object path")
    if segments[:1] != ("Device",):
        raise UspError(ErrorCode.INVALID_PATH, f"{object_path!r} is not under Device.")
    return segments


def resolve_path(device: Device, object_path: str) -> Resolution:
    resolution = Resolution(build_root(device.config.capability_set), {"Device.": device.settings})
    is_search = False
    for segment in split_segments(object_path)[1:]:
        if resolution.table:
            is_search = is_search or not segment.isdecimal()
            resolution = _select_rows(device, resolution, resolution.table, segment)
            if not resolution.sources and not is_search:
                raise UspError(ErrorCode.NO_SUCH_INSTANCE, f"{object_path} does not exist")
        elif segment in resolution.object_type.children:
            resolution = resolution.select_child(device, segment)
        else:
            resolution = _follow_reference(device, resolution, segment)
    return resolution


def read_path(
    device: Device, path: str, max_depth: int = 0
) -> Iterator[tuple[str, dict[str, str]]]:
    """Yield the path and the values of each object that a Get of `path` returns."""
    object_path, name = split_member(path)
    resolution = resolve_path(device, object_path)
    instances = resolution.list_instances(device)
    if not name:
        for instance_path, source in instances.items():
            yield from _read_tree(device, resolution.object_type, instance_path, source, max_depth)
        return
    parameter = resolution.object_type.parameters.get(name)
    if parameter is None or resolution.table:
        raise UspError(ErrorCode.INVALID_PATH, f"{path} is not a parameter")
    for instance_path, source in instances.items():
        yield instance_path, {name: parameter.read(device, source)}


def read_values(device: Device, path: str) -> dict[str, str]:
    """Return the values under `path`, by full parameter path."""
    return {
        object_path + name: value
        for object_path, values in read_path(device, path)
        for name, value in values.items()
    }


def find_parameter(
    device: Device, object_type: ObjectType, source: object, relative_path: str
) -> tuple[Parameter, object]:
    """Return the parameter and its source. `relative_path` cannot descend into a table."""
    name, _, remainder = relative_path.partition(".")
    child = object_type.children.get(name)
    if remainder and child and not isinstance(child, Table):
        return find_parameter(device, child, child.get_source(device, source), remainder)
    if relative_path not in object_type.parameters:
        raise UspError(ErrorCode.UNKNOWN_PARAMETER, f"{relative_path} is not a parameter")
    return object_type.parameters[relative_path], source


def _read_tree(
    device: Device, object_type: ObjectType, path: str, source: object, max_depth: int
) -> Iterator[tuple[str, dict[str, str]]]:
    if parameters := object_type.parameters:
        yield path, {name: parameter.read(device, source) for name, parameter in parameters.items()}
    if max_depth == 1:
        return
    # A max_depth of 0 is unlimited: counting down from it never reaches 1.
    for name, child in object_type.children.items():
        if isinstance(child, Table):
            for number, row in child.list_rows(device, source).items():
                yield from _read_tree(device, child, f"{path}{name}.{number}.", row, max_depth - 1)
        else:
            child_source = child.get_source(device, source)
            yield from _read_tree(device, child, f"{path}{name}.", child_source, max_depth - 1)


def _select_rows(device: Device, resolution: Resolution, table: Table, segment: str) -> Resolution:
    if segment.isdecimal():
        selected = {
            f"{path}{int(segment)}.": rows[int(segment)]
            for path, parent in resolution.sources.items()
            if int(segment) in (rows := table.list_rows(device, parent))
        }
    elif segment == "*":
        selected = resolution.list_instances(device)
    elif segment.startswith("["):
        conditions = _parse_search(segment[1:-1])
        selected = {
            path: row
            for path, row in resolution.list_instances(device).items()
            if all(_evaluate_condition(device, table, row, *condition) for condition in conditions)
        }
    else:
        raise UspError(ErrorCode.INVALID_PATH, f"{segment!r} does not select rows of a table")
    return Resolution(table, selected)


def _parse_search(expression: str) -> list[tuple[str, str, str]]:
    conditions: list[tuple[str, str, str]] = CONDITION.findall(expression)
    if not conditions or "&&".join("".join(parts) for parts in conditions) != expression:
        raise UspError(ErrorCode.BAD_PATH_SYNTAX, f"{expression!r} is not a search expression")
    return conditions


def _evaluate_condition(
    device: Device, table: Table, row: object, name: str, comparison: str, literal: str
) -> bool:
    parameter, source = find_parameter(device, table, row, name)
    if isinstance(parameter, String | Boolean) and comparison[0] in "<>":
        raise UspError(ErrorCode.BAD_PATH_SYNTAX, f"{name} does not allow {comparison}")
    value = parameter.parse(parameter.read(device, source))
    return COMPARISONS[comparison](value, parameter.parse(unquote(literal.strip('"'))))


def _follow_reference(device: Device, resolution: Resolution, segment: str) -> Resolution:
    match = REFERENCE.fullmatch(segment)
    parameter = resolution.object_type.parameters.get(match[1]) if match else None
    if not match or not isinstance(parameter, Reference):
        raise UspError(ErrorCode.INVALID_PATH, f"{segment!r} is not in the data model")
    position = match[2] or "1"
    items = slice(None) if position == "*" else slice(int(position) - 1, int(position))
    target = resolve_path(device, parameter.table_path)
    rows = target.list_instances(device)
    paths = [
        f"{reference.removesuffix('.')}."
        for source in resolution.sources.values()
        for reference in split_list(parameter.read(device, source))[items]
    ]
    return Resolution(target.object_type, {path: rows[path] for path in paths})
