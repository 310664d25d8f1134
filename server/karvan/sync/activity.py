"""The route and activity parts."""

from pydantic_core import to_json
from sqlmodel import Session

from karvan.auth.sessions import Caller
from karvan.documents.reading import list_recent_documents
from karvan.payments.reading import list_todays_payments
from karvan.sync.encoding import EncodedFields
from karvan.visits.service import list_current_visits
from karvan.visits.stops import list_upcoming_stops


def encode_route(session: Session, rep: Caller) -> EncodedFields:
    return {"route": to_json(list_upcoming_stops(session, rep=rep))}


def encode_activity(session: Session, rep: Caller) -> EncodedFields:
    return {
        "visits": to_json(list_current_visits(session, rep=rep)),
        "payments": to_json(list_todays_payments(session, rep=rep)),
        "documents": to_json(list_recent_documents(session, rep=rep)),
    }
