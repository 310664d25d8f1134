"""Create the initial schema."""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "company",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("currency", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("vat_rate", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("tax_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("address", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("digest_email", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.CheckConstraint("country IN ('AZ', 'TR', 'GE', 'IQ')", name=op.f("ck_company_country")),
        sa.CheckConstraint("vat_rate BETWEEN 0 AND 100", name=op.f("ck_company_vat_rate")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_company")),
    )
    op.create_table(
        "sign_in_failure",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("login", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("client_address", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_failure")),
    )
    op.create_index(
        op.f("ix_sign_in_failure_login_client_address_failed_at"),
        "sign_in_failure",
        ["login", "client_address", "failed_at"],
        unique=False,
    )
    op.create_table(
        "digest_delivery",
        sa.Column("company_id", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["company.id"], name=op.f("fk_digest_delivery_company_id")),
        sa.PrimaryKeyConstraint("company_id", "date", name=op.f("pk_digest_delivery")),
    )
    op.create_table(
        "export_batch",
        sa.Column("company_id", sa.Text(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("record_ids", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["company.id"], name=op.f("fk_export_batch_company_id")),
        sa.PrimaryKeyConstraint("company_id", "number", name=op.f("pk_export_batch")),
    )
    op.create_table(
        "product",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("company_id", sa.Text(), nullable=False),
        sa.Column("sku", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("name", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("search_text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("unit", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("price", sa.Numeric(precision=16, scale=4), nullable=False),
        sa.Column("category", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("units_per_case", sa.Integer(), nullable=False),
        sa.Column("vat_rate", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.CheckConstraint("price >= 0", name=op.f("ck_product_price")),
        sa.CheckConstraint("units_per_case >= 1", name=op.f("ck_product_units_per_case")),
        sa.CheckConstraint("vat_rate BETWEEN 0 AND 100", name=op.f("ck_product_vat_rate")),
        sa.ForeignKeyConstraint(["company_id"], ["company.id"], name=op.f("fk_product_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_product")),
        sa.UniqueConstraint("company_id", "sku", name=op.f("uq_product_company_id_sku")),
    )
    op.create_index(
        op.f("ix_product_company_id_id"),
        "product",
        ["company_id", "id"],
        unique=False,
        postgresql_where=sa.text("NOT active"),
    )
    op.create_index(
        "ix_product_sync_part",
        "product",
        ["company_id", sa.literal_column("hashint8(id)")],
        unique=False,
        postgresql_include=["id", "revision"],
    )
    op.create_table(
        "promotion",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("company_id", sa.Text(), nullable=False),
        sa.Column("code", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("product_ids", postgresql.ARRAY(sa.BigInteger()), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("value", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("buy_qty", sa.Integer(), nullable=True),
        sa.Column("free_qty", sa.Integer(), nullable=True),
        sa.Column("starts_at", sa.Date(), nullable=False),
        sa.Column("ends_at", sa.Date(), nullable=False),
        sa.CheckConstraint(
            "type <> 'buyXgetY' OR coalesce(free_qty >= 1 AND free_qty < buy_qty, false)",
            name=op.f("ck_promotion_free_unit_terms"),
        ),
        sa.CheckConstraint(
            "type <> 'percent' OR (value > 0 AND value <= 100)", name=op.f("ck_promotion_percent_terms")
        ),
        sa.CheckConstraint("type IN ('percent', 'buyXgetY')", name=op.f("ck_promotion_type")),
        sa.CheckConstraint("starts_at <= ends_at", name=op.f("ck_promotion_date_order")),
        sa.ForeignKeyConstraint(["company_id"], ["company.id"], name=op.f("fk_promotion_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_promotion")),
        sa.UniqueConstraint("company_id", "code", name=op.f("uq_promotion_company_id_code")),
    )
    op.create_index(
        op.f("ix_promotion_company_id_ends_at"), "promotion", ["company_id", "ends_at"], unique=False
    )
    op.create_table(
        "representative",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("company_id", sa.Text(), nullable=False),
        sa.Column("code", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("login", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("phone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("login"), "="),
            (sa.column("company_id"), "="),
            deferrable="True",
            initially="DEFERRED",
            using="btree",
            name="ex_representative_login_company_id",
        ),
        sa.CheckConstraint("login = lower(login)", name=op.f("ck_representative_login_is_lower_case")),
        sa.ForeignKeyConstraint(["company_id"], ["company.id"], name=op.f("fk_representative_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_representative")),
        sa.UniqueConstraint("company_id", "code", name=op.f("uq_representative_company_id_code")),
    )
    op.create_table(
        "account",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("company_id", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("owner_tax_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("rep_id", sa.BigInteger(), nullable=True),
        sa.Column("password_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("locale", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.CheckConstraint(
            "(role = 'owner') = (owner_tax_id IS NOT NULL) AND (role = 'rep') = (rep_id IS NOT NULL)",
            name=op.f("ck_account_role_has_subject"),
        ),
        sa.CheckConstraint("role IN ('owner', 'rep')", name=op.f("ck_account_role")),
        sa.ForeignKeyConstraint(["company_id"], ["company.id"], name=op.f("fk_account_company_id")),
        sa.ForeignKeyConstraint(["rep_id"], ["representative.id"], name=op.f("fk_account_rep_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account")),
        sa.UniqueConstraint("owner_tax_id", "company_id", name=op.f("uq_account_owner_tax_id_company_id")),
        sa.UniqueConstraint("rep_id", name=op.f("uq_account_rep_id")),
    )
    op.create_table(
        "list_price",
        sa.Column("company_id", sa.Text(), nullable=False),
        sa.Column("price_list", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("product_id", sa.BigInteger(), nullable=False),
        sa.Column("price", sa.Numeric(precision=16, scale=4), nullable=False),
        sa.CheckConstraint("price >= 0", name=op.f("ck_list_price_price")),
        sa.ForeignKeyConstraint(["company_id"], ["company.id"], name=op.f("fk_list_price_company_id")),
        sa.ForeignKeyConstraint(["product_id"], ["product.id"], name=op.f("fk_list_price_product_id")),
        sa.PrimaryKeyConstraint("company_id", "price_list", "product_id", name=op.f("pk_list_price")),
    )
    op.create_table(
        "outlet",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("company_id", sa.Text(), nullable=False),
        sa.Column("code", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("owner_tax_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("owner_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("rep_id", sa.BigInteger(), nullable=False),
        sa.Column("credit_limit", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("phone", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("address", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("lat", sa.Float(), nullable=True),
        sa.Column("lng", sa.Float(), nullable=True),
        sa.Column("payment_term_days", sa.Integer(), nullable=False),
        sa.Column("price_list", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.CheckConstraint("credit_limit >= 0", name=op.f("ck_outlet_credit_limit")),
        sa.CheckConstraint("payment_term_days >= 0", name=op.f("ck_outlet_payment_term_days")),
        sa.ForeignKeyConstraint(["company_id"], ["company.id"], name=op.f("fk_outlet_company_id")),
        sa.ForeignKeyConstraint(["rep_id"], ["representative.id"], name=op.f("fk_outlet_rep_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outlet")),
        sa.UniqueConstraint("company_id", "code", name=op.f("uq_outlet_company_id_code")),
    )
    op.create_index(
        op.f("ix_outlet_owner_tax_id_company_id"), "outlet", ["owner_tax_id", "company_id"], unique=False
    )
    op.create_index(op.f("ix_outlet_rep_id"), "outlet", ["rep_id"], unique=False)
    op.create_table(
        "product_alias",
        sa.Column("product_id", sa.BigInteger(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("search_text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(["product_id"], ["product.id"], name=op.f("fk_product_alias_product_id")),
        sa.PrimaryKeyConstraint("product_id", "name", name=op.f("pk_product_alias")),
    )
    op.create_table(
        "stock",
        sa.Column("product_id", sa.BigInteger(), nullable=False),
        sa.Column("qty", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["product_id"], ["product.id"], name=op.f("fk_stock_product_id")),
        sa.PrimaryKeyConstraint("product_id", name=op.f("pk_stock")),
    )
    op.create_table(
        "auth_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.BigInteger(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["account_id"], ["account.id"], name=op.f("fk_auth_session_account_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_session")),
    )
    op.create_index(op.f("ix_auth_session_account_id"), "auth_session", ["account_id"], unique=False)
    op.create_table(
        "document",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Text(), nullable=False),
        sa.Column("outlet_id", sa.BigInteger(), nullable=False),
        sa.Column("rep_id", sa.BigInteger(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("subtotal", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("discount_total", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("line_count", sa.Integer(), nullable=False),
        sa.Column("adjustments", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("over_credit_limit", sa.Boolean(), nullable=False),
        sa.Column("content_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("export_batch", sa.Integer(), nullable=True),
        sa.CheckConstraint(
            "(status = 'approved') = (approved_at IS NOT NULL)", name=op.f("ck_document_approved_at")
        ),
        sa.CheckConstraint(
            "rejection_reason IN ('no_lines', 'expired', 'withdrawn')",
            name=op.f("ck_document_rejection_reason"),
        ),
        sa.CheckConstraint(
            "status IN ('confirmed', 'adjusted', 'approved', 'rejected')", name=op.f("ck_document_status")
        ),
        sa.CheckConstraint("type IN ('order', 'return')", name=op.f("ck_document_type")),
        sa.CheckConstraint("total = subtotal - discount_total", name=op.f("ck_document_total")),
        sa.ForeignKeyConstraint(["company_id"], ["company.id"], name=op.f("fk_document_company_id")),
        sa.ForeignKeyConstraint(["outlet_id"], ["outlet.id"], name=op.f("fk_document_outlet_id")),
        sa.ForeignKeyConstraint(["rep_id"], ["representative.id"], name=op.f("fk_document_rep_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_document")),
    )
    op.create_index(
        op.f("ix_document_company_id_export_batch"), "document", ["company_id", "export_batch"], unique=False
    )
    op.create_index(op.f("ix_document_outlet_id_sent_at"), "document", ["outlet_id", "sent_at"], unique=False)
    op.create_index(
        "ix_document_rep_id_listed_at",
        "document",
        ["rep_id", sa.literal_column("coalesce(approved_at, sent_at)")],
        unique=False,
    )
    op.create_index(op.f("ix_document_rep_id_sent_at"), "document", ["rep_id", "sent_at"], unique=False)
    op.create_index(
        op.f("ix_document_sent_at"),
        "document",
        ["sent_at"],
        unique=False,
        postgresql_where=sa.text("status IN ('confirmed', 'adjusted')"),
    )
    op.create_table(
        "equipment",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("company_id", sa.Text(), nullable=False),
        sa.Column("code", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("outlet_id", sa.BigInteger(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("serial_number", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["company.id"], name=op.f("fk_equipment_company_id")),
        sa.ForeignKeyConstraint(["outlet_id"], ["outlet.id"], name=op.f("fk_equipment_outlet_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_equipment")),
        sa.UniqueConstraint("company_id", "code", name=op.f("uq_equipment_company_id_code")),
    )
    op.create_index(op.f("ix_equipment_outlet_id"), "equipment", ["outlet_id"], unique=False)
    op.create_table(
        "former_assignment",
        sa.Column("outlet_id", sa.BigInteger(), nullable=False),
        sa.Column("rep_id", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["outlet_id"], ["outlet.id"], name=op.f("fk_former_assignment_outlet_id")),
        sa.ForeignKeyConstraint(["rep_id"], ["representative.id"], name=op.f("fk_former_assignment_rep_id")),
        sa.PrimaryKeyConstraint("outlet_id", "rep_id", name=op.f("pk_former_assignment")),
    )
    op.create_table(
        "outlet_revision",
        sa.Column("outlet_id", sa.BigInteger(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["outlet_id"], ["outlet.id"], name=op.f("fk_outlet_revision_outlet_id")),
        sa.PrimaryKeyConstraint("outlet_id", name=op.f("pk_outlet_revision")),
    )
    op.create_table(
        "payment",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("company_id", sa.Text(), nullable=False),
        sa.Column("outlet_id", sa.BigInteger(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("note", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("cancelled", sa.Boolean(), nullable=False),
        sa.Column("reference", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("receipt_number", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("field_id", sa.Uuid(), nullable=True),
        sa.Column("rep_id", sa.BigInteger(), nullable=True),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("flagged", sa.Boolean(), nullable=False),
        sa.Column("export_batch", sa.Integer(), nullable=True),
        sa.CheckConstraint(
            "amount > 0 OR (type = 'adjustment' AND amount <> 0)", name=op.f("ck_payment_amount")
        ),
        sa.CheckConstraint("type IN ('payment', 'adjustment')", name=op.f("ck_payment_type")),
        sa.CheckConstraint(
            "reference IS NOT NULL OR field_id IS NOT NULL", name=op.f("ck_payment_has_source")
        ),
        sa.ForeignKeyConstraint(["company_id"], ["company.id"], name=op.f("fk_payment_company_id")),
        sa.ForeignKeyConstraint(["outlet_id"], ["outlet.id"], name=op.f("fk_payment_outlet_id")),
        sa.ForeignKeyConstraint(["rep_id"], ["representative.id"], name=op.f("fk_payment_rep_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment")),
        sa.UniqueConstraint("company_id", "reference", name=op.f("uq_payment_company_id_reference")),
        sa.UniqueConstraint("field_id", name=op.f("uq_payment_field_id")),
    )
    op.create_index(
        op.f("ix_payment_company_id_export_batch"),
        "payment",
        ["company_id", "export_batch"],
        unique=False,
        postgresql_where=sa.text("field_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_payment_company_id_receipt_number"),
        "payment",
        ["company_id", "receipt_number"],
        unique=False,
        postgresql_where=sa.text("receipt_number IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_payment_outlet_id_date"),
        "payment",
        ["outlet_id", "date"],
        unique=False,
        postgresql_where=sa.text("receipt_number IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_payment_rep_id_date"),
        "payment",
        ["rep_id", "date"],
        unique=False,
        postgresql_where=sa.text("rep_id IS NOT NULL"),
    )
    op.create_table(
        "route_entry",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("rep_id", sa.BigInteger(), nullable=False),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("weekday", sa.Integer(), nullable=True),
        sa.Column("outlet_id", sa.BigInteger(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.CheckConstraint("num_nonnulls(date, weekday) = 1", name=op.f("ck_route_entry_date_or_weekday")),
        sa.CheckConstraint("weekday BETWEEN 1 AND 7", name=op.f("ck_route_entry_weekday")),
        sa.ForeignKeyConstraint(["outlet_id"], ["outlet.id"], name=op.f("fk_route_entry_outlet_id")),
        sa.ForeignKeyConstraint(["rep_id"], ["representative.id"], name=op.f("fk_route_entry_rep_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_route_entry")),
        sa.UniqueConstraint("rep_id", "date", "outlet_id", name=op.f("uq_route_entry_rep_id_date_outlet_id")),
        sa.UniqueConstraint(
            "rep_id", "weekday", "outlet_id", name=op.f("uq_route_entry_rep_id_weekday_outlet_id")
        ),
    )
    op.create_table(
        "stop_skip",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Text(), nullable=False),
        sa.Column("rep_id", sa.BigInteger(), nullable=False),
        sa.Column("outlet_id", sa.BigInteger(), nullable=False),
        sa.Column("stop_date", sa.Date(), nullable=False),
        sa.Column("reason", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("skipped_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("export_batch", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["company.id"], name=op.f("fk_stop_skip_company_id")),
        sa.ForeignKeyConstraint(["outlet_id"], ["outlet.id"], name=op.f("fk_stop_skip_outlet_id")),
        sa.ForeignKeyConstraint(["rep_id"], ["representative.id"], name=op.f("fk_stop_skip_rep_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stop_skip")),
    )
    op.create_index(
        op.f("ix_stop_skip_company_id_export_batch"),
        "stop_skip",
        ["company_id", "export_batch"],
        unique=False,
    )
    op.create_index(op.f("ix_stop_skip_rep_id_stop_date"), "stop_skip", ["rep_id", "stop_date"], unique=False)
    op.create_table(
        "visit",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Text(), nullable=False),
        sa.Column("rep_id", sa.BigInteger(), nullable=False),
        sa.Column("outlet_id", sa.BigInteger(), nullable=False),
        sa.Column("stop_date", sa.Date(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("start_lat", sa.Float(), nullable=True),
        sa.Column("start_lng", sa.Float(), nullable=True),
        sa.Column("flags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("export_batch", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["company.id"], name=op.f("fk_visit_company_id")),
        sa.ForeignKeyConstraint(["outlet_id"], ["outlet.id"], name=op.f("fk_visit_outlet_id")),
        sa.ForeignKeyConstraint(["rep_id"], ["representative.id"], name=op.f("fk_visit_rep_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visit")),
    )
    op.create_index(
        op.f("ix_visit_company_id_export_batch"), "visit", ["company_id", "export_batch"], unique=False
    )
    op.create_index(
        op.f("ix_visit_rep_id"),
        "visit",
        ["rep_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(op.f("ix_visit_rep_id_started_at"), "visit", ["rep_id", "started_at"], unique=False)
    op.create_index(op.f("ix_visit_rep_id_stop_date"), "visit", ["rep_id", "stop_date"], unique=False)
    op.create_table(
        "document_line",
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.BigInteger(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("free_qty", sa.Integer(), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=16, scale=4), nullable=False),
        sa.Column("discount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("line_total", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("allocations", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.CheckConstraint("qty >= 1", name=op.f("ck_document_line_qty")),
        sa.CheckConstraint(
            "unit_price >= 0 AND discount >= 0 AND line_total >= 0", name=op.f("ck_document_line_amounts")
        ),
        sa.ForeignKeyConstraint(["document_id"], ["document.id"], name=op.f("fk_document_line_document_id")),
        sa.ForeignKeyConstraint(["product_id"], ["product.id"], name=op.f("fk_document_line_product_id")),
        sa.PrimaryKeyConstraint("document_id", "product_id", name=op.f("pk_document_line")),
    )
    op.create_table(
        "equipment_check",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Text(), nullable=False),
        sa.Column("rep_id", sa.BigInteger(), nullable=False),
        sa.Column("outlet_id", sa.BigInteger(), nullable=False),
        sa.Column("equipment_id", sa.BigInteger(), nullable=False),
        sa.Column("condition", sa.Text(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("photo_path", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("flagged", sa.Boolean(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("export_batch", sa.Integer(), nullable=True),
        sa.CheckConstraint(
            "condition IN ('ok', 'damaged', 'missing')", name=op.f("ck_equipment_check_condition")
        ),
        sa.ForeignKeyConstraint(["company_id"], ["company.id"], name=op.f("fk_equipment_check_company_id")),
        sa.ForeignKeyConstraint(
            ["equipment_id"], ["equipment.id"], name=op.f("fk_equipment_check_equipment_id")
        ),
        sa.ForeignKeyConstraint(["outlet_id"], ["outlet.id"], name=op.f("fk_equipment_check_outlet_id")),
        sa.ForeignKeyConstraint(["rep_id"], ["representative.id"], name=op.f("fk_equipment_check_rep_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_equipment_check")),
    )
    op.create_index(
        op.f("ix_equipment_check_company_id_export_batch"),
        "equipment_check",
        ["company_id", "export_batch"],
        unique=False,
    )
    op.create_index(
        op.f("ix_equipment_check_equipment_id_taken_at"),
        "equipment_check",
        ["equipment_id", "taken_at"],
        unique=False,
    )
    op.create_table(
        "invoice",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("company_id", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("number", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("search_text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("outlet_id", sa.BigInteger(), nullable=False),
        sa.Column("rep_id", sa.BigInteger(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("total", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("vat", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=True),
        sa.Column("cancelled", sa.Boolean(), nullable=False),
        sa.CheckConstraint("type IN ('invoice', 'credit_note')", name=op.f("ck_invoice_type")),
        sa.CheckConstraint("total >= 0", name=op.f("ck_invoice_total")),
        sa.CheckConstraint("year = extract(year FROM date)", name=op.f("ck_invoice_year")),
        sa.ForeignKeyConstraint(["company_id"], ["company.id"], name=op.f("fk_invoice_company_id")),
        sa.ForeignKeyConstraint(["document_id"], ["document.id"], name=op.f("fk_invoice_document_id")),
        sa.ForeignKeyConstraint(["outlet_id"], ["outlet.id"], name=op.f("fk_invoice_outlet_id")),
        sa.ForeignKeyConstraint(["rep_id"], ["representative.id"], name=op.f("fk_invoice_rep_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoice")),
        sa.UniqueConstraint(
            "company_id", "type", "year", "number", name=op.f("uq_invoice_company_id_type_year_number")
        ),
    )
    op.create_index(
        op.f("ix_invoice_document_id"),
        "invoice",
        ["document_id"],
        unique=False,
        postgresql_where=sa.text("document_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_invoice_outlet_id_date_id"),
        "invoice",
        ["outlet_id", "date", "id"],
        unique=False,
        postgresql_include=["type", "cancelled", "search_text"],
    )
    op.create_index(
        op.f("ix_invoice_rep_id_date"),
        "invoice",
        ["rep_id", "date"],
        unique=False,
        postgresql_include=["type", "cancelled", "total"],
    )
    op.create_table(
        "invoice_line",
        sa.Column("invoice_id", sa.BigInteger(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("product_id", sa.BigInteger(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("unit", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=14, scale=4), nullable=False),
        sa.Column("price", sa.Numeric(precision=16, scale=4), nullable=False),
        sa.Column("discount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("line_total", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("vat_rate", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("vat", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.CheckConstraint(
            "price >= 0 AND discount >= 0 AND line_total >= 0", name=op.f("ck_invoice_line_amounts")
        ),
        sa.CheckConstraint("qty > 0", name=op.f("ck_invoice_line_qty")),
        sa.ForeignKeyConstraint(["invoice_id"], ["invoice.id"], name=op.f("fk_invoice_line_invoice_id")),
        sa.ForeignKeyConstraint(["product_id"], ["product.id"], name=op.f("fk_invoice_line_product_id")),
        sa.PrimaryKeyConstraint("invoice_id", "position", name=op.f("pk_invoice_line")),
    )
    op.create_index(op.f("ix_invoice_line_product_id"), "invoice_line", ["product_id"], unique=False)
    op.create_table(
        "ledger_entry",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("outlet_id", sa.BigInteger(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("balance_change", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("invoice_id", sa.BigInteger(), nullable=True),
        sa.Column("payment_id", sa.BigInteger(), nullable=True),
        sa.CheckConstraint(
            "(due_date IS NOT NULL) = (type = 'purchase' OR balance_change > 0)",
            name=op.f("ck_ledger_entry_due_date"),
        ),
        sa.CheckConstraint(
            "CASE type WHEN 'purchase' THEN balance_change >= 0 WHEN 'adjustment' THEN true ELSE balance_change <= 0 END",
            name=op.f("ck_ledger_entry_sign"),
        ),
        sa.CheckConstraint(
            "type IN ('purchase', 'payment', 'return', 'adjustment')", name=op.f("ck_ledger_entry_type")
        ),
        sa.CheckConstraint(
            "num_nonnulls(invoice_id, payment_id) = 1", name=op.f("ck_ledger_entry_has_source")
        ),
        sa.ForeignKeyConstraint(["invoice_id"], ["invoice.id"], name=op.f("fk_ledger_entry_invoice_id")),
        sa.ForeignKeyConstraint(["outlet_id"], ["outlet.id"], name=op.f("fk_ledger_entry_outlet_id")),
        sa.ForeignKeyConstraint(["payment_id"], ["payment.id"], name=op.f("fk_ledger_entry_payment_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entry")),
        sa.UniqueConstraint("invoice_id", name=op.f("uq_ledger_entry_invoice_id")),
        sa.UniqueConstraint("payment_id", name=op.f("uq_ledger_entry_payment_id")),
    )
    op.create_index(
        op.f("ix_ledger_entry_outlet_id_date_id"),
        "ledger_entry",
        ["outlet_id", "date", "id"],
        unique=False,
        postgresql_include=["balance_change", "type", "due_date", "invoice_id"],
    )
