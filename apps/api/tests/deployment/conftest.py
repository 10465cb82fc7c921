import pytest
from pydantic import SecretStr


@pytest.fixture
def environment(settings):
    """The environment variables of a valid deployment on loopback."""
    return {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings.model_dump(exclude_unset=True).items()
    }
