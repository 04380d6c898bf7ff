"""Add the Wi-Fi's security protocols and bands"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision: str = "0004"
down_revision: str | None = "0003"


def upgrade() -> None:
    op.add_column(
        "wifi_configs",
        sa.Column(
            "security_protocols", postgresql.ARRAY(sa.String()), server_default="{}", nullable=False
        ),
    )
    op.add_column(
        "wifi_configs",
        sa.Column("bands", postgresql.ARRAY(sa.String()), server_default="{}", nullable=False),
    )
