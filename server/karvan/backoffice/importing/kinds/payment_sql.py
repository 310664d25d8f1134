"""The statements that merge payments from `file_payment` into the payment table."""

FILE_PAYMENT_COLUMNS = {
    "row_number": "integer",
    "reference": "text",
    "receipt_number": "text",
    "full_id": "text",
    "outlet_id": "bigint",
    "type": "text",
    "date": "date",
    "amount": "numeric",
    "note": "text",
    "cancelled": "boolean",
}

# Only a row that names a receipt which the field has not sent can be the same payment as a concurrent one.
HAS_UNSYNCED_RECEIPT = """
    SELECT EXISTS (
        SELECT FROM file_payment AS file
        WHERE receipt_number IS NOT NULL AND NOT EXISTS (
            SELECT FROM payment
            WHERE company_id = :company_id AND receipt_number = file.receipt_number AND field_id IS NOT NULL
                AND coalesce(file.full_id = upper(replace(CAST(field_id AS text), '-', '')), true)
        )
    )
"""

# Each row is matched to its candidate of lowest rank: 0 has the same reference, 1 the same full id, 2 to 4
# the same receipt number, and 5 is a cancelled entry with the same reference.
# Receipt numbers are not unique, so two different full ids never match, and the same outlet is preferred.
# A cancelled entry does not block the correct entry, and is restored only if nothing has replaced it.
# A field payment keeps its own date and note.
MATCH_PAYMENTS = r"""
    WITH candidate AS (
        SELECT row_number, payment.id, CASE
            WHEN payment.cancelled AND payment.field_id IS NULL AND (
                (payment.outlet_id, payment.amount) <> (file.outlet_id, file.amount)
                OR (:has_cancelled AND NOT file.cancelled)
            ) THEN 5
            ELSE 0
        END AS rank
        FROM file_payment AS file JOIN payment USING (reference) WHERE payment.company_id = :company_id
        UNION ALL
        SELECT row_number, stored.id, CASE
            WHEN stored.full_id = file.full_id THEN 1
            WHEN (stored.outlet_id, stored.amount) = (file.outlet_id, file.amount) THEN 2
            WHEN stored.outlet_id = file.outlet_id THEN 3
            ELSE 4
        END
        FROM file_payment AS file
        JOIN (
            SELECT id, outlet_id, amount, reference, receipt_number,
                cancelled AND field_id IS NULL AS is_void,
                substring(
                    upper(regexp_replace(coalesce(CAST(field_id AS text), reference), '[\s-]', '', 'g'))
                    FROM '^.{32}$'
                ) AS full_id
            FROM payment WHERE company_id = :company_id AND receipt_number IS NOT NULL
        ) AS stored USING (receipt_number)
        WHERE coalesce(stored.full_id = file.full_id, true)
            AND stored.reference IS DISTINCT FROM file.reference
            AND (NOT stored.is_void OR (stored.outlet_id, stored.amount) = (file.outlet_id, file.amount))
    ),
    best AS (SELECT DISTINCT ON (row_number) row_number, id FROM candidate ORDER BY row_number, rank, id)
    SELECT row_number, file.reference, file.receipt_number, file.full_id, file.outlet_id, file.amount,
        stored.id AS payment_id,
        coalesce(stored.reference, CASE WHEN same_reference.id IS NULL THEN file.reference END)
            AS new_reference,
        stored.field_id IS NOT NULL OR stored.reference <> file.reference AS is_receipt,
        CASE WHEN :has_type THEN file.type ELSE coalesce(stored.type, file.type) END AS type,
        CASE WHEN stored.field_id IS NULL THEN file.date ELSE stored.date END AS date,
        CASE WHEN :has_note AND stored.field_id IS NULL THEN file.note
            ELSE coalesce(stored.note, '') END AS note,
        CASE WHEN :has_cancelled THEN file.cancelled ELSE coalesce(stored.cancelled, false) END AS cancelled
    FROM file_payment AS file
    LEFT JOIN best USING (row_number)
    LEFT JOIN payment AS stored USING (id)
    LEFT JOIN payment AS same_reference
        ON same_reference.company_id = :company_id AND same_reference.reference = file.reference
"""

