"""The statements that merge invoice lines from `file_line` into the invoice tables.

An invoice is identified by `first_row`, the number of its first row in the file, until it has an id.
"""

FILE_LINE_COLUMNS = {
    "row_number": "integer",
    "type": "text",
    "year": "integer",
    "number": "text",
    "search_text": "text",
    "outlet_id": "bigint",
    "date": "date",
    "due_date": "date",
    "document_id": "uuid",
    "cancelled": "boolean",
    "product_id": "bigint",
    "qty": "numeric",
    "price": "numeric",
    "discount": "numeric",
    "line_total": "numeric",
    "vat_rate": "numeric",
    "name": "text",
    "unit": "text",
}

# A stored invoice keeps its payment term when the outlet's term changes.
GROUP_INVOICES = """
    SELECT grouped.first_row, line.type, line.year, line.number, line.search_text, line.outlet_id, line.date,
        outlet.rep_id, stored.id AS invoice_id, stored.outlet_id AS stored_outlet_id,
        coalesce(
            grouped.due_date, line.date + coalesce(stored.due_date - stored.date, outlet.payment_term_days)
        ) AS due_date,
        CASE WHEN :has_document_id THEN grouped.document_id ELSE stored.document_id END AS document_id,
        CASE WHEN :has_cancelled THEN line.cancelled ELSE coalesce(stored.cancelled, false) END AS cancelled
    FROM (
        SELECT min(row_number) AS first_row, min(due_date) AS due_date,
            CAST(min(CAST(document_id AS text)) AS uuid) AS document_id
        FROM file_line GROUP BY type, year, number
    ) AS grouped
    JOIN file_line AS line ON line.row_number = grouped.first_row
    JOIN outlet ON outlet.id = line.outlet_id
    LEFT JOIN invoice AS stored ON stored.company_id = :company_id
        AND (stored.type, stored.year, stored.number) = (line.type, line.year, line.number)
"""

# A line is paired with the stored line of the same product, which supplies what the file leaves out.
# So a renamed product or a new VAT rate does not rewrite old invoices on their next import.
# PostgreSQL rounds a positive numeric half-up, as round_amount does.
PRICE_LINES = """
    WITH line AS (
        SELECT file_line.*, first_row, invoice_id,
            row_number() OVER (PARTITION BY first_row ORDER BY row_number) AS position,
            row_number() OVER (PARTITION BY first_row, product_id ORDER BY row_number) AS occurrence
        FROM file_line JOIN file_invoice USING (type, year, number)
    ),
    stored AS (
        SELECT invoice_line.*,
            row_number() OVER (PARTITION BY invoice_id, product_id ORDER BY position) AS occurrence
        FROM invoice_line JOIN file_invoice USING (invoice_id)
    ),
    discounted AS (
        SELECT line.row_number, line.first_row, line.position, line.product_id, line.qty, line.price,
            line.line_total AS given_total,
            coalesce(line.name, stored.name, product.name ->> 'default') AS name,
            coalesce(line.unit, stored.unit, product.unit) AS unit,
            coalesce(line.vat_rate, stored.vat_rate, product.vat_rate, :company_vat_rate) AS vat_rate,
            CASE WHEN NOT :has_discount AND (line.qty, line.price) = (stored.qty, stored.price)
                    AND coalesce(line.line_total = stored.line_total, true)
                THEN stored.discount ELSE coalesce(line.discount, 0) END AS discount,
            stored.position AS stored_position, stored.name AS stored_name, stored.unit AS stored_unit,
            stored.qty AS stored_qty, stored.price AS stored_price, stored.discount AS stored_discount,
            stored.line_total AS stored_total, stored.vat_rate AS stored_vat_rate
        FROM line
        JOIN product ON product.id = line.product_id
        LEFT JOIN stored ON (stored.invoice_id, stored.product_id, stored.occurrence)
            = (line.invoice_id, line.product_id, line.occurrence)
    ),
    with_total AS (
        SELECT *,
            CASE WHEN NOT :has_line_total
                    AND (qty, price, discount) = (stored_qty, stored_price, stored_discount)
                THEN stored_total ELSE coalesce(given_total, round(qty * price, :scale) - discount)
            END AS line_total
        FROM discounted
    )
    SELECT row_number, first_row, position, product_id, name, unit, qty, price, discount, given_total,
        line_total, vat_rate, round(line_total * vat_rate / (100 + vat_rate), :scale) AS vat,
        (position, name, unit, qty, price, discount, line_total, vat_rate) IS DISTINCT FROM (
            stored_position, stored_name, stored_unit, stored_qty, stored_price, stored_discount,
            stored_total, stored_vat_rate
        ) AS is_changed
    FROM with_total
"""

