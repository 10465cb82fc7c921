from milepost.core.errors import UnprocessableError
from milepost.core.i18n import Text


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
