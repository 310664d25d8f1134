"""The operations of openapi.json, and the description of a request to one."""

import json
from dataclasses import dataclass, field
from pathlib import Path
from urllib.parse import quote, urlencode

_PATHS = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())["paths"]
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in _PATHS.items()
    for method, operation in operations.items()
}
PASSWORD = "correct horse"
# Part of the name of the outlet and of the product that the valid requests concern.
PRIVATE_TEXT = "Confidential"
# A lone surrogate is sent as the invalid UTF-8 that a faulty client would send.
ENCODING_ERRORS = "surrogatepass"


@dataclass(frozen=True)
class Request:
    roles: tuple[str, ...] = ("rep", "owner")
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: dict | str | None = None  # A str is sent as it is.
    form: dict = field(default_factory=dict)  # A bytes value is sent as a file.

    @property
    def has_record_id(self):
        keys = {*self.path, *self.query, *(self.body or ()), *self.form}
        return bool(keys & {"id", "document_id", "outletId"})


def send_request(client, operation_name, request):
    method, path_template = operation_name.split()
    segments = {name: quote(str(value), "", errors=ENCODING_ERRORS) for name, value in request.path.items()}
    url = f"{path_template.format(**segments)}?{urlencode(request.query, errors=ENCODING_ERRORS)}"
    if request.form:
        return client.request(
            method, url, files={name: _build_part(value) for name, value in request.form.items()}
        )
    if request.body is None:
        return client.request(method, url)
    content = request.body if isinstance(request.body, str) else json.dumps(request.body)
    return client.request(method, url, content=content, headers={"Content-Type": "application/json"})


def _build_part(value):
    if isinstance(value, bytes):
        return "photo.jpg", value, "image/jpeg"
    return None, value.encode(errors=ENCODING_ERRORS)
