import pytest
from sqlmodel import select

from milepost.billing.models import Fee

PRICES = {
    "monthly_cents": "$1,075.5",
    "installation_cents": "120",
    "calibration_cents": "0",
    "removal_cents": "49.99",
    "unlock_code_cents": "25.00",
}


async def test_fees_are_entered_in_dollars(admin_client, session):
    await admin_client.submit("/admin/fees/edit?program=interlock", **PRICES)

    fee = await session.get(Fee, "interlock")
    assert [getattr(fee, name) for name in PRICES] == [107_550, 12_000, 0, 4999, 2500]
    assert "$1,075.50" in (await admin_client.get("/admin/fees")).text


async def test_edited_fees_replace_the_published_ones(admin_client, session):
    await admin_client.submit("/admin/fees/edit?program=mobile", **PRICES)

    await admin_client.submit("/admin/fees/edit?program=mobile", **PRICES | {"monthly_cents": "80"})

    assert (await session.exec(select(Fee.monthly_cents))).all() == [8000]


@pytest.mark.parametrize(
    ("price", "message"),
    [
        ("-5", "Enter an amount in dollars"),
        ("7500", "Enter up to $5,000.00."),
        ("0.50", "Enter 0 or at least $1.00."),
        ("", "This is required."),
    ],
)
async def test_invalid_price_names_the_cause(admin_client, price, message):
    values = PRICES | {"unlock_code_cents": price}

    response = await admin_client.submit("/admin/fees/edit?program=interlock", **values)

    assert message in response.text
    assert 'value="49.99"' in response.text


async def test_checkin_has_no_device_fees(admin_client):
    response = await admin_client.get("/admin/fees/edit?program=checkin")

    assert "Monthly fee" in response.text
    assert "Unlock code" not in response.text
