"""Titles and previews say only "visit": the kind would reveal the device."""

from dataclasses import dataclass, replace
from datetime import date

from milepost.accounts.models import Account, AccountStatus, ProgramType
from milepost.appointments.models import Appointment, AppointmentStatus, VisitKind
from milepost.centers.models import ServiceCenter
from milepost.core.clock import get_local_date
from milepost.core.field_types import format_phone
from milepost.core.i18n import Text, format_date, format_instant
from milepost.notifications.models import Category, Notice

INSTALL_TITLES = {
    ProgramType.interlock: Text(en="Installation", es="Instalación"),
    ProgramType.mobile: Text(en="Pickup", es="Entrega"),
    ProgramType.checkin: Text(en="Intake", es="Admisión"),
}
SERVICE_TITLES = {
    VisitKind.calibration: Text(en="Calibration", es="Calibración"),
    VisitKind.removal: Text(en="Removal", es="Retiro"),
}
VISIT_BODY = Text(
    en="{summary}\n\n{kind} at {center}\n{address}\n{phone}",
    es="{summary}\n\n{kind} en {center}\n{address}\n{phone}",
)


@dataclass(frozen=True)
class VisitMessage:
    title: Text
    summary: Text
    """May contain `{time}`."""
    is_mandatory: bool = False
    """Sent whatever the preferences, since the client would otherwise come at the wrong time."""


BOOKED = VisitMessage(
    Text(en="Visit booked", es="Cita programada"),
    Text(en="Your visit is on {time}.", es="Su cita es el {time}."),
)
MOVED = VisitMessage(
    Text(en="Visit moved", es="Cita reprogramada"),
    Text(en="Your visit is now on {time}.", es="Su cita ahora es el {time}."),
)
MOVED_BY_STAFF = replace(MOVED, is_mandatory=True)
REMINDER = VisitMessage(
    Text(en="Visit reminder", es="Recordatorio de cita"),
    Text(en="Reminder: your visit is on {time}.", es="Le recordamos que su cita es el {time}."),
)
CANCELLED = VisitMessage(
    Text(en="Visit canceled", es="Cita cancelada"),
    Text(en="Your visit on {time} is canceled.", es="Su cita del {time} quedó cancelada."),
)
CANCELLED_BY_STAFF = replace(CANCELLED, is_mandatory=True)
CENTER_CLOSED = VisitMessage(
    CANCELLED.title,
    Text(
        en="The center will be closed, so your visit on {time} is canceled. Please book again.",
        es="El centro estará cerrado y su cita del {time} quedó cancelada. Programe otra.",
    ),
    is_mandatory=True,
)
COMPLETED = VisitMessage(
    Text(en="Visit complete", es="Cita completada"),
    Text(en="Your visit is complete. Thank you.", es="Su cita se completó. Gracias."),
)
MISSED = VisitMessage(
    Text(en="Visit missed", es="Cita perdida"),
    Text(
        en="We missed you on {time}. You can book a new visit.",
        es="No llegó a su cita del {time}. Puede programar otra.",
    ),
)

STILL_DUE = Text(
    en="{summary} You still need a visit by {date}.",
    es="{summary} Aún necesita una cita a más tardar el {date}.",
)
NEXT_DUE = Text(
    en="{summary} Your next one is due by {date}.",
    es="{summary} La próxima debe ser a más tardar el {date}.",
)

SERVICE_DUE_TITLE = Text(en="Time to book a visit", es="Es hora de programar una cita")
SERVICE_DUE_PREVIEW = Text(
    en="Your next visit is needed by {date}. {next_step}",
    es="Necesita una cita a más tardar el {date}. {next_step}",
)
SERVICE_DUE_BODY = Text(
    en="Account {number} needs a calibration by {date} to avoid a lockout. {next_step}",
    es="La cuenta {number} necesita una calibración a más tardar el {date} para evitar un bloqueo."
    " {next_step}",
)
BOOK_IN_APP = Text(en="Please book it now.", es="Prográmela ahora.")
BOOK_BY_PHONE = Text(en="Call us to book it.", es="Llámenos para programarla.")
DATES_CHANGED_TITLE = Text(en="Service date changed", es="Cambió su fecha de servicio")
DATES_CHANGED_BODY = Text(
    en="The next service for account {number} is due {service}. The lockout date is {lockout}.",
    es="El próximo servicio de la cuenta {number} vence el {service}."
    " La fecha de bloqueo es el {lockout}.",
)


def get_visit_title(kind: VisitKind, program_type: ProgramType) -> Text:
    return INSTALL_TITLES[program_type] if kind is VisitKind.install else SERVICE_TITLES[kind]


def build_visit_notice(
    message: VisitMessage,
    account: Account,
    visit: Appointment,
    center: ServiceCenter,
    *,
    deduplication_key: str | None = None,
) -> Notice:
    summary = message.summary.format(time=format_instant(visit.starts_at, center.time_zone))
    summary = append_deadline(summary, account, visit)
    return Notice(
        category=Category.appointments,
        title=message.title,
        body=VISIT_BODY.format(
            summary=summary,
            kind=get_visit_title(visit.kind, account.program_type),
            center=center.name,
            address=center.address_text,
            phone=format_phone(center.phone),
        ),
        preview=summary,
        link=f"/visits?accountId={account.id}",
        deduplication_key=deduplication_key,
        expires_at=visit.starts_at if message is REMINDER else None,
    )


def append_deadline(summary: Text, account: Account, visit: Appointment) -> Text:
    """Once a calibration is over, cancelled or missed, say when the account needs the next."""
    if visit.kind is not VisitKind.calibration:
        return summary
    if visit.status is AppointmentStatus.completed:
        template, deadline = NEXT_DUE, account.next_service_on
    elif visit.status in (AppointmentStatus.cancelled, AppointmentStatus.no_show):
        template, deadline = STILL_DUE, account.lockout_on
    else:
        return summary
    if deadline is None or deadline < get_local_date(account.time_zone):
        return summary
    return template.format(summary=summary, date=format_date(deadline))


def build_lockout_notice(account: Account, lockout_on: date) -> Notice:
    """Only staff can book for an account that is suspended or not linked to a user."""
    if account.status is AccountStatus.active and account.user_id is not None:
        next_step = BOOK_IN_APP
        link = f"/book-visit?accountId={account.id}&kind={VisitKind.calibration}"
    else:
        next_step = BOOK_BY_PHONE
        link = f"/visits?accountId={account.id}"
    deadline = format_date(lockout_on)
    return Notice(
        category=Category.appointments,
        title=SERVICE_DUE_TITLE,
        body=SERVICE_DUE_BODY.format(
            number=account.account_number, date=deadline, next_step=next_step
        ),
        preview=SERVICE_DUE_PREVIEW.format(date=deadline, next_step=next_step),
        link=link,
    )


def build_dates_notice(account: Account, next_service_on: date, lockout_on: date) -> Notice:
    return Notice(
        category=Category.appointments,
        title=DATES_CHANGED_TITLE,
        body=DATES_CHANGED_BODY.format(
            number=account.account_number,
            service=format_date(next_service_on),
            lockout=format_date(lockout_on),
        ),
        link=f"/visits?accountId={account.id}",
    )
