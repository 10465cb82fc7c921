import os
from pathlib import Path

from pydantic import SecretStr

from dev.stand_ins.credentials import API_KEY, WEBHOOK_SECRET
from milepost.core.settings import Settings

DEFAULT_DATABASE_URL = "postgresql:///milepost_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def build_settings(
    *,
    database_url: str,
    storage_directory: Path,
    api_port: int = 8000,
    gateway_port: int = 8100,
    smtp_port: int = 8025,
) -> Settings:
    """Return settings that point each gateway at the stand-ins on loopback."""
    gateway_url = f"http://127.0.0.1:{gateway_port}"
    return Settings.model_validate(
        {
            "database_url": database_url,
            "public_url": f"http://127.0.0.1:{api_port}",
            "secret_key": "secret-key-for-local-development-only",
            "help_phone": "(214) 555-0142",
            "time_zone": "America/Chicago",
            "processor_url": f"{gateway_url}/processor",
            "processor_api_key": API_KEY,
            "processor_webhook_secret": WEBHOOK_SECRET,
            "message_gateway_url": f"{gateway_url}/messaging",
            "message_gateway_api_key": API_KEY,
            "message_gateway_webhook_secret": WEBHOOK_SECRET,
            "device_gateway_url": f"{gateway_url}/devices",
            "device_gateway_api_key": API_KEY,
            "smtp_url": f"smtp://127.0.0.1:{smtp_port}",
            "email_sender": "Milepost <help@example.com>",
            "storage_url": storage_directory.as_uri(),
        }
    )


def build_environment(settings: Settings) -> dict[str, str]:
    """Return the variables from which a `milepost` command reads `settings`."""
    return {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
    }
