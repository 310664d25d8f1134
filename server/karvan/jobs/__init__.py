"""Scheduled jobs, and the daily mail to the back office."""
