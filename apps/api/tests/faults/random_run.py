"""Sends payments, bookings, uploads and notes while processes die and webhooks misbehave."""

import asyncio
import json
import random
import secrets
from collections import Counter
from contextlib import suppress
from datetime import timedelta
from pathlib import Path
from shutil import copy
from typing import Annotated

import typer
from sqlalchemy.exc import OperationalError

from dev.factories.centers import create_slot
from dev.stand_ins.cards import CardBehavior
from dev.stand_ins.webhooks import WebhookFaults
from tests.faults.clients import REMINDER_LEAD_HOURS, create_client, create_unscheduled_center
from tests.faults.deployment import start_deployment
from tests.faults.invariants import TABLE_BY_PATH, list_due_visits, list_violations
from tests.faults.processes import wait_until

MIN_GROUP_SECONDS = 4
CLIENTS_PER_SLOT = 20
SLOT_CAPACITY = 18
REMINDER_DELAY_SECONDS = 45
LARGE_UPLOAD_PROBABILITY = 0.02
# Above the part size of the store, so that the upload is a multipart one.
LARGE_UPLOAD_BYTES = 9 * 1024 * 1024
RECOVERY_TIMEOUT_SECONDS = 420
LOG_DIRECTORY = Path(__file__).parents[2] / ".data" / "fault-logs"

WEBHOOK_FAULTS = {
    "drop_webhooks": WebhookFaults(drop=True),
    "delay_webhooks": WebhookFaults(delay_seconds=10),
    "repeat_webhooks": WebhookFaults(delivery_count=3),
}
FAULT_NAMES = [
    *["kill_api", "kill_worker"] * 3,
    *WEBHOOK_FAULTS,
    "crash_postgres",
    "lose_processor_responses",
]


async def inject_fault(deployment, name, generator):
    duration_seconds = generator.uniform(0.5, 3)
    if name in WEBHOOK_FAULTS:
        deployment.stand_ins.webhooks.faults = WEBHOOK_FAULTS[name]
        await asyncio.sleep(duration_seconds)
    elif name == "lose_processor_responses":
        deployment.stand_ins.outages["processor"] = "timeout"
        await asyncio.sleep(duration_seconds)
        del deployment.stand_ins.outages["processor"]
    else:
        candidates = {
            "kill_api": deployment.apis,
            "kill_worker": deployment.workers,
            "crash_postgres": [deployment.postgres],
        }
        process = generator.choice(candidates[name])
        assert process.is_running, f"{process.log_path.stem} exited by itself"
        await process.kill()
        await asyncio.sleep(duration_seconds)
        await process.start()


async def inject_faults(deployment, generator, traffic):
    """Inject each of `FAULT_NAMES` in random order, round after round, until `traffic` ends."""
    fault_counts = Counter()
    while not traffic.done():
        for name in generator.sample(FAULT_NAMES, len(FAULT_NAMES)):
            if not traffic.done():
                await inject_fault(deployment, name, generator)
                fault_counts[name] += 1
    deployment.stand_ins.webhooks.faults = WebhookFaults()
    return fault_counts


async def create_due_slot(deployment, center):
    """Create a slot whose reminders come due during the run; None while PostgreSQL is down."""
    starts_in = timedelta(hours=REMINDER_LEAD_HOURS, seconds=REMINDER_DELAY_SECONDS)
    with suppress(OperationalError):
        async with deployment.begin() as session:
            return await create_slot(session, center, capacity=SLOT_CAPACITY, starts_in=starts_in)
    return None


async def send_traffic(deployment, clients, center, generator):
    """Send the clients in groups, each of which races for one slot that is too small for it."""
    for start_index in range(0, len(clients), CLIENTS_PER_SLOT):
        slot = await wait_until(lambda: create_due_slot(deployment, center))
        async with asyncio.TaskGroup() as task_group:
            task_group.create_task(asyncio.sleep(MIN_GROUP_SECONDS))
            for client in clients[start_index : start_index + CLIENTS_PER_SLOT]:
                is_large = generator.random() < LARGE_UPLOAD_PROBABILITY
                padding_bytes = LARGE_UPLOAD_BYTES if is_large else 0
                task_group.create_task(client.send_all_requests(slot, padding_bytes))


async def run_faults(deployment, seed, client_count):
    generator = random.Random(seed)
    deployment.stand_ins.processor.late_confirmation_seconds = 8
    deployment.stand_ins.latency_seconds.update(processor=0.2, messaging=0.1)
    async with deployment.begin() as session:
        clients = [
            await create_client(session, deployment.http, generator.choice(list(CardBehavior)))
            for _ in range(client_count)
        ]
        center = await create_unscheduled_center(session)
    traffic = asyncio.create_task(send_traffic(deployment, clients, center, generator))
    fault_counts = await inject_faults(deployment, random.Random(seed), traffic)
    await traffic
    violations = await list_violations(
        deployment, clients, timeout_seconds=RECOVERY_TIMEOUT_SECONDS
    )
    return {
        "seed": seed,
        "faults": fault_counts,
        "acknowledged": {
            table: sum(len(client.list_acknowledged_ids(path)) for client in clients)
            for path, table in TABLE_BY_PATH.items()
        },
        "retries": sum((client.retry_causes for client in clients), Counter()),
        "due_reminder_count": len(await list_due_visits(deployment)),
        "violation_count": len(violations),
        "violations": violations[:20],
    }


async def run_in_new_deployment(seed, client_count):
    async with start_deployment() as deployment:
        try:
            return await run_faults(deployment, seed, client_count)
        finally:
            for log_path in deployment.directory.glob("*.log"):
                copy(log_path, LOG_DIRECTORY)


def main(
    seed: Annotated[int | None, typer.Option(help="Repeat the faults of an earlier run.")] = None,
    client_count: Annotated[int, typer.Option("--clients", min=1, max=10_000)] = 1000,
):
    seed = secrets.randbelow(10**6) if seed is None else seed
    LOG_DIRECTORY.mkdir(parents=True, exist_ok=True)
    print(f"Seed {seed}; logs in {LOG_DIRECTORY}", flush=True)
    report = asyncio.run(run_in_new_deployment(seed, client_count))
    print(json.dumps(report, indent=2))
    raise typer.Exit(1 if report["violations"] else 0)


if __name__ == "__main__":
    typer.run(main)
