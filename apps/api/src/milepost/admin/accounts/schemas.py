from typing import Literal

from milepost.admin.fields import CalendarDate, DollarsAsCents, Price
from milepost.auth.schemas import Contact
from milepost.core.field_types import ShortText
from milepost.core.schemas import Schema


class CashPayment(Schema):
    amount_cents: DollarsAsCents


class Charge(CashPayment):
    description: ShortText


class Adjustment(Charge):
    direction: Literal["credit", "debit"]


class MonthlyRate(Schema):
    rate_cents: Price | None = None


class UnlockCodeIssue(Schema):
    fee: Literal["cash", "waived"]


class ServiceDates(Schema):
    next_service_on: CalendarDate
    lockout_on: CalendarDate


class Term(Schema):
    starts_on: CalendarDate
    ends_on: CalendarDate


class Device(Schema):
    device_serial: ShortText


class SignInRecovery(Contact):
    identity_check: Literal["in_person", "by_phone"]
