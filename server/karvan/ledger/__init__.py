"""The ledger, and the balances, statements and due items derived from it."""
