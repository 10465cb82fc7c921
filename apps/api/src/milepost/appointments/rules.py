"""Which visits an account may book, and until when. No database access."""

from datetime import timedelta

from milepost.accounts.models import Account, AccountStatus, ProgramType
from milepost.appointments.models import VisitKind
from milepost.centers.models import CenterService

CHANGE_CUTOFF = timedelta(hours=24)

SERVICE_BY_KIND = {
    VisitKind.install: CenterService.install,
    VisitKind.calibration: CenterService.calibrate,
    VisitKind.removal: CenterService.remove,
}

# The first kind of each status is the one that the app offers.
CLIENT_KINDS_BY_STATUS = {
    AccountStatus.pending_install: [VisitKind.install],
    AccountStatus.active: [VisitKind.calibration, VisitKind.removal],
}
STAFF_KINDS_BY_STATUS = CLIENT_KINDS_BY_STATUS | {
    AccountStatus.suspended: [VisitKind.calibration, VisitKind.removal],
    AccountStatus.closed: [VisitKind.removal],
}


def list_allowed_kinds(account: Account, *, is_staff: bool = False) -> list[VisitKind]:
    kinds_by_status = STAFF_KINDS_BY_STATUS if is_staff else CLIENT_KINDS_BY_STATUS
    has_device = account.program_type is not ProgramType.checkin
    return [
        kind
        for kind in kinds_by_status.get(account.status, [])
        if has_device or kind is VisitKind.install
    ]
