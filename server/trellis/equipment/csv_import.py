"""Parsing of the provider's equipment list, as a spreadsheet or a person saves it."""

import csv
import io
import re
from dataclasses import dataclass

from trellis.equipment.models import NodeRole

DELIMITERS = ",;\t|"
COLUMNS_BY_HEADING = {
    "serial": "serial",
    "serialnumber": "serial",
    "mac": "mac",
    "macaddress": "mac",
    "role": "role",
    "endpointid": "endpoint_id",
}
COLUMNS = set(COLUMNS_BY_HEADING.values())

SERIAL_PATTERN = re.compile(r"[0-9A-Z][0-9A-Z._-]{0,63}")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)
MAC_DIGITS_PATTERN = re.compile(r"[0-9A-F]{12}")
ENDPOINT_ID_PATTERN = re.compile(r"[a-z]+:[0-9A-Za-z._-]*:[0-9A-Za-z._%-]+")


class EquipmentImportError(Exception):
    """The list was refused as a whole. Each line of the message names a row and its cause."""


@dataclass(frozen=True)
class EquipmentEntry:
    serial: str
    mac: str
    role: NodeRole
    endpoint_id: str | None


def parse_equipment_csv(text: str) -> dict[int, EquipmentEntry]:
    """Return the entries by row number, or raise EquipmentImportError."""
    columns, rows = split_rows(text)
    entries: dict[int, EquipmentEntry] = {}
    errors: list[str] = []
    for row_number, cells in rows.items():
        try:
            if any(cells[len(columns) :]):
                raise ValueError(f"has {len(cells)} cells, but the header has {len(columns)}")
            entries[row_number] = parse_entry(dict(zip(columns, cells, strict=False)))
        except ValueError as error:
            errors.append(f"Row {row_number}: {error}")
    if errors:
        raise EquipmentImportError("\n".join(errors))
    return entries


def split_rows(text: str) -> tuple[list[str], dict[int, list[str]]]:
    """Return the header's column names, and the non-empty rows below it by row number."""
    for delimiter in DELIMITERS:
        reader = csv.reader(
            io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True
        )
        rows = enumerate(([cell.strip() for cell in row] for row in reader), start=1)
        for row_number, cells in rows:
            columns = [get_column_name(cell) for cell in cells]
            if COLUMNS.issubset(columns):
                if repeated := sorted(name for name in COLUMNS if columns.count(name) > 1):
                    raise EquipmentImportError(
                        f"Row {row_number}: repeats the column {repeated[0]}"
                    )
                return columns, {number: row for number, row in rows if any(row)}
    raise EquipmentImportError("No header row has the columns serial, MAC, role and endpoint ID")


def get_column_name(heading: str) -> str:
    return COLUMNS_BY_HEADING.get(re.sub(r"[^a-z]", "", heading.lower()), "")


def parse_entry(cells: dict[str, str]) -> EquipmentEntry:
    for column in ("serial", "mac"):
        if SCIENTIFIC_NOTATION_PATTERN.fullmatch(cells.get(column, "")):
            raise ValueError(
                f"{column} {cells[column]!r} was rounded by a spreadsheet; format it as text"
            )
    role = parse_role(cells.get("role", ""))
    is_gateway = role is NodeRole.GATEWAY
    return EquipmentEntry(
        serial=parse_serial(cells.get("serial", "")),
        mac=parse_mac(cells.get("mac", "")),
        role=role,
        endpoint_id=parse_endpoint_id(cells.get("endpoint_id", "")) if is_gateway else None,
    )


def parse_serial(value: str) -> str:
    if not SERIAL_PATTERN.fullmatch(value.upper()):
        raise ValueError(f"serial {value!r} must be 1 to 64 letters, digits, '.', '_' or '-'")
    return value.upper()


def parse_mac(value: str) -> str:
    digits = re.sub(r"[\s:.-]", "", value).upper()
    if not MAC_DIGITS_PATTERN.fullmatch(digits):
        raise ValueError(f"MAC {value!r} must have 12 hexadecimal digits")
    return bytes.fromhex(digits).hex(":").upper()


def parse_role(value: str) -> NodeRole:
    if value.lower() not in list(NodeRole):
        raise ValueError(f"role {value!r} must be gateway or extender")
    return NodeRole(value.lower())


def parse_endpoint_id(value: str) -> str:
    if not ENDPOINT_ID_PATTERN.fullmatch(value):
        raise ValueError(f"endpoint ID {value!r} must have the form scheme:authority:instance")
    return value
