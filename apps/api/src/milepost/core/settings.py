from base64 import b64decode
from contextlib import suppress
from ipaddress import ip_address, ip_network
from typing import Annotated
from urllib.parse import urlsplit

from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from milepost.core.field_types import PhoneNumber, TimeZone

MIN_SECRET_LENGTH = 32
MIN_WEBHOOK_KEY_BYTES = 24
PLACEHOLDER_MARKERS = ("changeme", "changethis", "placeholder", "example", "replace")


def is_loopback(hostname: str) -> bool:
    try:
        return ip_address(hostname).is_loopback
    except ValueError:
        return hostname == "localhost"


def validate_secure_url(url: str) -> str:
    parts = urlsplit(url)
    is_local = parts.scheme == "http" and is_loopback(parts.hostname or "")
    if not parts.hostname or not (parts.scheme == "https" or is_local):
        raise ValueError("must be an https:// URL; http:// is accepted for loopback hosts only")
    return url.rstrip("/")


def validate_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    letters = "".join(filter(str.isalpha, value.lower()))
    if any(marker in letters for marker in PLACEHOLDER_MARKERS) or len(set(value)) < 8:
        raise ValueError("is a placeholder; generate a value with `openssl rand -base64 32`")
    return secret


def validate_webhook_secret(secret: SecretStr) -> SecretStr:
    with suppress(ValueError):
        key = b64decode(secret.get_secret_value().removeprefix("whsec_"), validate=True)
        if len(key) >= MIN_WEBHOOK_KEY_BYTES:
            return secret
    raise ValueError(f"must be whsec_ and the base64 of {MIN_WEBHOOK_KEY_BYTES} or more bytes")


def validate_proxies(proxies: str) -> str:
    """Uvicorn would accept "*", under which any client could choose its own address."""
    for proxy in filter(None, map(str.strip, proxies.split(","))):
        if ip_network(proxy).prefixlen == 0:
            raise ValueError("must name the proxies, not every address")
    return proxies


SecureUrl = Annotated[str, AfterValidator(validate_secure_url)]
Secret = Annotated[SecretStr, AfterValidator(validate_secret)]
WebhookSecret = Annotated[Secret, AfterValidator(validate_webhook_secret)]


class DatabaseSettings(BaseSettings):
    """The settings of commands that only use the database."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=2)


class ImportSettings(DatabaseSettings):
    """The settings of the import commands."""

    time_zone: TimeZone


class Settings(ImportSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    public_url: SecureUrl
    secret_key: Secret = Field(min_length=MIN_SECRET_LENGTH)
    trusted_proxies: Annotated[str, AfterValidator(validate_proxies)] = ""
    worker_concurrency: int = Field(default=30, ge=1)

    help_phone: PhoneNumber

    processor_url: SecureUrl
    processor_api_key: Secret
    processor_webhook_secret: WebhookSecret
    message_gateway_url: SecureUrl
    message_gateway_api_key: Secret
    message_gateway_webhook_secret: WebhookSecret
    device_gateway_url: SecureUrl
    device_gateway_api_key: Secret
    smtp_url: str = Field(pattern=r"^smtps?://[^/]", repr=False)
    email_sender: str
    storage_url: str = Field(pattern=r"^(file|s3)://")
