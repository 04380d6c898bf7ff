"""Add histories, invites, alerts and tuning"""

import sqlalchemy as sa
from alembic import op

revision: str = "0002"
down_revision: str | None = "0001"


def upgrade() -> None:
    op.create_table(
        "guest_networks",
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("ssid", sa.Text(), nullable=False),
        sa.Column("encrypted_password", sa.Text(), nullable=False),
        sa.Column("is_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_isolated", sa.Boolean(), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_guest_networks_location_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("location_id", name=op.f("pk_guest_networks")),
    )
    op.create_index(op.f("ix_guest_networks_ends_at"), "guest_networks", ["ends_at"], unique=False)
    op.add_column("equipment", sa.Column("fixed_utc_offset_minutes", sa.Integer(), nullable=True))
    op.add_column("equipment", sa.Column("restarted_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("equipment", sa.Column("released_guest_ssid", sa.Text(), nullable=True))
    op.add_column(
        "locations",
        sa.Column(
            "is_extender_advice_dismissed",
            sa.Boolean(),
            server_default=sa.text("false"),
            nullable=False,
        ),
    )
    op.add_column(
        "wifi_changes",
        sa.Column(
            "network",
            sa.Enum("primary", "guest", name="networkkind", native_enum=False, length=40),
            server_default="primary",
            nullable=False,
        ),
    )
    op.add_column(
        "wifi_changes",
        sa.Column("is_enabled", sa.Boolean(), server_default=sa.text("true"), nullable=False),
    )
    op.add_column("wifi_changes", sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True))
