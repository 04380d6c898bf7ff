"""The object types of the data model."""

from collections.abc import Awaitable, Callable, Collection, Mapping
from dataclasses import KW_ONLY, dataclass, replace
from functools import cached_property
from typing import Any, TypeVar

from dev.simulator.data_model.parameters import Getter, Parameter
from dev.simulator.device import Device

Arguments = dict[str, str]
MemberType = TypeVar("MemberType")


@dataclass(frozen=True)
class Command:
    """An asynchronous command. `run` receives the source of the object that it is called on."""

    run: Callable[[Device, Any, Arguments], Awaitable[Arguments]]
    _: KW_ONLY
    required_inputs: tuple[str, ...] = ()
    optional_inputs: tuple[str, ...] = ()
    outputs: tuple[str, ...] = ("Status",)


@dataclass(frozen=True)
class SynchronousCommand:
    run: Callable[[Device], None]


@dataclass(frozen=True)
class Event:
    arguments: tuple[str, ...]


@dataclass(frozen=True)
class ObjectType:
    members: Mapping[str, "Member"]
    _: KW_ONLY
    # Maps the parent's source to this object's. Without it, both have the same source.
    select_source: Getter | None = None

    @cached_property
    def parameters(self) -> dict[str, Parameter]:
        return self.filter_members(Parameter)

    @cached_property
    def children(self) -> dict[str, "ObjectType"]:
        return self.filter_members(ObjectType)

    def filter_members(self, member_type: type[MemberType]) -> dict[str, MemberType]:
        return {name: item for name, item in self.members.items() if isinstance(item, member_type)}

    def get_source(self, device: Device, parent_source: object) -> object:
        return self.select_source(device, parent_source) if self.select_source else parent_source


@dataclass(frozen=True, kw_only=True)
class Table(ObjectType):
    # Maps the parent's source to the sources of the rows, by instance number.
    list_rows: Callable[[Device, Any], dict[int, Any]]
    unique_keys: tuple[str, ...] = ()
    # Builds a row from its default alias. Only tables that have it allow Add and Delete, and
    # their `list_rows` returns the stored dictionary itself.
    create_row: Callable[[str], object] | None = None

    def read_unique_keys(self, device: Device, row: object) -> dict[str, str]:
        return {name: self.parameters[name].read(device, row) for name in self.unique_keys}


Member = Parameter | ObjectType | Command | SynchronousCommand | Event


def number_rows(rows: Collection[object]) -> dict[int, object]:
    return dict(enumerate(rows, start=1))


def list_single_row(_: Device, parent_source: object) -> dict[int, object]:
    return {1: parent_source}


def replace_member(object_type: ObjectType, path: str, member: Member | None) -> ObjectType:
    """Return a copy with the member at the dotted `path` replaced, or removed if it is None."""
    name, _, remainder = path.partition(".")
    members = dict(object_type.members)
    if remainder:
        members[name] = replace_member(object_type.children[name], remainder, member)
    elif member is None:
        del members[name]
    else:
        members[name] = member
    return replace(object_type, members=members)
