from fastapi import APIRouter, Response

from karvan.auth.dependencies import CurrentRep
from karvan.database import DatabaseSession
from karvan.sync import service
from karvan.sync.schemas import SyncData, SyncManifest, SyncPart

router = APIRouter(tags=["sync"])


@router.get("/sync", response_model=SyncData)
def get_sync_data(rep: CurrentRep, session: DatabaseSession) -> Response:
    return Response(service.encode_all_data(session, rep=rep), media_type="application/json")


@router.get("/sync/manifest")
def get_sync_manifest(rep: CurrentRep, session: DatabaseSession) -> SyncManifest:
    """List the parts of `/sync`. A client downloads those whose version differs from its stored one."""
    return service.build_manifest(session, rep=rep)


@router.get("/sync/parts/{key}", response_model=SyncPart)
def get_sync_part(key: str, rep: CurrentRep, session: DatabaseSession) -> Response:
    return Response(service.encode_part(session, rep=rep, key=key), media_type="application/json")
