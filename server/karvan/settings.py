"""Configuration, read from the environment."""

from pathlib import Path

from pydantic import SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_JWT_SECRET_BYTES = 32


class StorageSettings(BaseSettings):
    """What every command needs."""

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
    """What `karvan serve` needs in addition."""

    jwt_secret: SecretStr
    smtp_url: SecretStr | None = None
    mail_from: str | None = None

    @field_validator("jwt_secret")
    @classmethod
    def check_secret_length(cls, secret: SecretStr) -> SecretStr:
        byte_count = len(secret.get_secret_value().encode())
        if byte_count < MIN_JWT_SECRET_BYTES:
            raise ValueError(f"has {byte_count} bytes, below the minimum of {MIN_JWT_SECRET_BYTES}")
        return secret
