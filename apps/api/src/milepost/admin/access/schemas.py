from milepost.admin.access.models import StaffRole
from milepost.auth.schemas import Code, NewPassword, Password
from milepost.core.field_types import EmailAddress, PersonName
from milepost.core.schemas import Schema


class StaffCredentials(Schema):
    email: EmailAddress
    password: Password
    code: Code


class StaffSetup(Schema):
    new_password: NewPassword
    code: Code


class StaffChange(Schema):
    name: PersonName
    role: StaffRole
    is_active: bool


class StaffInvitation(Schema):
    name: PersonName
    email: EmailAddress
    role: StaffRole
