"""The base view and the inputs that the publishing pages share."""

from typing import Annotated, TypeVar

from pydantic import AfterValidator, Field

from milepost.accounts.models import ProgramType
from milepost.admin.errors import build_staff_text
from milepost.admin.fields import FormField, build_choices
from milepost.admin.pages import MenuGroup, StaffView
from milepost.core.errors import InvalidValueError

ItemT = TypeVar("ItemT")


class PublishingView(StaffView):
    menu_group = MenuGroup.publish
    is_admin_only = True


def require_selection(items: list[ItemT]) -> list[ItemT]:
    if not items:
        raise InvalidValueError(build_staff_text("Choose at least one."))
    return list(dict.fromkeys(items))


Selection = Annotated[list[ItemT], AfterValidator(require_selection)]
"""The value of a "checkboxes" input that needs a checked box."""
SortOrder = Annotated[int, Field(ge=0, le=1000)]

PROGRAMS_FIELD = FormField(
    "program_types", "Programs", "checkboxes", choices=build_choices(*ProgramType)
)
TITLE_FIELDS = [
    FormField("title", "Title", is_half_width=True),
    FormField("title_es", "Title in Spanish", is_optional=True, is_half_width=True),
]
SORT_ORDER_FIELD = FormField(
    "sort_order",
    "Position in the list",
    "number",
    hint="Lower numbers come first.",
    is_optional=True,
    is_half_width=True,
)
