from datetime import date

import pytest

from karvan.invoices import search


@pytest.fixture
def list_invoices(owner_client):
    return lambda **parameters: owner_client.get("/invoices", params=parameters).json()["items"]


@pytest.fixture
def list_numbers(list_invoices):
    return lambda **parameters: [item["number"] for item in list_invoices(**parameters)]


@pytest.fixture
def create_product_invoice(outlet, create_product, create_invoice):
    def create(number, *product_names):
        create_invoice(
            outlet, number=number, lines=[(create_product(name=name), 1, "1.00") for name in product_names]
        )

    return create


def test_invoices_are_listed_newest_first(outlet, create_invoice, list_numbers):
    for number, day in [("A", 2), ("B", 1), ("C", 2)]:
        create_invoice(outlet, "1.00", number=number, date=date(2027, 3, day))

    assert list_numbers() == ["C", "A", "B"]


def test_both_ends_of_the_range_count(outlet, create_invoice, list_numbers):
    for day in (1, 2, 3, 4):
        create_invoice(outlet, "1.00", number=str(day), date=date(2027, 3, day))

    assert list_numbers(**{"from": "2027-03-02", "to": "2027-03-03"}) == ["3", "2"]


def test_outlet_id_filters_the_list(outlet, create_outlet, create_invoice, list_numbers):
    create_invoice(outlet, "1.00", number="A")
    create_invoice(create_outlet(), "1.00", number="B")

    assert list_numbers(outletId=outlet.id) == ["A"]


def test_cancelled_invoice_is_hidden(outlet, create_invoice, list_numbers):
    create_invoice(outlet, "1.00", cancelled=True)

    assert list_numbers() == []


def test_credit_notes_are_listed_separately(outlet, create_invoice, list_numbers):
    create_invoice(outlet, "1.00", number="A")
    create_invoice(outlet, "1.00", number="C", type="credit_note")

    assert (list_numbers(), list_numbers(type="credit_note")) == (["A"], ["C"])


def test_summary_counts_the_lines(create_product_invoice, list_invoices):
    create_product_invoice("A", "Tea", "Sugar", "Salt")

    assert [item["lineCount"] for item in list_invoices()] == [3]


def test_summary_names_the_first_two_products(create_product_invoice, list_invoices):
    create_product_invoice("A", "Tea", "Sugar", "Salt")

    assert [item["productNames"] for item in list_invoices()] == [[{"default": "Tea"}, {"default": "Sugar"}]]


def test_summary_names_the_products_that_match(create_product_invoice, list_invoices):
    create_product_invoice("A", "Tea", "Sugar", "Salt")

    [item] = list_invoices(query="salt")

    assert (item["lineCount"], item["productNames"]) == (3, [{"default": "Salt"}])


@pytest.mark.parametrize(
    ("query", "expected_numbers"),
    [
        ("qa-b", ["QA-B"]),
        ("icim", ["QA-A"]),
        ("seker", ["QA-A"]),
        ("ŞƏKƏR", ["QA-A"]),
        ("tea  black", ["QA-B"]),
        ("tea", ["QA-C", "QA-B"]),
        ("qa-c tea", ["QA-C"]),
        ("tea coffee", []),
        ("%", ["QA-A"]),
        ("t_a", []),
        ("\\", []),
        (" ", ["QA-C", "QA-B", "QA-A"]),
    ],
)
def test_search_needs_every_term_on_one_line(create_product_invoice, list_numbers, query, expected_numbers):
    create_product_invoice("QA-A", "İÇİM SÜT 3%", "Şəkər")
    create_product_invoice("QA-B", "Black tea")
    create_product_invoice("QA-C", "Black pepper", "Green tea")

    assert list_numbers(query=query) == expected_numbers


@pytest.mark.parametrize("query", ["черный", "ჩაი", "شاي", "t-00123"])
def test_search_covers_translations_and_sku(outlet, create_product, create_invoice, list_numbers, query):
    product = create_product(sku="T-00123", translations={"ru": "Чёрный чай", "ka": "შავი ჩაი", "ar": "شَای"})
    create_invoice(outlet, number="A", lines=[(product, 1, "1.00")])
    create_invoice(outlet, "1.00", number="B")

    assert list_numbers(query=query) == ["A"]


def test_common_term_finds_the_same_invoices(create_product_invoice, list_numbers, monkeypatch):
    monkeypatch.setattr(search, "MAX_RARE_TERM_PRODUCT_COUNT", 1)
    create_product_invoice("A", "Black tea")
    create_product_invoice("B", "Sugar")
    create_product_invoice("C", "Green tea")

    assert list_numbers(query="tea") == ["C", "A"]


def test_search_continues_on_the_next_page(owner_client, create_product_invoice, list_numbers):
    for number, product_name in [("A", "Tea"), ("B", "Sugar"), ("C", "Tea")]:
        create_product_invoice(number, product_name)
    cursor = owner_client.get("/invoices", params={"query": "tea", "limit": 1}).json()["nextCursor"]

    assert list_numbers(query="tea", cursor=cursor) == ["A"]
