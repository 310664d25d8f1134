"""Every worker runs this scheduler. Locks in the database keep two workers from doing the same work."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import UTC, datetime

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy import Engine, func
from sqlmodel import Session, select

from karvan.auth.cleanup import delete_expired_auth_rows
from karvan.documents.expiry import expire_documents
from karvan.jobs.digest import send_due_digests
from karvan.settings import ServerSettings


@contextmanager
def run_scheduler(engine: Engine, settings: ServerSettings) -> Iterator[BackgroundScheduler]:
    """Run each job at once, and then on its schedule. Leaving the block waits for the running jobs."""
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None})
    options = {"trigger": "cron", "next_run_time": datetime.now(UTC)}
    for job, minute in ((expire_documents, "*"), (delete_expired_auth_rows, "0")):
        scheduler.add_job(run_exclusively, args=(engine, job), name=job.__name__, minute=minute, **options)
    if settings.smtp_url is not None:
        mail_options = {"smtp_url": settings.smtp_url.get_secret_value(), "mail_from": settings.mail_from}
        scheduler.add_job(send_due_digests, args=(engine,), kwargs=mail_options, minute="*/5", **options)

    scheduler.start()
    try:
        yield scheduler
    finally:
        scheduler.shutdown()


def run_exclusively(engine: Engine, job: Callable[[Session], object]) -> None:
    """Run `job` in one transaction, unless another worker is running it."""
    with Session(engine) as session, session.begin():
        lock = func.pg_try_advisory_xact_lock(func.hashtext("jobs"), func.hashtext(job.__name__))
        if session.exec(select(lock)).one():
            job(session)
