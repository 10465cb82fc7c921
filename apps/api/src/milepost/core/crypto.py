"""Hashing and encryption under `SECRET_KEY`, for values that a database dump must not reveal."""

import hmac
from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet

from milepost.core.settings import Settings


def compute_keyed_hash(settings: Settings, value: str) -> bytes:
    return hmac.digest(settings.secret_key.get_secret_value().encode(), value.encode(), "sha256")


def create_cipher(settings: Settings) -> Fernet:
    return Fernet(urlsafe_b64encode(compute_keyed_hash(settings, "encryption key")))


def encrypt_text(settings: Settings, plaintext: str) -> str:
    return create_cipher(settings).encrypt(plaintext.encode()).decode()


def decrypt_text(settings: Settings, ciphertext: str) -> str:
    return create_cipher(settings).decrypt(ciphertext).decode()
