import asyncio
from contextlib import asynccontextmanager

import psycopg
import pytest

from dev.stand_ins.webhooks import WebhookFaults
from tests.faults.deployment import Breakpoint, kill_processes, start_processes
from tests.faults.invariants import list_violations
from tests.faults.processes import wait_until

CHARGE_PATH = "/processor/charges"
SELECT_BLOCKED_SESSIONS = "SELECT FROM pg_stat_activity WHERE wait_event_type = 'Lock'"


@asynccontextmanager
async def hold_call(deployment, path, send_request, *, is_call_processed=True):
    """Run the block while a worker waits for the gateway call that `send_request` causes."""
    held_call = deployment.breakpoint = Breakpoint(path, is_call_processed)
    await send_request()
    await asyncio.wait_for(held_call.reached.wait(), timeout=120)
    try:
        yield
    finally:
        held_call.released.set()


@asynccontextmanager
async def hold_requests(deployment, client, slot):
    """Run the block while four requests of `client` are inside their transactions."""

    async def are_all_blocked():
        return len(await deployment.query(SELECT_BLOCKED_SESSIONS)) >= 4

    connection = await psycopg.AsyncConnection.connect(deployment.database_url)
    await connection.execute("SELECT FROM accounts WHERE id = %s FOR UPDATE", [client.account_id])
    requests = asyncio.create_task(client.send_all_requests(slot))
    try:
        await wait_until(are_all_blocked)
        yield
    finally:
        await connection.close()
    await requests


async def replace_workers(deployment):
    await kill_processes(deployment.workers)
    # Skips the wait for the dead workers' heartbeats to expire.
    await deployment.query(
        "UPDATE procrastinate_workers SET last_heartbeat = now() - interval '1 hour' RETURNING id"
    )
    await start_processes(deployment.workers)


async def restart_postgres(deployment):
    await deployment.postgres.kill()
    await deployment.postgres.start()


@pytest.mark.parametrize("is_call_processed", [False, True], ids=["before", "after"])
async def test_worker_killed_at_charge_charges_once(deployment, client, is_call_processed):
    deployment.stand_ins.webhooks.faults = WebhookFaults(drop=True)

    async with hold_call(
        deployment, CHARGE_PATH, client.create_payment, is_call_processed=is_call_processed
    ):
        await replace_workers(deployment)

    assert await list_violations(deployment, [client]) == []


async def test_worker_killed_before_sending_text_loses_no_message(deployment, client, slot):
    preferences = {"items": [{"category": "appointments", "channels": ["sms"]}]}
    await client.send_request("PUT", "/preferences", json=preferences)

    async with hold_call(
        deployment, "/messaging/messages", lambda: client.book_visit(slot), is_call_processed=False
    ):
        await replace_workers(deployment)

    assert await list_violations(deployment, [client]) == []


async def test_worker_exits_cleanly_on_sigterm(deployment, client):
    async with hold_call(deployment, CHARGE_PATH, client.create_payment):
        for worker in deployment.workers:
            worker.popen.terminate()

    exit_codes = [await asyncio.to_thread(worker.popen.wait, 60) for worker in deployment.workers]

    assert exit_codes == [0, 0]


async def test_api_killed_before_commit_creates_each_resource_once(deployment, client, slot):
    deployment.stand_ins.webhooks.faults = WebhookFaults(delivery_count=3)

    async with hold_requests(deployment, client, slot):
        await kill_processes(deployment.apis)
        await start_processes(deployment.apis)

    assert await list_violations(deployment, [client]) == []


async def test_database_crash_before_commit_creates_each_resource_once(deployment, client, slot):
    async with hold_requests(deployment, client, slot):
        await restart_postgres(deployment)

    assert await list_violations(deployment, [client]) == []


async def test_database_crash_after_charge_loses_no_payment(deployment, client):
    deployment.stand_ins.webhooks.faults = WebhookFaults(drop=True)

    async with hold_call(deployment, CHARGE_PATH, client.create_payment):
        await deployment.postgres.kill()
    await deployment.postgres.start()

    assert await list_violations(deployment, [client]) == []


async def test_store_outage_refuses_upload_until_store_returns(deployment, client):
    async def is_refused():
        return "503" in client.retry_causes

    await deployment.store.kill()
    upload = asyncio.create_task(client.upload_document(padding_bytes=9 * 1024 * 1024))
    await wait_until(is_refused)
    await deployment.store.start()
    await upload

    assert await list_violations(deployment, [client]) == []
