from fastapi import APIRouter

from dev.factories.accounts import create_account
from dev.factories.users import create_profile, create_user
from dev.scenarios.clients import ScenarioClient, sign_in_client
from dev.seed.documents import create_accepted_documents, create_rejected_document
from dev.seed.forms import submit_missing_forms
from milepost.core.dependencies import AppRuntime, WriteSession

router = APIRouter(prefix="/scenarios")


@router.post("/rejected-document")
async def create_client_with_rejected_document(
    session: WriteSession, runtime: AppRuntime
) -> ScenarioClient:
    """An interlock client with signed forms, accepted documents and rejected insurance."""
    user = await create_user(session)
    await create_profile(session, user)
    account = await create_account(session, user)
    await submit_missing_forms(session, account)
    await create_accepted_documents(session, runtime.gateways.files, account)
    await create_rejected_document(session, runtime.gateways.files, account)
    return sign_in_client(session, user, account)
