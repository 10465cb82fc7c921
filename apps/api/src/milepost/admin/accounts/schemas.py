from typing import Literal

from milepost.account_lifecycle.schemas import LicenceLast4, WalkInAccount
from milepost.admin.fields import CalendarDate, DollarsAsCents
from milepost.auth.schemas import Contact
from milepost.core.field_types import (
    AdultBirthDate,
    EmailAddress,
    PersonName,
    PhoneNumber,
    ShortText,
)
from milepost.core.schemas import Schema


class CashPayment(Schema):
    amount_cents: DollarsAsCents


class Charge(CashPayment):
    description: ShortText


class Adjustment(Charge):
    direction: Literal["credit", "debit"]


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


class WalkIn(WalkInAccount):
    holder_dob: AdultBirthDate | None = None


class HolderDetails(Schema):
    holder_name: PersonName
    holder_dob: AdultBirthDate | None = None
    licence_last4: LicenceLast4
    contact_email: EmailAddress | None = None
    contact_phone: PhoneNumber | None = None


class SignInRecovery(Contact):
    identity_check: Literal["in_person", "by_phone"]
