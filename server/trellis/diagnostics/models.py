from datetime import date
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import String
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from trellis.core.database import Base


class ReportKind(StrEnum):
    RENDER = "render"
    REQUEST = "request"


class DiagnosticReport(Base):
    __tablename__ = "diagnostic_reports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # A time of day could be matched with a request in an access log.
    received_on: Mapped[date] = mapped_column(index=True)
    kind: Mapped[ReportKind]
    app_version: Mapped[str]
    os_name: Mapped[str]
    os_version: Mapped[str]
    error_type: Mapped[str]
    route: Mapped[str | None]
    status: Mapped[int | None]
    stack_frames: Mapped[list[str]] = mapped_column(ARRAY(String))
