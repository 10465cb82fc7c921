from milepost.auth.errors import ContactInUseError
from milepost.core.errors import UnprocessableError
from milepost.core.field_types import UNDERAGE
from milepost.core.i18n import Text
from milepost.forms.errors import FormChangedError


def build_staff_text(message: str) -> Text:
    """Wrap `message` for an error type that needs a `Text`. The back office is in English."""
    return Text(en=message, es=message)


class FormError(UnprocessableError):
    """A refusal that only staff see, shown beside the input `field_name` or above the form."""

    code = "form_error"
    message = build_staff_text("{text}")

    def __init__(self, text: str, *, field_name: str | None = None) -> None:
        super().__init__(text=text)
        self.fields = {field_name: self.message} if field_name else {}


# Services word these for the client.
STAFF_WORDING = {
    ContactInUseError.message: "Another app user signs in with this. Ask for a different one.",
    FormChangedError.message: (
        "Someone else changed or retired this form. Open it again from the list of forms."
    ),
    UNDERAGE: "The holder must be 18 or older. Check the year.",
}


def get_staff_message(message: Text) -> str:
    return STAFF_WORDING.get(message, message.en)
