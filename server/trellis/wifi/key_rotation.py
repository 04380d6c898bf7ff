"""Re-encrypting the stored passwords with the current key."""

from typing import TypeVar
from uuid import UUID

from cryptography.fernet import InvalidToken
from sqlalchemy import select
from sqlalchemy.orm import class_mapper

from trellis.runtime import Runtime
from trellis.wifi.models import GuestNetwork, WifiChange, WifiConfig

# Rows stay locked for one batch only, so that the server can keep running.
BATCH_SIZE = 500

_EncryptedRow = WifiChange | WifiConfig | GuestNetwork
_Row = TypeVar("_Row", bound=_EncryptedRow)


class KeyRotationError(Exception):
    pass


async def rotate_passwords(runtime: Runtime) -> int:
    """Return the number of passwords. Running it again after an interruption is safe."""
    return (
        await _rotate_table(runtime, WifiChange)
        + await _rotate_table(runtime, WifiConfig)
        + await _rotate_table(runtime, GuestNetwork)
    )


async def _rotate_table(runtime: Runtime, model: type[_Row]) -> int:
    [key] = class_mapper(model).primary_key
    query = (
        select(key, model)
        .where(model.encrypted_password.is_not(None))
        .order_by(key)
        .limit(BATCH_SIZE)
        .with_for_update()
    )
    row_count, last_key = 0, UUID(int=0)
    while True:
        async with runtime.database.transaction() as session:
            rows = (await session.execute(query.where(key > last_key))).all()
            for _, row in rows:
                _rotate_row(runtime, row)
        if not rows:
            return row_count
        row_count, last_key = row_count + len(rows), rows[-1][0]


def _rotate_row(runtime: Runtime, row: _EncryptedRow) -> None:
    try:
        row.encrypted_password = runtime.cipher.rotate(str(row.encrypted_password))
    except InvalidToken:
        raise KeyRotationError(
            f"Neither ENCRYPTION_KEY nor PREVIOUS_ENCRYPTION_KEY decrypts the row of location "
            f"{row.location_id} in {row.__tablename__}"
        ) from None
