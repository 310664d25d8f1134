"""Suppliers and their sales representatives."""
