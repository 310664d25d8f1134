"""Import and export of the back office's files."""
