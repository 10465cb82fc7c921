from fastapi import APIRouter

from milepost.auth import codes, credentials, sessions, sign_in
from milepost.auth.dependencies import CurrentUser
from milepost.auth.schemas import (
    CodeSignIn,
    Contact,
    ContactProof,
    LanguageChange,
    PasswordChange,
    PasswordProof,
    PasswordSignIn,
    SessionRead,
    UserRead,
)
from milepost.core.dependencies import AppRuntime, ClientAddress, RequestLanguage, WriteSession
from milepost.users.models import User

router = APIRouter()


@router.get("/me", tags=["me"])
async def get_me(user: CurrentUser) -> UserRead:
    return UserRead.model_validate(user)


@router.put("/me/language", tags=["me"], status_code=204)
async def set_language(body: LanguageChange, user: CurrentUser, session: WriteSession) -> None:
    """Set the language of the user's emails, texts, calls and notifications."""
    (await session.get_one(User, user.id)).language = body.language


@router.put("/me/password", tags=["me"], status_code=204)
async def change_password(body: PasswordChange, user: CurrentUser, session: WriteSession) -> None:
    await credentials.change_password(session, user, body.new_password)


@router.put("/me/contact", tags=["me"], status_code=204)
async def change_contact(
    body: ContactProof, user: CurrentUser, session: WriteSession, runtime: AppRuntime
) -> None:
    await credentials.change_contact(session, runtime, user, body)


@router.post("/auth/password", tags=["auth"])
async def sign_in_with_password(
    body: PasswordSignIn, runtime: AppRuntime, language: RequestLanguage, address: ClientAddress
) -> SessionRead:
    return await sign_in.sign_in_with_password(
        runtime, body, language=language, client_address=address
    )


@router.post("/auth/code/request", tags=["auth"], status_code=202)
async def request_code(
    body: Contact,
    session: WriteSession,
    runtime: AppRuntime,
    language: RequestLanguage,
    address: ClientAddress,
) -> None:
    await codes.request_code(
        session, runtime, contact=body, language=language, client_address=address
    )


@router.post("/auth/code/verify", tags=["auth"])
async def verify_code(
    body: CodeSignIn, session: WriteSession, runtime: AppRuntime, language: RequestLanguage
) -> SessionRead:
    return await sign_in.sign_in_with_code(session, runtime, body, language=language)


@router.post("/auth/reauthenticate", tags=["auth"], status_code=204)
async def reauthenticate(
    body: PasswordProof | ContactProof,
    user: CurrentUser,
    session: WriteSession,
    runtime: AppRuntime,
) -> None:
    """Answer `reauthentication_required` with the password, or a code to a proved contact."""
    await credentials.reauthenticate(session, runtime, user, body)


@router.post("/auth/sign-out", tags=["auth"], status_code=204)
async def sign_out(user: CurrentUser, session: WriteSession) -> None:
    await sessions.end_session(session, user.session_id)
