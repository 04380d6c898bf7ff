"""Counts the SQL statements of HTTP requests, without those of background work."""

from contextlib import contextmanager
from contextvars import ContextVar

import pytest
from sqlalchemy import Engine, event

is_in_request = ContextVar("is_in_request", default=False)


class RequestMarker:
    def __init__(self, app):
        self._app = app

    async def __call__(self, scope, receive, send):
        token = is_in_request.set(scope["type"] == "http")
        try:
            await self._app(scope, receive, send)
        finally:
            is_in_request.reset(token)


@contextmanager
def record_statements():
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        if is_in_request.get():
            statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)


@pytest.fixture
def count_statements():
    return record_statements
