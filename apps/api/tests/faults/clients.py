"""Clients that behave as the app does: they repeat a request until its result is final."""

import asyncio
from collections import Counter
from dataclasses import dataclass, field
from datetime import date
from functools import cache
from uuid import UUID, uuid4

import httpx

from dev.factories.accounts import create_account
from dev.factories.billing import create_card, create_charge
from dev.factories.centers import create_center
from dev.factories.documents import build_sample_image
from dev.factories.users import create_user
from dev.stand_ins.cards import CardBehavior
from milepost.auth.sessions import start_session
from milepost.users.models import User
from tests.faults.processes import wait_until

BALANCE_CENTS = 12_000
# Less than half of the balance, so that the server would accept a second payment.
PAYMENT_CENTS = 5_000
REMINDER_LEAD_HOURS = 24
RETRY_DELAY_SECONDS = 0.5

get_sample_image = cache(build_sample_image)


@dataclass
class Client:
    http: httpx.AsyncClient
    user: User
    token: str
    account_id: UUID
    card_id: UUID
    card_behavior: CardBehavior
    file_content: bytes | None = None
    results: dict[str, httpx.Response] = field(default_factory=dict)
    """The final response to each POST, by path."""
    retry_causes: Counter = field(default_factory=Counter)

    async def send_request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}", "Idempotency-Key": str(uuid4())}

        async def get_final_response():
            try:
                response = await self.http.request(method, path, headers=headers, **options)
            except httpx.TransportError:
                self.retry_causes["connection"] += 1
            else:
                if not response.is_server_error:
                    return response
                self.retry_causes[str(response.status_code)] += 1
            await asyncio.sleep(RETRY_DELAY_SECONDS)
            return None

        return await wait_until(get_final_response, timeout_seconds=300)

    async def create_resource(self, path, **fields):
        body = {"accountId": str(self.account_id)} | fields
        self.results[path] = await self.send_request("POST", path, json=body)

    async def create_payment(self):
        await self.create_resource(
            "/payments", methodId=str(self.card_id), amountCents=PAYMENT_CENTS
        )

    async def book_visit(self, slot):
        await self.create_resource(
            "/appointments",
            slotId=str(slot.id),
            kind="calibration",
            reminderChannels=["email", "sms"],
            reminderLeads=[REMINDER_LEAD_HOURS],
        )

    async def create_note(self):
        await self.create_resource("/notes", body="My car is in the shop on Monday.")

    async def upload_document(self, padding_bytes=0):
        # A JPEG decoder ignores the trailing bytes that make each client's file unique.
        self.file_content = get_sample_image() + self.user.id.bytes + bytes(padding_bytes)
        self.results["/documents"] = await self.send_request(
            "POST",
            "/documents",
            data={"accountId": str(self.account_id), "docType": "other"},
            files={"file": ("photo.jpg", self.file_content)},
        )

    async def send_all_requests(self, slot, padding_bytes=0):
        await asyncio.gather(
            self.create_payment(),
            self.book_visit(slot),
            self.create_note(),
            self.upload_document(padding_bytes),
        )

    def list_acknowledged_ids(self, path):
        response = self.results.get(path)
        return [UUID(response.json()["id"])] if response and response.is_success else []


async def create_unscheduled_center(session):
    """Create a center that the hourly schedule job skips, since it closes hand-made slots."""
    return await create_center(session, schedule_synced_on=date.max)


async def create_client(session, http, card_behavior=CardBehavior.SUCCEED):
    """Create a signed-in user with a saved card and an account that owes `BALANCE_CENTS`."""
    user = await create_user(session)
    account = await create_account(session, user)
    card = await create_card(session, user, card_behavior)
    await create_charge(session, account, BALANCE_CENTS)
    token = start_session(session, user_id=user.id)
    return Client(http, user, token, account.id, card.id, card_behavior)
