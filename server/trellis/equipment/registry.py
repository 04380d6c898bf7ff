"""Registration of the provider's equipment. Only registered units can connect or be claimed."""

import secrets
from dataclasses import asdict

from sqlalchemy import Text, any_, bindparam, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from trellis.core.encryption import hash_token
from trellis.equipment.csv_import import EquipmentEntry, EquipmentImportError
from trellis.equipment.models import Equipment, NodeRole

UNIQUE_FIELDS = ("serial", "mac", "endpoint_id")


def generate_gateway_token() -> str:
    # Hexadecimal, because a spreadsheet reads a leading "-" as a formula.
    return secrets.token_hex(32)


def add_equipment(session: AsyncSession, entry: EquipmentEntry) -> str | None:
    """Add one unit, and return its token if it is a gateway."""
    token = generate_gateway_token() if entry.role is NodeRole.GATEWAY else None
    session.add(Equipment(**asdict(entry), token_hash=hash_token(token) if token else None))
    return token


async def import_equipment(
    session: AsyncSession, entries: dict[int, EquipmentEntry]
) -> dict[EquipmentEntry, str | None]:
    """Add the new units of `entries`, keyed by row number, and return their tokens.

    A row that equals a registered unit or an earlier row is skipped, so a list can be imported
    again. A row that shares only some identifiers with one raises EquipmentImportError.
    """
    known_entries: dict[tuple[str, str], tuple[EquipmentEntry, str]] = {}
    for entry in await find_registered_entries(session, list(entries.values())):
        known_entries |= dict.fromkeys(list_unique_keys(entry), (entry, "a registered unit"))

    new_entries: list[EquipmentEntry] = []
    errors: list[str] = []
    for row_number, entry in entries.items():
        keys = list_unique_keys(entry)
        known_key = next((key for key in keys if key in known_entries), None)
        if known_key is None:
            known_entries |= dict.fromkeys(keys, (entry, f"row {row_number}"))
            new_entries.append(entry)
            continue
        known_entry, source = known_entries[known_key]
        if known_entry != entry:
            field, value = known_key
            errors.append(f"Row {row_number}: {field} {value!r} belongs to {source}, which differs")
    if errors:
        raise EquipmentImportError("\n".join(errors))

    tokens = {entry: add_equipment(session, entry) for entry in new_entries}
    await session.flush()
    return tokens


def list_unique_keys(entry: EquipmentEntry) -> list[tuple[str, str]]:
    return [(field, value) for field in UNIQUE_FIELDS if (value := getattr(entry, field))]


async def find_registered_entries(
    session: AsyncSession, entries: list[EquipmentEntry]
) -> list[EquipmentEntry]:
    # One array per field, because IN would exceed PostgreSQL's 32,767 parameters on a long list.
    conditions = [
        getattr(Equipment, field)
        == any_(bindparam(field, [getattr(entry, field) for entry in entries], ARRAY(Text)))
        for field in UNIQUE_FIELDS
    ]
    rows = await session.execute(
        select(Equipment.serial, Equipment.mac, Equipment.role, Equipment.endpoint_id).where(
            or_(*conditions)
        )
    )
    return [EquipmentEntry(*row) for row in rows]
