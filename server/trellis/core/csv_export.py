"""CSV responses that users open in a spreadsheet."""

import csv
import io
from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from fastapi import Response

# A spreadsheet evaluates a cell that starts with one of these, even if it is quoted. East Asian
# versions also accept the full-width forms.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\uff1d", "\uff0b", "\uff0d", "\uff20")

Cell = str | float | None


class CsvResponse(Response):
    media_type = "text/csv"


# With CsvResponse as its response class, a route would also document its errors as text/csv.
CSV_ROUTE_OPTIONS: dict[str, Any] = {
    "response_class": Response,
    "responses": {200: {"content": {CsvResponse.media_type: {"schema": {"type": "string"}}}}},
}


def build_csv_response(header: Sequence[str], rows: Iterable[Sequence[Cell]]) -> CsvResponse:
    output = io.StringIO()
    # Quoting all text also keeps a name in one cell where the locale's separator is a semicolon.
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(header)
    writer.writerows(map(_escape_formula, row) for row in rows)
    return CsvResponse(output.getvalue())


def format_local_time(timestamp: datetime, time_zone: str) -> str:
    """Spreadsheets read this form as a date, which they do not with a `T` or a UTC offset."""
    return timestamp.astimezone(ZoneInfo(time_zone)).strftime("%Y-%m-%d %H:%M:%S")


def _escape_formula(cell: Cell) -> Cell:
    return f"'{cell}" if isinstance(cell, str) and cell.startswith(FORMULA_PREFIXES) else cell
