"""Reads fixtures/*.json, in which `{today-5}` is a date, `{month-1}` a month and `{repLogin}` a login."""

import json
import re
from datetime import date, datetime, timedelta
from pathlib import Path
from typing import Any
from zoneinfo import ZoneInfo

from dev.logins import LOGINS
from karvan.companies.tables import TIME_ZONES
from karvan.reports.periods import shift_month

Record = dict[str, Any]

STUB_LOGINS = LOGINS["AZ"]

_PLACEHOLDER = re.compile(r"\{(?P<name>[a-zA-Z]+)(?P<offset>[+-][0-9]+)?\}")


def get_today() -> date:
    return datetime.now(ZoneInfo(TIME_ZONES["AZ"])).date()


def _resolve_placeholder(match: re.Match[str]) -> str:
    today = get_today()
    offset = int(match["offset"] or 0)
    return {
        "today": (today + timedelta(offset)).isoformat(),
        "month": f"{shift_month(today, offset):%Y-%m}",
        "companyId": STUB_LOGINS.company_id,
        "ownerTaxId": STUB_LOGINS.owner.login,
        "repLogin": STUB_LOGINS.rep.login,
    }[match["name"]]


def read_fixture(name: str) -> Any:
    text = (Path(__file__).with_name("fixtures") / f"{name}.json").read_text(encoding="utf-8")
    return json.loads(_PLACEHOLDER.sub(_resolve_placeholder, text))
