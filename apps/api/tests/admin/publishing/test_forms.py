import pytest
from sqlmodel import col, select

from dev.factories.forms import create_form
from milepost.forms.definitions import parse_fields
from milepost.forms.models import FormDefinition

SIGNATURE = {"label": "Signature", "label_es": "Firma", "type": "signature", "required": "on"}
CHOICE = {"label": "Owner", "type": "choice", "options": "Me\r\n\r\nFamily\r\n"}


def build_form(*rows):
    """Row ids descend, as after reordering, so that only the posted order can decide."""
    row_ids = list(range(len(rows), 0, -1))
    inputs = {
        f"fields.{row_id}.{name}": value
        for row_id, row in zip(row_ids, rows, strict=True)
        for name, value in row.items()
    }
    return {"program_types": ["interlock"], "title": "Agreement", "fields": row_ids, **inputs}


async def list_versions(session):
    statement = select(FormDefinition).order_by(col(FormDefinition.version))
    return (await session.exec(statement.execution_options(populate_existing=True))).all()


async def test_questions_are_published_in_order_in_both_languages(admin_client, session):
    values = build_form(CHOICE | {"options_es": "Yo\r\nFamiliar"}, SIGNATURE)

    await admin_client.submit("/admin/forms/new", **values)

    [form] = await list_versions(session)
    choice, signature = parse_fields(form)
    options = [(option.label, option.label_es) for option in choice.options]
    assert options == [("Me", "Yo"), ("Family", "Familiar")]
    assert (choice.required, signature.required, signature.label_es) == (False, True, "Firma")


@pytest.mark.parametrize(
    ("rows", "message"),
    [
        ([], "Add from 1 to 50 questions."),
        ([SIGNATURE | {"label": ""}], "This is required."),
        ([CHOICE | {"options": "Me"}], "at least two options"),
        ([CHOICE | {"options": "Me\n" + "x" * 201}], "Use at most 200 characters."),
        ([CHOICE | {"options_es": "Yo"}], "as many choices in Spanish as in English"),
        ([SIGNATURE | {"prefill": "legal_name"}], "cannot be prefilled"),
        ([SIGNATURE | {"pattern": "("}], "Enter a valid RE2 pattern."),
    ],
)
async def test_invalid_questions_name_the_cause(admin_client, rows, message):
    response = await admin_client.submit("/admin/forms/new", **build_form(*rows))

    assert response.status_code == 422
    assert message in response.text


async def test_refused_form_keeps_its_questions(admin_client):
    values = build_form(SIGNATURE, CHOICE) | {"title": ""}

    response = await admin_client.submit("/admin/forms/new", **values)

    assert 'value="Firma"' in response.text
    assert "Me\n\nFamily\n</textarea>" in response.text


async def test_editor_carries_each_field_key(admin_client, session):
    form = await create_form(session)

    response = await admin_client.get(f"/admin/forms/{form.id}/edit")

    assert 'name="fields.0.key" value="signature"' in response.text


async def test_edit_publishes_the_next_version(admin_client, session):
    form = await create_form(session, program_type="mobile")
    values = build_form(SIGNATURE | {"key": "signature"})

    await admin_client.submit(f"/admin/forms/{form.id}/edit", **values)

    first, second = await list_versions(session)
    assert (first.title, first.is_current) == ("Program agreement", False)
    assert (second.series_id, second.version, second.program_type) == (form.series_id, 2, "mobile")
    assert parse_fields(second)[0].key == "signature"


async def test_edit_of_a_replaced_version_is_refused(admin_client, session):
    form = await create_form(session)
    await create_form(session, replaces=form)

    response = await admin_client.submit(f"/admin/forms/{form.id}/edit", **build_form(SIGNATURE))

    assert "Someone else changed or retired this form." in response.text
    assert len(await list_versions(session)) == 2


async def test_retired_form_leaves_the_list(admin_client, session):
    retired_form, kept_form = await create_form(session), await create_form(session)

    await admin_client.submit(f"/admin/forms/{retired_form.id}/retire")

    page = (await admin_client.get("/admin/forms")).text
    assert str(kept_form.id) in page
    assert str(retired_form.id) not in page
