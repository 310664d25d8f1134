from typing import Annotated

from fastapi import APIRouter, Query

from karvan.auth.dependencies import CurrentRep
from karvan.database import DatabaseSession
from karvan.reports import service
from karvan.reports.schemas import MonthlyReport

MONTH_PATTERN = r"^(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])$"

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("/monthly")
def get_monthly_report(
    rep: CurrentRep,
    session: DatabaseSession,
    month: Annotated[
        str | None, Query(pattern=MONTH_PATTERN, description="YYYY-MM. The default is the current month.")
    ] = None,
) -> MonthlyReport:
    return service.get_monthly_report(session, rep=rep, month=month)
