"""Karvan: API server and back-office command."""
