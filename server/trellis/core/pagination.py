"""Cursor paging of a history, newest first. A cursor is the id of the previous page's last row."""

from datetime import datetime
from typing import Any, Protocol, TypeVar, TypeVarTuple
from uuid import UUID

from sqlalchemy import Select, literal, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute


class PageItem(Protocol):
    id: UUID


Columns = TypeVarTuple("Columns")
Item = TypeVar("Item", bound=PageItem)


def select_page(
    query: Select[*Columns],
    time_column: InstrumentedAttribute[datetime],
    location_id: UUID,
    cursor: UUID | None,
    page_size: int,
) -> Select[*Columns]:
    """Limit `query` to one page of the location's rows, and one more row for `split_page`."""
    model: Any = time_column.class_
    is_own_row = model.location_id == location_id
    if cursor:
        last_time = select(time_column).where(model.id == cursor, is_own_row).correlate(None)
        query = query.where(
            tuple_(time_column, model.id) < tuple_(last_time.scalar_subquery(), literal(cursor))
        )
    return (
        query.where(is_own_row).order_by(time_column.desc(), model.id.desc()).limit(page_size + 1)
    )


def split_page(items: list[Item], page_size: int) -> tuple[list[Item], UUID | None]:
    """Return the page's items and the next page's cursor."""
    return items[:page_size], items[page_size - 1].id if len(items) > page_size else None
