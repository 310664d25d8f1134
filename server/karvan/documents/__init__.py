"""Orders and returns written by representatives."""
