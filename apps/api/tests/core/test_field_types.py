import pytest

from milepost.core import field_types
from milepost.core.errors import InvalidValueError


@pytest.mark.parametrize("spelling", ["07837", " 07837 ", "07837-1234", "078371234"])
def test_zip_code_spellings_give_five_digits(spelling):
    assert field_types.normalize_zip_code(spelling) == "07837"


def test_short_zip_code_is_refused():
    with pytest.raises(InvalidValueError, match="5-digit"):
        field_types.normalize_zip_code("7837")


def test_name_keeps_accents_and_punctuation():
    assert field_types.normalize_name(" José  O’Neil-Núñez ") == "José O’Neil-Núñez"


@pytest.mark.parametrize("spelling", ["4821-0937", "4821 0937", " 48210937"])
def test_account_number_spellings_give_one_identifier(spelling):
    assert field_types.normalize_identifier(spelling) == "48210937"


@pytest.mark.parametrize(
    ("spelling", "expected_code"),
    [
        ("Texas", "TX"),
        (" new  york ", "NY"),
        ("n.j.", "NJ"),
        ("Washington", "WA"),
        ("Washington, D.C.", "DC"),
        ("U.S. Virgin Islands", "VI"),
    ],
)
def test_state_spellings_give_the_code(spelling, expected_code):
    assert field_types.normalize_state(spelling) == expected_code


@pytest.mark.parametrize("spelling", ["Texs", "Carolina", "Ontario", ""])
def test_unknown_state_is_refused(spelling):
    with pytest.raises(InvalidValueError, match="like TX or Texas"):
        field_types.normalize_state(spelling)
