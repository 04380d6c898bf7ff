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
        "gateway_disconnections",
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_gateway_disconnections_location_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "location_id", "started_at", name=op.f("pk_gateway_disconnections")
        ),
    )
    op.create_index(
        op.f("ix_gateway_disconnections_started_at"),
        "gateway_disconnections",
        ["started_at"],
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
        "outages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "cause",
            sa.Enum(
                "power",
                "provider",
                "restart",
                "unknown",
                name="outagecause",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("unobserved_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("unobserved_until", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_outages_location_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outages")),
    )
    op.create_index(op.f("ix_outages_ended_at"), "outages", ["ended_at"], unique=False)
    op.create_index("ix_outages_history", "outages", ["location_id", "started_at"], unique=False)
    op.create_index(
        "uq_outages_ongoing",
        "outages",
        ["location_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_table(
        "push_registrations",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["token_hash"],
            ["user_sessions.token_hash"],
            name=op.f("fk_push_registrations_token_hash"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_push_registrations")),
    )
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
        "activity_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "setup_started",
                "gateway_claimed",
                "setup_completed",
                "location_renamed",
                "layout_changed",
                "time_zone_changed",
                "extender_added",
                "extender_removed",
                "node_renamed",
                "gateway_restarted",
                "gateway_replaced",
                "device_renamed",
                "device_type_changed",
                "device_assigned",
                "device_approved",
                "device_removed",
                "devices_merged",
                "merge_dismissed",
                "new_device_policy_changed",
                "paused",
                "resumed",
                "allowance_started",
                "allowance_ended",
                "profile_created",
                "profile_renamed",
                "profile_devices_changed",
                "profile_deleted",
                "schedule_created",
                "schedule_changed",
                "schedule_enabled",
                "schedule_disabled",
                "schedule_deleted",
                "wifi_renamed",
                "wifi_password_changed",
                "guest_network_enabled",
                "guest_network_disabled",
                "guest_network_renamed",
                "guest_password_changed",
                "guest_end_time_changed",
                "speed_test_started",
                "plan_speed_changed",
                "nightly_test_enabled",
                "nightly_test_disabled",
                "tuning_enabled",
                "tuning_disabled",
                "alert_resolved",
                "alert_fixed",
                "invite_sent",
                "invite_revoked",
                "invite_accepted",
                "admin_removed",
                "admin_left",
                "ownership_transferred",
                name="activityaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=True),
        sa.Column("detail", sa.Text(), nullable=True),
        sa.Column("subject_user_id", sa.Uuid(), nullable=True),
        sa.Column("subject_invite_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["actor_id"],
            ["users.id"],
            name=op.f("fk_activity_entries_actor_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_activity_entries_location_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["subject_invite_id"],
            ["invites.id"],
            name=op.f("fk_activity_entries_subject_invite_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["subject_user_id"],
            ["users.id"],
            name=op.f("fk_activity_entries_subject_user_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_activity_entries")),
    )
    op.create_index(
        op.f("ix_activity_entries_actor_id"), "activity_entries", ["actor_id"], unique=False
    )
    op.create_index(
        op.f("ix_activity_entries_created_at"), "activity_entries", ["created_at"], unique=False
    )
    op.create_index(
        "ix_activity_entries_history",
        "activity_entries",
        ["location_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_activity_entries_subject_invite_id"),
        "activity_entries",
        ["subject_invite_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_activity_entries_subject_user_id"),
        "activity_entries",
        ["subject_user_id"],
        unique=False,
    )
    op.create_table(
        "node_link_samples",
        sa.Column("node_id", sa.Uuid(), nullable=False),
        sa.Column("sampled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("signal_dbm", sa.SmallInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["node_id"], ["nodes.id"], name=op.f("fk_node_link_samples_node_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("node_id", "sampled_at", name=op.f("pk_node_link_samples")),
    )
    op.create_index(
        op.f("ix_node_link_samples_sampled_at"), "node_link_samples", ["sampled_at"], unique=False
    )
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column(
            "rule",
            sa.Enum(
                "gateway_offline",
                "gateway_unstable",
                "extender_offline",
                "extender_weak_link",
                "device_weak_signal",
                "slow_internet",
                "interference",
                "weak_encryption",
                "wps_pin",
                "remote_administration",
                "upnp_port",
                "new_device",
                "address_change",
                name="alertrule",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("node_id", sa.Uuid(), nullable=True),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("steps", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("threshold", sa.Double(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "resolved", name="alertstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "resolution",
            sa.Enum("cleared", "marked", name="alertresolution", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_alerts_device_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_alerts_location_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["node_id"], ["nodes.id"], name=op.f("fk_alerts_node_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
    )
    op.create_index(op.f("ix_alerts_device_id"), "alerts", ["device_id"], unique=False)
    op.create_index(
        "ix_alerts_history", "alerts", ["location_id", "status", "created_at"], unique=False
    )
    op.create_index(op.f("ix_alerts_node_id"), "alerts", ["node_id"], unique=False)
    op.create_index(op.f("ix_alerts_resolved_at"), "alerts", ["resolved_at"], unique=False)
    op.create_index(
        "uq_alerts_open",
        "alerts",
        ["location_id", "subject"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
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
    op.create_table(
        "alert_conditions",
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column(
            "rule",
            sa.Enum(
                "gateway_offline",
                "gateway_unstable",
                "extender_offline",
                "extender_weak_link",
                "device_weak_signal",
                "slow_internet",
                "interference",
                "weak_encryption",
                "wps_pin",
                "remote_administration",
                "upnp_port",
                "new_device",
                "address_change",
                name="alertrule",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("alert_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["alert_id"],
            ["alerts.id"],
            name=op.f("fk_alert_conditions_alert_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_alert_conditions_location_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("location_id", "subject", name=op.f("pk_alert_conditions")),
    )
    op.create_index(
        op.f("ix_alert_conditions_alert_id"), "alert_conditions", ["alert_id"], unique=False
    )
    op.create_table(
        "alert_mails",
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["alert_id"], ["alerts.id"], name=op.f("fk_alert_mails_alert_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_alert_mails_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("alert_id", "user_id", name=op.f("pk_alert_mails")),
    )
    op.create_index(op.f("ix_alert_mails_due_at"), "alert_mails", ["due_at"], unique=False)
    op.create_index(op.f("ix_alert_mails_user_id"), "alert_mails", ["user_id"], unique=False)
    op.create_table(
        "alert_reads",
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["alert_id"], ["alerts.id"], name=op.f("fk_alert_reads_alert_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_alert_reads_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("alert_id", "user_id", name=op.f("pk_alert_reads")),
    )
    op.create_index(op.f("ix_alert_reads_user_id"), "alert_reads", ["user_id"], unique=False)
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
    op.add_column(
        "locations", sa.Column("next_alert_check_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column(
        "locations", sa.Column("security_checked_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.create_index(
        op.f("ix_locations_new_device_profile_id"),
        "locations",
        ["new_device_profile_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_locations_next_alert_check_at"), "locations", ["next_alert_check_at"], unique=False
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
    op.add_column("wifi_changes", sa.Column("requester_id", sa.Uuid(), nullable=True))
    op.create_index(
        op.f("ix_wifi_changes_requester_id"), "wifi_changes", ["requester_id"], unique=False
    )
    op.create_foreign_key(
        op.f("fk_wifi_changes_requester_id"),
        "wifi_changes",
        "users",
        ["requester_id"],
        ["id"],
        ondelete="SET NULL",
    )
