"""Hashing of tokens, and encryption of the secrets that must be read back."""

import hashlib
import hmac
import secrets

from cryptography.fernet import Fernet, MultiFernet

from trellis.core.settings import Settings


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


class Cipher:
    def __init__(self, settings: Settings) -> None:
        keys = [settings.encryption_key, settings.previous_encryption_key]
        self._fernet = MultiFernet([Fernet(key.get_secret_value()) for key in keys if key])
        self._hash_key = hmac.digest(
            settings.encryption_key.get_secret_value().encode(), b"code hash", "sha256"
        )

    def encrypt(self, plaintext: str) -> str:
        return self._fernet.encrypt(plaintext.encode()).decode()

    def decrypt(self, ciphertext: str) -> str:
        return self._fernet.decrypt(ciphertext).decode()

    def rotate(self, ciphertext: str) -> str:
        """Re-encrypt `ciphertext`, made with either key, with the current key."""
        return self._fernet.rotate(ciphertext).decode()

    def hash_code(self, code: str) -> str:
        """Hash a short-lived code with a key: an unkeyed hash of 6 digits is easily reversed."""
        return hmac.digest(self._hash_key, code.encode(), "sha256").hex()
