from dataclasses import dataclass

import httpx
from pydantic import SecretStr

from milepost.core.database import Database
from milepost.core.settings import Settings
from milepost.gateways.devices import HttpDeviceGateway
from milepost.gateways.email import SmtpEmailSender
from milepost.gateways.messages import HttpMessageGateway
from milepost.gateways.processor import HttpPaymentProcessor
from milepost.gateways.registry import Gateways
from milepost.gateways.storage import ObjectFileStore

GATEWAY_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Runtime:
    """What a process shares between its requests or jobs."""

    settings: Settings
    gateways: Gateways
    database: Database


def create_http_client(base_url: str, api_key: SecretStr) -> httpx.AsyncClient:
    return httpx.AsyncClient(
        base_url=base_url,
        headers={"Authorization": f"Bearer {api_key.get_secret_value()}"},
        timeout=GATEWAY_TIMEOUT_SECONDS,
    )


def create_gateways(settings: Settings) -> Gateways:
    return Gateways(
        processor=HttpPaymentProcessor(
            create_http_client(settings.processor_url, settings.processor_api_key)
        ),
        messages=HttpMessageGateway(
            create_http_client(settings.message_gateway_url, settings.message_gateway_api_key)
        ),
        devices=HttpDeviceGateway(
            create_http_client(settings.device_gateway_url, settings.device_gateway_api_key)
        ),
        email=SmtpEmailSender(settings.smtp_url, settings.email_sender),
        files=ObjectFileStore(settings.storage_url),
    )


def create_runtime(settings: Settings, gateways: Gateways) -> Runtime:
    return Runtime(settings, gateways, Database(settings.database_url, settings.database_pool_size))
