"""Products, the price list and promotions."""

import csv
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from pathlib import Path
from random import Random

from dev.sample_data.profiles import CompanyProfile, Row
from karvan.schemas import LANGUAGES, Language

MEASURE_SYMBOLS = {
    "az": {"g": "q", "kg": "kq"},
    "tr": {"l": "L"},
    "en": {"l": "L"},
    "ru": {"g": "г", "kg": "кг", "ml": "мл", "l": "л"},
    "ka": {"g": "გ", "kg": "კგ", "ml": "მლ", "l": "ლ"},
    "ar": {"g": "غم", "kg": "كغم", "ml": "مل", "l": "لتر"},
    "ckb": {"g": "گم", "kg": "کگم", "ml": "مل", "l": "لیتر"},
}
DECIMAL_COMMA_LANGUAGES = ("az", "tr", "ru", "ka")

LOW_STOCK = {"1043": 0, "5023": 0, "6083": 0, "1053": 6, "3043": 8, "7043": 3, "8023": 5}
PRICE_LIST_RATIO = Decimal("0.95")
PRICE_LIST_SKU_PREFIXES = ("4", "6")


@dataclass(frozen=True)
class SampleProduct:
    sku: str
    names: dict[Language, str]
    category: str
    unit: str
    units_per_case: int
    price: Decimal
    list_price: Decimal | None
    stock: int


def format_name(item_name: str, size: str, language: Language) -> str:
    if not size:
        return item_name
    number, measure = size.split()
    if language in DECIMAL_COMMA_LANGUAGES:
        number = number.replace(".", ",")
    return f"{item_name} {number} {MEASURE_SYMBOLS[language].get(measure, measure)}"


def build_products(profile: CompanyProfile, random: Random) -> list[SampleProduct]:
    """Expand each row of products.csv into a product for each of its `SIZE=PRICE` variants."""
    with Path(__file__).with_name("products.csv").open(encoding="utf-8", newline="") as file:
        items = list(csv.DictReader(file))
    products = []
    for item in items:
        for variant_number, variant in enumerate(item["variants"].split("|"), start=1):
            sku = f"{item['code']}{variant_number}"
            size, base_price = variant.split("=")
            price = profile.round_price(Decimal(base_price) * profile.price_factor)
            is_listed = sku.startswith(PRICE_LIST_SKU_PREFIXES)
            products.append(
                SampleProduct(
                    sku=sku,
                    names={language: format_name(item[language], size, language) for language in LANGUAGES},
                    category=profile.categories[item["category"]],
                    unit=item["unit"],
                    units_per_case=int(item["units_per_case"]),
                    price=price,
                    list_price=profile.round_price(price * PRICE_LIST_RATIO) if is_listed else None,
                    stock=LOW_STOCK.get(sku, random.randrange(900, 4800, 6)),
                )
            )
    return products


def build_product_rows(profile: CompanyProfile, products: list[SampleProduct]) -> list[Row]:
    return [
        {
            "sku": product.sku,
            "name": product.names[profile.language],
            **{f"name_{language}": name for language, name in product.names.items()},
            "category": product.category,
            "unit": product.unit,
            "units_per_case": product.units_per_case,
            "price": product.price,
            "stock": product.stock,
        }
        for product in products
    ]


def build_price_rows(profile: CompanyProfile, products: list[SampleProduct]) -> list[Row]:
    return [
        {"price_list": profile.price_list_name, "sku": product.sku, "price": product.list_price}
        for product in products
        if product.list_price
    ]


def build_promotion_rows(today: date) -> list[Row]:
    def build_period(start_offset_days: int, end_offset_days: int) -> Row:
        return {
            "starts_at": today + timedelta(start_offset_days),
            "ends_at": today + timedelta(end_offset_days),
        }

    percent: Row = {"type": "percent"}
    free_units: Row = {"type": "buyXgetY", "free_qty": 1}
    return [
        {"id": "TEA", "skus": "1011 1012 1013", **percent, "value": 10, **build_period(-10, 80)},
        {"id": "OIL", "skus": "5011 5012", **percent, "value": 7, **build_period(-3, 25)},
        {"id": "LAUNDRY", "skus": "8021 8022", **percent, "value": 15, **build_period(-20, 10)},
        {"id": "WATER", "skus": "2021 2022 2023", **free_units, "buy_qty": 5, **build_period(-7, 80)},
        {"id": "CHOCOLATE", "skus": "7011 7012", **free_units, "buy_qty": 12, **build_period(-1, 40)},
        {"id": "JUICE", "skus": "2031 2032 2033", **percent, "value": 12, **build_period(5, 35)},
    ]
