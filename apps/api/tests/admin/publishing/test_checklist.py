from dev.factories.billing import create_fees
from dev.factories.centers import create_center
from milepost.admin.publishing.setup import list_setup_steps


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
