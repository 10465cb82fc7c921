"""Builds an account holder's name from a full-name column or from separate columns."""

import unicodedata

from milepost.core.field_types import normalize_name
from milepost.imports.columns import EMPTY_MARKERS, Column
from milepost.imports.errors import InvalidCellError
from milepost.imports.values import MAX_TEXT_LENGTH

NAMES_LIKE_EMPTY_MARKERS = {"Nan", "Null"}
NO_MIDDLE_NAME_MARKERS = {"nmn", "nmi"}


def parse_name_part(text: str) -> str:
    """Only case tells the names "Nan" and "Null" from an export's "NaN" and "NULL"."""
    is_empty = text.lower() in EMPTY_MARKERS and text not in NAMES_LIKE_EMPTY_MARKERS
    return "" if is_empty else normalize_name(text)


FULL_NAME_COLUMN = Column(
    "Name",
    normalize_name,
    ("Client name", "Full name", "Legal name"),
    is_header_required=True,
    alternative_fields=("first_name", "last_name"),
)
FIRST_NAME_COLUMN = Column(
    "First name", parse_name_part, ("First", "Given name", "FName"), empty_markers=frozenset()
)
MIDDLE_NAME_COLUMN = Column(
    "Middle name",
    normalize_name,
    ("Middle", "Middle initial", "MI", "MName"),
    empty_markers=EMPTY_MARKERS | NO_MIDDLE_NAME_MARKERS,
)
LAST_NAME_COLUMN = Column(
    "Last name",
    parse_name_part,
    ("Last", "Surname", "Family name", "LName"),
    empty_markers=frozenset(),
)
SUFFIX_COLUMN = Column("Suffix", str, ("Name suffix",))


def fold_name(name: str) -> str:
    """Return the letters of `name`, without case or accents."""
    return "".join(filter(str.isalpha, unicodedata.normalize("NFKD", name).casefold()))


def validate_full_name(full_name: str, *, first_name: str, last_name: str) -> None:
    for label, part in (("first name", first_name), ("last name", last_name)):
        if part and fold_name(part) not in fold_name(full_name):
            raise InvalidCellError(
                "holder_name",
                f"This does not include the row's {label}. Correct one, or delete either the "
                "full-name column or the separate ones.",
            )


def join_name_parts(*, first_name: str, middle_name: str, last_name: str, suffix: str) -> str:
    if not first_name and not last_name:
        raise InvalidCellError("holder_name", "This is required.")
    if not first_name or not last_name:
        raise InvalidCellError(
            "last_name" if first_name else "first_name",
            "Give both a first and a last name, or the whole name in a Name column.",
        )
    full_name = " ".join(filter(None, (first_name, middle_name, last_name, suffix)))
    if len(full_name) > MAX_TEXT_LENGTH:
        message = f"The whole name can have at most {MAX_TEXT_LENGTH} characters."
        raise InvalidCellError("last_name", message)
    return full_name
