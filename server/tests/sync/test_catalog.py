from datetime import timedelta

from karvan.catalog.tables import ListPrice, Promotion


def test_product_has_its_names_price_and_stock(get_sync_data, create_product):
    product = create_product(
        sku="00123", name="Tea", translations={"ka": "ჩაი"}, price="3.35", stock=40, units_per_case=12
    )

    assert get_sync_data()["catalog"] == [
        {
            "id": str(product.id),
            "sku": "00123",
            "name": {"default": "Tea", "ka": "ჩაი"},
            "unit": "piece",
            "unitsPerCase": 12,
            "category": None,
            "price": 3.35,
            "stockHint": 40,
            "active": True,
        }
    ]


def test_inactive_product_is_listed_as_inactive(get_sync_data, create_product):
    create_product(active=False)

    assert [product["active"] for product in get_sync_data()["catalog"]] == [False]


def test_negative_stock_is_reported_as_zero(get_sync_data, create_product):
    product = create_product(stock=-3)

    assert get_sync_data()["stock"] == {str(product.id): 0}


def test_products_of_another_company_are_left_out(get_sync_data, create_product, create_company):
    create_product(company_id=create_company().id)

    data = get_sync_data()

    assert (data["catalog"], data["stock"]) == ([], {})


def test_only_price_lists_of_own_outlets_are_sent(
    get_sync_data, company, create_product, create_outlet, create_rep, insert_row
):
    product = create_product()
    create_outlet(price_list="own")
    create_outlet(price_list="other", rep=create_rep())
    for name in ("own", "other"):
        insert_row(ListPrice(company_id=company.id, price_list=name, product_id=product.id, price=4))

    assert get_sync_data()["priceLists"] == [{"name": "own", "prices": {str(product.id): 4}}]


def test_ended_promotion_is_left_out(get_sync_data, company, insert_row):
    for offset in (-1, 0, 1):
        day = company.get_today() + timedelta(offset)
        terms = {"type": "percent", "value": 10, "starts_at": day, "ends_at": day}
        insert_row(Promotion(company_id=company.id, code=str(offset), product_ids=[], **terms))

    assert [item["endsAt"] for item in get_sync_data()["promotions"]] == ["2027-03-15", "2027-03-16"]


def test_price_list_of_another_company_with_the_same_name_is_left_out(
    get_sync_data, create_company, create_product, create_outlet, insert_row
):
    create_outlet(price_list="wholesale")
    product = create_product(company_id=create_company().id)
    insert_row(
        ListPrice(company_id=product.company_id, price_list="wholesale", product_id=product.id, price=4)
    )

    assert get_sync_data()["priceLists"] == []


def test_promotion_of_another_company_is_left_out(get_sync_data, company, create_company, insert_row):
    terms = {"type": "percent", "value": 10, "starts_at": company.get_today(), "ends_at": company.get_today()}
    insert_row(Promotion(company_id=create_company().id, code="P", product_ids=[], **terms))

    assert get_sync_data()["promotions"] == []
