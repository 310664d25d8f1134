"""Reorder reminders for shop owners."""
