"""What the stand-in processor remembers, and the rules by which a charge changes."""

import asyncio
from dataclasses import dataclass, field
from uuid import UUID

from dev.stand_ins.cards import CardBehavior
from dev.stand_ins.webhooks import WebhookSender
from milepost.gateways.processor import (
    Card,
    CardSaved,
    CardSession,
    CardSessionRequest,
    Charge,
    ChargeRequest,
    ChargeStatus,
    ChargeUpdated,
    DeclineCode,
)
from milepost.gateways.transport import GatewayModel

WEBHOOK_PATH = "/webhooks/processor"


class ProcessorTotals(GatewayModel):
    charge_count: int
    succeeded_cents: int
    refunded_cents: int
    pending_cents: int


def build_charge(
    reference: UUID,
    amount_cents: int,
    status: ChargeStatus,
    decline_code: DeclineCode | None = None,
) -> Charge:
    return Charge(
        id=f"ch_{reference.hex}",
        reference=reference,
        amount_cents=amount_cents,
        status=status,
        decline_code=decline_code,
    )


@dataclass
class ProcessorState:
    webhooks: WebhookSender
    # With None, a late charge stays pending until `confirm_charge` is called.
    late_confirmation_seconds: float | None = None
    charges: dict[UUID, Charge] = field(default_factory=dict)
    card_sessions: dict[UUID, CardSession] = field(default_factory=dict)
    card_session_requests: dict[UUID, CardSessionRequest] = field(default_factory=dict)
    deleted_tokens: set[str] = field(default_factory=set)

    def complete_card_session(self, reference: UUID, card: Card) -> None:
        card_session = self.card_sessions[reference]
        if card_session.card is None:
            self.card_sessions[reference] = card_session.model_copy(update={"card": card})
            self.webhooks.send(WEBHOOK_PATH, CardSaved(data=self.card_sessions[reference]))

    def create_charge(self, request: ChargeRequest, behavior: CardBehavior) -> Charge:
        reference, amount_cents = request.reference, request.amount_cents
        match behavior:
            case CardBehavior.SUCCEED:
                return self._publish(build_charge(reference, amount_cents, "succeeded"))
            case CardBehavior.SOFT_DECLINE:
                return self._publish(
                    build_charge(reference, amount_cents, "failed", "insufficient_funds")
                )
            case CardBehavior.HARD_DECLINE:
                return self._publish(
                    build_charge(reference, amount_cents, "failed", "card_blocked")
                )
            case CardBehavior.CONFIRM_LATE:
                if self.late_confirmation_seconds is not None:
                    asyncio.get_running_loop().call_later(
                        self.late_confirmation_seconds, self.confirm_charge, reference
                    )
                return self._publish(build_charge(reference, amount_cents, "pending"))
            case CardBehavior.NO_WEBHOOK:
                self.charges[reference] = build_charge(reference, amount_cents, "succeeded")
                return build_charge(reference, amount_cents, "pending")

    def confirm_charge(self, reference: UUID) -> Charge:
        charge = self.charges[reference]
        if charge.status != "pending":
            return charge
        return self._publish(build_charge(reference, charge.amount_cents, "succeeded"))

    def refund_charge(self, reference: UUID) -> Charge:
        charge = self.charges[reference]
        if charge.status != "succeeded":
            return charge
        return self._publish(build_charge(reference, charge.amount_cents, "refunded"))

    def restore_charge(self, reference: UUID, amount_cents: int) -> None:
        """Record a succeeded charge from the seed data or from before a restart."""
        self.charges.setdefault(reference, build_charge(reference, amount_cents, "succeeded"))

    def compute_totals(self) -> ProcessorTotals:
        def sum_cents(status: ChargeStatus) -> int:
            return sum(item.amount_cents for item in self.charges.values() if item.status == status)

        return ProcessorTotals(
            charge_count=len(self.charges),
            succeeded_cents=sum_cents("succeeded"),
            refunded_cents=sum_cents("refunded"),
            pending_cents=sum_cents("pending"),
        )

    def _publish(self, charge: Charge) -> Charge:
        self.charges[charge.reference] = charge
        self.webhooks.send(WEBHOOK_PATH, ChargeUpdated(data=charge))
        return charge
