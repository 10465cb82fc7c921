import pytest
from pydantic import ValidationError

from milepost.core.settings import Settings


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("secret_key", "too short"),
        ("secret_key", "change-me-to-a-long-random-value-0123456789"),
        ("processor_api_key", "xxxxxxxxxxxxxxxx"),
        ("public_url", "http://milepost.example.com"),
        ("processor_url", "http://processor.example.com"),
        ("time_zone", "Central"),
    ],
)
def test_unsafe_setting_is_refused(settings, name, value):
    with pytest.raises(ValidationError, match=name):
        Settings.model_validate(settings.model_dump() | {name: value})


def test_https_address_is_accepted(settings):
    values = settings.model_dump() | {"public_url": "https://milepost.example.com/"}

    assert Settings.model_validate(values).public_url == "https://milepost.example.com"
