"""Writes a sample company as the files that `karvan import` reads."""

import csv
from pathlib import Path
from random import Random

from dev.logins import LOGINS
from dev.sample_data import catalog, history, outlets
from dev.sample_data.profiles import Row, read_profile
from karvan.companies.schemas import build_company_read
from karvan.companies.tables import Company, Country


def build_tables(country: Country) -> dict[str, list[Row]]:
    """Build the rows of each import kind. They depend only on `country` and on its current date."""
    profile = read_profile(country)
    logins = LOGINS[country]
    random = Random(country)
    company_row: Row = {
        "country": country,
        **profile.model_dump(include={"name", "currency", "vat_rate", "tax_id", "address"}),
    }
    company = Company.model_validate(company_row | {"id": logins.company_id})
    today = company.get_today()

    products = catalog.build_products(profile, random)
    sample_outlets = outlets.build_outlets(
        profile,
        products,
        random,
        chain_tax_id=logins.owner.login,
        chain_patterns=outlets.build_chain_patterns(today, build_company_read(company).first_weekday),
    )
    route_rows = outlets.build_route_rows(sample_outlets, random)
    equipment_rows = outlets.build_equipment_rows(profile, sample_outlets, random)
    invoices, payments = [], []
    for outlet in sample_outlets:
        outlet_invoices, outlet_payments = history.build_history(profile, outlet, products, today, random)
        invoices += outlet_invoices
        payments += outlet_payments

    reps = ((outlets.MAIN_REP_ID, logins.rep), (outlets.OTHER_REP_ID, logins.other_rep))
    return {
        "company": [company_row],
        "representatives": [
            {
                "id": rep_id,
                "login": credentials.login,
                "name": profile.rep_names[index],
                "phone": f"{profile.phone_prefix}{101 + index}",
            }
            for index, (rep_id, credentials) in enumerate(reps)
        ],
        "outlets": outlets.build_outlet_rows(profile, sample_outlets),
        "products": catalog.build_product_rows(profile, products),
        "prices": catalog.build_price_rows(profile, products),
        "promotions": catalog.build_promotion_rows(today),
        "routes": route_rows,
        "equipment": equipment_rows,
        "invoices": history.build_invoice_rows(invoices),
        "payments": history.build_payment_rows(payments),
    }


def write_import_files(country: Country, output_directory: Path) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    for kind, rows in build_tables(country).items():
        column_names = list(dict.fromkeys(name for row in rows for name in row))
        with (output_directory / f"{kind}.csv").open("w", encoding="utf-8", newline="") as file:
            writer = csv.DictWriter(file, column_names)
            writer.writeheader()
            writer.writerows(rows)
