from dataclasses import replace

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request
from starlette.responses import Response

from milepost.accounts.models import ProgramType
from milepost.admin.fields import get_label
from milepost.admin.filters import format_labels
from milepost.admin.forms import Change, Form, form_route, handle_confirmation, handle_form
from milepost.admin.pages import list_records, load_record, page_route, render
from milepost.admin.publishing.common import PROGRAMS_FIELD, PublishingView
from milepost.admin.publishing.form_inputs import (
    CONTENT_FIELDS,
    FIELD_ROWS,
    FormInput,
    convert_field_to_row,
)
from milepost.forms.definitions import parse_fields
from milepost.forms.models import FormDefinition
from milepost.forms.staff import publish_form, retire_form

FORMS_URL = "/admin/forms"

NEW_FORM_EDITOR = Form(
    title="New form",
    description="Where you leave the Spanish blank, clients see the English.",
    fields=[PROGRAMS_FIELD, *CONTENT_FIELDS],
    initial={"is_required": True, "fields": [FIELD_ROWS.new_row]},
    submit_label="Publish form",
    return_url=FORMS_URL,
    template="publishing/form_editor.html",
    row_list=FIELD_ROWS,
    is_wide=True,
)


class FormsView(PublishingView):
    path = "/forms"
    menu_label = "Forms"
    icon = "fa-solid fa-file-signature"
    menu_order = 23
    max_body_size = 2 * 2**20

    @page_route("")
    async def index(self, request: Request) -> Response:
        statement = (
            select(FormDefinition)
            .where(col(FormDefinition.is_current))
            .order_by(col(FormDefinition.sort_order), col(FormDefinition.title))
        )
        items = await list_records(request, statement)
        return render(
            request, "publishing/forms.html", title="Forms", items=items, programs=ProgramType
        )

    @form_route("/new")
    async def add_form(self, request: Request) -> Response:
        async def submit(session: AsyncSession, data: FormInput) -> Change:
            for content in data.build_contents():
                await publish_form(session, content)
            programs = format_labels(data.program_types)
            return Change("form.publish", f"Published “{data.title}” for {programs}.")

        return await handle_form(request, NEW_FORM_EDITOR, FormInput, submit)

    @form_route("/{id:uuid}/edit")
    async def edit_form(self, request: Request) -> Response:
        definition = await load_record(request, FormDefinition)
        program_label, next_version = get_label(definition.program_type), definition.version + 1

        async def submit(session: AsyncSession, data: FormInput) -> Change:
            [content] = data.build_contents()
            await publish_form(session, content, replaces_id=definition.id)
            summary = f"Published version {next_version} of “{data.title}” for {program_label}."
            return Change("form.publish", summary)

        rows = [convert_field_to_row(field) for field in parse_fields(definition)]
        form = replace(
            NEW_FORM_EDITOR,
            title=f"Edit {definition.title}",
            subtitle=f"{program_label} · version {definition.version}",
            description="Clients who already submitted it keep the version that they signed.",
            fields=CONTENT_FIELDS,
            initial=definition.model_dump() | {"fields": rows},
            submit_label=f"Publish version {next_version}",
            fixed_values={"program_types": [definition.program_type]},
        )
        return await handle_form(request, form, FormInput, submit)

    @form_route("/{id:uuid}/retire")
    async def retire_definition(self, request: Request) -> Response:
        definition = await load_record(request, FormDefinition)
        program_label = get_label(definition.program_type)
        form = Form(
            title=f"Retire {definition.title}?",
            description=f"{program_label} clients are no longer asked for it. Forms that they "
            "submitted are kept. This cannot be undone.",
            submit_label="Retire form",
            is_destructive=True,
            return_url=FORMS_URL,
        )
        change = Change("form.retire", f"Retired “{definition.title}” for {program_label}.")
        return await handle_confirmation(
            request, form, change, lambda session: retire_form(session, definition.id)
        )


VIEWS = [FormsView()]
