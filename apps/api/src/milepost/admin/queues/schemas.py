from pydantic import Field

from milepost.core.schemas import Schema
from milepost.documents.staff import MAX_REJECT_REASON_LENGTH


class Reason(Schema):
    """Why a document or a request was refused, in words for the client."""

    reason: str = Field(min_length=1, max_length=MAX_REJECT_REASON_LENGTH)
