from decimal import Decimal


def list_all_items(client, path, **parameters):
    """Follow a list's cursors to its end. Amounts are parsed as exact decimals."""
    page = client.get(path, params=parameters).json(parse_float=Decimal)
    if page["nextCursor"] is None:
        return page["items"]
    return page["items"] + list_all_items(client, path, **parameters | {"cursor": page["nextCursor"]})
