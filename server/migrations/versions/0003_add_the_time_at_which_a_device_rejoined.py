"""Add the time at which a device rejoined"""

import sqlalchemy as sa
from alembic import op

revision: str = "0003"
down_revision: str | None = "0002"


def upgrade() -> None:
    op.add_column("devices", sa.Column("rejoined_at", sa.DateTime(timezone=True), nullable=True))
