"""The processor's test cards."""

import secrets
from dataclasses import dataclass
from enum import StrEnum

from milepost.core.i18n import Text
from milepost.gateways.processor import Card


class CardBehavior(StrEnum):
    SUCCEED = "succeed"
    SOFT_DECLINE = "soft_decline"
    HARD_DECLINE = "hard_decline"
    CONFIRM_LATE = "confirm_late"
    NO_WEBHOOK = "no_webhook"


@dataclass(frozen=True)
class SampleCard:
    number: str
    brand: str
    behavior: CardBehavior
    description: Text

    def tokenize(self, *, exp_month: int, exp_year: int) -> Card:
        # The token carries its behavior, so a saved card outlives the stand-in's memory.
        return Card(
            token=f"card.{self.behavior}.{secrets.token_hex(8)}",
            brand=self.brand,
            last4=self.number[-4:],
            exp_month=exp_month,
            exp_year=exp_year,
        )


SUCCEEDS = Text(en="Succeeds", es="Se aprueba")
SAMPLE_CARDS = (
    SampleCard("4242 4242 4242 4242", "Visa", CardBehavior.SUCCEED, SUCCEEDS),
    SampleCard("5555 5555 5555 4444", "Mastercard", CardBehavior.SUCCEED, SUCCEEDS),
    SampleCard(
        "4000 0000 0000 9995",
        "Visa",
        CardBehavior.SOFT_DECLINE,
        Text(en="Not enough funds", es="Fondos insuficientes"),
    ),
    SampleCard(
        "4000 0000 0000 9979",
        "Visa",
        CardBehavior.HARD_DECLINE,
        Text(en="Blocked by the bank", es="Bloqueada por el banco"),
    ),
    SampleCard(
        "4000 0000 0000 0077",
        "Visa",
        CardBehavior.CONFIRM_LATE,
        Text(en="Confirms late", es="Tarda en confirmarse"),
    ),
    SampleCard(
        "4000 0000 0000 0341",
        "Visa",
        CardBehavior.NO_WEBHOOK,
        Text(en="Sends no webhook", es="No envía webhook"),
    ),
)


def get_sample_card(behavior: CardBehavior) -> SampleCard:
    return next(card for card in SAMPLE_CARDS if card.behavior is behavior)


def find_sample_card(number: str) -> SampleCard | None:
    digits = "".join(filter(str.isdigit, number))
    return next((card for card in SAMPLE_CARDS if card.number.replace(" ", "") == digits), None)


def parse_token_behavior(token: str) -> CardBehavior | None:
    return next((item for item in CardBehavior if token.startswith(f"card.{item}.")), None)
