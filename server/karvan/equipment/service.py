"""Records equipment checks, and reads an outlet's equipment."""

from collections import defaultdict
from collections.abc import Collection
from datetime import UTC, datetime
from pathlib import Path
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlmodel import Session, col, select

from karvan.auth.sessions import Caller
from karvan.database import match_bound_ids
from karvan.equipment.photos import build_photo_path, check_photo, write_photo
from karvan.equipment.schemas import EquipmentCheckCreate, EquipmentCheckRead, EquipmentRead
from karvan.equipment.tables import Equipment, EquipmentCheck
from karvan.errors import InvalidInputError, NotFoundError
from karvan.events.publishing import record_outlet_change
from karvan.idempotency import insert_once
from karvan.outlets.scope import filter_readable_outlets, get_current_or_former_outlet
from karvan.outlets.tables import Outlet

# Ordered by the server's clock: a check that a phone dated in the future must not stay the latest.
_LAST_CHECK_ID = (
    select(EquipmentCheck.id)
    .where(EquipmentCheck.equipment_id == Equipment.id, EquipmentCheck.outlet_id == Equipment.outlet_id)
    .order_by(col(EquipmentCheck.received_at).desc(), col(EquipmentCheck.taken_at).desc())
    .limit(1)
    .correlate(Equipment)
    .scalar_subquery()
)
_SELECT_ACTIVE_EQUIPMENT = (
    select(Equipment, EquipmentCheck)
    .outerjoin(EquipmentCheck, col(EquipmentCheck.id) == _LAST_CHECK_ID)
    .where(match_bound_ids(Equipment.outlet_id, "outlet_ids"), col(Equipment.active))
    .order_by(col(Equipment.id))
)


async def record_check(
    session: Session, *, rep: Caller, check: EquipmentCheckCreate, upload_directory: Path
) -> EquipmentCheckRead:
    if check.photo is None and check.condition != "missing":
        raise InvalidInputError("invalid_photo", f"photo is required when condition={check.condition}")
    photo = b""
    if check.photo is not None:
        photo = await check.photo.read()
        await run_in_threadpool(check_photo, photo)

    # The uncommitted row holds back concurrent copies of this check, and is rolled back if the write fails.
    stored, is_new = await run_in_threadpool(_insert_check, session, rep=rep, check=check)
    if is_new:
        if stored.photo_path is not None:
            await write_photo(upload_directory, stored.photo_path, photo)
        await run_in_threadpool(record_outlet_change, session, outlet_ids=[stored.outlet_id], topic="outlets")
    return _build_check_read(stored)


def get_photo_path(session: Session, *, caller: Caller, check_id: UUID) -> str:
    photo_path = session.exec(
        select(EquipmentCheck.photo_path)
        .join(Outlet)
        .where(EquipmentCheck.id == check_id, filter_readable_outlets(caller))
    ).first()
    if photo_path is None:
        raise NotFoundError("photo of equipment check", check_id)
    return photo_path


def get_outlet_equipment(session: Session, *, outlet_ids: Collection[int]) -> dict[int, list[EquipmentRead]]:
    """Return the active equipment, each with its latest check at its present outlet."""
    rows = session.exec(_SELECT_ACTIVE_EQUIPMENT, params={"outlet_ids": list(outlet_ids)})
    equipment_by_outlet = defaultdict(list)
    for equipment, check in rows:
        equipment_by_outlet[equipment.outlet_id].append(
            EquipmentRead(
                id=equipment.id,
                name=equipment.name,
                serial_number=equipment.serial_number,
                last_check=check and _build_check_read(check),
            )
        )
    return equipment_by_outlet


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


def _build_check_read(check: EquipmentCheck) -> EquipmentCheckRead:
    remote_url = check.photo_path and f"/equipment-checks/{check.id}/photo"
    return EquipmentCheckRead(**check.model_dump(), remote_url=remote_url)
