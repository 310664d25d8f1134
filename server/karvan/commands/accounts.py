import csv
import sys
from collections.abc import Iterable
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import track
from sqlmodel import Session

from karvan.auth.accounts import issue_account, issue_missing_accounts, revoke_account
from karvan.auth.passwords import generate_password
from karvan.auth.tables import Role
from karvan.backoffice.formulas import escape_formula
from karvan.commands.environment import CompanyOption, exit_with_error, open_database

LOGIN_HELP = "An owner's tax ID, or a representative's login."

commands = typer.Typer(help="Open, reset and revoke accounts.", no_args_is_help=True)


@commands.command("issue")
def issue_accounts(
    company_id: CompanyOption,
    role: Role | None = None,
    login: Annotated[str | None, typer.Option(help=LOGIN_HELP)] = None,
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read the password from standard input.")
    ] = False,
    without_account: Annotated[
        bool, typer.Option("--without-account", help="Open an account for all who have none, and print CSV.")
    ] = False,
) -> None:
    """Open an account or reset its password. A generated password is printed once."""
    if without_account:
        if role or login or password_stdin:
            exit_with_error("--without-account cannot be combined with --role, --login or --password-stdin")
        _issue_missing_accounts(company_id)
        return
    if role is None or login is None:
        exit_with_error("give --role and --login, or --without-account")

    password = sys.stdin.readline().rstrip("\r\n") if password_stdin else generate_password()
    with open_database() as engine, Session(engine) as session, session.begin():
        holder = issue_account(session, company_id=company_id, role=role, login=login, password=password)
    typer.echo(f"Issued the account of {holder.name}.\nLogin: {holder.login}")
    if not password_stdin:
        typer.echo(f"Password: {password}")


@commands.command("revoke")
def revoke_access(
    company_id: CompanyOption,
    role: Annotated[Role, typer.Option()],
    login: Annotated[str, typer.Option(help=LOGIN_HELP)],
) -> None:
    """End an account's sessions and refuse its sign-in until it is issued again."""
    with open_database() as engine, Session(engine) as session, session.begin():
        revoke_account(session, company_id=company_id, role=role, login=login)
    typer.echo(f"Revoked the account with login {login}.")


def _issue_missing_accounts(company_id: str) -> None:
    with open_database() as engine, Session(engine) as session, session.begin():
        accounts = issue_missing_accounts(session, company_id=company_id, track_progress=_track_hashing)
        writer = csv.writer(sys.stdout, lineterminator="\n")
        writer.writerow(["role", "login", "name", "password"])
        for account in accounts:
            holder = account.holder
            writer.writerow(map(escape_formula, [holder.role, holder.login, holder.name, account.password]))
        # Flushed before the commit, so that a failed write leaves no account whose password nobody has.
        sys.stdout.flush()


def _track_hashing(password_hashes: Iterable[str], total: int) -> Iterable[str]:
    console = Console(stderr=True)
    return track(
        password_hashes, "Hashing passwords", total, console=console, disable=not console.is_terminal
    )
