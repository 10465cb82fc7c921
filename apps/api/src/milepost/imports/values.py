"""Parses cell text as spreadsheets save it. Each ValueError names the cause and the fix."""

import re
import unicodedata
from collections.abc import Callable, Mapping
from decimal import Decimal
from typing import TypeVar

from milepost.core import field_types
from milepost.core.i18n import format_money

MAX_TEXT_LENGTH = 200
MAX_IDENTIFIER_LENGTH = 40
MAX_AMOUNT_CENTS = 10_000_000
LICENCE_DIGIT_COUNT = 4
UNCALCULATED_FORMULA = "=…"
"""Stands for a workbook cell whose formula has no saved result."""

ValueT = TypeVar("ValueT")

INVISIBLE_CHARACTERS = dict.fromkeys(map(ord, "\u200b\u200e\u200f\u202a\u202c\u202d\u2060\ufeff"))
PLAIN_CELL_PATTERN = re.compile(rf"[A-Za-z0-9][!-~]{{0,{MAX_TEXT_LENGTH - 1}}}")
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f]")
FORMULA_ERROR_PATTERN = re.compile(r"#(N/A|[A-Z/0_]+[!?]|#{2,})")
# UTF-8 that an earlier program read as Windows-1252, or characters that it could not decode.
MISDECODED_TEXT_PATTERN = re.compile("\ufffd|Ã[\u0080-\u00bf‘“‰]|â€")  # noqa: RUF001
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"-?\d([.,]\d+E\+?|E\+)\d+", re.IGNORECASE)
AMOUNT_PATTERN = re.compile(
    r"(?P<prefix>[-+(]?)(?P<whole>[1-9]\d{0,2}(,\d{3})+|\d*)(?P<fraction>\.\d*)?(?P<suffix>[-)]|CR|)"
)

TIME_ZONE_BY_NAME = {
    name: time_zone
    for time_zone, names in {
        "America/New_York": ("eastern", "et", "est", "edt"),
        "America/Chicago": ("central", "ct", "cst", "cdt"),
        "America/Denver": ("mountain", "mt", "mst", "mdt"),
        "America/Phoenix": ("arizona",),
        "America/Los_Angeles": ("pacific", "pt", "pst", "pdt"),
        "America/Anchorage": ("alaska", "akst", "akdt"),
        "Pacific/Honolulu": ("hawaii", "hst"),
    }.items()
    for name in names
}


def clean_cell(cell: str) -> str:
    """Collapse white space, and unwrap the `="007"` and `'007` that protect leading zeros."""
    if PLAIN_CELL_PATTERN.fullmatch(cell):
        return cell
    if cell == UNCALCULATED_FORMULA:
        raise ValueError("This formula has no result yet. Open the workbook and save it again.")
    if not cell.isascii():
        if MISDECODED_TEXT_PATTERN.search(cell):
            raise ValueError("An earlier save garbled this text's encoding. Export it again.")
        cell = unicodedata.normalize("NFC", cell.translate(INVISIBLE_CHARACTERS))
    text = " ".join(cell.split())
    if len(text) > MAX_TEXT_LENGTH:
        raise ValueError(f"Use at most {MAX_TEXT_LENGTH} characters.")
    if CONTROL_CHARACTER_PATTERN.search(text):
        raise ValueError("This holds a control character. Type the value again.")
    if text.startswith("#") and FORMULA_ERROR_PATTERN.fullmatch(text):
        raise ValueError("This is a spreadsheet error. Replace it with the value.")
    if text.startswith('="') and text.endswith('"'):
        return text[2:-1]
    return text[1:] if text.startswith("'") and text[1:2].isdigit() else text


def refuse_scientific_notation(text: str) -> None:
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        raise ValueError(
            "Scientific notation drops digits. Format the column as text and export it again."
        )


def parse_identifier(text: str) -> str:
    """Undo what a spreadsheet adds to digits that it takes for a number."""
    refuse_scientific_notation(text)
    is_ascii = text.isascii() or all(
        character.isascii() for character in text if character.isalnum()
    )
    if len(text) > MAX_IDENTIFIER_LENGTH or not (
        is_ascii and field_types.normalize_identifier(text)
    ):
        raise ValueError(f"Enter up to {MAX_IDENTIFIER_LENGTH} letters (A to Z) and digits.")
    if match := re.fullmatch(r"(\d{1,3}(?:,\d{3})+|\d+)(?:\.0{1,2})?", text):
        return match[1].replace(",", "")
    return text


