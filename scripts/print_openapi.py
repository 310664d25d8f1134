"""Prints the server's OpenAPI document. No database connection is made."""

import json

from karvan.app import create_app
from karvan.settings import MIN_JWT_SECRET_BYTES, ServerSettings

settings = ServerSettings(database_url="postgresql:///unused", jwt_secret="0" * MIN_JWT_SECRET_BYTES)
print(json.dumps(create_app(settings).openapi(), indent=2))
