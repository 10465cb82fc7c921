from milepost.appointments.reminders import send_reminder_batch
from milepost.appointments.service_dates import send_lockout_notice_batch
from milepost.core.jobs import Job, handle_job
from milepost.core.runtime import Runtime

# One transaction per batch keeps row locks short.
BATCH_SIZE = 50


@handle_job(Job("appointments.send_reminders", cron="* * * * *"))
async def send_reminders(runtime: Runtime) -> None:
    row_count = BATCH_SIZE
    while row_count == BATCH_SIZE:
        async with runtime.database.begin() as session:
            row_count = await send_reminder_batch(session, batch_size=BATCH_SIZE)


@handle_job(Job("appointments.send_lockout_notices", cron="5 * * * *"))
async def send_lockout_notices(runtime: Runtime) -> None:
    row_count = BATCH_SIZE
    while row_count == BATCH_SIZE:
        async with runtime.database.begin() as session:
            row_count = await send_lockout_notice_batch(session, batch_size=BATCH_SIZE)
