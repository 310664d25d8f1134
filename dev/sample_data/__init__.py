"""Four invented grocery distributors, written as import files. Names and translations are model-written."""
