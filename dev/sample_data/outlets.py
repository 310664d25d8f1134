"""Outlets with their billing patterns, routes and equipment."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from random import Random

from dev.sample_data.catalog import LOW_STOCK, SampleProduct
from dev.sample_data.profiles import CompanyProfile, Row

MAIN_REP_ID = "R1"
OTHER_REP_ID = "R2"
CHAIN_OUTLET_COUNT = 3
# The main representative serves the streets of a profile before this index, except the chain's last one.
OTHER_REP_STREET_INDEX = 10
BASKET_SIZE = 12
COORDINATE_SPREAD_DEGREES = 0.0015


@dataclass(frozen=True)
class BillingPattern:
    interval_days: int
    term_days: int
    payment_delay_days: int  # After the due date.
    days_since_invoice: int


@dataclass(frozen=True)
class SampleOutlet:
    id: str
    name: str
    owner_tax_id: str
    owner_name: str
    phone: str
    address: str
    lat: float
    lng: float
    rep_id: str
    is_chain: bool
    pattern: BillingPattern
    basket: list[tuple[SampleProduct, int]]

    def get_price(self, product: SampleProduct) -> Decimal:
        return (self.is_chain and product.list_price) or product.price


def build_chain_patterns(today: date, first_weekday: int) -> list[BillingPattern]:
    """The first outlet is 5 days overdue, the second has an item due this week, the third pays on 30 days."""
    days_to_week_end = (first_weekday - 1 - today.isoweekday()) % 7
    return [
        BillingPattern(interval_days=7, term_days=14, payment_delay_days=7, days_since_invoice=5),
        BillingPattern(7, 21, payment_delay_days=0, days_since_invoice=-min(days_to_week_end, 3) % 7),
        BillingPattern(14, 30, payment_delay_days=0, days_since_invoice=1),
    ]


def choose_pattern(random: Random) -> BillingPattern:
    interval_days = random.choice((10, 14, 14, 21))
    return BillingPattern(
        interval_days=interval_days,
        term_days=random.choice((7, 14, 14, 30)),
        payment_delay_days=random.choice((-2, 0, 0, 0, 3, 18)),
        days_since_invoice=random.randrange(interval_days),
    )


def choose_basket(products: list[SampleProduct], random: Random) -> list[tuple[SampleProduct, int]]:
    # Low-stock products are excluded so that a usual order is confirmed without adjustments.
    candidates = [product for product in products if product.sku not in LOW_STOCK]
    return [
        (product, max(product.units_per_case, 4) * random.choice((1, 1, 2, 2, 3)))
        for product in random.sample(candidates, BASKET_SIZE)
    ]


def build_outlets(
    profile: CompanyProfile,
    products: list[SampleProduct],
    random: Random,
    *,
    chain_tax_id: str,
    chain_patterns: list[BillingPattern],
) -> list[SampleOutlet]:
    """Build the main owner's chain, then an outlet for each shop name."""
    chain_names = [
        f"{profile.chain_name} {street.district}" for street in profile.streets[:CHAIN_OUTLET_COUNT]
    ]
    outlets = []
    for index, name in enumerate(chain_names + profile.shop_names):
        street_index = index % len(profile.streets)
        street = profile.streets[street_index]
        is_chain = index < CHAIN_OUTLET_COUNT
        has_other_rep = street_index >= OTHER_REP_STREET_INDEX or street_index == CHAIN_OUTLET_COUNT - 1
        first_name = profile.first_names[index % len(profile.first_names)]
        last_name = profile.last_names[index % len(profile.last_names)]
        outlets.append(
            SampleOutlet(
                id=f"C{index + 1:03}",
                name=name,
                owner_tax_id=chain_tax_id if is_chain else str(int(chain_tax_id) + 104_730 * index),
                owner_name=profile.chain_owner_name if is_chain else f"{first_name} {last_name}",
                phone=f"{profile.phone_prefix}{200 + index}",
                address=profile.address_format.format(
                    street=street.name, number=random.randint(3, 96), district=street.district
                ),
                lat=round(street.lat + random.uniform(-1, 1) * COORDINATE_SPREAD_DEGREES, 5),
                lng=round(street.lng + random.uniform(-1, 1) * COORDINATE_SPREAD_DEGREES, 5),
                rep_id=OTHER_REP_ID if has_other_rep else MAIN_REP_ID,
                is_chain=is_chain,
                pattern=chain_patterns[index] if is_chain else choose_pattern(random),
                basket=choose_basket(products, random),
            )
        )
    return outlets


def compute_credit_limit(profile: CompanyProfile, outlet: SampleOutlet) -> Decimal:
    """Cover the invoices of one payment term and three more, in round figures."""
    basket_total = sum(outlet.get_price(product) * qty for product, qty in outlet.basket)
    invoice_count = outlet.pattern.term_days // outlet.pattern.interval_days + 3
    step = profile.price_step * 2000
    return round(basket_total * invoice_count / step) * step


def build_outlet_rows(profile: CompanyProfile, outlets: list[SampleOutlet]) -> list[Row]:
    return [
        {
            "id": outlet.id,
            "name": outlet.name,
            "owner_tax_id": outlet.owner_tax_id,
            "owner_name": outlet.owner_name,
            "phone": outlet.phone,
            "address": outlet.address,
            "lat": outlet.lat,
            "lng": outlet.lng,
            "rep_id": outlet.rep_id,
            "credit_limit": compute_credit_limit(profile, outlet),
            "payment_term_days": outlet.pattern.term_days,
            "price_list": profile.price_list_name if outlet.is_chain else "",
        }
        for outlet in outlets
    ]


def build_route_rows(outlets: list[SampleOutlet], random: Random) -> list[Row]:
    """Give each representative 8 to 12 stops on all seven days, starting at their first outlet."""
    rows: list[Row] = []
    for rep_id in (MAIN_REP_ID, OTHER_REP_ID):
        first_outlet, *other_outlets = [outlet for outlet in outlets if outlet.rep_id == rep_id]
        for weekday in range(1, 8):
            stops = sorted(random.sample(other_outlets, random.randint(7, 11)), key=lambda stop: -stop.lng)
            rows += [
                {"rep_id": rep_id, "weekday": weekday, "outlet_id": outlet.id, "order": order}
                for order, outlet in enumerate([first_outlet, *stops], start=1)
            ]
    return rows


def build_equipment_rows(profile: CompanyProfile, outlets: list[SampleOutlet], random: Random) -> list[Row]:
    rows: list[Row] = []
    for outlet in outlets:
        item_count = len(profile.equipment_names) if outlet.is_chain else random.randint(0, 2)
        rows += [
            {
                "id": f"{outlet.id}-{item_number}",
                "outlet_id": outlet.id,
                "name": name,
                "serial_number": f"SN-{random.randint(100_000, 999_999)}",
            }
            for item_number, name in enumerate(profile.equipment_names[:item_count], start=1)
        ]
    return rows
