"""Builds a form as the client sees it: in their language, with what we already know filled in."""

from collections.abc import Mapping

from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account
from milepost.core.i18n import Language, build_text
from milepost.forms.answers import Answers, get_max_length
from milepost.forms.definitions import FieldDefinition, PrefillKey, parse_fields
from milepost.forms.models import FormDefinition, FormSubmission
from milepost.forms.schemas import FormField, FormOption, FormRead
from milepost.forms.service import get_saved_answers, is_editable
from milepost.users.models import Profile, User

PrefillValues = Mapping[PrefillKey, str | None]


async def load_prefill_values(session: AsyncSession, account: Account) -> PrefillValues:
    user = await session.get_one(User, account.user_id)
    profile = await session.get(Profile, user.id) or Profile(
        user_id=user.id, legal_name=account.holder_name, dob=account.holder_dob
    )
    region_and_postcode = " ".join(filter(None, [profile.region, profile.postcode]))
    address_parts = [profile.address_line, profile.city, region_and_postcode]
    return {
        PrefillKey.legal_name: profile.legal_name,
        PrefillKey.dob: profile.dob.isoformat() if profile.dob else None,
        PrefillKey.address: ", ".join(filter(None, address_parts)),
        PrefillKey.licence_number: profile.licence_number,
        PrefillKey.case_number: profile.case_number,
        PrefillKey.phone: user.phone,
        PrefillKey.email: user.email,
    }


def build_form_field(field: FieldDefinition, language: Language) -> FormField:
    return FormField(
        key=field.key,
        type=field.type,
        label=build_text(field.label, field.label_es).translate(language),
        hint=build_text(field.hint or "", field.hint_es).translate(language) or None,
        required=field.required,
        pattern=field.pattern,
        max_length=get_max_length(field),
        options=[
            FormOption(
                value=option.value,
                label=build_text(option.label, option.label_es).translate(language),
            )
            for option in field.options
        ],
    )


def build_answers(
    form: FormDefinition, submission: FormSubmission | None, prefill_values: PrefillValues
) -> Answers:
    prefilled_answers: Answers = {
        field.key: prefill_value
        for field in parse_fields(form)
        if field.prefill and (prefill_value := prefill_values[field.prefill])
    }
    return prefilled_answers | (get_saved_answers(form, submission) if submission else {})


def build_form_read(
    account: Account,
    form: FormDefinition,
    submission: FormSubmission | None,
    prefill_values: PrefillValues,
    language: Language,
) -> FormRead:
    return FormRead(
        id=form.id,
        series_id=form.series_id,
        version=form.version,
        title=build_text(form.title, form.title_es).translate(language),
        body=build_text(form.body or "", form.body_es).translate(language) or None,
        is_required=form.is_required,
        fields=[build_form_field(field, language) for field in parse_fields(form)],
        answers=build_answers(form, submission, prefill_values),
        status=submission.status if submission else None,
        submitted_at=submission.submitted_at if submission else None,
        is_editable=is_editable(account, submission),
    )