def parse_licence_last4(text: str) -> str:
    identifier = field_types.normalize_identifier(parse_identifier(text))
    if identifier.isdigit() and text[0].isdigit():
        identifier = identifier.zfill(LICENCE_DIGIT_COUNT)
    last4 = identifier[-LICENCE_DIGIT_COUNT:]
    if len(last4) < LICENCE_DIGIT_COUNT:
        raise ValueError("Enter the license number or its last 4 characters.")
    return last4


def parse_zip_code(text: str) -> str:
    zip_code = parse_identifier(text)
    # No ZIP code starts with more than two zeros.
    if re.fullmatch(r"\d{3,4}(-\d{4})?|\d{7,8}", zip_code):
        has_extension = len(zip_code) > 5
        zip_code = zip_code.replace("-", "").zfill(9 if has_extension else 5)
    return field_types.normalize_zip_code(zip_code)


def parse_phone(text: str) -> str:
    return field_types.normalize_phone(parse_identifier(text))


def parse_cents(text: str) -> int:
    """A minus sign, parentheses or "CR" make the amount negative."""
    refuse_scientific_notation(text)
    amount = re.sub(
        r"USD|US\$|\$|(?<!\d) | (?!\d\d?\b)", "", text.upper().replace("\N{MINUS SIGN}", "-")
    )
    if amount == "-":
        return 0
    if re.fullmatch(r"[-+(]?[\d.]*\d,\d{1,2}[-)]?", amount):
        raise ValueError("A decimal comma is ambiguous. Write dollars like 1,200.50.")
    match = AMOUNT_PATTERN.fullmatch(amount)
    digits = match and match["whole"].replace(",", "") + (match["fraction"] or "")
    if not match or not digits or digits == "." or amount.count("(") != amount.count(")"):
        raise ValueError("Enter an amount in dollars, like 1,200.50.")
    cents = Decimal(digits) * 100
    if cents != cents.to_integral_value() or re.fullmatch(r"[1-9]\d{0,2}\.\d{3}", digits):
        raise ValueError("More than two decimals is ambiguous. Write dollars like 1,200.50.")
    if cents > MAX_AMOUNT_CENTS:
        raise ValueError(f"The maximum is {format_money(MAX_AMOUNT_CENTS)}.")
    return -int(cents) if match["prefix"] == "-" or match["suffix"] else int(cents)


def parse_price_cents(text: str) -> int:
    cents = parse_cents(text)
    if cents < 0:
        raise ValueError("This cannot be negative.")
    return cents


def parse_time_zone(text: str) -> str:
    name = re.sub(r"^us/| (standard |daylight )?time$", "", text.lower())
    return TIME_ZONE_BY_NAME.get(name) or field_types.validate_time_zone(
        text.title().replace(" ", "_") if text.islower() or text.isupper() else text
    )


def build_choice_parser(choices: Mapping[str, ValueT]) -> Callable[[str], ValueT]:
    """Match a key of `choices`, ignoring case, spaces and punctuation."""
    value_by_key = {
        field_types.normalize_identifier(name): value for name, value in choices.items()
    }
    first_names = {value: name for name, value in reversed(list(choices.items()))}
    message = f"Enter one of: {', '.join(sorted(first_names.values()))}."

    def parse_choice(text: str) -> ValueT:
        key = field_types.normalize_identifier(text)
        if key not in value_by_key:
            raise ValueError(message)
        return value_by_key[key]

    return parse_choice


def build_decimal_parser(minimum: int, maximum: int) -> Callable[[str], float]:
    def parse_decimal(text: str) -> float:
        refuse_scientific_notation(text)
        number = text.replace("\N{MINUS SIGN}", "-").removesuffix("°")
        if not re.fullmatch(r"[-+]?\d+(\.\d+)?", number) or not minimum <= float(number) <= maximum:
            raise ValueError(f"Enter a number from {minimum} to {maximum}, with a decimal point.")
        return float(number)

    return parse_decimal


def build_integer_parser(minimum: int, maximum: int) -> Callable[[str], int]:
    def parse_integer(text: str) -> int:
        match = re.fullmatch(r"(\d+)(\.0+)?", text)
        if match is None or not minimum <= int(match[1]) <= maximum:
            raise ValueError(f"Enter a whole number from {minimum} to {maximum}.")
        return int(match[1])

    return parse_integer
