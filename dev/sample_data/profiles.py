"""What differs between the sample companies: companies/*.json."""

from decimal import Decimal
from pathlib import Path

from karvan.companies.tables import Country
from karvan.schemas import ApiModel, Language

Row = dict[str, object]


class Street(ApiModel):
    name: str
    district: str
    lat: float
    lng: float


class CompanyProfile(ApiModel):
    name: str
    language: Language
    currency: str
    vat_rate: Decimal
    tax_id: str
    address: str
    phone_prefix: str
    price_factor: Decimal  # Converts the AZN prices of products.csv.
    price_step: Decimal
    rep_names: tuple[str, str]
    chain_name: str
    chain_owner_name: str
    price_list_name: str
    address_format: str
    categories: dict[str, str]
    equipment_names: list[str]
    first_names: list[str]
    last_names: list[str]
    shop_names: list[str]
    streets: list[Street]

    def round_price(self, price: Decimal) -> Decimal:
        return max(round(price / self.price_step), 1) * self.price_step


def read_profile(country: Country) -> CompanyProfile:
    path = Path(__file__).with_name("companies") / f"{country.lower()}.json"
    return CompanyProfile.model_validate_json(path.read_bytes())
