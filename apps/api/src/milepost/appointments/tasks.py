from milepost.appointments.reminders import send_reminder_batch
from milepost.appointments.service_dates import send_lockout_notice_batch
from milepost.core.batches import run_batches
from milepost.core.jobs import Job, handle_job
from milepost.core.runtime import Runtime

BATCH_SIZE = 50


@handle_job(Job("appointments.send_reminders", cron="* * * * *"))
async def send_reminders(runtime: Runtime) -> None:
    await run_batches(runtime.database, send_reminder_batch, batch_size=BATCH_SIZE)


@handle_job(Job("appointments.send_lockout_notices", cron="5 * * * *"))
async def send_lockout_notices(runtime: Runtime) -> None:
    await run_batches(runtime.database, send_lockout_notice_batch, batch_size=BATCH_SIZE)
