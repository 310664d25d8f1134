"""The subcommands of `karvan`."""
