"""Create documents and their stored files."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "stored_files",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("media_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column("text_status", sa.Text(), nullable=False),
        sa.Column("text_failure_reason", sa.Text(), nullable=True),
        sa.Column("outline", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("unsearchable_pages", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("page_texts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("page_layouts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("extracted_page_count", sa.Integer(), nullable=False),
        sa.Column("extraction_attempt_count", sa.Integer(), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id"],
            ["organizations.id"],
            name=op.f("fk_stored_files_org_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("org_id", "sha256", name=op.f("pk_stored_files")),
    )
    op.create_index(
        op.f("ix_stored_files_text_status"),
        "stored_files",
        ["text_status"],
        unique=False,
        postgresql_where=sa.text("text_status = 'pending'"),
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("mode", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("replaces_document_id", sa.Uuid(), nullable=True),
        sa.Column("content_item_id", sa.Uuid(), nullable=True),
        sa.Column("is_visible_to_members", sa.Boolean(), nullable=False),
        sa.Column("visibility_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("text_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "sha256"],
            ["stored_files.org_id", "stored_files.sha256"],
            name=op.f("fk_documents_org_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
    )
    op.create_index(
        op.f("ix_documents_org_id_updated_at"), "documents", ["org_id", "updated_at"], unique=False
    )
    op.create_index(
        op.f("ix_documents_replaces_document_id"),
        "documents",
        ["replaces_document_id"],
        unique=False,
    )
    op.create_table(
        "file_chunks",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("data", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "sha256"],
            ["stored_files.org_id", "stored_files.sha256"],
            name=op.f("fk_file_chunks_org_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("org_id", "sha256", "index", name=op.f("pk_file_chunks")),
    )


def downgrade() -> None:
    op.drop_table("file_chunks")
    op.drop_index(op.f("ix_documents_replaces_document_id"), table_name="documents")
    op.drop_index(op.f("ix_documents_org_id_updated_at"), table_name="documents")
    op.drop_table("documents")
    op.drop_index(
        op.f("ix_stored_files_text_status"),
        table_name="stored_files",
        postgresql_where=sa.text("text_status = 'pending'"),
    )
    op.drop_table("stored_files")
