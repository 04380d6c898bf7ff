"""Add histories, invites, alerts and tuning"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision: str = "0002"
down_revision: str | None = "0001"


def upgrade() -> None:
    op.create_table(
        "diagnostic_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("received_on", sa.Date(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("render", "request", name="reportkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("app_version", sa.Text(), nullable=False),
        sa.Column("os_name", sa.Text(), nullable=False),
        sa.Column("os_version", sa.Text(), nullable=False),
        sa.Column("error_type", sa.Text(), nullable=False),
        sa.Column("route", sa.Text(), nullable=True),
        sa.Column("status", sa.Integer(), nullable=True),
        sa.Column("stack_frames", postgresql.ARRAY(sa.String()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_diagnostic_reports")),
    )
    op.create_index(
        op.f("ix_diagnostic_reports_received_on"),
        "diagnostic_reports",
        ["received_on"],
        unique=False,
    )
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
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("inviter_id", sa.Uuid(), nullable=True),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "sending",
                "pending",
                "accepted",
                "revoked",
                name="invitestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["inviter_id"], ["users.id"], name=op.f("fk_invites_inviter_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_invites_location_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_invites_code_hash")),
    )
    op.create_index(op.f("ix_invites_email"), "invites", ["email"], unique=False)
    op.create_index(op.f("ix_invites_inviter_id"), "invites", ["inviter_id"], unique=False)
    op.create_index(op.f("ix_invites_location_id"), "invites", ["location_id"], unique=False)
    op.create_table(
        "speed_tests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("internet", "wifi", name="speedtestkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("is_nightly", sa.Boolean(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "running", "done", "failed", name="speedteststatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "phase",
            sa.Enum(
                "queued",
                "latency",
                "download",
                "upload",
                name="speedtestphase",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure",
            sa.Enum(
                "timeout",
                "gateway_offline",
                "measurement_failed",
                "phone_disconnected",
                name="speedtestfailure",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("latency_ms", sa.Double(), nullable=True),
        sa.Column("down_mbps", sa.Double(), nullable=True),
        sa.Column("up_mbps", sa.Double(), nullable=True),
        sa.Column("is_estimate", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_speed_tests_location_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_speed_tests")),
    )
    op.create_index(
        "ix_speed_tests_history", "speed_tests", ["location_id", "kind", "started_at"], unique=False
    )
    op.create_index(op.f("ix_speed_tests_started_at"), "speed_tests", ["started_at"], unique=False)
    op.create_index(
        "uq_speed_tests_running",
        "speed_tests",
        ["location_id"],
        unique=True,
        postgresql_where=sa.text("status = 'running'"),
    )
    op.create_table(
        "tuning_reviews",
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("claim_id", sa.Uuid(), nullable=True),
        sa.Column("claim_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_tuning_reviews_location_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("location_id", name=op.f("pk_tuning_reviews")),
    )
    op.create_index(
        op.f("ix_tuning_reviews_claim_expires_at"),
        "tuning_reviews",
        ["claim_expires_at"],
        unique=False,
    )
    op.create_index(op.f("ix_tuning_reviews_due_at"), "tuning_reviews", ["due_at"], unique=False)
    op.create_table(
        "tuning_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("channel", "undo", "steering", name="tuningkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "outcome",
            sa.Enum(
                "checking",
                "improved",
                "unchanged",
                "worse",
                "refused",
                "not_applied",
                "unknown",
                name="tuningoutcome",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("radio_id", sa.Text(), nullable=False),
        sa.Column(
            "band",
            sa.Enum("2.4", "5", "6", name="band", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("node_id", sa.Uuid(), nullable=True),
        sa.Column("value_before", sa.Integer(), nullable=False),
        sa.Column("value_after", sa.Integer(), nullable=True),
        sa.Column("previous_channel", sa.Integer(), nullable=True),
        sa.Column("channel", sa.Integer(), nullable=True),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("previous_node_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_tuning_changes_device_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_tuning_changes_location_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["node_id"], ["nodes.id"], name=op.f("fk_tuning_changes_node_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["previous_node_id"],
            ["nodes.id"],
            name=op.f("fk_tuning_changes_previous_node_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tuning_changes")),
    )
    op.create_index(
        op.f("ix_tuning_changes_created_at"), "tuning_changes", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_tuning_changes_device_id"), "tuning_changes", ["device_id"], unique=False
    )
    op.create_index(
        "ix_tuning_changes_history",
        "tuning_changes",
        ["location_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_tuning_changes_node_id"), "tuning_changes", ["node_id"], unique=False)
    op.create_index(
        op.f("ix_tuning_changes_previous_node_id"),
        "tuning_changes",
        ["previous_node_id"],
        unique=False,
    )
    op.create_index(
        "ix_devices_location_id_host_name",
        "devices",
        ["location_id", sa.literal_column("lower(host_name)")],
        unique=False,
    )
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
    op.add_column("locations", sa.Column("plan_speed_mbps", sa.Integer(), nullable=True))
    op.add_column(
        "locations",
        sa.Column(
            "latest_speed",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
    )
    op.add_column(
        "locations",
        sa.Column(
            "is_nightly_test_enabled", sa.Boolean(), server_default=sa.text("true"), nullable=False
        ),
    )
    op.add_column(
        "locations", sa.Column("next_nightly_test_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column(
        "locations",
        sa.Column(
            "is_tuning_enabled", sa.Boolean(), server_default=sa.text("true"), nullable=False
        ),
    )
    op.add_column(
        "locations",
        sa.Column(
            "latest_tuning_change",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
    )
    op.add_column(
        "locations",
        sa.Column(
            "unrestored_extender_macs",
            postgresql.ARRAY(sa.String()),
            server_default="{}",
            nullable=False,
        ),
    )
    op.create_index(
        op.f("ix_locations_next_nightly_test_at"),
        "locations",
        ["next_nightly_test_at"],
        unique=False,
    )
    op.add_column("users", sa.Column("phone_number", sa.Text(), nullable=True))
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
