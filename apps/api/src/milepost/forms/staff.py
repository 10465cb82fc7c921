"""What the back office does with forms."""

from uuid import UUID, uuid4

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.forms.definitions import FormContent
from milepost.forms.errors import FormChangedError
from milepost.forms.models import FormDefinition


async def publish_form(
    session: AsyncSession, content: FormContent, *, replaces_id: UUID | None = None
) -> FormDefinition:
    """Publish a new form or, with `replaces_id`, the next version of that current form."""
    series_id, version = uuid4(), 1
    if replaces_id is not None:
        previous_form = await retire_form(session, replaces_id)
        series_id, version = previous_form.series_id, previous_form.version + 1
    form = FormDefinition(series_id=series_id, version=version, **content.model_dump())
    session.add(form)
    await session.flush()
    return form


async def retire_form(session: AsyncSession, form_id: UUID) -> FormDefinition:
    """Stop asking for the form. Submissions keep it. Raises if it is not the current version."""
    retired_forms = await session.exec(
        update(FormDefinition)
        .where(col(FormDefinition.id) == form_id, col(FormDefinition.is_current))
        .values(is_current=False)
        .returning(FormDefinition)
    )
    form: FormDefinition | None = retired_forms.scalar()
    if form is None:
        raise FormChangedError
    return form