FIND_CHANGED_INVOICES = """
    SELECT header.*, lines.total, lines.vat, stored.document_id AS stored_document_id
    FROM file_invoice AS header
    JOIN (
        SELECT first_row, sum(line_total) AS total, sum(vat) AS vat, count(*) AS line_count,
            bool_or(is_changed) AS is_changed
        FROM priced_line GROUP BY first_row
    ) AS lines USING (first_row)
    LEFT JOIN (
        SELECT invoice_id, count(*) AS line_count
        FROM invoice_line JOIN file_invoice USING (invoice_id) GROUP BY invoice_id
    ) AS stored_lines USING (invoice_id)
    LEFT JOIN invoice AS stored ON stored.id = header.invoice_id
    WHERE lines.is_changed
        OR (lines.line_count, header.date, header.due_date, header.document_id, header.cancelled)
        IS DISTINCT FROM
        (stored_lines.line_count, stored.date, stored.due_date, stored.document_id, stored.cancelled)
"""

_CHECK_ROWS_AGREE = """
    SELECT row_number, field.name, field.value,
        format('differs from %s on another row of %s %s', field.expected, type, number)
    FROM (
        SELECT row_number, type, number,
            ARRAY[line_outlet.code, CAST(line.date AS text), CAST(line.due_date AS text),
                CAST(line.document_id AS text), CAST(line.cancelled AS text)] AS line_values,
            ARRAY[header_outlet.code, CAST(header.date AS text), CAST(header.due_date AS text),
                CAST(header.document_id AS text),
                CASE WHEN :has_cancelled THEN CAST(header.cancelled AS text) END] AS header_values
        FROM file_line AS line
        JOIN file_invoice AS header USING (type, year, number)
        JOIN outlet AS line_outlet ON line_outlet.id = line.outlet_id
        JOIN outlet AS header_outlet ON header_outlet.id = header.outlet_id
        WHERE (line.outlet_id, line.date, line.due_date, line.document_id)
                <> (header.outlet_id, header.date, header.due_date, header.document_id)
            OR (:has_cancelled AND line.cancelled <> header.cancelled)
    ) AS differing,
    unnest(ARRAY['outlet_id', 'date', 'due_date', 'document_id', 'cancelled'], line_values, header_values)
        AS field (name, value, expected)
    WHERE field.value <> field.expected
"""

_CHECK_OUTLET_UNCHANGED = """
    SELECT first_row, 'outlet_id', outlet.code, format(
        '%s %s belongs to outlet %s and cannot move; cancel it and import it under a new number',
        type, number, stored_outlet.code
    )
    FROM file_invoice
    JOIN outlet ON outlet.id = outlet_id
    JOIN outlet AS stored_outlet ON stored_outlet.id = stored_outlet_id
    WHERE outlet_id <> stored_outlet_id
"""

_CHECK_DOCUMENT = """
    SELECT * FROM (
        SELECT first_row, 'document_id', header.document_id, CASE
            WHEN document.id IS NULL THEN 'is not among the company''s documents'
            WHEN document.outlet_id <> header.outlet_id THEN 'is a document of another outlet'
            WHEN (document.type = 'order') <> (header.type = 'invoice')
                THEN format('has type=%s, which does not fit type=%s', document.type, header.type)
            WHEN document.status <> 'approved' THEN format('has status=%s, not approved', document.status)
        END AS cause
        FROM changed_invoice AS header
        LEFT JOIN document ON document.id = header.document_id AND document.company_id = :company_id
        WHERE header.document_id IS NOT NULL
    ) AS linked WHERE cause IS NOT NULL
"""

