import pytest

from dev.factories.accounts import create_account
from dev.factories.forms import create_form, create_submission
from dev.factories.users import create_profile, create_user
from milepost.forms.errors import FormChangedError
from milepost.forms.service import list_missing_forms

FIELDS = [
    {"key": "name", "type": "text", "label": "Name", "label_es": "Nombre", "prefill": "legal_name"},
    {"key": "signature", "type": "signature", "label": "Signature"},
]
ANSWERS = {"name": "Ana Sample", "signature": "Ana Sample"}


@pytest.fixture
async def form(session):
    return await create_form(session, fields=FIELDS)


@pytest.fixture
def read_form(client, account):
    async def read(**headers):
        response = await client.get("/forms", params={"accountId": account.id}, headers=headers)
        return response.json()["items"][0]

    return read


@pytest.fixture
def save_draft(client, account):
    return lambda form, answers: client.put(
        f"/forms/{form.id}/draft", json={"accountId": str(account.id), "answers": answers}
    )


@pytest.fixture
def submit(client, account):
    return lambda form, answers=ANSWERS, account_id=account.id: client.post(
        f"/forms/{form.id}/submit", json={"accountId": str(account_id), "answers": answers}
    )


async def test_form_is_prefilled_from_the_profile(session, user, form, read_form):
    await create_profile(session, user, legal_name="Ana Sample")

    assert (await read_form())["answers"] == {"name": "Ana Sample"}


async def test_labels_fall_back_to_english_without_a_translation(form, read_form):
    fields = (await read_form(**{"Accept-Language": "es"}))["fields"]

    assert [field["label"] for field in fields] == ["Nombre", "Signature"]


async def test_drafts_add_up_and_are_not_validated(form, save_draft, read_form):
    await save_draft(form, {"name": "A"})
    await save_draft(form, {"signature": "-"})

    saved_form = await read_form()
    assert (saved_form["status"], saved_form["answers"]) == (
        "draft",
        {"name": "A", "signature": "-"},
    )


async def test_submit_reports_every_invalid_field(form, submit):
    response = await submit(form, {})

    assert response.status_code == 422
    assert set(response.json()["fields"]) == {"answers.name", "answers.signature"}


async def test_required_form_with_only_a_draft_is_missing(session, account, form, save_draft):
    await save_draft(form, ANSWERS)

    assert await list_missing_forms(session, account) == [form]


async def test_submitted_form_is_not_missing(session, account, form, save_draft, submit):
    await save_draft(form, ANSWERS)

    await submit(form)

    assert await list_missing_forms(session, account) == []


async def test_optional_form_is_not_missing(session, account):
    await create_form(session, title="Survey", is_required=False)

    assert await list_missing_forms(session, account) == []


async def test_queued_draft_does_not_undo_a_submission(form, save_draft, submit, read_form):
    await submit(form)

    response = await save_draft(form, {"name": "An"})

    assert (response.status_code, (await read_form())["answers"]) == (204, ANSWERS)


async def test_repeated_submission_keeps_the_first_time(form, submit):
    first_response = await submit(form)

    assert (await submit(form)).json() == first_response.json()


async def test_submission_is_final_after_enrollment(form, submit):
    await submit(form)

    assert (await submit(form, ANSWERS | {"name": "Bo"})).json()["code"] == "already_submitted"


async def test_submission_can_be_corrected_while_enrolling(session, user, form, submit):
    draft_account = await create_account(session, user, status="enrolling")
    await submit(form, ANSWERS, draft_account.id)

    response = await submit(form, ANSWERS | {"name": "Bo"}, draft_account.id)

    assert response.json()["answers"]["name"] == "Bo"


async def test_submission_keeps_the_version_that_was_signed(session, form, submit, read_form):
    await submit(form)

    await create_form(session, replaces=form, title="New agreement")

    signed_form = await read_form()
    assert (signed_form["version"], signed_form["title"]) == (1, "Program agreement")


async def test_superseded_version_cannot_be_submitted(session, form, submit):
    await create_form(session, replaces=form)

    assert (await submit(form)).json()["code"] == "form_changed"


async def test_new_version_keeps_a_draft_but_not_its_signature(
    session, form, save_draft, read_form
):
    await save_draft(form, ANSWERS)

    await create_form(session, replaces=form, fields=FIELDS)

    assert (await read_form())["answers"] == {"name": "Ana Sample"}


async def test_superseded_version_cannot_be_replaced_again(session, form):
    await create_form(session, replaces=form)

    with pytest.raises(FormChangedError):
        await create_form(session, replaces=form)


async def test_form_of_another_program_gets_404(session, submit):
    assert (await submit(await create_form(session, program_type="mobile"))).status_code == 404


async def test_later_owner_sees_no_earlier_answers(session, account, form, sign_in):
    await create_submission(session, account, form)
    later_owner = await create_user(session)
    account.user_id = later_owner.id

    response = await (await sign_in(later_owner)).get("/forms", params={"accountId": account.id})

    assert "signature" not in response.json()["items"][0]["answers"]
