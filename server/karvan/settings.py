"""Configuration, read from the environment."""

from pathlib import Path
from urllib.parse import urlsplit

from pydantic import SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_JWT_SECRET_BYTES = 32


class StorageSettings(BaseSettings):
    """The settings of every command."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: SecretStr
    upload_directory: Path = Path("uploads")

    @field_validator("database_url")
    @classmethod
    def check_url_scheme(cls, url: SecretStr) -> SecretStr:
        if not url.get_secret_value().startswith(("postgresql://", "postgres://")):
            raise ValueError("must start with postgresql://")
        return url


class ServerSettings(StorageSettings):
    """The additional settings of `karvan serve`."""

    jwt_secret: SecretStr
    smtp_url: SecretStr | None = None
    mail_from: str = "karvan@localhost"

    @field_validator("jwt_secret")
    @classmethod
    def check_secret_length(cls, secret: SecretStr) -> SecretStr:
        byte_count = len(secret.get_secret_value().encode())
        if byte_count < MIN_JWT_SECRET_BYTES:
            raise ValueError(f"has {byte_count} bytes, below the minimum of {MIN_JWT_SECRET_BYTES}")
        return secret

    @field_validator("smtp_url")
    @classmethod
    def check_smtp_url(cls, url: SecretStr | None) -> SecretStr | None:
        if url is not None and not _is_smtp_url(url.get_secret_value()):
            raise ValueError("must be smtp[s]://[USER:PASSWORD@]HOST[:PORT], with PASSWORD percent-encoded")
        return url


def _is_smtp_url(url: str) -> bool:
    try:
        parts = urlsplit(url)
        return parts.scheme in ("smtp", "smtps") and bool(parts.hostname) and parts.port != 0
    except ValueError:  # Its message can quote a part of the password.
        return False
