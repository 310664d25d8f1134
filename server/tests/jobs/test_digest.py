from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from karvan.jobs.digest import send_due_digests
from tests.fixtures.documents import build_document, build_line, send_and_approve, send_document
from tests.fixtures.field import build_check_fields, build_payment_body, build_visit_body

DIGEST_EMAIL = "office@example.com"


@pytest.fixture
def company(create_company):
    return create_company(name="Şəki\nQida", digest_email=DIGEST_EMAIL)


@pytest.fixture
def rep(create_rep):
    return create_rep(name="Rəşad", code="R1")


@pytest.fixture
def outlet(create_outlet):
    return create_outlet(name="Bağ Market", code="007")


@pytest.fixture
def send_digests(engine, smtp_server):
    return lambda: send_due_digests(
        engine, smtp_url=f"smtp://{smtp_server.address}", mail_from="k@example.com"
    )


@pytest.fixture
def get_digest_lines(send_digests, smtp_server):
    def get(day_count=1):
        """Run the job `day_count` days from now, and return the lines of the last mail."""
        with time_machine.travel(datetime.now(UTC) + timedelta(day_count)):
            send_digests()
        return [line.strip() for line in smtp_server.messages[-1].get_content().splitlines()]

    return get


def list_digest_dates(smtp_server):
    return [message["Subject"][-10:] for message in smtp_server.messages]


def test_digest_is_addressed_to_the_company(send_digests, smtp_server, company):
    send_digests()

    [message] = smtp_server.messages
    assert (message["To"], message["Subject"]) == (DIGEST_EMAIL, "Şəki Qida: field report for 2027-03-14")


def test_company_without_an_address_gets_no_digest(send_digests, smtp_server, create_company):
    create_company()

    send_digests()

    assert smtp_server.messages == []


def test_digest_is_sent_once_by_concurrent_and_later_runs(send_digests, smtp_server, company):
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _: send_digests(), range(8)))

    assert len(smtp_server.messages) == 1


def test_next_digest_is_due_at_the_companys_midnight(send_digests, smtp_server, company):
    dates_by_run = []
    for hour in (19, 20):
        with time_machine.travel(datetime(2027, 3, 15, hour, tzinfo=UTC)):
            send_digests()
        dates_by_run.append(list_digest_dates(smtp_server))

    assert dates_by_run == [["2027-03-14"], ["2027-03-14", "2027-03-15"]]


def test_refused_digest_is_retried_also_on_the_next_day(send_digests, get_digest_lines, smtp_server, company):
    smtp_server.refused_recipients = [DIGEST_EMAIL]
    send_digests()
    assert smtp_server.messages == []
    smtp_server.refused_recipients = []

    get_digest_lines()

    assert list_digest_dates(smtp_server) == ["2027-03-14", "2027-03-15"]


def test_days_without_a_running_server_are_sent_later(send_digests, get_digest_lines, smtp_server, company):
    send_digests()

    get_digest_lines(day_count=2)

    assert list_digest_dates(smtp_server) == ["2027-03-14", "2027-03-15", "2027-03-16"]


def test_failure_of_one_company_does_not_stop_the_next(send_digests, smtp_server, company, create_company):
    create_company(digest_email="other@example.com")
    smtp_server.refused_recipients = [DIGEST_EMAIL]

    send_digests()

    assert [message["To"] for message in smtp_server.messages] == ["other@example.com"]


def test_digest_totals_approved_orders(rep_client, outlet, create_product, get_digest_lines):
    line = build_line(create_product(), 4)
    send_and_approve(rep_client, build_document(outlet, line))
    send_document(rep_client, build_document(outlet, line))

    assert "Rəşad (R1): 1 order, 20.00 AZN" in get_digest_lines()


def test_digest_totals_cash_that_arrived_that_day(rep_client, outlet, get_digest_lines):
    rep_client.post("/payments", json=build_payment_body(outlet, amount=1200.5))
    rep_client.post("/payments", json=build_payment_body(outlet, createdAt="2027-03-01T08:00:00Z"))

    assert "Rəşad (R1): 2 payments, 1,250.50 AZN" in get_digest_lines()


def test_digest_leaves_out_other_days(rep_client, outlet, get_digest_lines):
    rep_client.post("/payments", json=build_payment_body(outlet))

    assert get_digest_lines(day_count=2).count("None") == 4


def test_digest_lists_only_flagged_visits(rep_client, outlet, get_digest_lines):
    times = {"startedAt": "2027-03-15T06:00:00Z", "endedAt": "2027-03-15T06:10:00Z"}
    for position in ({}, {"startLat": None}):
        rep_client.post("/visits", json=build_visit_body(outletId=str(outlet.id), **times, **position))

    lines = [line for line in get_digest_lines() if "Bağ Market" in line]
    assert lines == ["Rəşad at Bağ Market (007), 2027-03-15 10:00: no location"]


def test_digest_lists_missing_equipment(rep_client, outlet, create_equipment, get_digest_lines):
    equipment = create_equipment(outlet)
    rep_client.post("/equipment-checks", data=build_check_fields(equipment, condition="missing"))

    assert f"Fridge ({equipment.code}) at Bağ Market (007): missing" in get_digest_lines()


def test_digest_leaves_out_the_records_of_another_company(
    create_company,
    create_rep,
    create_rep_client,
    create_outlet,
    create_product,
    create_equipment,
    get_digest_lines,
):
    other_rep = create_rep(company_id=create_company().id)
    client, outlet = create_rep_client(other_rep), create_outlet(rep=other_rep)
    send_and_approve(
        client, build_document(outlet, build_line(create_product(company_id=outlet.company_id), 1))
    )
    client.post("/payments", json=build_payment_body(outlet)).raise_for_status()
    client.post("/visits", json=build_visit_body(outletId=str(outlet.id), startLat=None)).raise_for_status()
    check_fields = build_check_fields(create_equipment(outlet), condition="missing")
    client.post("/equipment-checks", data=check_fields).raise_for_status()

    assert get_digest_lines().count("None") == 4
