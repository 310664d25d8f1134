"""Mails each company's previous day to its `digest_email`, once."""

from datetime import UTC, date, datetime, timedelta
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import format_datetime, make_msgid, parseaddr

import structlog
from sqlalchemy import Engine
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from karvan.companies.tables import Company
from karvan.jobs.digest_text import build_digest_text
from karvan.jobs.mail import send_mail
from karvan.jobs.tables import DigestDelivery

RETRY_PERIOD = timedelta(days=7)

logger = structlog.get_logger()


def send_due_digests(engine: Engine, *, smtp_url: str, mail_from: str) -> None:
    with Session(engine, expire_on_commit=False) as session:
        for company in session.exec(select(Company).where(col(Company.digest_email) != "")).all():
            _queue_digests(session, company=company)
            session.commit()
            try:
                while _send_next_digest(session, company=company, smtp_url=smtp_url, mail_from=mail_from):
                    session.commit()
            # smtplib and ssl raise subclasses of OSError, and a malformed address raises ValueError.
            except (OSError, ValueError) as error:
                logger.error("digest_failed", company_id=company.id, error=repr(error))
            session.commit()


def _queue_digests(session: Session, *, company: Company) -> None:
    """Queue yesterday, and the days since the last queued one, on which the server was not running."""
    today = company.get_today()
    last_date = session.exec(
        select(col(DigestDelivery.date))
        .where(DigestDelivery.company_id == company.id)
        .order_by(col(DigestDelivery.date).desc())
        .limit(1)
    ).first()
    day_count = 1 if last_date is None else min((today - last_date).days - 1, RETRY_PERIOD.days)
    for offset in range(day_count, 0, -1):
        row = {"company_id": company.id, "date": today - timedelta(days=offset)}
        session.exec(insert(DigestDelivery).values(row).on_conflict_do_nothing())


def _send_next_digest(session: Session, *, company: Company, smtp_url: str, mail_from: str) -> bool:
    """Send the oldest unsent digest, and return whether there was one."""
    # The row lock excludes other workers. It is released with the transaction, also after a crash.
    delivery = session.exec(
        select(DigestDelivery)
        .where(
            DigestDelivery.company_id == company.id,
            DigestDelivery.date >= company.get_today() - RETRY_PERIOD,
            col(DigestDelivery.sent_at).is_(None),
        )
        .order_by(col(DigestDelivery.date))
        .limit(1)
        .with_for_update(skip_locked=True)
    ).first()
    if delivery is None:
        return False
    message = _build_message(session, company=company, day=delivery.date, mail_from=mail_from)
    send_mail(message, smtp_url=smtp_url)
    delivery.sent_at = datetime.now(UTC)
    logger.info("digest_sent", company_id=company.id, date=delivery.date.isoformat())
    return True


def _build_message(session: Session, *, company: Company, day: date, mail_from: str) -> EmailMessage:
    # 7bit, since a relay need not support 8BITMIME.
    message = EmailMessage(SMTP.clone(cte_type="7bit"))
    message["From"] = mail_from
    message["To"] = company.digest_email
    message["Subject"] = f"{' '.join(company.name.split())}: field report for {day}"
    message["Date"] = format_datetime(datetime.now(company.time_zone))
    message["Message-ID"] = make_msgid(domain=parseaddr(mail_from)[1].rpartition("@")[2])
    message.set_content(build_digest_text(session, company=company, day=day))
    return message
