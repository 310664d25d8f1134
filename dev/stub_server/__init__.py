"""A stand-in for the API that needs no database, and can delay, drop or refuse calls."""
