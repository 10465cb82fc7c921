"""Create tables"""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column(
            "kind", sa.Enum("service_alert", "emergency_alert", name="alertkind"), nullable=False
        ),
        sa.Column("title", sqlmodel.AutoString(), nullable=False),
        sa.Column("body", sqlmodel.AutoString(), nullable=False),
        sa.Column("title_es", sqlmodel.AutoString(), nullable=True),
        sa.Column("body_es", sqlmodel.AutoString(), nullable=True),
        sa.Column("regions", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("expires_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
    )
    op.create_index(op.f("ix_alerts_created_at_id"), "alerts", ["created_at", "id"], unique=False)
    op.create_index(op.f("ix_alerts_expires_at"), "alerts", ["expires_at"], unique=False)
    op.create_table(
        "document_types",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column(
            "program_type",
            sa.Enum("interlock", "mobile", "checkin", name="programtype"),
            nullable=False,
        ),
        sa.Column("key", sqlmodel.AutoString(), nullable=False),
        sa.Column("title", sqlmodel.AutoString(), nullable=False),
        sa.Column("title_es", sqlmodel.AutoString(), nullable=True),
        sa.Column("hint", sqlmodel.AutoString(), nullable=True),
        sa.Column("hint_es", sqlmodel.AutoString(), nullable=True),
        sa.Column("is_required", sa.Boolean(), nullable=False),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_document_types")),
        sa.UniqueConstraint("program_type", "key", name=op.f("uq_document_types_program_type_key")),
    )
    op.create_table(
        "fees",
        sa.Column(
            "program_type",
            sa.Enum("interlock", "mobile", "checkin", name="programtype"),
            nullable=False,
        ),
        sa.Column("unlock_code_cents", sa.Integer(), nullable=False),
        sa.Column("monthly_cents", sa.Integer(), nullable=False),
        sa.Column("installation_cents", sa.Integer(), nullable=False),
        sa.Column("calibration_cents", sa.Integer(), nullable=False),
        sa.Column("removal_cents", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "least(unlock_code_cents, monthly_cents, installation_cents, calibration_cents, removal_cents) >= 0",
            name=op.f("ck_fees_prices_not_negative"),
        ),
        sa.PrimaryKeyConstraint("program_type", name=op.f("pk_fees")),
    )
    op.create_table(
        "form_definitions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("is_current", sa.Boolean(), nullable=False),
        sa.Column(
            "program_type",
            sa.Enum("interlock", "mobile", "checkin", name="programtype"),
            nullable=False,
        ),
        sa.Column("title", sqlmodel.AutoString(), nullable=False),
        sa.Column("title_es", sqlmodel.AutoString(), nullable=True),
        sa.Column("body", sqlmodel.AutoString(), nullable=True),
        sa.Column("body_es", sqlmodel.AutoString(), nullable=True),
        sa.Column("fields", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_required", sa.Boolean(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_form_definitions")),
        sa.UniqueConstraint(
            "series_id", "version", name=op.f("uq_form_definitions_series_id_version")
        ),
    )
    op.create_index(
        "ix_form_definitions_current",
        "form_definitions",
        ["series_id"],
        unique=True,
        postgresql_where=sa.text("is_current"),
    )
    op.create_index(
        op.f("ix_form_definitions_program_type"), "form_definitions", ["program_type"], unique=False
    )
    op.create_table(
        "one_time_codes",
        sa.Column("destination_hash", sa.LargeBinary(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("destination_hash", name=op.f("pk_one_time_codes")),
    )
    op.create_table(
        "processor_webhooks",
        sa.Column("id", sqlmodel.AutoString(), nullable=False),
        sa.Column("body", sqlmodel.AutoString(), nullable=False),
        sa.Column("received_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_processor_webhooks")),
    )
    op.create_index(
        op.f("ix_processor_webhooks_received_at"),
        "processor_webhooks",
        ["received_at"],
        unique=False,
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_index(
        op.f("ix_rate_limit_counters_expires_at"),
        "rate_limit_counters",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "service_centers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("external_code", sqlmodel.AutoString(), nullable=True),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column("address_text", sqlmodel.AutoString(), nullable=False),
        sa.Column("phone", sqlmodel.AutoString(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("time_zone", sqlmodel.AutoString(), nullable=False),
        sa.Column("services", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("hours", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("schedule_synced_on", sa.Date(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_centers")),
        sa.UniqueConstraint("external_code", name=op.f("uq_service_centers_external_code")),
    )
    op.create_index(
        op.f("ix_service_centers_created_at_id"),
        "service_centers",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_service_centers_schedule_synced_on"),
        "service_centers",
        ["schedule_synced_on"],
        unique=False,
    )
    op.create_table(
        "service_policies",
        sa.Column(
            "program_type",
            sa.Enum("interlock", "mobile", "checkin", name="programtype"),
            nullable=False,
        ),
        sa.Column("interval_days", sa.Integer(), nullable=False),
        sa.Column("grace_days", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "interval_days > 0 AND grace_days >= 0", name=op.f("ck_service_policies_days")
        ),
        sa.PrimaryKeyConstraint("program_type", name=op.f("pk_service_policies")),
    )
    op.create_table(
        "staff_users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("email", sqlmodel.AutoString(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column("role", sa.Enum("admin", "agent", name="staffrole"), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sqlmodel.AutoString(), nullable=True),
        sa.Column("encrypted_totp_secret", sqlmodel.AutoString(), nullable=False),
        sa.Column("last_totp_step", sa.Integer(), nullable=False),
        sa.Column("setup_token_hash", sa.LargeBinary(), nullable=True),
        sa.Column("setup_expires_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("last_signed_in_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_users")),
        sa.UniqueConstraint("email", name=op.f("uq_staff_users_email")),
        sa.UniqueConstraint("setup_token_hash", name=op.f("uq_staff_users_setup_token_hash")),
    )
    op.create_table(
        "training_videos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column(
            "program_type",
            sa.Enum("interlock", "mobile", "checkin", name="programtype"),
            nullable=False,
        ),
        sa.Column("title", sqlmodel.AutoString(), nullable=False),
        sa.Column("title_es", sqlmodel.AutoString(), nullable=True),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("storage_key", sqlmodel.AutoString(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("captions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.CheckConstraint(
            "duration_sec > 0", name=op.f("ck_training_videos_duration_is_positive")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_training_videos")),
    )
    op.create_index(
        op.f("ix_training_videos_program_type"), "training_videos", ["program_type"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("email", sqlmodel.AutoString(), nullable=True),
        sa.Column("phone", sqlmodel.AutoString(), nullable=True),
        sa.Column("password_hash", sqlmodel.AutoString(), nullable=True),
        sa.Column("language", sa.Enum("en", "es", name="language"), nullable=False),
        sa.Column("last_seen_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("deletion_requested_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_index(
        op.f("ix_users_deletion_requested_at"), "users", ["deletion_requested_at"], unique=False
    )
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("linked_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("account_number", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "number_key",
            sa.String(),
            sa.Computed(
                "regexp_replace(upper(account_number), '[^0-9A-Z]', '', 'g')", persisted=True
            ),
            nullable=False,
        ),
        sa.Column(
            "program_type",
            sa.Enum("interlock", "mobile", "checkin", name="programtype"),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "enrolling",
                "pending_install",
                "active",
                "suspended",
                "closed",
                name="accountstatus",
            ),
            nullable=False,
        ),
        sa.Column("time_zone", sqlmodel.AutoString(), nullable=False),
        sa.Column("holder_name", sqlmodel.AutoString(), nullable=False),
        sa.Column("holder_dob", sa.Date(), nullable=True),
        sa.Column("contact_email", sqlmodel.AutoString(), nullable=True),
        sa.Column("contact_phone", sqlmodel.AutoString(), nullable=True),
        sa.Column("region", sqlmodel.AutoString(), nullable=True),
        sa.Column("licence_last4", sqlmodel.AutoString(), nullable=True),
        sa.Column("device_serial", sqlmodel.AutoString(), nullable=True),
        sa.Column("balance_cents", sa.Integer(), nullable=False),
        sa.Column("next_due_date", sa.Date(), nullable=True),
        sa.Column("next_fee_on", sa.Date(), nullable=True),
        sa.Column("billing_day", sa.Integer(), nullable=True),
        sa.Column("monthly_fee_cents", sa.Integer(), nullable=True),
        sa.Column("is_unlock_barred", sa.Boolean(), nullable=False),
        sa.Column("next_service_on", sa.Date(), nullable=True),
        sa.Column("lockout_on", sa.Date(), nullable=True),
        sa.Column("term_starts_on", sa.Date(), nullable=True),
        sa.Column("term_ends_on", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_accounts_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("number_key", name=op.f("uq_accounts_number_key")),
    )
    op.create_index(op.f("ix_accounts_contact_phone"), "accounts", ["contact_phone"], unique=False)
    op.create_index(op.f("ix_accounts_lockout_on"), "accounts", ["lockout_on"], unique=False)
    op.create_index(op.f("ix_accounts_next_fee_on"), "accounts", ["next_fee_on"], unique=False)
    op.create_index(op.f("ix_accounts_user_id"), "accounts", ["user_id"], unique=False)
    op.create_table(
        "alert_receipts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column("read_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["alert_id"], ["alerts.id"], name=op.f("fk_alert_receipts_alert_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_alert_receipts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "alert_id", name=op.f("pk_alert_receipts")),
    )
    op.create_index(
        op.f("ix_alert_receipts_alert_id"), "alert_receipts", ["alert_id"], unique=False
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("action", sqlmodel.AutoString(), nullable=False),
        sa.Column("summary", sqlmodel.AutoString(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("ip_address", sqlmodel.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_users.id"], name=op.f("fk_audit_entries_staff_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_account_id_created_at_id"),
        "audit_entries",
        ["account_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_created_at_id"), "audit_entries", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_staff_id_created_at_id"),
        "audit_entries",
        ["staff_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "card_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_completed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_card_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_card_sessions")),
    )
    op.create_index(op.f("ix_card_sessions_user_id"), "card_sessions", ["user_id"], unique=False)
    op.create_table(
        "change_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("field", sa.Enum("legal_name", "dob", name="identityfield"), nullable=False),
        sa.Column("legal_name", sqlmodel.AutoString(), nullable=True),
        sa.Column("dob", sa.Date(), nullable=True),
        sa.Column("reason", sqlmodel.AutoString(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("pending", "approved", "declined", name="changerequeststatus"),
            nullable=False,
        ),
        sa.Column("decline_reason", sqlmodel.AutoString(), nullable=True),
        sa.Column("reviewed_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.CheckConstraint(
            "(field = 'legal_name') = (legal_name IS NOT NULL) AND (field = 'dob') = (dob IS NOT NULL)",
            name=op.f("ck_change_requests_value_matches_field"),
        ),
        sa.CheckConstraint(
            "(status = 'declined') = (decline_reason IS NOT NULL)",
            name=op.f("ck_change_requests_decline_has_reason"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_change_requests_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_change_requests")),
    )
    op.create_index(
        "ix_change_requests_queue",
        "change_requests",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_change_requests_user_id_field_created_at"),
        "change_requests",
        ["user_id", "field", "created_at"],
        unique=False,
    )
    op.create_index(
        "uq_change_requests_pending",
        "change_requests",
        ["user_id", "field"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "closed_dates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("closed_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["center_id"],
            ["service_centers.id"],
            name=op.f("fk_closed_dates_center_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_closed_dates")),
        sa.UniqueConstraint(
            "center_id", "closed_on", name=op.f("uq_closed_dates_center_id_closed_on")
        ),
    )
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sqlmodel.AutoString(), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("resource_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_idempotency_records_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_table(
        "import_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("centers", "accounts", "visits", "charges", name="importkind"),
            nullable=False,
        ),
        sa.Column("filename", sqlmodel.AutoString(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "checking",
                "ready",
                "importing",
                "completed",
                "failed",
                "discarded",
                name="importstatus",
            ),
            nullable=False,
        ),
        sa.Column("progress_percent", sa.Integer(), nullable=False),
        sa.Column("report_data", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("expires_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_users.id"], name=op.f("fk_import_runs_staff_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_import_runs")),
    )
    op.create_index(
        op.f("ix_import_runs_created_at_id"), "import_runs", ["created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_import_runs_expires_at"), "import_runs", ["expires_at"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum("billing", "appointments", "account", name="category"),
            nullable=False,
        ),
        sa.Column("title", sqlmodel.AutoString(), nullable=False),
        sa.Column("body", sqlmodel.AutoString(), nullable=False),
        sa.Column("link", sqlmodel.AutoString(), nullable=True),
        sa.Column("deduplication_key", sqlmodel.AutoString(), nullable=True),
        sa.Column("read_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint(
            "user_id", "deduplication_key", name=op.f("uq_notifications_user_id_deduplication_key")
        ),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "opening_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("opens_at", sa.Time(), nullable=False),
        sa.Column("closes_at", sa.Time(), nullable=False),
        sa.Column("slot_duration_min", sa.Integer(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.CheckConstraint("opens_at < closes_at", name=op.f("ck_opening_templates_period")),
        sa.CheckConstraint(
            "slot_duration_min > 0 AND capacity > 0", name=op.f("ck_opening_templates_slots")
        ),
        sa.CheckConstraint("weekday BETWEEN 1 AND 7", name=op.f("ck_opening_templates_weekday")),
        sa.ForeignKeyConstraint(
            ["center_id"],
            ["service_centers.id"],
            name=op.f("fk_opening_templates_center_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_opening_templates")),
    )
    op.create_index(
        op.f("ix_opening_templates_center_id"), "opening_templates", ["center_id"], unique=False
    )
    op.create_table(
        "outbound_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "channel", sa.Enum("push", "email", "sms", "voice", name="channel"), nullable=False
        ),
        sa.Column("destination", sqlmodel.AutoString(), nullable=False),
        sa.Column("platform", sa.Enum("ios", "android", name="platform"), nullable=True),
        sa.Column("language", sa.Enum("en", "es", name="language"), nullable=False),
        sa.Column("title", sqlmodel.AutoString(), nullable=False),
        sa.Column("body", sqlmodel.AutoString(), nullable=False),
        sa.Column("link", sqlmodel.AutoString(), nullable=True),
        sa.Column("attachment_name", sqlmodel.AutoString(), nullable=True),
        sa.Column("attachment_mime", sqlmodel.AutoString(), nullable=True),
        sa.Column("attachment_content", sa.LargeBinary(), nullable=True),
        sa.Column("deduplication_key", sqlmodel.AutoString(), nullable=True),
        sa.Column("expires_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("pending", "sent", "failed", "withdrawn", name="messagestatus"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_outbound_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbound_messages")),
        sa.UniqueConstraint(
            "deduplication_key",
            "channel",
            "destination",
            name=op.f("uq_outbound_messages_deduplication_key_channel_destination"),
        ),
    )
    op.create_index(
        op.f("ix_outbound_messages_destination"), "outbound_messages", ["destination"], unique=False
    )
    op.create_index(
        op.f("ix_outbound_messages_status_created_at"),
        "outbound_messages",
        ["status", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_outbound_messages_user_id"), "outbound_messages", ["user_id"], unique=False
    )
    op.create_table(
        "payment_methods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("processor_token", sqlmodel.AutoString(), nullable=False),
        sa.Column("brand", sqlmodel.AutoString(), nullable=False),
        sa.Column("last4", sqlmodel.AutoString(), nullable=False),
        sa.Column("exp_month", sa.Integer(), nullable=False),
        sa.Column("exp_year", sa.Integer(), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("is_hard_declined", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_payment_methods_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_methods")),
    )
    op.create_index(
        op.f("ix_payment_methods_user_id"), "payment_methods", ["user_id"], unique=False
    )
    op.create_index(
        "uq_payment_methods_default",
        "payment_methods",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("is_default"),
    )
    op.create_table(
        "phone_consents",
        sa.Column("phone", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "channel", sa.Enum("push", "email", "sms", "voice", name="channel"), nullable=False
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("granted_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("revoked_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_phone_consents_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("phone", "channel", name=op.f("pk_phone_consents")),
    )
    op.create_index(op.f("ix_phone_consents_user_id"), "phone_consents", ["user_id"], unique=False)
    op.create_table(
        "preferences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum("billing", "appointments", "account", name="category"),
            nullable=False,
        ),
        sa.Column(
            "channels",
            sa.ARRAY(sa.Enum("push", "email", "sms", "voice", name="channel")),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_preferences_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "category", name=op.f("pk_preferences")),
    )
    op.create_table(
        "profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("legal_name", sqlmodel.AutoString(), nullable=False),
        sa.Column("dob", sa.Date(), nullable=True),
        sa.Column("address_line", sqlmodel.AutoString(), nullable=True),
        sa.Column("city", sqlmodel.AutoString(), nullable=True),
        sa.Column("region", sqlmodel.AutoString(), nullable=True),
        sa.Column("postcode", sqlmodel.AutoString(), nullable=True),
        sa.Column("licence_number", sqlmodel.AutoString(), nullable=True),
        sa.Column("case_number", sqlmodel.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_profiles")),
    )
    op.create_table(
        "slots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("booked", sa.Integer(), nullable=False),
        sa.Column("is_closed", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "booked >= 0 AND booked <= capacity", name=op.f("ck_slots_booked_within_capacity")
        ),
        sa.ForeignKeyConstraint(
            ["center_id"], ["service_centers.id"], name=op.f("fk_slots_center_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_slots")),
        sa.UniqueConstraint("center_id", "starts_at", name=op.f("uq_slots_center_id_starts_at")),
    )
    op.create_index(
        "ix_slots_open",
        "slots",
        ["center_id", "starts_at"],
        unique=False,
        postgresql_where=sa.text("booked < capacity AND NOT is_closed"),
    )
    op.create_index(op.f("ix_slots_starts_at"), "slots", ["starts_at"], unique=False)
    op.create_table(
        "staff_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("last_seen_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_users.id"], name=op.f("fk_staff_sessions_staff_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_staff_sessions_token_hash")),
    )
    op.create_index(
        op.f("ix_staff_sessions_staff_id"), "staff_sessions", ["staff_id"], unique=False
    )
    op.create_table(
        "training_progress",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("video_id", sa.Uuid(), nullable=False),
        sa.Column("watched_ranges", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("watched_sec", sa.Integer(), nullable=False),
        sa.Column("position_sec", sa.Integer(), nullable=False),
        sa.Column("completed_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_training_progress_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["video_id"],
            ["training_videos.id"],
            name=op.f("fk_training_progress_video_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "video_id", name=op.f("pk_training_progress")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("device_name", sqlmodel.AutoString(), nullable=True),
        sa.Column("authenticated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("last_seen_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_user_sessions_token_hash")),
    )
    op.create_index(
        op.f("ix_user_sessions_last_seen_at"), "user_sessions", ["last_seen_at"], unique=False
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "appointments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("slot_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column(
            "kind", sa.Enum("install", "calibration", "removal", name="visitkind"), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum(
                "booked",
                "rescheduled",
                "cancelled",
                "completed",
                "no_show",
                name="appointmentstatus",
            ),
            nullable=False,
        ),
        sa.Column("move_count", sa.Integer(), nullable=False),
        sa.Column("resolved_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column(
            "reminder_channels",
            sa.ARRAY(sa.Enum("email", "sms", "voice", name="reminderchannel")),
            nullable=False,
        ),
        sa.Column("reminder_leads", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("next_reminder_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.CheckConstraint(
            "next_reminder_at IS NULL OR status IN ('booked', 'rescheduled')",
            name=op.f("ck_appointments_reminder_only_while_open"),
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_appointments_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["slot_id"], ["slots.id"], name=op.f("fk_appointments_slot_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_appointments")),
    )
    op.create_index(
        op.f("ix_appointments_account_id_starts_at_id"),
        "appointments",
        ["account_id", "starts_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_appointments_next_reminder_at"), "appointments", ["next_reminder_at"], unique=False
    )
    op.create_index(
        "ix_appointments_open_starts_at",
        "appointments",
        ["starts_at", "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('booked', 'rescheduled')"),
    )
    op.create_index(op.f("ix_appointments_slot_id"), "appointments", ["slot_id"], unique=False)
    op.create_index(
        op.f("ix_appointments_starts_at_id"), "appointments", ["starts_at", "id"], unique=False
    )
    op.create_index(
        "uq_appointments_open_kind",
        "appointments",
        ["account_id", "kind"],
        unique=True,
        postgresql_where=sa.text("status IN ('booked', 'rescheduled')"),
    )
    op.create_table(
        "autopay_authorizations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("agreement_text", sqlmodel.AutoString(), nullable=False),
        sa.Column("card_brand", sqlmodel.AutoString(), nullable=False),
        sa.Column("card_last4", sqlmodel.AutoString(), nullable=False),
        sa.Column("day_of_month", sa.Integer(), nullable=False),
        sa.Column("min_cents", sa.Integer(), nullable=False),
        sa.Column("limit_cents", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_autopay_authorizations_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_autopay_authorizations_user_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_autopay_authorizations")),
    )
    op.create_index(
        op.f("ix_autopay_authorizations_account_id"),
        "autopay_authorizations",
        ["account_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_autopay_authorizations_user_id"),
        "autopay_authorizations",
        ["user_id"],
        unique=False,
    )
    op.create_table(
        "autopays",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("method_id", sa.Uuid(), nullable=True),
        sa.Column("day_of_month", sa.Integer(), nullable=False),
        sa.Column("limit_cents", sa.Integer(), nullable=False),
        sa.Column("next_run_on", sa.Date(), nullable=True),
        sa.Column("notice_on", sa.Date(), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "day_of_month BETWEEN 1 AND 28", name=op.f("ck_autopays_day_in_every_month")
        ),
        sa.CheckConstraint(
            "enabled = (method_id IS NOT NULL) AND enabled = (next_run_on IS NOT NULL)",
            name=op.f("ck_autopays_enabled_has_card_and_date"),
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_autopays_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["method_id"], ["payment_methods.id"], name=op.f("fk_autopays_method_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_autopays_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_autopays")),
    )
    op.create_index(op.f("ix_autopays_method_id"), "autopays", ["method_id"], unique=False)
    op.create_index(op.f("ix_autopays_next_run_on"), "autopays", ["next_run_on"], unique=False)
    op.create_index(op.f("ix_autopays_notice_on"), "autopays", ["notice_on"], unique=False)
    op.create_index(op.f("ix_autopays_user_id"), "autopays", ["user_id"], unique=False)
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("doc_type", sqlmodel.AutoString(), nullable=False),
        sa.Column("title", sqlmodel.AutoString(), nullable=False),
        sa.Column("title_es", sqlmodel.AutoString(), nullable=True),
        sa.Column("reference", sqlmodel.AutoString(), nullable=False),
        sa.Column("storage_key", sqlmodel.AutoString(), nullable=False),
        sa.Column("mime", sqlmodel.AutoString(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("uploaded", "accepted", "rejected", name="documentstatus"),
            nullable=False,
        ),
        sa.Column("reject_reason", sqlmodel.AutoString(), nullable=True),
        sa.Column("reviewed_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("replaced_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.CheckConstraint(
            "(status = 'rejected') = (reject_reason IS NOT NULL)",
            name=op.f("ck_documents_rejection_has_reason"),
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_documents_account_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_documents_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
    )
    op.create_index(
        "ix_documents_account_page", "documents", ["account_id", "created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_documents_reference"), "documents", ["reference"], unique=False)
    op.create_index(
        "ix_documents_review_queue",
        "documents",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'uploaded'"),
    )
    op.create_index(
        "ix_documents_user_page", "documents", ["user_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "enrollment_drafts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "step",
            sa.Enum(
                "program",
                "details",
                "location",
                "slot",
                "reminders",
                "forms",
                "documents",
                "training",
                "review",
                name="enrollmentstep",
            ),
            nullable=False,
        ),
        sa.Column("center_id", sa.Uuid(), nullable=True),
        sa.Column("slot_id", sa.Uuid(), nullable=True),
        sa.Column("reminders", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_enrollment_drafts_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["center_id"], ["service_centers.id"], name=op.f("fk_enrollment_drafts_center_id")
        ),
        sa.ForeignKeyConstraint(
            ["slot_id"], ["slots.id"], name=op.f("fk_enrollment_drafts_slot_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_enrollment_drafts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_enrollment_drafts")),
        sa.UniqueConstraint("account_id", name=op.f("uq_enrollment_drafts_account_id")),
    )
    op.create_table(
        "form_submissions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=False),
        sa.Column("form_id", sa.Uuid(), nullable=False),
        sa.Column("answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("status", sa.Enum("draft", "submitted", name="submissionstatus"), nullable=False),
        sa.Column("submitted_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("language", sa.Enum("en", "es", name="language"), nullable=True),
        sa.CheckConstraint(
            "(status = 'submitted') = (submitted_at IS NOT NULL)",
            name=op.f("ck_form_submissions_submission_has_time"),
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_form_submissions_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["form_id"], ["form_definitions.id"], name=op.f("fk_form_submissions_form_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_form_submissions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_form_submissions")),
        sa.UniqueConstraint(
            "account_id",
            "user_id",
            "series_id",
            name=op.f("uq_form_submissions_account_id_user_id_series_id"),
        ),
    )
    op.create_index(
        op.f("ix_form_submissions_user_id"), "form_submissions", ["user_id"], unique=False
    )
    op.create_table(
        "lockout_notices",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("lockout_on", sa.Date(), nullable=False),
        sa.Column("lead_days", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_lockout_notices_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "account_id", "lockout_on", "lead_days", name=op.f("pk_lockout_notices")
        ),
    )
    op.create_table(
        "notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("author", sa.Enum("client", "staff", name="noteauthor"), nullable=False),
        sa.Column("body", sqlmodel.AutoString(), nullable=False),
        sa.Column("is_unanswered", sa.Boolean(), nullable=False),
        sa.Column("idempotency_key", sqlmodel.AutoString(), nullable=True),
        sa.CheckConstraint(
            "char_length(body) BETWEEN 1 AND 1000", name=op.f("ck_notes_body_length")
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_notes_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notes")),
    )
    op.create_index(op.f("ix_notes_account_id"), "notes", ["account_id"], unique=False)
    op.create_index(
        "ix_notes_unanswered",
        "notes",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("is_unanswered"),
    )
    op.create_index(
        op.f("ix_notes_user_id_account_id_created_at_id"),
        "notes",
        ["user_id", "account_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("account_number", sqlmodel.AutoString(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind", sa.Enum("balance", "unlock_code", "autopay", name="paymentkind"), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum("pending", "succeeded", "failed", "refunded", name="paymentstatus"),
            nullable=False,
        ),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("confirmation_number", sqlmodel.AutoString(), nullable=False),
        sa.Column("autopay_month", sa.Date(), nullable=True),
        sa.Column("method_id", sa.Uuid(), nullable=True),
        sa.Column("card_brand", sqlmodel.AutoString(), nullable=True),
        sa.Column("card_last4", sqlmodel.AutoString(), nullable=True),
        sa.Column("card_token", sqlmodel.AutoString(), nullable=True),
        sa.Column("processor_ref", sqlmodel.AutoString(), nullable=True),
        sa.Column("next_check_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "insufficient_funds",
                "card_declined",
                "card_expired",
                "card_blocked",
                "processor_error",
                name="failurereason",
            ),
            nullable=True,
        ),
        sa.Column("balance_after_cents", sa.Integer(), nullable=True),
        sa.Column("refund_requested_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("refunded_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.CheckConstraint("amount_cents >= 0", name=op.f("ck_payments_amount_not_negative")),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_payments_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_payments_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(
        op.f("ix_payments_account_id_created_at_id"),
        "payments",
        ["account_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_confirmation_number"), "payments", ["confirmation_number"], unique=False
    )
    op.create_index(
        "ix_payments_next_check_at",
        "payments",
        ["next_check_at"],
        unique=False,
        postgresql_where=sa.text("next_check_at IS NOT NULL"),
    )
    op.create_index(
        "ix_payments_refund_requested_at",
        "payments",
        ["refund_requested_at"],
        unique=False,
        postgresql_where=sa.text("refund_requested_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_payments_user_id_created_at_id"),
        "payments",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_payments_autopay_month",
        "payments",
        ["account_id", "autopay_month"],
        unique=True,
        postgresql_where=sa.text("autopay_month IS NOT NULL"),
    )
    op.create_index(
        "uq_payments_pending_balance",
        "payments",
        ["account_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending' AND kind <> 'unlock_code'"),
    )
    op.create_index(
        "uq_payments_pending_unlock_code",
        "payments",
        ["account_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending' AND kind = 'unlock_code'"),
    )
    op.create_table(
        "push_devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("token", sqlmodel.AutoString(), nullable=False),
        sa.Column("platform", sa.Enum("ios", "android", name="platform"), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_push_devices_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_push_devices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_devices")),
        sa.UniqueConstraint("token", name=op.f("uq_push_devices_token")),
    )
    op.create_index(
        op.f("ix_push_devices_session_id"), "push_devices", ["session_id"], unique=False
    )
    op.create_index(op.f("ix_push_devices_user_id"), "push_devices", ["user_id"], unique=False)
    op.create_table(
        "retained_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("is_holder", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_retained_records_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_retained_records_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_retained_records")),
    )
    op.create_index(
        op.f("ix_retained_records_account_id"), "retained_records", ["account_id"], unique=False
    )
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("charge", "payment", "refund", "adjustment", name="entrykind"),
            nullable=False,
        ),
        sa.Column(
            "subject",
            sa.Enum(
                "monthly_fee",
                "installation",
                "calibration",
                "removal",
                "opening_balance",
                "card_payment",
                "cash_payment",
                "autopay",
                "refund",
                "other",
                name="entrysubject",
            ),
            nullable=False,
        ),
        sa.Column("description", sqlmodel.AutoString(), nullable=True),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("balance_after_cents", sa.Integer(), nullable=False),
        sa.Column("posted_on", sa.Date(), nullable=False),
        sa.Column("source_key", sqlmodel.AutoString(), nullable=True),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column("payer_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_ledger_entries_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_ledger_entries_payment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
        sa.UniqueConstraint(
            "account_id", "source_key", name=op.f("uq_ledger_entries_account_id_source_key")
        ),
        sa.UniqueConstraint("payment_id", "kind", name=op.f("uq_ledger_entries_payment_id_kind")),
    )
    op.create_index(
        op.f("ix_ledger_entries_account_id_created_at_id"),
        "ledger_entries",
        ["account_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "unlock_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("issuing", "issued", "failed", "voided", name="unlockcodestatus"),
            nullable=False,
        ),
        sa.Column("code", sqlmodel.AutoString(), nullable=True),
        sa.Column("expires_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "status <> 'issued' OR code IS NOT NULL", name=op.f("ck_unlock_codes_issued_has_code")
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_unlock_codes_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_unlock_codes_payment_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_unlock_codes_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_unlock_codes")),
        sa.UniqueConstraint("payment_id", name=op.f("uq_unlock_codes_payment_id")),
    )
    op.create_index(
        op.f("ix_unlock_codes_account_id_created_at_id"),
        "unlock_codes",
        ["account_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_unlock_codes_user_id_created_at_id"),
        "unlock_codes",
        ["user_id", "created_at", "id"],
        unique=False,
    )
