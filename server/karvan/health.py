from fastapi import APIRouter
from sqlmodel import select

from karvan.database import DatabaseSession
from karvan.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: str


@router.get("/health")
def get_health(session: DatabaseSession) -> Health:
    session.exec(select(1))
    return Health(status="ok")
