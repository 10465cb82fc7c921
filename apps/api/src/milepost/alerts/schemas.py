import re
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints

from milepost.alerts.models import AlertKind
from milepost.core.clock import get_current_time
from milepost.core.errors import InvalidValueError
from milepost.core.field_types import StateCode
from milepost.core.i18n import Text
from milepost.core.schemas import Schema
from milepost.core.states import STATE_NAME_BY_CODE
from milepost.notifications.models import Category, Channel, Platform

SENSITIVE_WORD_PATTERN = re.compile(
    r"\b(alcohol\w*|breath\w*|interlocks?|ignition|devices?|unlock\w*|lockouts?|dui|dwi|probation"
    r"|courts?|your case|alcoholímetros?|aliento|dispositivos?|desbloque\w*|bloqueos?|encendido"
    r"|tribunal\w*|su caso|libertad condicional)\b",
    re.IGNORECASE,
)
SENSITIVE_TITLE = Text(
    en="The title shows on lock screens. Move “{word}” to the message.",
    es="El título se ve en la pantalla bloqueada. Pase “{word}” al mensaje.",
)
PAST_EXPIRY = Text(en="Choose a time in the future.", es="Elija una fecha y hora futuras.")


def validate_lock_screen_text(value: str) -> str:
    if match := SENSITIVE_WORD_PATTERN.search(value):
        raise InvalidValueError(SENSITIVE_TITLE.format(word=match[0]))
    return value


def validate_future_time(value: datetime) -> datetime:
    if value <= get_current_time():
        raise InvalidValueError(PAST_EXPIRY)
    return value


AlertTitle = Annotated[
    str, StringConstraints(min_length=1, max_length=80), AfterValidator(validate_lock_screen_text)
]
AlertBody = Annotated[str, StringConstraints(min_length=1, max_length=2000)]


class AlertCreate(Schema):
    kind: AlertKind
    title: AlertTitle
    body: AlertBody
    title_es: AlertTitle | None = None
    body_es: AlertBody | None = None
    regions: list[StateCode] = Field(default_factory=list, max_length=len(STATE_NAME_BY_CODE))
    expires_at: Annotated[AwareDatetime, AfterValidator(validate_future_time)]


class AudienceSize(Schema):
    client_count: int
    device_count: int
    """The phones that get the push."""


class InboxItem(Schema):
    """A notification to one user, or an alert."""

    id: UUID
    kind: Literal["account", "service_alert", "emergency_alert"]
    category: Category | None = None
    title: str
    body: str
    link: str | None = None
    """The app route that a notification is about."""
    created_at: datetime
    expires_at: datetime | None = None
    read_at: datetime | None
    is_unread: bool
    """False for an expired alert, even if `read_at` is null."""


class InboxSummary(Schema):
    unread_count: int
    alerts: list[InboxItem]
    """The unexpired alerts: emergencies first, then newest first."""


class CategoryPreference(Schema):
    category: Category
    channels: list[Channel] = Field(max_length=len(Channel))


class PreferencesUpdate(Schema):
    items: list[CategoryPreference] = Field(max_length=len(Category))
    """A category that is left out keeps its channels."""


class PreferencesRead(Schema):
    items: list[CategoryPreference]
    email: str | None
    phone: str | None
    consented_channels: list[Channel]
    """Which of text and call the user has agreed to at `phone`."""


class PushRegistration(Schema):
    # A B-tree index entry holds at most 2,704 bytes.
    token: Annotated[str, StringConstraints(pattern=r"^[!-~]+$", max_length=2000)]
    platform: Platform
