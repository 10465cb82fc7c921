from datetime import timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.factories.documents import create_document
from dev.seed.clients import DAYS_SINCE_ENROLLMENT, SeedContext
from milepost.accounts.models import Account, ProgramType
from milepost.core.clock import get_current_time
from milepost.documents.models import DocumentStatus
from milepost.documents.schemas import DocumentTypeDraft
from milepost.documents.service import list_missing_document_types
from milepost.documents.staff import publish_document_type
from milepost.gateways.storage import FileStore

LICENCE: dict[str, object] = {
    "key": "licence",
    "title": "Driver’s license",
    "title_es": "Licencia de conducir",
    "hint": "The front of your license or state ID, with all four corners showing.",
    "hint_es": "El frente de su licencia o identificación estatal, con las cuatro esquinas.",
}
COURT_ORDER: dict[str, object] = {
    "key": "court_order",
    "title": "Court order",
    "title_es": "Orden judicial",
    "hint": "The court or DMV page that names your program and its dates.",
    "hint_es": "La página del tribunal o del DMV que indica su programa y sus fechas.",
}
REGISTRATION: dict[str, object] = {
    "key": "registration",
    "title": "Vehicle registration",
    "title_es": "Registro del vehículo",
    "hint": "For the vehicle that will have the device.",
    "hint_es": "Del vehículo que llevará el dispositivo.",
}
PROOF_OF_ADDRESS: dict[str, object] = {
    "key": "proof_of_address",
    "title": "Proof of address",
    "title_es": "Comprobante de domicilio",
    "hint": "A recent bill or lease with your name on it.",
    "hint_es": "Una factura o un contrato de alquiler reciente a su nombre.",
}
INSURANCE: dict[str, object] = {
    "key": "insurance",
    "title": "Proof of insurance",
    "title_es": "Comprobante de seguro",
    "is_required": False,
}
TYPES_BY_PROGRAM = {
    ProgramType.interlock: (LICENCE, COURT_ORDER, REGISTRATION, INSURANCE),
    ProgramType.mobile: (LICENCE, COURT_ORDER, PROOF_OF_ADDRESS),
    ProgramType.checkin: (LICENCE, COURT_ORDER),
}


async def create_accepted_documents(
    session: AsyncSession, files: FileStore, account: Account
) -> None:
    for index, document_type in enumerate(await list_missing_document_types(session, account)):
        uploaded_at = get_current_time() - timedelta(days=DAYS_SINCE_ENROLLMENT, minutes=index * 3)
        await create_document(
            session,
            account,
            files,
            doc_type=document_type.key,
            title=document_type.title,
            title_es=document_type.title_es,
            status=DocumentStatus.accepted,
            created_at=uploaded_at,
            reviewed_at=uploaded_at + timedelta(days=1),
        )


async def create_rejected_document(
    session: AsyncSession, files: FileStore, account: Account
) -> None:
    await create_document(
        session,
        account,
        files,
        doc_type=INSURANCE["key"],
        title=INSURANCE["title"],
        title_es=INSURANCE["title_es"],
        status=DocumentStatus.rejected,
        reject_reason="The policy dates are cut off. Please send the whole card.",
        created_at=get_current_time() - timedelta(days=3),
        reviewed_at=get_current_time() - timedelta(days=2),
    )


async def seed(context: SeedContext) -> None:
    session, files = context.session, context.runtime.gateways.files
    for program_type, document_types in TYPES_BY_PROGRAM.items():
        for index, values in enumerate(document_types):
            draft = {**values, "program_type": program_type, "sort_order": index}
            await publish_document_type(session, DocumentTypeDraft.model_validate(draft))
    for accounts in context.accounts.values():
        for account in accounts:
            await create_accepted_documents(session, files, account)
    await create_rejected_document(session, files, context.accounts["interlock"][0])
