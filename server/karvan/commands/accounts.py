import typer

commands = typer.Typer(help="Open, reset and revoke accounts.", no_args_is_help=True)
