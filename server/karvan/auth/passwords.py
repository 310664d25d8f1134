"""Password generation, rules and hashing."""

import secrets
from base64 import b64encode
from hashlib import sha256
from unicodedata import normalize

import bcrypt

from karvan.errors import InvalidInputError

BCRYPT_ROUNDS = 12
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 200

# One case, and none of 0/o, 1/i/l, 5/s or 2/z, which are confused in handwriting.
_GENERATED_PASSWORD_ALPHABET = "abcdefghjkmnpqrtuvwxy346789"


def generate_password() -> str:
    """Return three groups of four characters, which hold 57 bits."""
    groups = ("".join(secrets.choice(_GENERATED_PASSWORD_ALPHABET) for _ in range(4)) for _ in range(3))
    return "-".join(groups)


def check_password_length(password: str) -> None:
    length = len(password)
    if length < MIN_PASSWORD_LENGTH:
        detail = f"password length={length} is below the minimum of {MIN_PASSWORD_LENGTH}"
        raise InvalidInputError("password_too_short", detail, minLength=MIN_PASSWORD_LENGTH)
    if length > MAX_PASSWORD_LENGTH:
        detail = f"password length={length} is above the maximum of {MAX_PASSWORD_LENGTH}"
        raise InvalidInputError("password_too_long", detail)


def hash_password(password: str) -> str:
    return bcrypt.hashpw(_digest_password(password), bcrypt.gensalt(BCRYPT_ROUNDS)).decode()


def verify_password(password: str, password_hash: str) -> bool:
    return bcrypt.checkpw(_digest_password(password), password_hash.encode())


def _digest_password(password: str) -> bytes:
    # bcrypt accepts 72 bytes, which is only 24 Georgian letters, so it hashes a fixed-length digest.
    return b64encode(sha256(normalize("NFKC", password).encode()).digest())
