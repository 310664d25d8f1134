"""The text of the daily mail.

A record belongs to the day on which it reached the server. What a phone sends late is therefore in
a later mail, not in none.
"""

from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import text
from sqlmodel import Session

from karvan.companies.tables import Company
from karvan.money import ZERO, round_amount
from karvan.visits.tables import VisitFlag

FLAG_LABELS: dict[VisitFlag, str] = {
    "no_location": "no location",
    "auto_closed": "left open",
    "former_outlet": "no longer their customer",
    "removed_stop": "no longer on the route",
}

_SELECT_ORDER_TOTALS = text("""
    SELECT rep.name, rep.code, count(*), sum(total)
    FROM document JOIN representative AS rep ON rep.id = rep_id
    WHERE document.company_id = :company_id AND type = 'order'
        AND approved_at >= :start AND approved_at < :end
    GROUP BY rep.id ORDER BY rep.name, rep.id
""")

_SELECT_CASH_TOTALS = text("""
    SELECT rep.name, rep.code, count(*), sum(amount)
    FROM payment JOIN representative AS rep ON rep.id = rep_id
    WHERE payment.company_id = :company_id AND NOT cancelled AND received_at >= :start AND received_at < :end
    GROUP BY rep.id ORDER BY rep.name, rep.id
""")

# A visit that was left open is flagged only when the next one starts, which can be days after it arrived.
_SELECT_FLAGGED_VISITS = text("""
    SELECT rep.name, outlet.name, outlet.code, started_at, flags
    FROM visit JOIN representative AS rep ON rep.id = visit.rep_id JOIN outlet ON outlet.id = outlet_id
    WHERE visit.company_id = :company_id AND cardinality(flags) > 0 AND (
        (received_at >= :start AND received_at < :end)
        OR ('auto_closed' = ANY(flags) AND ended_at >= :start AND ended_at < :end)
    )
    ORDER BY rep.name, started_at
""")

_SELECT_FAILED_EQUIPMENT_CHECKS = text("""
    SELECT outlet.name, outlet.code, equipment.name, equipment.code, condition
    FROM equipment_check
    JOIN equipment ON equipment.id = equipment_id JOIN outlet ON outlet.id = equipment_check.outlet_id
    WHERE equipment_check.company_id = :company_id AND condition <> 'ok'
        AND received_at >= :start AND received_at < :end
    ORDER BY outlet.name, taken_at
""")


def build_digest_text(session: Session, *, company: Company, day: date) -> str:
    start, end = company.get_day_start(day), company.get_day_start(day + timedelta(days=1))
    parameters = {"company_id": company.id, "start": start, "end": end}
    orders, cash, visits, failed_checks = (
        session.connection().execute(statement, parameters).tuples().all()
        for statement in (
            _SELECT_ORDER_TOTALS,
            _SELECT_CASH_TOTALS,
            _SELECT_FLAGGED_VISITS,
            _SELECT_FAILED_EQUIPMENT_CHECKS,
        )
    )
    sections = {
        "Approved orders": _format_totals([*orders], "order", company.currency),
        "Cash collected": _format_totals([*cash], "payment", company.currency),
        "Flagged visits": [
            f"{rep_name} at {outlet_name} ({outlet_code}), "
            f"{started_at.astimezone(company.time_zone):%Y-%m-%d %H:%M}: "
            + ", ".join(FLAG_LABELS[flag] for flag in flags)
            for rep_name, outlet_name, outlet_code, started_at, flags in visits
        ],
        "Damaged or missing equipment": [
            f"{name} ({code}) at {outlet_name} ({outlet_code}): {condition}"
            for outlet_name, outlet_code, name, code, condition in failed_checks
        ],
    }
    paragraphs = [f"What the representatives of {company.name} sent in on {day}."]
    paragraphs += ["\n  ".join([title, *(lines or ["None"])]) for title, lines in sections.items()]
    return "\n\n".join(paragraphs) + "\n"


def _format_totals(rows: list[tuple[str, str, int, Decimal]], noun: str, currency: str) -> list[str]:
    totals = [(f"{name} ({code})", count, amount) for name, code, count, amount in rows]
    if totals:
        totals.append(("Total", sum(row[2] for row in rows), sum((row[3] for row in rows), ZERO)))
    return [
        f"{label}: {count} {noun}{'' if count == 1 else 's'}, {_format_amount(amount, currency)}"
        for label, count, amount in totals
    ]


def _format_amount(amount: Decimal, currency: str) -> str:
    # A currency without decimals still shows a fraction that is not zero.
    rounded = round_amount(amount, currency)
    return f"{rounded if rounded == amount else amount:,} {currency}"
