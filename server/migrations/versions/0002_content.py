"""Create content, hospitals, pins and change control."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "content_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("mode", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("body", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("snapshot", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "removed_medication_links", postgresql.JSONB(astext_type=sa.Text()), nullable=False
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("admin_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"],
            ["organizations.id"],
            name=op.f("fk_content_items_org_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_content_items")),
    )
    op.create_index(
        op.f("ix_content_items_org_id_admin_updated_at"),
        "content_items",
        ["org_id", "admin_updated_at"],
        unique=False,
    )
    op.create_table(
        "hospitals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phones", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("lat", sa.Numeric(asdecimal=False), nullable=True),
        sa.Column("lng", sa.Numeric(asdecimal=False), nullable=True),
        sa.Column("address_text", sa.Text(), nullable=False),
        sa.Column("capabilities", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("door_codes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_hospitals_org_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hospitals")),
    )
    op.create_index(
        op.f("ix_hospitals_org_id_updated_at"), "hospitals", ["org_id", "updated_at"], unique=False
    )
    op.create_table(
        "pins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("mode", sa.Text(), nullable=False),
        sa.Column("target_type", sa.Text(), nullable=False),
        sa.Column("target_id", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_pins_org_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_pins_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pins")),
    )
    op.create_index(
        op.f("ix_pins_user_id_updated_at"), "pins", ["user_id", "updated_at"], unique=False
    )
    op.create_index(
        "uq_pins_target",
        "pins",
        ["org_id", "target_id", "user_id", "mode", "target_type"],
        unique=True,
        postgresql_where=sa.text("NOT is_deleted"),
    )
    op.create_table(
        "revisions",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("content_item_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("previous_version", sa.Integer(), nullable=True),
        sa.Column("snapshot", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("file_sha256s", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("requires_acknowledgement", sa.Boolean(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["members.id"], name=op.f("fk_revisions_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_revisions_org_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("org_id", "content_item_id", "version", name=op.f("pk_revisions")),
    )
    op.create_table(
        "acknowledgements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("content_item_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_acknowledgements_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"],
            ["organizations.id"],
            name=op.f("fk_acknowledgements_org_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_acknowledgements")),
        sa.UniqueConstraint(
            "org_id",
            "content_item_id",
            "member_id",
            "version",
            name=op.f("uq_acknowledgements_org_id_content_item_id_member_id_version"),
        ),
    )
    op.create_index(
        op.f("ix_acknowledgements_member_id_acknowledged_at"),
        "acknowledgements",
        ["member_id", "acknowledged_at"],
        unique=False,
    )
    op.create_table(
        "checklist_items",
        sa.Column("checklist_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["checklist_id"],
            ["content_items.id"],
            name=op.f("fk_checklist_items_checklist_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("checklist_id", "id", name=op.f("pk_checklist_items")),
    )
    op.create_table(
        "content_file_references",
        sa.Column("content_item_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["content_item_id"],
            ["content_items.id"],
            name=op.f("fk_content_file_references_content_item_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "content_item_id", "index", name=op.f("pk_content_file_references")
        ),
    )
    op.create_index(
        op.f("ix_content_file_references_document_id"),
        "content_file_references",
        ["document_id"],
        unique=False,
    )
    op.create_table(
        "dose_rows",
        sa.Column("medication_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("population", sa.Text(), nullable=False),
        sa.Column("route", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("dose_per_kg", sa.Numeric(asdecimal=False), nullable=True),
        sa.Column("fixed_dose", sa.Numeric(asdecimal=False), nullable=True),
        sa.Column("range_upper_bound", sa.Numeric(asdecimal=False), nullable=True),
        sa.Column("min_dose", sa.Numeric(asdecimal=False), nullable=True),
        sa.Column("max_dose", sa.Numeric(asdecimal=False), nullable=True),
        sa.Column("concentration_per_ml", sa.Numeric(asdecimal=False), nullable=True),
        sa.Column("is_per_minute", sa.Boolean(), nullable=False),
        sa.Column("min_weight_kg", sa.Numeric(asdecimal=False), nullable=True),
        sa.Column("max_weight_kg", sa.Numeric(asdecimal=False), nullable=True),
        sa.Column("min_age_months", sa.Numeric(asdecimal=False), nullable=True),
        sa.Column("max_age_months", sa.Numeric(asdecimal=False), nullable=True),
        sa.Column("indication", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["medication_id"],
            ["content_items.id"],
            name=op.f("fk_dose_rows_medication_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("medication_id", "id", name=op.f("pk_dose_rows")),
    )
    op.create_table(
        "pending_changes",
        sa.Column("content_item_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("snapshot", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("publication", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("base_version", sa.Integer(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("hold_reason", sa.Text(), nullable=True),
        sa.Column("effective_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("saved_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["members.id"],
            name=op.f("fk_pending_changes_author_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["content_item_id"],
            ["content_items.id"],
            name=op.f("fk_pending_changes_content_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"],
            ["organizations.id"],
            name=op.f("fk_pending_changes_org_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("content_item_id", name=op.f("pk_pending_changes")),
    )
    op.create_index(
        op.f("ix_pending_changes_status_effective_at"),
        "pending_changes",
        ["status", "effective_at"],
        unique=False,
    )
    op.create_table(
        "procedure_steps",
        sa.Column("procedure_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("image_doc_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["procedure_id"],
            ["content_items.id"],
            name=op.f("fk_procedure_steps_procedure_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("procedure_id", "id", name=op.f("pk_procedure_steps")),
    )
    op.create_table(
        "protocol_med_links",
        sa.Column("protocol_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("medication_id", sa.Uuid(), nullable=False),
        sa.Column("dose_row_id", sa.Uuid(), nullable=False),
        sa.Column("section_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["medication_id", "dose_row_id"],
            ["dose_rows.medication_id", "dose_rows.id"],
            name=op.f("fk_protocol_med_links_medication_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["protocol_id"],
            ["content_items.id"],
            name=op.f("fk_protocol_med_links_protocol_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("protocol_id", "index", name=op.f("pk_protocol_med_links")),
    )
    op.create_index(
        op.f("ix_protocol_med_links_medication_id"),
        "protocol_med_links",
        ["medication_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_protocol_med_links_medication_id"), table_name="protocol_med_links")
    op.drop_table("protocol_med_links")
    op.drop_table("procedure_steps")
    op.drop_index(op.f("ix_pending_changes_status_effective_at"), table_name="pending_changes")
    op.drop_table("pending_changes")
    op.drop_table("dose_rows")
    op.drop_index(
        op.f("ix_content_file_references_document_id"), table_name="content_file_references"
    )
    op.drop_table("content_file_references")
    op.drop_table("checklist_items")
    op.drop_index(
        op.f("ix_acknowledgements_member_id_acknowledged_at"), table_name="acknowledgements"
    )
    op.drop_table("acknowledgements")
    op.drop_table("revisions")
    op.drop_index("uq_pins_target", table_name="pins", postgresql_where=sa.text("NOT is_deleted"))
    op.drop_index(op.f("ix_pins_user_id_updated_at"), table_name="pins")
    op.drop_table("pins")
    op.drop_index(op.f("ix_hospitals_org_id_updated_at"), table_name="hospitals")
    op.drop_table("hospitals")
    op.drop_index(op.f("ix_content_items_org_id_admin_updated_at"), table_name="content_items")
    op.drop_table("content_items")
