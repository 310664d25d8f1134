from typing import Annotated

from fastapi import APIRouter, Query

from karvan.auth.dependencies import CurrentUser
from karvan.database import DatabaseSession
from karvan.outlets import service
from karvan.outlets.schemas import OutletRead
from karvan.schemas import Page, PageQuery

router = APIRouter(tags=["outlets"])


@router.get("/outlets")
def list_outlets(
    query: Annotated[PageQuery, Query()], caller: CurrentUser, session: DatabaseSession
) -> Page[OutletRead]:
    return service.list_outlets(session, caller=caller, query=query)
