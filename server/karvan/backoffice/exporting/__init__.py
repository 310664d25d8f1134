"""`karvan export`: the field records, in numbered batches."""
