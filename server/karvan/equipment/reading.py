"""Reads an outlet's equipment and its checks."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlmodel import Session, col, select

from karvan.auth.sessions import Caller
from karvan.equipment.schemas import EquipmentCheckRead, EquipmentRead
from karvan.equipment.tables import Equipment, EquipmentCheck
from karvan.errors import NotFoundError
from karvan.outlets.scope import filter_readable_outlets
from karvan.outlets.tables import Outlet
from karvan.sql import match_bound_ids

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
                last_check=check and build_check_read(check),
            )
        )
    return equipment_by_outlet


def build_check_read(check: EquipmentCheck) -> EquipmentCheckRead:
    remote_url = check.photo_path and f"/equipment-checks/{check.id}/photo"
    return EquipmentCheckRead(**check.model_dump(), remote_url=remote_url)
