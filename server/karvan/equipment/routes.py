from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Path, Response
from fastapi.concurrency import run_in_threadpool

from karvan.auth.dependencies import CurrentRep, CurrentUser, Settings
from karvan.database import DatabaseSession
from karvan.equipment import reading, service
from karvan.equipment.photos import MAX_PHOTO_BYTES, read_photo
from karvan.equipment.schemas import EquipmentCheckCreate, EquipmentCheckRead

UPLOAD_PATH = "/equipment-checks"
# The photo, plus the other fields and the multipart framing.
MAX_UPLOAD_BYTES = MAX_PHOTO_BYTES + 64 * 1024

router = APIRouter(tags=["equipment"])


@router.post(UPLOAD_PATH)
async def create_equipment_check(
    body: Annotated[EquipmentCheckCreate, Form(media_type="multipart/form-data")],
    rep: CurrentRep,
    session: DatabaseSession,
    settings: Settings,
) -> EquipmentCheckRead:
    return await service.record_check(
        session, rep=rep, check=body, upload_directory=settings.upload_directory
    )


@router.get(
    "/equipment-checks/{id}/photo", response_class=Response, responses={200: {"content": {"image/jpeg": {}}}}
)
async def get_equipment_check_photo(
    check_id: Annotated[UUID, Path(alias="id")],
    caller: CurrentUser,
    session: DatabaseSession,
    settings: Settings,
) -> Response:
    photo_path = await run_in_threadpool(reading.get_photo_path, session, caller=caller, check_id=check_id)
    content = await read_photo(settings.upload_directory / photo_path)
    # no-store: a cached copy would be readable by the phone's next user.
    headers = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}
    return Response(content, media_type="image/jpeg", headers=headers)
