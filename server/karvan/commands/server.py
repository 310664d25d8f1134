import typer
import uvicorn

from karvan.commands.environment import load_settings, open_database
from karvan.migrations import migrate_database
from karvan.settings import ServerSettings

commands = typer.Typer()


@commands.command("migrate")
def migrate_schema() -> None:
    """Create or upgrade the database schema."""
    with open_database(require_migrated=False) as engine:
        migrate_database(engine)
    typer.echo("The database schema is up to date.")


@commands.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Run the HTTP API."""
    load_settings(ServerSettings)
    with open_database():
        pass
    uvicorn.run("karvan.app:create_app", factory=True, host=host, port=port, workers=workers)
