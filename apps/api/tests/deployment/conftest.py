import pytest

from dev.settings import build_environment


@pytest.fixture
def environment(settings):
    """The environment variables of a valid deployment on loopback."""
    return build_environment(settings)
