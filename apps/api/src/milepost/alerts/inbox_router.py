from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from milepost.alerts import inbox
from milepost.alerts.schemas import InboxItem
from milepost.auth.dependencies import CurrentUser
from milepost.core.dependencies import ReadSession, RequestLanguage, WriteSession
from milepost.core.pagination import Page, PageQuery

router = APIRouter(prefix="/notifications", tags=["notifications"])

NotificationIdPath = Annotated[UUID, Path(alias="notificationId")]


@router.get("")
async def list_notifications(
    page: PageQuery, user: CurrentUser, session: ReadSession, language: RequestLanguage
) -> Page[InboxItem]:
    """List the user's notifications and alerts together, newest first."""
    return await inbox.list_inbox_items(session, user_id=user.id, language=language, page=page)


@router.post("/read", status_code=204)
async def mark_all_notifications_read(user: CurrentUser, session: WriteSession) -> None:
    await inbox.mark_read(session, user_id=user.id)


@router.get("/{notificationId}")
async def get_notification(
    item_id: NotificationIdPath, user: CurrentUser, session: ReadSession, language: RequestLanguage
) -> InboxItem:
    return await inbox.get_inbox_item(session, user_id=user.id, item_id=item_id, language=language)


@router.post("/{notificationId}/read")
async def mark_notification_read(
    item_id: NotificationIdPath, user: CurrentUser, session: WriteSession, language: RequestLanguage
) -> InboxItem:
    await inbox.mark_read(session, user_id=user.id, item_id=item_id)
    return await inbox.get_inbox_item(session, user_id=user.id, item_id=item_id, language=language)
