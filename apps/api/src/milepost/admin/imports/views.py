from pydantic import InstanceOf
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.datastructures import UploadFile
from starlette.requests import Request
from starlette.responses import JSONResponse, Response

from milepost.admin.access.models import StaffUser
from milepost.admin.errors import FormError
from milepost.admin.fields import FormField, build_choices
from milepost.admin.filters import format_count
from milepost.admin.forms import Change, Form, form_route, handle_confirmation, handle_form
from milepost.admin.pages import (
    MenuGroup,
    StaffView,
    get_runtime,
    get_staff,
    load_record,
    open_read_session,
    page_route,
    read_query,
    render,
)
from milepost.admin.paging import fetch_page
from milepost.core.schemas import Schema
from milepost.imports import runs
from milepost.imports.engine import read_example
from milepost.imports.files import FILE_TOO_LARGE, MAX_FILE_BYTES, MEGABYTE
from milepost.imports.models import ImportKind, ImportRun

IMPORTS_URL = "/admin/imports"
MAX_FILENAME_LENGTH = 200

UPLOAD_FIELDS = [
    FormField("kind", "The file holds", "radio", choices=build_choices(*ImportKind)),
    FormField(
        "file",
        "File",
        "file",
        hint=f"CSV (UTF-8) or XLSX, up to {MAX_FILE_BYTES // MEGABYTE} MB.",
        attributes={"data-max-bytes": MAX_FILE_BYTES, "accept": ".csv,.tsv,.txt,.xlsx"},
    ),
]


class KindQuery(Schema):
    kind: ImportKind = ImportKind.accounts


class ImportUpload(Schema):
    kind: ImportKind
    file: InstanceOf[UploadFile]


class ImportsView(StaffView):
    path = "/imports"
    menu_label = "Imports"
    icon = "fa-solid fa-file-import"
    menu_group = MenuGroup.manage
    menu_order = 70
    is_admin_only = True
    max_body_size = MAX_FILE_BYTES + MEGABYTE

    @page_route("")
    async def index(self, request: Request) -> Response:
        statement = select(ImportRun, StaffUser.name).join(StaffUser)
        async with open_read_session(request) as session:
            page = await fetch_page(session, request, statement, ImportRun)
        return render(request, "imports/list.html", title="Imports", page=page)

    @page_route("/example")
    async def download_example(self, request: Request) -> Response:
        kind = read_query(request, KindQuery).kind
        # Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
        return Response(
            "\N{BYTE ORDER MARK}".encode() + read_example(kind),
            media_type="text/csv",
            headers={"Content-Disposition": f'attachment; filename="example-{kind}.csv"'},
        )

    @form_route("/new")
    async def upload_file(self, request: Request) -> Response:
        async def submit(session: AsyncSession, upload: ImportUpload) -> Change:
            if (upload.file.size or 0) > MAX_FILE_BYTES:
                raise FormError(FILE_TOO_LARGE, field_name="file")
            run = await runs.start_run(
                session,
                get_runtime(request).gateways.files,
                kind=upload.kind,
                filename=str(upload.file.filename)[:MAX_FILENAME_LENGTH],
                content=await upload.file.read(),
                staff_id=get_staff(request).id,
            )
            summary = f"Uploaded a file of {run.kind} to check."
            return Change("import.upload", summary, redirect_url=f"{IMPORTS_URL}/{run.id}")

        form = Form(
            title="Import a file",
            description="The file is checked first. Nothing changes until you confirm its totals.",
            fields=UPLOAD_FIELDS,
            initial={"kind": read_query(request, KindQuery).kind},
            submit_label="Check file",
            return_url=IMPORTS_URL,
        )
        return await handle_form(request, form, ImportUpload, submit)

    @page_route("/{id:uuid}")
    async def show_run(self, request: Request) -> Response:
        run = await load_record(request, ImportRun)
        return render(
            request, "imports/run.html", title=f"Import {run.kind}", run=run, report=run.report
        )

    @page_route("/{id:uuid}/progress")
    async def get_progress(self, request: Request) -> Response:
        run = await load_record(request, ImportRun)
        return JSONResponse({"isRunning": run.is_running, "percent": run.progress_percent})

    @form_route("/{id:uuid}/confirm")
    async def confirm_run(self, request: Request) -> Response:
        run = await load_record(request, ImportRun)

        form = Form(
            title=f"Import these {run.kind}?",
            subtitle=f"{run.filename} · {format_count(run.report.new_row_count, 'new row')}",
            description="An import cannot be undone.",
            submit_label="Import",
            return_url=f"{IMPORTS_URL}/{run.id}",
        )
        summary = f"Started importing {run.kind}: {run.report.new_row_count:,} new."
        change = Change("import.confirm", summary)
        return await handle_confirmation(
            request, form, change, lambda session: runs.confirm_run(session, run.id)
        )

    @form_route("/{id:uuid}/discard")
    async def discard_run(self, request: Request) -> Response:
        run = await load_record(request, ImportRun)

        form = Form(
            title="Discard this file?",
            subtitle=run.filename,
            submit_label="Discard",
            is_destructive=True,
            return_url=f"{IMPORTS_URL}/{run.id}",
        )
        change = Change("import.discard", f"Discarded a file of {run.kind}.")
        return await handle_confirmation(
            request, form, change, lambda session: runs.discard_run(session, run.id)
        )


VIEWS = [ImportsView()]
