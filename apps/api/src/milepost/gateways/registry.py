from dataclasses import dataclass

from milepost.gateways.devices import DeviceGateway
from milepost.gateways.email import EmailSender
from milepost.gateways.messages import MessageGateway
from milepost.gateways.processor import PaymentProcessor
from milepost.gateways.storage import FileStore


@dataclass(frozen=True)
class Gateways:
    processor: PaymentProcessor
    messages: MessageGateway
    devices: DeviceGateway
    email: EmailSender
    files: FileStore
