"""Titles and previews say only "visit": the kind would reveal the device."""

from dataclasses import dataclass
from datetime import date

from milepost.accounts.models import Account, ProgramType
from milepost.appointments.models import Appointment, VisitKind
from milepost.centers.models import ServiceCenter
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


BOOKED = VisitMessage(
    Text(en="Visit booked", es="Cita programada"),
    Text(en="Your visit is on {time}.", es="Su cita es el {time}."),
)
MOVED = VisitMessage(
    Text(en="Visit moved", es="Cita reprogramada"),
    Text(en="Your visit is now on {time}.", es="Su cita ahora es el {time}."),
)
REMINDER = VisitMessage(
    Text(en="Visit reminder", es="Recordatorio de cita"),
    Text(en="Reminder: your visit is on {time}.", es="Le recordamos que su cita es el {time}."),
)
CANCELLED = VisitMessage(
    Text(en="Visit canceled", es="Cita cancelada"),
    Text(en="Your visit on {time} is canceled.", es="Su cita del {time} quedó cancelada."),
)
CENTER_CLOSED = VisitMessage(
    CANCELLED.title,
    Text(
        en="The center will be closed, so your visit on {time} is canceled. Please book again.",
        es="El centro estará cerrado y su cita del {time} quedó cancelada. Programe otra.",
    ),
)
COMPLETED = VisitMessage(
    Text(en="Visit complete", es="Cita completada"),
    Text(en="Your visit is complete. Thank you.", es="Su cita se completó. Gracias."),
)
MISSED = VisitMessage(
    Text(en="Visit missed", es="Cita perdida"),
    Text(
        en="We missed you on {time}. You can book a new visit.",
        es="No pudimos atenderle el {time}. Puede programar otra cita.",
    ),
)

SERVICE_DUE_TITLE = Text(en="Time to book a visit", es="Es hora de programar una cita")
SERVICE_DUE_PREVIEW = Text(
    en="Your next visit is needed by {date}. Please book it now.",
    es="Necesita una cita a más tardar el {date}. Prográmela ahora.",
)
SERVICE_DUE_BODY = Text(
    en="Account {number} needs a calibration by {date} to avoid a lockout. Book a visit now.",
    es="La cuenta {number} necesita una calibración a más tardar el {date} para evitar un bloqueo."
    " Programe una cita ahora.",
)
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


def build_lockout_notice(account: Account, lockout_on: date) -> Notice:
    deadline = format_date(lockout_on)
    return Notice(
        category=Category.appointments,
        title=SERVICE_DUE_TITLE,
        body=SERVICE_DUE_BODY.format(number=account.account_number, date=deadline),
        preview=SERVICE_DUE_PREVIEW.format(date=deadline),
        link=f"/book-visit?accountId={account.id}&kind={VisitKind.calibration}",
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
