from http import HTTPStatus

from fastapi import APIRouter

from karvan.auth.dependencies import CurrentRep
from karvan.database import DatabaseSession
from karvan.visits import service
from karvan.visits.schemas import StopSkipCreate, VisitRead, VisitWrite

router = APIRouter(tags=["visits"])


@router.post("/visits")
def write_visit(body: VisitWrite, rep: CurrentRep, session: DatabaseSession) -> VisitRead:
    return service.record_visit(session, rep=rep, visit=body)


@router.post("/stop-skips", status_code=HTTPStatus.NO_CONTENT)
def create_stop_skip(body: StopSkipCreate, rep: CurrentRep, session: DatabaseSession) -> None:
    service.record_stop_skip(session, rep=rep, skip=body)
