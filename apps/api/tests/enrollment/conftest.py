import pytest

from dev.factories.centers import create_center, create_slot


@pytest.fixture
def details():
    return {
        "legalName": "José O’Neil-Núñez",
        "dob": "1990-01-01",
        "addressLine": "100 Example St",
        "city": "Dallas",
        "region": "tx",
        "postcode": "75201-1234",
        "licenceNumber": "4091-0263",
    }


@pytest.fixture
async def slot(session):
    center = await create_center(session, time_zone="America/Los_Angeles")
    return await create_slot(session, center, capacity=1)


@pytest.fixture
async def draft_id(client):
    """The id of the user's `enrolling` interlock account."""
    response = await client.put("/enrollment/program", json={"programType": "interlock"})
    return response.json()["draft"]["accountId"]
