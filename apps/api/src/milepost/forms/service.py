from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import ColumnElement, and_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account, AccountStatus
from milepost.core.clock import get_current_time
from milepost.core.errors import NotFoundError
from milepost.core.i18n import Language
from milepost.forms.answers import Answers, normalize_answers
from milepost.forms.definitions import FieldType, parse_fields
from milepost.forms.errors import AlreadySubmittedError, FormChangedError
from milepost.forms.models import FormDefinition, FormSubmission, SubmissionStatus


def belongs_to_account(account: Account) -> ColumnElement[bool]:
    """Match the submissions of the account's current owner, not those of an earlier one."""
    return and_(
        col(FormSubmission.account_id) == account.id, col(FormSubmission.user_id) == account.user_id
    )


def is_submitted(submission: FormSubmission | None) -> bool:
    return submission is not None and submission.status is SubmissionStatus.submitted


def is_editable(account: Account, submission: FormSubmission | None) -> bool:
    """A submitted form can be corrected until the enrollment itself is submitted."""
    return not is_submitted(submission) or account.status is AccountStatus.enrolling


async def list_account_forms(
    session: AsyncSession, account: Account
) -> list[tuple[FormDefinition, FormSubmission | None]]:
    """Return each form in the version that the account submitted, or else the current one."""
    is_in_program = FormDefinition.program_type == account.program_type
    current_forms = await session.exec(
        select(FormDefinition).where(is_in_program, col(FormDefinition.is_current))
    )
    entries: dict[UUID, tuple[FormDefinition, FormSubmission | None]] = {
        form.series_id: (form, None) for form in current_forms
    }
    answered_forms = await session.exec(
        select(FormDefinition, FormSubmission)
        .join(FormSubmission, col(FormSubmission.form_id) == FormDefinition.id)
        .where(is_in_program, belongs_to_account(account))
    )
    for answered_form, submission in answered_forms:
        if is_submitted(submission):
            entries[submission.series_id] = (answered_form, submission)
        elif submission.series_id in entries:
            current_form, _ = entries[submission.series_id]
            entries[submission.series_id] = (current_form, submission)
    return sorted(entries.values(), key=lambda entry: (entry[0].sort_order, entry[0].title))


async def list_missing_forms(session: AsyncSession, account: Account) -> list[FormDefinition]:
    """Return the required forms that the account has not submitted in any version."""
    return [
        form
        for form, submission in await list_account_forms(session, account)
        if form.is_required and not is_submitted(submission)
    ]


async def get_form(session: AsyncSession, account: Account, form_id: UUID) -> FormDefinition:
    form = await session.get(FormDefinition, form_id)
    if form is None or form.program_type is not account.program_type:
        raise NotFoundError
    return form


async def get_or_build_submission(
    session: AsyncSession, account: Account, form: FormDefinition
) -> FormSubmission:
    statement = select(FormSubmission).where(
        belongs_to_account(account), FormSubmission.series_id == form.series_id
    )
    return (await session.exec(statement)).first() or FormSubmission.model_validate(
        {
            "user_id": account.user_id,
            "account_id": account.id,
            "series_id": form.series_id,
            "form_id": form.id,
        }
    )


def get_saved_answers(form: FormDefinition, submission: FormSubmission) -> Answers:
    """Return the answers that hold for `form`: consent does not carry over to a new version."""
    is_same_version = submission.form_id == form.id
    return {
        field.key: submission.answers[field.key]
        for field in parse_fields(form)
        if field.key in submission.answers
        and (is_same_version or field.type not in (FieldType.checkbox, FieldType.signature))
    }


async def save_draft(
    session: AsyncSession, account: Account, form: FormDefinition, answers: Mapping[str, str | bool]
) -> None:
    """Keep `answers` unchecked. A queued draft that arrives after the submission is ignored.

    The caller holds the lock on `account`.
    """
    submission = await get_or_build_submission(session, account, form)
    if is_submitted(submission):
        return
    field_keys = {field.key for field in parse_fields(form)}
    new_answers = {key: value for key, value in answers.items() if key in field_keys}
    submission.answers = get_saved_answers(form, submission) | new_answers
    submission.form_id = form.id
    session.add(submission)


async def submit_form(
    session: AsyncSession,
    account: Account,
    form: FormDefinition,
    answers: Mapping[str, str | bool],
    language: Language,
) -> FormSubmission:
    """Record `answers` against this version. The caller holds the lock on `account`."""
    submission = await get_or_build_submission(session, account, form)
    is_submitted_version = is_submitted(submission) and submission.form_id == form.id
    if not form.is_current and not is_submitted_version:
        raise FormChangedError
    normalized_answers = normalize_answers(parse_fields(form), answers)
    if is_submitted_version and submission.answers == normalized_answers:
        return submission
    if not is_editable(account, submission):
        raise AlreadySubmittedError
    submission.form_id = form.id
    submission.answers = normalized_answers
    submission.status = SubmissionStatus.submitted
    submission.submitted_at = get_current_time()
    submission.language = language
    session.add(submission)
    return submission
