from typing import Annotated

import structlog
import typer
import uvicorn

from karvan.commands.environment import load_settings, open_database
from karvan.logs import configure_logging
from karvan.migrations import migrate_database
from karvan.settings import ServerSettings

# A client sends only its token.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
SHUTDOWN_TIMEOUT_SECONDS = 15

commands = typer.Typer()
logger = structlog.get_logger()


@commands.command("migrate")
def migrate_schema() -> None:
    """Create or upgrade the database schema."""
    with open_database(require_migrated=False) as engine:
        migrate_database(engine)
    typer.echo("The database schema is up to date.")


@commands.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Run the HTTP API, live updates and scheduled jobs."""
    settings = load_settings(ServerSettings)
    with open_database():
        pass

    configure_logging()
    logger.info("server_starting", host=host, port=port, worker_count=workers)
    if settings.smtp_url is None:
        logger.warning("mail_disabled", detail="SMTP_URL is not set, so mail is off")
    uvicorn.run(
        "karvan.app:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        access_log=False,
        server_header=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
