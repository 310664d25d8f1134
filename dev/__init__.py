"""Development tooling. Nothing that ships imports this package."""
