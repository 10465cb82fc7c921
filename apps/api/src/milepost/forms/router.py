from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from milepost.accounts.models import Account
from milepost.accounts.service import AccountIdQuery
from milepost.auth.dependencies import CurrentUser
from milepost.core.dependencies import ReadSession, RequestLanguage, WriteSession
from milepost.core.ownership import get_owned
from milepost.core.pagination import Page
from milepost.forms import service
from milepost.forms.presentation import build_form_read, load_prefill_values
from milepost.forms.schemas import FormAnswers, FormRead

router = APIRouter(prefix="/forms", tags=["forms"])

FormId = Annotated[UUID, Path(alias="formId")]


@router.get("")
async def list_forms(
    account_id: AccountIdQuery, user: CurrentUser, session: ReadSession, language: RequestLanguage
) -> Page[FormRead]:
    account = await get_owned(session, Account, account_id, user_id=user.id)
    prefill_values = await load_prefill_values(session, account)
    return Page(
        items=[
            build_form_read(account, form, submission, prefill_values, language)
            for form, submission in await service.list_account_forms(session, account)
        ]
    )


@router.put("/{formId}/draft", status_code=204)
async def save_form_draft(
    form_id: FormId, body: FormAnswers, user: CurrentUser, session: WriteSession
) -> None:
    """Saves the given answers and keeps the draft's others."""
    account = await get_owned(session, Account, body.account_id, user_id=user.id, lock=True)
    form = await service.get_form(session, account, form_id)
    await service.save_draft(session, account, form, body.answers)


@router.post("/{formId}/submit")
async def submit_form(
    form_id: FormId,
    body: FormAnswers,
    user: CurrentUser,
    session: WriteSession,
    language: RequestLanguage,
) -> FormRead:
    """A 422 names each invalid field as `answers.<key>`. Repeating a submission changes nothing."""
    account = await get_owned(session, Account, body.account_id, user_id=user.id, lock=True)
    form = await service.get_form(session, account, form_id)
    submission = await service.submit_form(session, account, form, body.answers, language)
    prefill_values = await load_prefill_values(session, account)
    return build_form_read(account, form, submission, prefill_values, language)
