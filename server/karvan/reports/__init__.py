"""A representative's monthly results."""
