"""How far an account is through its term, and what the rest of it will cost."""

from datetime import date

from milepost.accounts.models import Account, AccountStatus, ProgramType
from milepost.billing.fees import estimate_monthly_fees
from milepost.billing.schemas import BillingSummary
from milepost.core.clock import get_local_date
from milepost.home.queries import AccountDetails
from milepost.home.schemas import ProgramProgress


def count_calibrations(account: Account, interval_days: int | None, *, before: date) -> int:
    """Count the service dates earlier than `before`. An overdue one counts from today."""
    if account.next_service_on is None:
        return 0
    first_date = max(account.next_service_on, get_local_date(account.time_zone))
    day_count = (before - first_date).days
    if day_count <= 0:
        return 0
    return len(range(0, day_count, interval_days)) if interval_days else 1


def estimate_visit_fees(account: Account, details: AccountDetails, *, ends_on: date) -> int:
    """Return the cents of the visits still to come, at today's prices."""
    fee = details.fee
    if fee is None:
        return 0
    cents = fee.installation_cents if account.status is AccountStatus.pending_install else 0
    if account.program_type is not ProgramType.checkin:
        calibration_count = count_calibrations(
            account, details.service_interval_days, before=ends_on
        )
        cents += calibration_count * fee.calibration_cents + fee.removal_cents
    return cents


def build_progress(
    account: Account, billing: BillingSummary, details: AccountDetails
) -> ProgramProgress | None:
    starts_on, ends_on = account.term_starts_on, account.term_ends_on
    if starts_on is None or ends_on is None or account.status is AccountStatus.closed:
        return None
    monthly_cents = estimate_monthly_fees(account, billing.monthly_fee_cents, through=ends_on)
    visit_cents = estimate_visit_fees(account, details, ends_on=ends_on)
    return ProgramProgress(
        starts_on=starts_on,
        ends_on=ends_on,
        paid_cents=billing.total_paid_cents,
        remaining_cents=max(0, account.balance_cents + monthly_cents + visit_cents),
    )
