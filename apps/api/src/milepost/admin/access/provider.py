"""The pages that answer without a session, and the check that guards all the others."""

import segno
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response
from starlette.routing import Route
from starlette.templating import Jinja2Templates
from starlette_admin.auth import AdminUser, BaseAuthProvider

from milepost.admin.access import credentials, sessions
from milepost.admin.access.models import StaffUser
from milepost.admin.access.schemas import StaffCredentials, StaffSetup
from milepost.admin.audit.service import record_event
from milepost.admin.fields import FormField
from milepost.admin.forms import REFUSALS, Form, FormState, read_form
from milepost.admin.pages import get_client_address, get_return_url, get_runtime, redirect

CODE_FIELD = FormField("code", "Authenticator code", "code")
SIGN_IN_FORM = Form(
    title="Sign in",
    submit_label="Sign in",
    fields=[
        FormField("email", "Email", "email", autocomplete="username"),
        FormField("password", "Password", "password", autocomplete="current-password"),
        CODE_FIELD,
    ],
    template="access/sign_in.html",
)
SETUP_FORM = Form(
    title="Set up your sign-in",
    submit_label="Finish and sign in",
    fields=[
        FormField(
            "new_password",
            "New password",
            "password",
            hint="At least 12 characters.",
            autocomplete="new-password",
        ),
        CODE_FIELD,
    ],
    template="access/setup.html",
)


class StaffAuthProvider(BaseAuthProvider):
    def __init__(self) -> None:
        super().__init__(allow_routes=["setup"])

    async def authenticate(self, request: Request) -> AdminUser | None:
        token = request.cookies.get(sessions.SESSION_COOKIE)
        if token is None or request.url.path.startswith("/admin/static/"):
            return None
        async with get_runtime(request).database.connect() as session:
            staff = await sessions.find_session_staff(session, token)
        request.state.staff = staff
        return AdminUser(username=staff.name) if staff else None

    def get_routes(self, templates: Jinja2Templates) -> list[Route]:
        return [
            Route(self.login_path, sign_in, methods=["GET", "POST"], name="login"),
            Route(self.logout_path, sign_out, methods=["POST"], name="logout"),
            Route("/setup/{token}", set_up_sign_in, methods=["GET", "POST"], name="setup"),
            Route("/session", confirm_session, name="session"),
        ]


async def sign_in(request: Request) -> Response:
    if request.method != "POST":
        return FormState(SIGN_IN_FORM).render(request)
    runtime = get_runtime(request)
    state = await read_form(request, SIGN_IN_FORM)
    try:
        async with runtime.database.begin() as session:
            staff = await credentials.verify_credentials(
                session,
                runtime,
                state.validate(StaffCredentials),
                client_address=get_client_address(request),
            )
            return await open_session(request, session, staff, "Signed in.")
    except REFUSALS as error:
        return state.render_refusal(request, error)


async def set_up_sign_in(request: Request) -> Response:
    runtime = get_runtime(request)
    state = await read_form(request, SETUP_FORM)
    async with runtime.database.begin() as session:
        staff = await credentials.lock_staff_by_setup_token(session, request.path_params["token"])
        if staff is None:
            raise HTTPException(404, "This link has expired or was used. Ask an admin for another.")
        totp = credentials.build_totp(runtime.settings, staff)
        qr_code = segno.make(totp.provisioning_uri()).svg_data_uri(scale=4, light="#fff")
        context = {"email": staff.email, "secret": totp.secret, "qr_code": qr_code}
        if request.method != "POST":
            return state.render(request, **context)
        try:
            await credentials.complete_setup(runtime.settings, staff, state.validate(StaffSetup))
        except REFUSALS as error:
            return state.render_refusal(request, error, **context)
        return await open_session(request, session, staff, "Set up a password and authenticator.")


async def open_session(
    request: Request, session: AsyncSession, staff: StaffUser, summary: str
) -> RedirectResponse:
    request.state.staff = staff
    record_event(session, request, "staff.sign_in", summary)
    response = redirect(get_return_url(request, "/admin/"))
    response.set_cookie(
        sessions.SESSION_COOKIE,
        await sessions.start_staff_session(session, staff),
        path="/admin",
        httponly=True,
        secure=get_runtime(request).settings.public_url.startswith("https://"),
    )
    return response


async def confirm_session(_request: Request) -> Response:
    """Without a session, the middleware redirects to the sign-in page before this runs."""
    return Response(status_code=204)


async def sign_out(request: Request) -> Response:
    async with get_runtime(request).database.begin() as session:
        await sessions.end_staff_session(session, request.cookies[sessions.SESSION_COOKIE])
    response = redirect("/admin/login")
    response.delete_cookie(sessions.SESSION_COOKIE, path="/admin")
    return response
