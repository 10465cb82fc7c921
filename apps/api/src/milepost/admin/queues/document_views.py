from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request
from starlette.responses import Response

from milepost.accounts.models import Account
from milepost.admin.audit.service import record_event
from milepost.admin.fields import FormField
from milepost.admin.forms import Change, Form, form_route, handle_confirmation, handle_form
from milepost.admin.pages import (
    StaffView,
    find_record,
    get_return_url,
    get_runtime,
    load_record,
    open_read_session,
    page_route,
    redirect,
    render,
)
from milepost.admin.queues.definitions import list_documents_to_review
from milepost.admin.queues.schemas import Reason
from milepost.documents import staff as documents
from milepost.documents.models import Document
from milepost.users.models import Profile

NEXT_DOCUMENT_URL = "/admin/documents/next"
# A browser's PDF viewer does not draw under the pages' policy.
FILE_HEADERS = {"Content-Security-Policy": "frame-ancestors 'self'"}


class DocumentsView(StaffView):
    path = "/documents"

    @page_route("/next")
    async def open_next_document(self, request: Request) -> Response:
        async with open_read_session(request) as session:
            page = await list_documents_to_review().fetch(session, size=1)
        if not page.rows:
            return redirect("/admin/queues/documents")
        return redirect(f"/admin/documents/{page.rows[0].Document.id}")

    @page_route("/{id:uuid}")
    async def show_document(self, request: Request) -> Response:
        document = await load_record(request, Document)
        return render(
            request,
            "queues/document.html",
            title=document.title,
            document=document,
            account=await load_record(request, Account, document.account_id),
            profile=await find_record(request, Profile, document.user_id),
            return_url=get_return_url(request, NEXT_DOCUMENT_URL),
        )

    @page_route("/{id:uuid}/file")
    async def send_document_file(self, request: Request) -> Response:
        document = await load_record(request, Document)
        runtime = get_runtime(request)
        content, mime = await documents.read_preview(runtime.gateways.files, document)
        async with runtime.database.begin() as session:
            summary = f"Opened document {document.reference}."
            record_event(session, request, "document.open", summary, account_id=document.account_id)
        return Response(content, media_type=mime, headers=FILE_HEADERS)

    @form_route("/{id:uuid}/accept")
    async def accept_document(self, request: Request) -> Response:
        document = await load_record(request, Document)
        account = await load_record(request, Account, document.account_id)

        form = Form(
            title=f"Accept {document.title}?",
            account=account,
            submit_label="Accept",
            return_url=NEXT_DOCUMENT_URL,
        )
        summary = f"Accepted document {document.reference}."
        change = Change("document.accept", summary)
        return await handle_confirmation(
            request, form, change, lambda session: documents.accept_document(session, document.id)
        )

    @form_route("/{id:uuid}/reject")
    async def reject_document(self, request: Request) -> Response:
        document = await load_record(request, Document)
        account = await load_record(request, Account, document.account_id)

        async def submit(session: AsyncSession, data: Reason) -> Change:
            await documents.reject_document(session, document.id, reason=data.reason)
            summary = f"Rejected document {document.reference}."
            return Change("document.reject", summary)

        form = Form(
            title=f"Reject {document.title}",
            account=account,
            fields=[
                FormField(
                    "reason",
                    "Reason",
                    "textarea",
                    hint="The client reads this. Say what to send instead.",
                )
            ],
            submit_label="Reject document",
            is_destructive=True,
            return_url=NEXT_DOCUMENT_URL,
        )
        return await handle_form(request, form, Reason, submit)


VIEWS = [DocumentsView()]
