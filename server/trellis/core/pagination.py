"""Keyset pagination of a location's history, newest first."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, literal, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, aliased


def is_after_cursor(
    time_column: InstrumentedAttribute[datetime], location_id: UUID, cursor: UUID
) -> ColumnElement[bool]:
    """Match the rows that follow the row with the id `cursor` in descending (time, id) order."""
    model = time_column.parent.class_
    cursor_row = aliased(model)
    cursor_time = select(getattr(cursor_row, time_column.key)).where(
        cursor_row.id == cursor, cursor_row.location_id == location_id
    )
    return tuple_(time_column, model.id) < tuple_(cursor_time.scalar_subquery(), literal(cursor))
