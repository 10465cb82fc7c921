"""Lays out a program record as a PDF."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from itertools import accumulate
from zoneinfo import ZoneInfo

from babel import dates

from milepost.appointments.messages import get_visit_title
from milepost.appointments.models import OPEN_STATUSES, AppointmentStatus
from milepost.billing.ledger import describe_entry
from milepost.billing.models import EntryKind
from milepost.billing.receipts import describe_balance
from milepost.core import pdf
from milepost.core.clock import get_current_time
from milepost.core.field_types import format_phone
from milepost.core.i18n import (
    Language,
    Text,
    build_text,
    format_date,
    format_instant,
    format_money,
    format_time,
)
from milepost.privacy import record_text as text
from milepost.privacy.record import ProgramRecord

Cell = Text | str
Field = tuple[Text, Cell | None]


@dataclass(frozen=True)
class Column:
    heading: Text
    width: float
    alignment: pdf.Alignment = "LEFT"


@dataclass(frozen=True)
class Section:
    heading: Text
    columns: Sequence[Column]
    rows: Sequence[Sequence[Cell]]


def build_record_pdf(record: ProgramRecord, *, language: Language, help_phone: str) -> pdf.Document:
    def translate(cell: Cell) -> str:
        # Line breaks are collapsed, since a table row cannot be taller than a page.
        return " ".join((cell if isinstance(cell, str) else cell.translate(language)).split())

    def build_field_list(fields: Sequence[Field]) -> pdf.FieldList:
        rows = [(translate(label), translate(value)) for label, value in fields if value]
        return pdf.FieldList(rows, row_padding=4)

    blocks: list[pdf.Block] = [
        pdf.Title(translate(text.TITLE)),
        pdf.Paragraph(translate(format_date_range(record.starts_on, record.ends_on))),
        build_field_list(list_account_fields(record)),
        pdf.Callout(translate(text.SCOPE)),
        pdf.Heading(translate(text.SUMMARY)),
        build_field_list(list_summary_fields(record)),
    ]
    for section in list_sections(record):
        table = pdf.Table(
            headings=[translate(column.heading) for column in section.columns],
            rows=[[translate(cell) for cell in row] for row in section.rows],
            widths=[column.width for column in section.columns],
            alignments=[column.alignment for column in section.columns],
        )
        blocks += [pdf.Heading(translate(section.heading)), table]
    footer = text.FOOTER.format(
        number=record.account.account_number, phone=format_phone(help_phone)
    )
    return pdf.Document(translate(text.TITLE), footer.translate(language), language, blocks)


def format_date_range(starts_on: date, ends_on: date) -> Text:
    return text.DATE_RANGE.format(start=format_date(starts_on), end=format_date(ends_on))


def format_cell_date(day: date) -> Text:
    return Text(
        en=dates.format_date(day, "medium", locale="en_US"),
        es=dates.format_date(day, "medium", locale="es_US"),
    )


def format_cell_instant(instant: datetime, time_zone: str) -> Text:
    local_time = instant.astimezone(ZoneInfo(time_zone))
    return Text(en="{date}, {time}", es="{date}, {time}").format(
        date=format_cell_date(local_time.date()),
        time=format_time(instant, time_zone),
    )


def list_account_fields(record: ProgramRecord) -> list[Field]:
    account = record.account
    term = None
    if account.term_starts_on and account.term_ends_on:
        term = format_date_range(account.term_starts_on, account.term_ends_on)
    return [
        (text.HOLDER, account.holder_name),
        (text.ACCOUNT, account.account_number),
        (text.CASE_NUMBER, record.case_number),
        (text.PROGRAM, text.PROGRAM_NAMES[account.program_type]),
        (text.ACCOUNT_STATUS, text.ACCOUNT_STATUSES[account.status]),
        (text.TERM, term),
        (text.ISSUED, format_instant(get_current_time(), account.time_zone)),
    ]


def list_summary_fields(record: ProgramRecord) -> list[Field]:
    net_cents = sum(entry.amount_cents for entry in record.entries)
    paid_cents = -sum(
        entry.amount_cents
        for entry in record.entries
        if entry.kind in (EntryKind.payment, EntryKind.refund)
    )
    status_counts = Counter(visit.status for visit in record.visits)
    visit_counts = text.VISIT_COUNTS.format(
        attended=status_counts[AppointmentStatus.completed],
        missed=status_counts[AppointmentStatus.no_show],
        booked=sum(status_counts[status] for status in OPEN_STATUSES),
    )
    return [
        (text.OPENING_BALANCE, describe_balance(record.opening_balance_cents)),
        (text.CHARGES, format_money(net_cents + paid_cents)),
        (text.PAYMENTS, format_money(paid_cents)),
        (text.CLOSING_BALANCE, describe_balance(record.opening_balance_cents + net_cents)),
        (text.VISITS, visit_counts),
        (text.DOCUMENTS, str(len(record.documents))),
    ]


def list_sections(record: ProgramRecord) -> list[Section]:
    """An empty section is left out; the summary already shows its zero."""
    builders = (build_statement, build_code_purchases, build_visits, build_documents, build_notes)
    return [section for build in builders if (section := build(record)).rows]


def build_statement(record: ProgramRecord) -> Section:
    running_totals = accumulate(entry.amount_cents for entry in record.entries)
    return Section(
        text.STATEMENT,
        [
            Column(text.DATE, 17),
            Column(text.DESCRIPTION, 34),
            Column(text.CONFIRMATION, 19),
            Column(text.AMOUNT, 15, "RIGHT"),
            Column(text.BALANCE, 15, "RIGHT"),
        ],
        [
            [
                format_cell_date(entry.posted_on),
                describe_entry(entry),
                record.confirmation_numbers.get(entry.payment_id, "") if entry.payment_id else "",
                format_money(entry.amount_cents),
                format_money(record.opening_balance_cents + total_cents),
            ]
            for entry, total_cents in zip(record.entries, running_totals, strict=True)
        ],
    )


def build_code_purchases(record: ProgramRecord) -> Section:
    return Section(
        text.CODE_PURCHASES,
        [
            Column(text.DATE_AND_TIME, 30),
            Column(text.STATUS, 21),
            Column(text.CONFIRMATION, 34),
            Column(text.AMOUNT, 15, "RIGHT"),
        ],
        [
            [
                format_cell_instant(payment.created_at, record.account.time_zone),
                text.PAYMENT_STATUSES[payment.status],
                payment.confirmation_number,
                format_money(payment.amount_cents),
            ]
            for payment in record.code_purchases
        ],
    )


def build_visits(record: ProgramRecord) -> Section:
    return Section(
        text.VISITS,
        [
            Column(text.DATE_AND_TIME, 30),
            Column(text.VISIT, 21),
            Column(text.CENTER, 33),
            Column(text.STATUS, 16, "RIGHT"),
        ],
        [
            [
                format_cell_instant(visit.starts_at, visit.center.time_zone),
                get_visit_title(visit.kind, visit.program_type),
                visit.center.name,
                text.VISIT_STATUSES[visit.status],
            ]
            for visit in record.visits
        ],
    )


def build_documents(record: ProgramRecord) -> Section:
    return Section(
        text.DOCUMENTS,
        [
            Column(text.DATE_AND_TIME, 30),
            Column(text.DOCUMENT, 36),
            Column(text.REFERENCE, 18),
            Column(text.STATUS, 16, "RIGHT"),
        ],
        [
            [
                format_cell_instant(document.created_at, record.account.time_zone),
                build_text(document.title, document.title_es),
                document.reference,
                text.REPLACED if document.replaced_at else text.DOCUMENT_STATUSES[document.status],
            ]
            for document in record.documents
        ],
    )


def build_notes(record: ProgramRecord) -> Section:
    return Section(
        text.NOTES,
        [Column(text.DATE_AND_TIME, 30), Column(text.AUTHOR, 13), Column(text.NOTE, 57)],
        [
            [
                format_cell_instant(note.created_at, record.account.time_zone),
                text.NOTE_AUTHORS[note.author],
                note.body,
            ]
            for note in record.notes
        ],
    )
