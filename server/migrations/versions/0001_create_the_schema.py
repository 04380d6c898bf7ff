"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision: str = "0001"
down_revision: str | None = None


def upgrade() -> None:
    op.create_table(
        "api_processes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("heartbeat_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_api_processes")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempts_left", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "locations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column(
            "layout", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "setup", "online", "offline", name="locationstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("setup_step", sa.Integer(), nullable=False),
        sa.Column("activated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("offline_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "new_device_policy",
            sa.Enum(
                "allow", "assign", "approve", name="newdevicepolicy", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("new_device_profile_id", sa.Uuid(), nullable=True),
        sa.Column("next_access_boundary_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lease_id", sa.Uuid(), nullable=True),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("unconfirmed_settings", postgresql.ARRAY(sa.String()), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_locations_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_locations")),
    )
    op.create_index(
        op.f("ix_locations_next_access_boundary_at"),
        "locations",
        ["next_access_boundary_at"],
        unique=False,
    )
    op.create_index(op.f("ix_locations_owner_id"), "locations", ["owner_id"], unique=False)
    op.create_index(
        "ix_locations_unconfirmed",
        "locations",
        ["id"],
        unique=False,
        postgresql_where=sa.text("unconfirmed_settings <> '{}'"),
    )
    op.create_table(
        "user_sessions",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "admin_memberships",
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "admin", name="adminrole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_admin_memberships_location_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_admin_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("location_id", "user_id", name=op.f("pk_admin_memberships")),
    )
    op.create_index(
        op.f("ix_admin_memberships_user_id"), "admin_memberships", ["user_id"], unique=False
    )
    op.create_table(
        "equipment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("serial", sa.Text(), nullable=False),
        sa.Column("mac", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("gateway", "extender", name="noderole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("endpoint_id", sa.Text(), nullable=True),
        sa.Column("token_hash", sa.Text(), nullable=True),
        sa.Column(
            "capabilities",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("connection_id", sa.Uuid(), nullable=True),
        sa.Column("process_id", sa.Uuid(), nullable=True),
        sa.Column("connected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("disconnected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("offline_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("software_version", sa.Text(), nullable=True),
        sa.Column("public_ip", sa.Text(), nullable=True),
        sa.Column("is_clock_synchronized", sa.Boolean(), nullable=False),
        sa.Column("is_time_zone_applied", sa.Boolean(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=True),
        sa.Column("claimed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_release_pending", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_equipment_location_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_equipment")),
        sa.UniqueConstraint("endpoint_id", name=op.f("uq_equipment_endpoint_id")),
        sa.UniqueConstraint("mac", name=op.f("uq_equipment_mac")),
        sa.UniqueConstraint("serial", name=op.f("uq_equipment_serial")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_equipment_token_hash")),
    )
    op.create_index(op.f("ix_equipment_location_id"), "equipment", ["location_id"], unique=False)
    op.create_index(
        op.f("ix_equipment_offline_due_at"), "equipment", ["offline_due_at"], unique=False
    )
    op.create_index(op.f("ix_equipment_process_id"), "equipment", ["process_id"], unique=False)
    op.create_index(
        "uq_equipment_location_gateway",
        "equipment",
        ["location_id"],
        unique=True,
        postgresql_where=sa.text("role = 'gateway'"),
    )
    op.create_table(
        "nodes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("mac", sa.Text(), nullable=False),
        sa.Column("serial", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("gateway", "extender", name="noderole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("online", sa.Boolean(), nullable=False),
        sa.Column("offline_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "led_state",
            sa.Enum("white", "amber", "red", "off", name="ledstate", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("is_wired", sa.Boolean(), nullable=False),
        sa.Column("signal_dbm", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["location_id"], ["locations.id"], name=op.f("fk_nodes_location_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["nodes.id"], name=op.f("fk_nodes_parent_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_nodes")),
        sa.UniqueConstraint("location_id", "mac", name=op.f("uq_nodes_location_id_mac")),
    )
    op.create_index(op.f("ix_nodes_parent_id"), "nodes", ["parent_id"], unique=False)
    op.create_table(
        "profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paused", sa.Boolean(), nullable=False),
        sa.Column("paused_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("allowed_until", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_profiles_location_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profiles")),
    )
    op.create_index(op.f("ix_profiles_location_id"), "profiles", ["location_id"], unique=False)
    op.create_table(
        "wifi_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("ssid", sa.Text(), nullable=False),
        sa.Column("encrypted_password", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "applied",
                "failed",
                name="wifichangestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure",
            sa.Enum(
                "gateway_offline",
                "gateway_refused",
                "gateway_timeout",
                name="wifichangefailure",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_wifi_changes_location_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_wifi_changes")),
    )
    op.create_index(
        op.f("ix_wifi_changes_location_id"), "wifi_changes", ["location_id"], unique=False
    )
    op.create_index(
        "uq_wifi_changes_pending",
        "wifi_changes",
        ["location_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "wifi_configs",
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("ssid", sa.Text(), nullable=False),
        sa.Column("encrypted_password", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_wifi_configs_location_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("location_id", name=op.f("pk_wifi_configs")),
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("mac", sa.Text(), nullable=False),
        sa.Column("host_name", sa.Text(), nullable=True),
        sa.Column("vendor_class", sa.Text(), nullable=True),
        sa.Column("is_private_address", sa.Boolean(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "phone",
                "tablet",
                "desktop",
                "laptop",
                "tv",
                "console",
                "iot",
                "other",
                name="devicetype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("is_name_edited", sa.Boolean(), nullable=False),
        sa.Column("is_type_edited", sa.Boolean(), nullable=False),
        sa.Column("online", sa.Boolean(), nullable=False),
        sa.Column("first_seen", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_seen", sa.DateTime(timezone=True), nullable=False),
        sa.Column("absent_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("node_id", sa.Uuid(), nullable=True),
        sa.Column("is_wired", sa.Boolean(), nullable=False),
        sa.Column(
            "band",
            sa.Enum("2.4", "5", "6", name="band", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("signal_dbm", sa.Integer(), nullable=True),
        sa.Column("ip", sa.Text(), nullable=True),
        sa.Column("profile_id", sa.Uuid(), nullable=True),
        sa.Column("paused", sa.Boolean(), nullable=False),
        sa.Column("paused_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("allowed_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_awaiting_approval", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_devices_location_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["node_id"], ["nodes.id"], name=op.f("fk_devices_node_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_devices_profile_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("location_id", "mac", name=op.f("uq_devices_location_id_mac")),
    )
    op.create_index(op.f("ix_devices_absent_since"), "devices", ["absent_since"], unique=False)
    op.create_index(op.f("ix_devices_node_id"), "devices", ["node_id"], unique=False)
    op.create_index(op.f("ix_devices_profile_id"), "devices", ["profile_id"], unique=False)
    op.create_table(
        "pause_schedules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("days", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("start", sa.Time(), nullable=False),
        sa.Column("end", sa.Time(), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f("fk_pause_schedules_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pause_schedules")),
    )
    op.create_index(
        op.f("ix_pause_schedules_profile_id"), "pause_schedules", ["profile_id"], unique=False
    )
    op.create_table(
        "device_daily_usage",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("downloaded_bytes", sa.BigInteger(), nullable=False),
        sa.Column("uploaded_bytes", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_device_daily_usage_device_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("device_id", "day", name=op.f("pk_device_daily_usage")),
    )
    op.create_index(op.f("ix_device_daily_usage_day"), "device_daily_usage", ["day"], unique=False)
    op.create_table(
        "device_latest_readings",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("link_key", sa.Text(), nullable=False),
        sa.Column("download_counter", sa.Numeric(precision=20), nullable=True),
        sa.Column("upload_counter", sa.Numeric(precision=20), nullable=True),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_device_latest_readings_device_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("device_id", name=op.f("pk_device_latest_readings")),
    )
    op.create_table(
        "device_merge_dismissals",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("previous_device_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_device_merge_dismissals_device_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["previous_device_id"],
            ["devices.id"],
            name=op.f("fk_device_merge_dismissals_previous_device_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "device_id", "previous_device_id", name=op.f("pk_device_merge_dismissals")
        ),
    )
    op.create_index(
        op.f("ix_device_merge_dismissals_previous_device_id"),
        "device_merge_dismissals",
        ["previous_device_id"],
        unique=False,
    )
    op.create_table(
        "device_signal_samples",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("sampled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("signal_dbm", sa.SmallInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_device_signal_samples_device_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("device_id", "sampled_at", name=op.f("pk_device_signal_samples")),
    )
    op.create_index(
        op.f("ix_device_signal_samples_sampled_at"),
        "device_signal_samples",
        ["sampled_at"],
        unique=False,
    )
    # Locations and profiles refer to each other, so this key follows both tables.
    op.create_foreign_key(
        op.f("fk_locations_new_device_profile_id"),
        "locations",
        "profiles",
        ["new_device_profile_id"],
        ["id"],
        ondelete="SET NULL",
    )
