"""Cash collected in the field, and payments entered by the back office."""
