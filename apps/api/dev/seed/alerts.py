from datetime import timedelta

from dev.factories.alerts import create_alert, create_inbox_history
from dev.seed.clients import SeedContext
from milepost.alerts.models import AlertKind
from milepost.core.clock import get_current_time

# End-to-end clients are in Texas, so this alert stays out of their tests.
ALERT_REGION = "OK"


async def seed(context: SeedContext) -> None:
    for login in ("interlock", "mobile", "checkin", "multipleAccounts"):
        await create_inbox_history(context.session, context.users[login])
    context.accounts["multipleAccounts"][1].region = ALERT_REGION
    await create_alert(
        context.session,
        AlertKind.service_alert,
        regions=[ALERT_REGION],
        expires_at=get_current_time() + timedelta(days=7),
    )
