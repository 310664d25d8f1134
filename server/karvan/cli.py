"""The `karvan` command."""

import typer

from karvan.commands import accounts, exporting, importing, server

cli = typer.Typer(
    help="Karvan's server and back office.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
cli.add_typer(server.commands)
cli.add_typer(importing.commands)
cli.add_typer(exporting.commands)
cli.add_typer(accounts.commands, name="accounts")
