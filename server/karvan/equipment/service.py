"""Records equipment checks with their photos."""

from datetime import UTC, datetime
from pathlib import Path

from fastapi.concurrency import run_in_threadpool
from sqlmodel import Session

from karvan.auth.sessions import Caller
from karvan.equipment.photos import build_photo_path, check_photo, write_photo
from karvan.equipment.reading import build_check_read
from karvan.equipment.schemas import EquipmentCheckCreate, EquipmentCheckRead
from karvan.equipment.tables import Equipment, EquipmentCheck
from karvan.errors import InvalidInputError, NotFoundError
from karvan.events.publishing import record_outlet_change
from karvan.idempotency import insert_once
from karvan.outlets.scope import get_current_or_former_outlet


async def record_check(
    session: Session, *, rep: Caller, check: EquipmentCheckCreate, upload_directory: Path
) -> EquipmentCheckRead:
    if check.photo is None and check.condition != "missing":
        raise InvalidInputError("invalid_photo", f"photo is required when condition={check.condition}")
    photo = b""
    if check.photo is not None:
        photo = await check.photo.read()
        await run_in_threadpool(check_photo, photo)

    # The uncommitted row blocks concurrent requests with this id, and is rolled back if the write fails.
    stored, is_new = await run_in_threadpool(_insert_check, session, rep=rep, check=check)
    if is_new:
        if stored.photo_path is not None:
            await write_photo(upload_directory, stored.photo_path, photo)
        await run_in_threadpool(record_outlet_change, session, outlet_ids=[stored.outlet_id], topic="outlets")
    return build_check_read(stored)


def _insert_check(
    session: Session, *, rep: Caller, check: EquipmentCheckCreate
) -> tuple[EquipmentCheck, bool]:
    outlet = get_current_or_former_outlet(session, rep=rep, outlet_id=check.outlet_id)
    equipment = session.get(Equipment, check.equipment_id)
    if equipment is None or equipment.company_id != rep.company.id:
        raise NotFoundError("equipment", check.equipment_id)

    row = EquipmentCheck(
        id=check.id,
        company_id=rep.company.id,
        rep_id=rep.rep_id,
        outlet_id=outlet.id,
        equipment_id=equipment.id,
        condition=check.condition,
        taken_at=check.taken_at,
        photo_path=None if check.photo is None else build_photo_path(check.id),
        flagged=outlet.rep_id != rep.rep_id or equipment.outlet_id != outlet.id,
        received_at=datetime.now(UTC),
    )
    return insert_once(session, row=row)
