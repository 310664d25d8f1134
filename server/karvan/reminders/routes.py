from typing import Annotated

from fastapi import APIRouter, Query

from karvan.auth.dependencies import CurrentOwner
from karvan.database import DatabaseSession
from karvan.reminders import service
from karvan.reminders.schemas import ReminderRead
from karvan.schemas import Page, PageQuery

router = APIRouter(tags=["reminders"])


@router.get("/reminders")
def list_reminders(
    query: Annotated[PageQuery, Query()], owner: CurrentOwner, session: DatabaseSession
) -> Page[ReminderRead]:
    """List the ten products that the owner buys most often, with their expected reorder dates."""
    return service.list_reminders(session, owner=owner, query=query)
