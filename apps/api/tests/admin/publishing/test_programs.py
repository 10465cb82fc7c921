import pytest
from sqlmodel import select

from dev.factories.appointments import create_service_policies
from dev.factories.billing import create_fees
from dev.factories.centers import create_center
from dev.factories.documents import create_document_type
from milepost.admin.publishing.setup import list_setup_steps
from milepost.appointments.models import ServicePolicy
from milepost.billing.models import Fee
from milepost.documents.models import DocumentType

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


async def test_service_interval_shows_the_days_until_lockout(admin_client, session):
    url = "/admin/service-intervals/edit?program=mobile"

    await admin_client.submit(url, interval_days=60, grace_days=7)

    policy = await session.get(ServicePolicy, "mobile")
    assert (policy.interval_days, policy.grace_days) == (60, 7)
    assert "67 days" in (await admin_client.get("/admin/service-intervals")).text


async def test_removing_an_interval_keeps_the_other_program(admin_client, session):
    await create_service_policies(session)

    await admin_client.submit("/admin/service-intervals/remove?program=mobile")

    assert (await session.exec(select(ServicePolicy.program_type))).all() == ["interlock"]


async def test_document_type_is_published_for_each_program(admin_client, session):
    await admin_client.submit(
        "/admin/document-types/new",
        program_types=["interlock", "mobile"],
        title="Court order",
        is_required="on",
    )

    first, second = await session.exec(select(DocumentType))
    assert {first.program_type, second.program_type} == {"interlock", "mobile"}
    assert first.key == second.key
    assert "Court order" in (await admin_client.get("/admin/document-types")).text


async def test_duplicate_document_title_is_refused(admin_client, session):
    await create_document_type(session, title="Court order")

    response = await admin_client.submit(
        "/admin/document-types/new", program_types=["interlock"], title="court order"
    )

    assert "Interlock already has a type with this title." in response.text


async def test_edited_document_type_keeps_its_key(admin_client, session):
    document_type = await create_document_type(session, key="licence")

    await admin_client.submit(f"/admin/document-types/{document_type.id}/edit", title="Photo ID")

    rows = await session.exec(select(DocumentType.key, DocumentType.title))
    assert rows.all() == [("licence", "Photo ID")]


async def test_checklist_of_an_empty_database_has_nothing_done(admin_client):
    response = await admin_client.get("/admin/checklist")

    assert response.text.count(">To do<") == 6
    assert ">Done<" not in response.text


async def test_checklist_marks_what_is_published(session):
    await create_center(session)
    await create_fees(session)

    steps = await list_setup_steps(session)

    assert [step.title for step, is_done in steps if is_done] == ["Add a center", "Set your fees"]


async def test_today_offers_the_checklist_to_admins_only(admin_client, agent_client):
    admin_page, agent_page = await admin_client.get("/admin/"), await agent_client.get("/admin/")

    assert "Setup has 6 steps left. Next: add a center." in admin_page.text
    assert "Finish setup" not in agent_page.text
