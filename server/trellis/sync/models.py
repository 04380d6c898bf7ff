from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from trellis.core.database import Base


class ApiProcess(Base):
    """The heartbeat of a process that holds gateway sockets."""

    __tablename__ = "api_processes"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Database time, so that hosts whose clocks differ agree on which heartbeats are stale.
    heartbeat_at: Mapped[datetime]
