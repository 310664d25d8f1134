from sqlmodel import Session


def begin_snapshot(session: Session) -> None:
    """Make the session's next queries see one state of the database, whatever commits between them."""
    # Authentication has begun a transaction, and the isolation level can only be set before one.
    session.commit()
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
