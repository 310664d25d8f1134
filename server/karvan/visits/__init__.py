"""Routes, visits and skipped stops."""
