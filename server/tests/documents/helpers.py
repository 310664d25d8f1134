"""Request bodies and calls for /documents."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4


def build_line(product, qty, *, unit_price=None, discount=0, line_total=None):
    unit_price = float(product.price) if unit_price is None else unit_price
    line_total = round(qty * unit_price - discount, 2) if line_total is None else line_total
    return {
        "productId": str(product.id),
        "qty": qty,
        "unitPrice": unit_price,
        "discount": discount,
        "lineTotal": line_total,
    }


def build_document(outlet, *lines, type="order"):
    return {
        "id": str(uuid4()),
        "type": type,
        "outletId": str(outlet.id),
        "lines": list(lines),
        "updatedAt": datetime.now(UTC).isoformat(),
    }


def build_version(body, *lines, seconds_later=1):
    """Return another version of the document `body`, with `lines` if any are given."""
    updated_at = datetime.fromisoformat(body["updatedAt"]) + timedelta(seconds=seconds_later)
    return body | {"lines": list(lines) or body["lines"], "updatedAt": updated_at.isoformat()}


def send_document(client, body):
    response = client.post("/documents", json=body)
    assert response.status_code == 200, response.text
    return response.json()


def send_and_approve(client, body):
    send_document(client, body)
    response = client.post(f"/documents/{body['id']}/approve")
    assert response.status_code == 200, response.text
    return response.json()
