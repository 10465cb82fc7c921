from datetime import timedelta
from typing import Any

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.factories.forms import create_form, create_submission
from dev.seed.clients import DAYS_SINCE_ENROLLMENT, SeedContext
from milepost.accounts.models import Account, ProgramType
from milepost.core.clock import get_current_time
from milepost.forms.definitions import parse_fields
from milepost.forms.presentation import build_answers, load_prefill_values
from milepost.forms.service import list_missing_forms


def build_field(
    key: str, field_type: str, label: str, label_es: str, **values: Any
) -> dict[str, Any]:
    return {"key": key, "type": field_type, "label": label, "label_es": label_es, **values}


def build_choice(key: str, label: str, label_es: str, **options: tuple[str, str]) -> dict[str, Any]:
    option_list = [
        {"value": value, "label": en, "label_es": es} for value, (en, es) in options.items()
    ]
    return build_field(key, "choice", label, label_es, options=option_list)


PHONE = build_field(
    "phone", "phone", "Best phone to reach you", "Teléfono de contacto", prefill="phone"
)
NOTES = build_field(
    "notes", "long_text", "Anything we should know", "Algo que debamos saber", required=False
)
AGREEMENT: dict[str, Any] = {
    "title": "Program agreement",
    "title_es": "Acuerdo del programa",
    "body": "Sample terms. You agree to take each test yourself, keep your visits and pay the "
    "monthly fee. We report your results to the court or agency that supervises you.",
    "body_es": "Términos de ejemplo. Usted acepta hacer cada prueba personalmente, asistir a sus "
    "citas y pagar la cuota mensual. Informamos sus resultados al tribunal o a la agencia que "
    "lo supervisa.",
    "fields": [
        build_field("legal_name", "text", "Legal name", "Nombre legal", prefill="legal_name"),
        build_field("dob", "date", "Date of birth", "Fecha de nacimiento", prefill="dob"),
        build_field(
            "licence_number",
            "text",
            "License or state ID number",
            "Número de licencia o identificación",
            prefill="licence_number",
        ),
        build_field(
            "accepts_terms",
            "checkbox",
            "I have read the terms and agree to them.",
            "Leí los términos y los acepto.",
        ),
        build_field(
            "allows_reports",
            "checkbox",
            "You may share my results with my supervising agency.",
            "Pueden compartir mis resultados con la agencia que me supervisa.",
        ),
        build_field("signature", "signature", "Signature", "Firma"),
    ],
}
VEHICLE: dict[str, Any] = {
    "title": "Vehicle details",
    "title_es": "Datos del vehículo",
    "sort_order": 1,
    "fields": [
        build_field(
            "year",
            "number",
            "Year",
            "Año",
            pattern=r"(19|20)\d\d",
            hint="Four digits, like 2018.",
            hint_es="Cuatro dígitos, como 2018.",
        ),
        build_field("model", "text", "Make and model", "Marca y modelo"),
        build_choice(
            "owner",
            "Who owns it?",
            "¿De quién es?",
            client=("I do", "Mío"),
            family=("Family", "De un familiar"),
            employer=("My employer", "De mi empleador"),
        ),
        build_choice(
            "ignition",
            "How does it start?",
            "¿Cómo arranca?",
            turn_key=("Key", "Con llave"),
            button=("Push button", "Con botón"),
        ),
        PHONE,
        NOTES,
    ],
}
SCHEDULE: dict[str, Any] = {
    "title": "Testing schedule",
    "title_es": "Horario de pruebas",
    "sort_order": 1,
    "fields": [
        build_field("address", "text", "Home address", "Domicilio", prefill="address"),
        PHONE,
        build_choice(
            "shift",
            "When do you usually work?",
            "¿Cuándo suele trabajar?",
            days=("Days", "De día"),
            nights=("Nights", "De noche"),
            varies=("It varies", "Varía"),
        ),
        build_choice(
            "test_time",
            "Best time for a test",
            "Mejor hora para una prueba",
            morning=("Morning", "Mañana"),
            afternoon=("Afternoon", "Tarde"),
            evening=("Evening", "Noche"),
        ),
        build_field(
            "needs_accommodation",
            "checkbox",
            "I have a breathing condition that may need an adjustment.",
            "Tengo una afección respiratoria que puede requerir un ajuste.",
            required=False,
        ),
        NOTES,
    ],
}
FORMS_BY_PROGRAM = {
    ProgramType.interlock: (AGREEMENT, VEHICLE),
    ProgramType.mobile: (AGREEMENT, SCHEDULE),
    ProgramType.checkin: (AGREEMENT, SCHEDULE),
}
SAMPLE_ANSWERS: dict[str, str | bool] = {
    "accepts_terms": True,
    "allows_reports": True,
    "signature": "Jordan Sample",
    "year": "2018",
    "model": "Honda Civic",
    "owner": "client",
    "ignition": "button",
    "shift": "days",
    "test_time": "evening",
}


async def submit_missing_forms(session: AsyncSession, account: Account) -> None:
    prefill_values = await load_prefill_values(session, account)
    sample_answers = SAMPLE_ANSWERS | {"signature": account.holder_name}
    for form in await list_missing_forms(session, account):
        field_keys = {field.key for field in parse_fields(form)}
        answers = {key: value for key, value in sample_answers.items() if key in field_keys}
        await create_submission(
            session,
            account,
            form,
            answers=build_answers(form, None, prefill_values) | answers,
            submitted_at=get_current_time() - timedelta(days=DAYS_SINCE_ENROLLMENT),
        )


async def seed(context: SeedContext) -> None:
    for program_type, forms in FORMS_BY_PROGRAM.items():
        for values in forms:
            await create_form(context.session, program_type=program_type, **values)
    for accounts in context.accounts.values():
        for account in accounts:
            await submit_missing_forms(context.session, account)