_CHECK_DISCOUNT = """
    SELECT row_number, 'discount', discount, format('exceeds qty * price = %s', round(qty * price, :scale))
    FROM priced_line WHERE line_total < 0
"""

# The tolerance is half of the price's last decimal for each unit, plus one minor unit for the line.
_CHECK_LINE_TOTAL = """
    SELECT row_number, 'line_total', given_total, format(
        'differs from qty * price - discount = %s by more than rounding explains; price must include VAT',
        round(qty * price, :scale) - discount
    )
    FROM priced_line
    WHERE given_total IS NOT NULL AND abs(given_total - (qty * price - discount))
        > qty * sign(price) * power(0.1, greatest(min_scale(price), :scale)) / 2 + power(0.1, :scale)
"""

_CHECK_TOTAL = """
    SELECT first_row, 'number', number, format('total=%s is not below %s', total, :amount_limit)
    FROM changed_invoice WHERE total >= :amount_limit
"""

CHECKS = (
    _CHECK_ROWS_AGREE,
    _CHECK_OUTLET_UNCHANGED,
    _CHECK_DOCUMENT,
    _CHECK_DISCOUNT,
    _CHECK_LINE_TOTAL,
    _CHECK_TOTAL,
)

COUNT_INVOICES = """
    SELECT count(*) - count(invoice_id), count(invoice_id), (SELECT count(*) FROM file_invoice) - count(*)
    FROM changed_invoice
"""

SELECT_LINKED_OUTLETS = """
    SELECT DISTINCT outlet_id FROM changed_invoice WHERE coalesce(document_id, stored_document_id) IS NOT NULL
"""

SAVE_INVOICES = (
    "DELETE FROM invoice_line WHERE invoice_id IN (SELECT invoice_id FROM changed_invoice)",
    """
    UPDATE invoice
    SET date = changed.date, due_date = changed.due_date, total = changed.total, vat = changed.vat,
        document_id = changed.document_id, cancelled = changed.cancelled
    FROM changed_invoice AS changed WHERE invoice.id = changed.invoice_id
    """,
    """
    WITH inserted AS (
        INSERT INTO invoice (
            company_id, type, year, number, search_text, outlet_id, rep_id, date, due_date, total, vat,
            document_id, cancelled
        )
        SELECT :company_id, type, year, number, search_text, outlet_id, rep_id, date, due_date, total, vat,
            document_id, cancelled
        FROM changed_invoice WHERE invoice_id IS NULL ORDER BY first_row
        RETURNING id, type, year, number
    )
    UPDATE changed_invoice AS changed SET invoice_id = inserted.id
    FROM inserted
    WHERE (changed.type, changed.year, changed.number) = (inserted.type, inserted.year, inserted.number)
    """,
    "ANALYZE changed_invoice",
    """
    INSERT INTO invoice_line (
        invoice_id, position, product_id, name, unit, qty, price, discount, line_total, vat_rate, vat
    )
    SELECT invoice_id, position, product_id, name, unit, qty, price, discount, line_total, vat_rate, line.vat
    FROM priced_line AS line JOIN changed_invoice USING (first_row) ORDER BY invoice_id, position
    """,
)

SELECT_NEW_ALIASES = """
    SELECT product_id, line.name FROM priced_line AS line JOIN product ON product.id = product_id
    WHERE is_changed AND line.name <> product.name ->> 'default'
    EXCEPT SELECT product_id, name FROM product_alias
"""

SELECT_LEDGER_ENTRIES = """
    SELECT first_row AS row_number, invoice_id AS source_id, outlet_id, date, cancelled,
        CASE type WHEN 'invoice' THEN 'purchase' ELSE 'return' END AS type,
        CASE type WHEN 'invoice' THEN total ELSE -total END AS balance_change,
        CASE type WHEN 'invoice' THEN due_date END AS due_date
    FROM changed_invoice
"""
