from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from trellis.core.schemas import ApiModel
from trellis.outages.models import OutageCause


class OutageResponse(ApiModel):
    id: UUID
    started_at: datetime
    ended_at: datetime | None = Field(description="Null while the outage is ongoing.")
    cause: OutageCause


class OutagePage(ApiModel):
    items: list[OutageResponse]
    next_cursor: UUID | None


class OutageDay(ApiModel):
    day: date
    offline_seconds: int


class OutageSummary(ApiModel):
    """The last 30 days on the location's calendar, without restarts from the app."""

    outage_count: int
    offline_seconds: int
    longest_seconds: int
    days: list[OutageDay]
