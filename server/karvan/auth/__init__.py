"""Accounts, sign-in and the authenticated caller."""
