"""Add histories, invites, alerts and tuning"""

import sqlalchemy as sa
from alembic import op

revision: str = "0002"
down_revision: str | None = "0001"


def upgrade() -> None:
    op.add_column("equipment", sa.Column("fixed_utc_offset_minutes", sa.Integer(), nullable=True))
    op.add_column("equipment", sa.Column("restarted_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column(
        "locations",
        sa.Column(
            "is_extender_advice_dismissed",
            sa.Boolean(),
            server_default=sa.text("false"),
            nullable=False,
        ),
    )
