"""Shops, and who may read them."""
