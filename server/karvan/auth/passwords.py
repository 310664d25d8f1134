"""Password hashing."""

from base64 import b64encode
from hashlib import sha256
from unicodedata import normalize

import bcrypt

BCRYPT_ROUNDS = 12


def hash_password(password: str) -> str:
    return bcrypt.hashpw(_digest_password(password), bcrypt.gensalt(BCRYPT_ROUNDS)).decode()


def verify_password(password: str, password_hash: str) -> bool:
    return bcrypt.checkpw(_digest_password(password), password_hash.encode())


def _digest_password(password: str) -> bytes:
    # bcrypt accepts 72 bytes, which is only 24 Georgian letters, so it hashes a fixed-length digest.
    return b64encode(sha256(normalize("NFKC", password).encode()).digest())
