import pytest


@pytest.fixture
def get_invoice(owner_client):
    return lambda invoice: owner_client.get(f"/invoices/{invoice.id}").json()


def test_line_has_its_product_amounts_and_vat(outlet, create_product, create_invoice, get_invoice):
    product = create_product(name="<b>A & B</b>", translations={"az": "A və B"})
    invoice = create_invoice(outlet, lines=[(product, "2.5", "48.0004", "2.00")])

    assert get_invoice(invoice)["lines"] == [
        {
            "productId": str(product.id),
            "sku": product.sku,
            "name": "<b>A & B</b>",
            "productName": {"default": "<b>A & B</b>", "az": "A və B"},
            "qty": 2.5,
            "unit": "piece",
            "price": 48.0004,
            "discount": 2,
            "lineTotal": 118,
            "vatRate": 18,
            "vat": 18,
        }
    ]


def test_totals_add_up_over_a_repeated_product(outlet, create_product, create_invoice, get_invoice):
    product = create_product()
    invoice = create_invoice(outlet, lines=[(product, 4, "5.00", "2.00"), (product, 11, "5.00", "10.00")])

    body = get_invoice(invoice)

    assert [line["lineTotal"] for line in body["lines"]] == [18, 45]
    assert (body["subtotal"], body["discountTotal"], body["total"], body["vat"]) == (75, 12, 63, 9.61)


@pytest.mark.parametrize(
    ("paid_amount", "expected"),
    [("60.00", ("partly_paid", 40)), ("100.00", ("paid", 0)), ("130.00", ("paid", 0))],
)
def test_payment_sets_the_status(outlet, create_invoice, create_payment, get_invoice, paid_amount, expected):
    invoice = create_invoice(outlet, "100.00")
    create_payment(outlet, paid_amount)

    body = get_invoice(invoice)

    assert (body["status"], body["remainingAmount"]) == expected


def test_invoice_without_payments_is_open(outlet, create_invoice, get_invoice):
    assert get_invoice(create_invoice(outlet, "100.00"))["status"] == "open"


def test_free_invoice_is_paid(outlet, create_invoice, get_invoice):
    assert get_invoice(create_invoice(outlet, "0.00"))["status"] == "paid"


def test_nothing_remains_on_a_credit_note(outlet, create_invoice, get_invoice):
    assert get_invoice(create_invoice(outlet, "5.00", type="credit_note"))["remainingAmount"] == 0


def test_cancelled_invoice_is_not_found(outlet, create_invoice, get_invoice):
    assert get_invoice(create_invoice(outlet, "1.00", cancelled=True))["code"] == "not_found"


@pytest.mark.parametrize("invoice_id", ["abc", "-1", "9" * 30])
def test_malformed_id_is_not_found(owner_client, invoice_id):
    assert owner_client.get(f"/invoices/{invoice_id}").status_code == 404
