"""Invoices and credit notes issued by the back office."""
