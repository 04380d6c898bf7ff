"""The device columns that lists read, without the cost of ORM entities."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, func, select

from trellis.devices.models import Device, DeviceType
from trellis.gateway.state import Band


class DeviceRow(NamedTuple):
    """Its attributes are several times faster to read than those of SQLAlchemy's `Row`."""

    id: UUID
    mac: str
    is_private_address: bool
    name: str
    type: DeviceType
    online: bool
    first_seen: datetime
    last_seen: datetime
    node_id: UUID | None
    is_wired: bool
    band: Band | None
    signal_dbm: int | None
    ip: str | None
    profile_id: UUID | None
    paused: bool
    paused_until: datetime | None
    allowed_until: datetime | None
    is_awaiting_approval: bool


_columns = Device.__table__.columns

DEVICE_LIST_QUERY = (
    select(*(_columns[name] for name in DeviceRow._fields))
    .where(_columns.location_id == bindparam("location_id"))
    .order_by(_columns.online.desc(), func.lower(_columns.name), _columns.mac)
)
DEVICE_QUERY = DEVICE_LIST_QUERY.where(_columns.id == bindparam("device_id"))
