"""What a new provider has yet to publish."""

from dataclasses import dataclass

from sqlalchemy import Exists, exists, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.appointments.models import ServicePolicy
from milepost.billing.models import Fee
from milepost.centers.models import OpeningTemplate, ServiceCenter
from milepost.documents.models import DocumentType
from milepost.forms.models import FormDefinition
from milepost.training.models import TrainingVideo


@dataclass(frozen=True)
class SetupStep:
    title: str
    purpose: str
    url: str
    is_done_clause: Exists
    is_optional: bool = False


IS_CENTER_ACTIVE = col(ServiceCenter.is_active)
SETUP_STEPS = [
    SetupStep(
        "Add a center",
        "Clients choose one when they enroll.",
        "/admin/centers",
        exists().where(IS_CENTER_ACTIVE),
    ),
    SetupStep(
        "Publish its weekly hours",
        "Nobody can book a visit until a center has hours.",
        "/admin/centers",
        exists().where(col(OpeningTemplate.center_id) == ServiceCenter.id, IS_CENTER_ACTIVE),
    ),
    SetupStep(
        "Set your fees",
        "A program without fees charges nothing and sells no unlock codes.",
        "/admin/fees",
        exists().select_from(Fee),
    ),
    SetupStep(
        "Set the service interval",
        "Without it, clients get no calibration date and no lockout warning.",
        "/admin/service-intervals",
        exists().select_from(ServicePolicy),
    ),
    SetupStep(
        "Publish a form",
        "The agreement and questions that clients fill in to enroll.",
        "/admin/forms",
        exists().where(col(FormDefinition.is_current)),
    ),
    SetupStep(
        "List the documents you need",
        "Such as a driver’s license and a court order.",
        "/admin/document-types",
        exists().where(col(DocumentType.is_published)),
    ),
    SetupStep(
        "Upload a training video",
        "Clients watch it before their first visit.",
        "/admin/videos",
        exists().where(col(TrainingVideo.is_published)),
        is_optional=True,
    ),
]


async def list_setup_steps(session: AsyncSession) -> list[tuple[SetupStep, bool]]:
    """Return each step and whether it is done."""
    statement = select(*(step.is_done_clause for step in SETUP_STEPS))
    connection = await session.connection()
    return list(zip(SETUP_STEPS, (await connection.execute(statement)).one(), strict=True))
