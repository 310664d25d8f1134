from datetime import date


def test_owner_sees_the_balance_of_each_outlet(owner_client, create_outlet):
    create_outlet(balance="120.00")
    create_outlet(balance="80.50")

    assert [item["balance"] for item in owner_client.get("/outlets").json()["items"]] == [120, 80.5]


def test_inactive_outlet_keeps_its_debt_visible(owner_client, create_outlet):
    create_outlet(balance="10.00", active=False)

    [item] = owner_client.get("/outlets").json()["items"]

    assert (item["active"], item["balance"]) == (False, 10)


def test_last_payment_is_the_latest_by_date(owner_client, outlet, create_payment):
    create_payment(outlet, "40.00", date=date(2027, 3, 10))
    create_payment(outlet, "10.00", date=date(2027, 3, 5))

    [item] = owner_client.get("/outlets").json()["items"]

    assert item["lastPayment"] == {"date": "2027-03-10", "amount": 40}


def test_other_credits_are_not_a_last_payment(owner_client, outlet, create_payment, create_invoice):
    create_payment(outlet, "-5.00", type="adjustment")
    create_payment(outlet, "6.00", cancelled=True)
    create_invoice(outlet, "7.00", type="credit_note")

    assert owner_client.get("/outlets").json()["items"][0]["lastPayment"] is None


def test_each_outlet_names_its_representative(owner_client, create_outlet, create_rep):
    reps = [create_rep(name="Elvin", phone="+99450"), create_rep(name="Nigar", phone="+99455")]
    for rep in reps:
        create_outlet(rep=rep)

    items = owner_client.get("/outlets").json()["items"]

    assert [item["representative"] for item in items] == [
        {"id": str(rep.id), "name": rep.name, "phone": rep.phone} for rep in reps
    ]
