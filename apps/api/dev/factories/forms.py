from typing import Any

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.factories.users import save_row
from milepost.accounts.models import Account, ProgramType
from milepost.core.clock import get_current_time
from milepost.forms.definitions import FormContent
from milepost.forms.models import FormDefinition, FormSubmission, SubmissionStatus
from milepost.forms.staff import publish_form


async def create_form(
    session: AsyncSession, replaces: FormDefinition | None = None, **overrides: Any
) -> FormDefinition:
    """Publish a required interlock form whose one field is `signature`."""
    defaults: dict[str, Any] = {
        "program_type": ProgramType.interlock,
        "title": "Program agreement",
        "fields": [{"key": "signature", "type": "signature", "label": "Signature"}],
    }
    content = FormContent.model_validate(defaults | overrides)
    return await publish_form(session, content, replaces_id=replaces.id if replaces else None)


async def create_submission(
    session: AsyncSession, account: Account, form: FormDefinition, **overrides: Any
) -> FormSubmission:
    defaults: dict[str, Any] = {
        "user_id": account.user_id,
        "account_id": account.id,
        "series_id": form.series_id,
        "form_id": form.id,
        "answers": {"signature": "Jordan Sample"},
        "status": SubmissionStatus.submitted,
        "submitted_at": get_current_time(),
    }
    return await save_row(session, FormSubmission(**defaults | overrides))
