"""Branded equipment in shops, and its checks."""