# Two rows of one file can name the same payment, such as one by id and one by receipt number.
FIND_REPEATED_PAYMENTS = """
    SELECT DISTINCT ON (later.row_number) later.row_number, later.reference,
        earlier.row_number AS earlier_row,
        (later.outlet_id, later.type, later.amount, later.cancelled)
            = (earlier.outlet_id, earlier.type, earlier.amount, earlier.cancelled) AS is_equal
    FROM matched_payment AS later
    JOIN matched_payment AS earlier USING (receipt_number)
    WHERE earlier.row_number < later.row_number AND 'payment' = ALL (ARRAY[earlier.type, later.type])
        AND later.payment_id IS NOT DISTINCT FROM earlier.payment_id
        AND coalesce(later.full_id = earlier.full_id, true)
    ORDER BY later.row_number, earlier.row_number
"""

CHECKS = (
    """
    SELECT row_number, 'amount', amount, CASE type
        WHEN 'payment' THEN 'must be above 0 for type=payment; a refund is a positive type=adjustment'
        ELSE 'must not be 0'
    END
    FROM matched_payment WHERE amount = 0 OR (amount < 0 AND type = 'payment')
    """,
    """
    SELECT row_number, 'outlet_id', outlet.code, format(
        'conflict: payment %s belongs to outlet %s and cannot move; cancel it and use a new reference',
        matched.reference, stored_outlet.code
    )
    FROM matched_payment AS matched
    JOIN payment AS stored ON stored.id = matched.payment_id
    JOIN outlet ON outlet.id = matched.outlet_id
    JOIN outlet AS stored_outlet ON stored_outlet.id = stored.outlet_id
    WHERE matched.outlet_id <> stored.outlet_id
    """,
    """
    SELECT row_number, 'amount', matched.amount, format(
        'conflict: receipt %s is recorded with type=%s and amount=%s', stored.receipt_number, stored.type,
        stored.amount
    )
    FROM matched_payment AS matched JOIN payment AS stored ON stored.id = matched.payment_id
    WHERE is_receipt AND (matched.type, matched.amount) <> (stored.type, stored.amount)
    """,
    """
    SELECT row_number, 'reference', reference,
        format('conflict: names the same payment as row %s, with other values', earlier_row)
    FROM repeated_payment WHERE NOT is_equal
    """,
)

FIND_CHANGED_PAYMENTS = """
    SELECT row_number, payment_id, matched.outlet_id, matched.type, matched.date, matched.amount,
        matched.note, matched.cancelled, new_reference AS reference,
        CASE matched.type WHEN 'payment' THEN matched.receipt_number END AS receipt_number
    FROM matched_payment AS matched
    LEFT JOIN payment AS stored ON stored.id = matched.payment_id
    WHERE NOT EXISTS (SELECT FROM repeated_payment WHERE repeated_payment.row_number = matched.row_number)
        AND (
            stored.reference IS DISTINCT FROM new_reference
            OR (matched.type, matched.date, matched.amount, matched.note, matched.cancelled)
                <> (stored.type, stored.date, stored.amount, stored.note, stored.cancelled)
        )
"""

COUNT_PAYMENTS = """
    SELECT count(*) - count(payment_id), count(payment_id), (SELECT count(*) FROM file_payment) - count(*)
    FROM changed_payment
"""

SAVE_PAYMENTS = (
    """
    UPDATE payment
    SET reference = changed.reference, receipt_number = changed.receipt_number, type = changed.type,
        date = changed.date, amount = changed.amount, note = changed.note, cancelled = changed.cancelled
    FROM changed_payment AS changed WHERE payment.id = changed.payment_id
    """,
    """
    WITH inserted AS (
        INSERT INTO payment (
            company_id, outlet_id, type, date, amount, note, cancelled, reference, receipt_number, flagged
        )
        SELECT :company_id, outlet_id, type, date, amount, note, cancelled, reference, receipt_number, false
        FROM changed_payment WHERE payment_id IS NULL ORDER BY row_number
        RETURNING id, reference
    )
    UPDATE changed_payment SET payment_id = inserted.id
    FROM inserted WHERE changed_payment.reference = inserted.reference
    """,
    "ANALYZE changed_payment",
)

SELECT_LEDGER_ENTRIES = """
    SELECT row_number, payment_id AS source_id, outlet_id, date, type, cancelled,
        CASE type WHEN 'payment' THEN -amount ELSE amount END AS balance_change,
        CASE WHEN type = 'adjustment' AND amount > 0 THEN date END AS due_date
    FROM changed_payment
"""
