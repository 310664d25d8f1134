"""Products, stock, price lists and promotions."""
