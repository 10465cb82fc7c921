"""Compares what clients were told with the database, the store and the stand-in gateways."""

from collections import defaultdict
from datetime import timedelta

from dev.stand_ins.cards import CardBehavior
from tests.faults.clients import BALANCE_CENTS, PAYMENT_CENTS, REMINDER_LEAD_HOURS
from tests.faults.processes import wait_until

TABLE_BY_PATH = {
    "/payments": "payments",
    "/appointments": "appointments",
    "/documents": "documents",
    "/notes": "notes",
}
DECLINED_CARDS = {CardBehavior.SOFT_DECLINE, CardBehavior.HARD_DECLINE}
SELECT_UNFINISHED_WORK = """
    SELECT 'pending payment', id FROM payments WHERE status = 'pending'
    UNION ALL SELECT 'unqueued receipt', id FROM payments WHERE status = 'succeeded'
        AND NOT EXISTS (
            SELECT FROM outbound_messages WHERE deduplication_key = 'receipt:' || payments.id
        )
    UNION ALL SELECT 'pending message', id FROM outbound_messages WHERE status = 'pending'
    UNION ALL SELECT 'unsent reminder', id FROM appointments
        WHERE next_reminder_at < now() + interval '1 hour'
"""


async def list_unfinished_work(deployment, timeout_seconds):
    async def is_idle():
        return not await deployment.query(SELECT_UNFINISHED_WORK)

    try:
        await wait_until(is_idle, timeout_seconds=timeout_seconds)
    except TimeoutError:
        return [f"{kind} {id_}" for kind, id_ in await deployment.query(SELECT_UNFINISHED_WORK)]
    return []


async def check_responses(_deployment, clients):
    for client in clients:
        for path, response in client.results.items():
            if not response.is_success and response.json()["code"] != "slot_just_taken":
                yield f"POST {path} was refused with {response.text}"
        if "500" in client.retry_causes:
            yield f"account {client.account_id} got status 500"


async def check_rows(deployment, clients):
    """Each acknowledged request has exactly one row, and no other row exists."""
    for path, table in TABLE_BY_PATH.items():
        ids_by_account = defaultdict(list)
        for row in await deployment.query(f"SELECT account_id, id FROM {table}"):
            ids_by_account[row.account_id].append(row.id)
        for client in clients:
            actual, expected = ids_by_account[client.account_id], client.list_acknowledged_ids(path)
            if actual != expected:
                yield f"account {client.account_id} has {table} {actual}, expected {expected}"


async def check_charges(deployment, clients):
    """The processor, the ledger and the balance each hold a payment once."""
    charges = deployment.stand_ins.processor.charges
    payment_ids = {row.id for row in await deployment.query("SELECT id FROM payments")}
    for reference in charges.keys() - payment_ids:
        yield f"charge {reference} has no payment"
    rows = await deployment.query(
        "SELECT accounts.id, balance_cents, sum(amount_cents) AS ledger_cents"
        " FROM accounts JOIN ledger_entries ON account_id = accounts.id GROUP BY accounts.id"
    )
    totals_by_account = {row.id: (row.balance_cents, row.ledger_cents) for row in rows}
    for client in clients:
        references = client.list_acknowledged_ids("/payments")
        is_paid = references and client.card_behavior not in DECLINED_CARDS
        expected_cents = BALANCE_CENTS - (PAYMENT_CENTS if is_paid else 0)
        charged_cents = sum(
            charges[reference].amount_cents
            for reference in references
            if reference in charges and charges[reference].status == "succeeded"
        )
        totals = (*totals_by_account[client.account_id], BALANCE_CENTS - charged_cents)
        if set(totals) != {expected_cents}:
            yield f"account {client.account_id} owes {totals}, expected {expected_cents}"


async def check_slots(deployment, _clients):
    for slot in await deployment.query(
        "SELECT slots.id, capacity, booked, count(slot_id) AS visit_count"
        " FROM slots LEFT JOIN appointments ON slot_id = slots.id GROUP BY slots.id"
    ):
        if not slot.visit_count == slot.booked <= slot.capacity:
            yield f"slot is overbooked or miscounted: {slot}"


async def check_files(_deployment, clients):
    for client in clients:
        for document_id in client.list_acknowledged_ids("/documents"):
            response = await client.send_request("GET", f"/documents/{document_id}/file")
            if response.content != client.file_content:
                yield f"document {document_id} differs from its upload"


async def list_due_visits(deployment):
    """A lead time that had passed at the booking is skipped by design."""
    lead = timedelta(hours=REMINDER_LEAD_HOURS)
    return await deployment.query(
        "SELECT id FROM appointments WHERE starts_at - %s BETWEEN created_at + '1 s' AND now()",
        lead,
    )


async def check_messages(deployment, _clients):
    """Each due reminder has its email and text, and each message reached its gateway."""
    channels_by_key = defaultdict(list)
    for message in await deployment.query(
        "SELECT deduplication_key, channel, destination, body FROM outbound_messages"
    ):
        channels_by_key[message.deduplication_key].append(message.channel)
        received = deployment.stand_ins.get_messages(message.destination)
        if not any(message.body.strip() in item.body for item in received):
            yield f"{message.channel} {message.deduplication_key} was not delivered"
    for visit in await list_due_visits(deployment):
        channels = sorted(channels_by_key[f"visit:{visit.id}:0:reminder:{REMINDER_LEAD_HOURS}"])
        if channels != ["email", "sms"]:
            yield f"visit {visit.id} has reminders by {channels}"


async def check_processes(deployment, _clients):
    for process in deployment.app_processes:
        if not process.is_running:
            yield f"{process.log_path.stem} exited by itself"


CHECKS = (
    check_processes,
    check_responses,
    check_rows,
    check_charges,
    check_slots,
    check_files,
    check_messages,
)


async def list_violations(deployment, clients, *, timeout_seconds=90):
    """Wait for the workers to finish, then describe each broken invariant."""
    violations = await list_unfinished_work(deployment, timeout_seconds)
    for check in CHECKS:
        violations += [violation async for violation in check(deployment, clients)]
    return violations
