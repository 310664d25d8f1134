from datetime import UTC, datetime, timedelta
from uuid import uuid4

from sqlmodel import select

from karvan.auth.tables import SignInFailure
from karvan.documents.tables import Document
from karvan.jobs.scheduler import run_exclusively, run_scheduler
from karvan.settings import ServerSettings
from tests.fixtures.polling import wait_until

TWO_DAYS = timedelta(days=2)


def test_scheduler_rejects_an_overdue_document(engine, server_settings, session, outlet, insert_row):
    sent_at = datetime.now(UTC) - TWO_DAYS
    keys = {"id": uuid4(), "company_id": outlet.company_id, "outlet_id": outlet.id, "rep_id": outlet.rep_id}
    totals = {"subtotal": 0, "discount_total": 0, "total": 0, "line_count": 0}
    insert_row(
        Document(type="order", status="confirmed", updated_at=sent_at, sent_at=sent_at, **keys, **totals)
    )

    with run_scheduler(engine, server_settings):
        wait_until(lambda: session.exec(select(Document.status)).one() != "confirmed")

    assert session.exec(select(Document.rejection_reason)).one() == "expired"


def test_scheduler_deletes_old_sign_in_failures(engine, server_settings, session, insert_row):
    for login, age in (("old", TWO_DAYS), ("recent", timedelta())):
        insert_row(SignInFailure(login=login, client_address="127.0.0.1", failed_at=datetime.now(UTC) - age))

    with run_scheduler(engine, server_settings):
        wait_until(lambda: "old" not in session.exec(select(SignInFailure.login)).all())

    assert session.exec(select(SignInFailure.login)).all() == ["recent"]


def test_two_schedulers_send_one_digest(engine, server_settings, create_company, smtp_server):
    create_company(digest_email="office@example.com")
    settings = ServerSettings(**server_settings.model_dump() | {"smtp_url": f"smtp://{smtp_server.address}"})

    with run_scheduler(engine, settings), run_scheduler(engine, settings):
        wait_until(lambda: smtp_server.messages)

    assert len(smtp_server.messages) == 1


def test_job_is_skipped_while_another_worker_runs_it(engine):
    sessions = []

    def start_again(session):
        sessions.append(session)
        run_exclusively(engine, start_again)

    run_exclusively(engine, start_again)

    assert len(sessions) == 1
