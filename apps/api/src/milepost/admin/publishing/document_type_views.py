from uuid import uuid4

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request
from starlette.responses import Response

from milepost.accounts.models import ProgramType
from milepost.admin.errors import FormError
from milepost.admin.fields import FormField, get_label
from milepost.admin.filters import format_labels
from milepost.admin.forms import Change, Form, form_route, handle_form
from milepost.admin.pages import list_records, load_record, page_route, render
from milepost.admin.publishing.common import (
    PROGRAMS_FIELD,
    SORT_ORDER_FIELD,
    TITLE_FIELDS,
    PublishingView,
    Selection,
)
from milepost.documents.models import DocumentType
from milepost.documents.schemas import DocumentTypeDraft
from milepost.documents.staff import publish_document_type

TYPES_URL = "/admin/document-types"
DETAIL_FIELDS = [
    *TITLE_FIELDS,
    FormField("hint", "What to send", hint="Like “Front side, all corners.”", is_optional=True),
    FormField("hint_es", "What to send, in Spanish", is_optional=True),
    SORT_ORDER_FIELD,
    FormField("is_required", "Clients must upload it to enroll", "checkbox"),
]
PUBLISHED_FIELD = FormField(
    "is_published",
    "Show in the app",
    "checkbox",
    hint="A hidden type is not asked for. Documents already sent are kept.",
)


class NewTypeInput(DocumentTypeDraft):
    """One type for each of `program_types`."""

    program_type: ProgramType = ProgramType.interlock
    program_types: Selection[ProgramType]


async def publish_with_unique_title(session: AsyncSession, draft: DocumentTypeDraft) -> None:
    duplicates = select(DocumentType).where(
        DocumentType.program_type == draft.program_type,
        DocumentType.key != draft.key,
        func.lower(DocumentType.title) == func.lower(draft.title),
    )
    if (await session.exec(duplicates)).first():
        message = f"{get_label(draft.program_type)} already has a type with this title."
        raise FormError(message, field_name="title")
    await publish_document_type(session, draft)


class DocumentTypesView(PublishingView):
    path = "/document-types"
    menu_label = "Document types"
    icon = "fa-solid fa-id-card"
    menu_order = 24

    @page_route("")
    async def index(self, request: Request) -> Response:
        order = (col(DocumentType.sort_order), col(DocumentType.created_at))
        items = await list_records(request, select(DocumentType).order_by(*order))
        template = "publishing/document_types.html"
        return render(request, template, title="Document types", items=items, programs=ProgramType)

    @form_route("/new")
    async def add_type(self, request: Request) -> Response:
        async def submit(session: AsyncSession, data: NewTypeInput) -> Change:
            for program_type in data.program_types:
                values = data.model_dump() | {"program_type": program_type}
                await publish_with_unique_title(session, DocumentTypeDraft.model_validate(values))
            programs = format_labels(data.program_types)
            return Change("document_type.create", f"Published “{data.title}” for {programs}.")

        form = Form(
            title="New document type",
            fields=[PROGRAMS_FIELD, *DETAIL_FIELDS],
            initial={"is_required": True},
            submit_label="Publish type",
            return_url=TYPES_URL,
            is_wide=True,
            fixed_values={"key": f"type_{uuid4().hex[:12]}"},
        )
        return await handle_form(request, form, NewTypeInput, submit)

    @form_route("/{id:uuid}/edit")
    async def edit_type(self, request: Request) -> Response:
        document_type = await load_record(request, DocumentType)
        program_label = get_label(document_type.program_type)

        async def submit(session: AsyncSession, data: DocumentTypeDraft) -> Change:
            await publish_with_unique_title(session, data)
            return Change("document_type.update", f"Updated “{data.title}” for {program_label}.")

        form = Form(
            title=f"Edit {document_type.title}",
            subtitle=program_label,
            fields=[*DETAIL_FIELDS, PUBLISHED_FIELD],
            initial=document_type.model_dump(),
            return_url=TYPES_URL,
            is_wide=True,
            fixed_values=document_type.model_dump(include={"program_type", "key"}),
        )
        return await handle_form(request, form, DocumentTypeDraft, submit)


VIEWS = [DocumentTypesView()]
