"""The data that a representative's phone stores for offline work."""
