"""Erases a user. Deleting the `users` row cascades to every table that is not handled here."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import exists, or_, union
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account
from milepost.accounts.service import lock_account
from milepost.appointments.models import Appointment, LockoutNotice
from milepost.billing.lifecycle import remove_user_billing
from milepost.billing.models import UnlockCode
from milepost.core.clock import get_current_time
from milepost.core.ownership import is_owned_by
from milepost.documents.models import Document
from milepost.documents.service import delete_documents
from milepost.enrollment.drafts import discard_draft
from milepost.forms.models import FormSubmission, SubmissionStatus
from milepost.notes.models import Note
from milepost.notifications.models import MessageStatus, OutboundMessage, PhoneConsent
from milepost.privacy.models import RetainedRecord
from milepost.privacy.retention import GRACE_PERIOD, IS_RETAINED, find_retention_reason
from milepost.profiles.service import (
    get_or_build_profile,
    is_account_holder,
    lock_user_and_accounts,
)
from milepost.users.models import Profile, User

RETAINED_MODELS = (Document, FormSubmission, Note)


async def erase_user(session: AsyncSession, user_id: UUID) -> None:
    """Does nothing unless the user's deletion request is past the grace period."""
    owned_accounts = await lock_user_and_accounts(session, user_id)
    user = await session.get(User, user_id)
    if user is None or user.deletion_requested_at is None:
        return
    if get_current_time() < user.deletion_requested_at + GRACE_PERIOD:
        return
    await remove_user_billing(session, user_id=user_id)
    await discard_draft(session, user_id=user_id)
    await session.exec(
        delete(FormSubmission).where(
            is_owned_by(FormSubmission, user_id),
            col(FormSubmission.status) == SubmissionStatus.draft,
        )
    )

    profile = await get_or_build_profile(session, user_id)
    held_ids = {account.id for account in owned_accounts if is_account_holder(profile, account)}
    for account in await list_used_accounts(session, user_id):
        if account.user_id == user_id:
            account.user_id = account.linked_at = None
        if find_retention_reason(account):
            await retain_record(session, user, account, is_holder=account.id in held_ids)
        elif account.id in held_ids:
            await anonymize_account(session, account)
    await delete_user(session, user)


async def erase_retained_record(session: AsyncSession, user_id: UUID) -> None:
    """Does nothing while the account of the placeholder `user_id` must still be kept."""
    record = await session.get(RetainedRecord, user_id)
    if record is None:
        return
    account = await lock_account(session, record.account_id)
    if find_retention_reason(account):
        return
    # An account that was linked again belongs to its new owner.
    if record.is_holder and account.user_id is None:
        await anonymize_account(session, account)
    await delete_user(session, await session.get_one(User, user_id))


async def list_due_user_ids(session: AsyncSession) -> Sequence[UUID]:
    is_due = col(User.deletion_requested_at) <= get_current_time() - GRACE_PERIOD
    return (await session.exec(select(User.id).where(is_due))).all()


async def list_released_user_ids(session: AsyncSession) -> Sequence[UUID]:
    """Return the placeholder users whose accounts no longer have to be kept."""
    statement = select(RetainedRecord.user_id).join(Account).where(~IS_RETAINED)
    return (await session.exec(statement)).all()


async def list_used_accounts(session: AsyncSession, user_id: UUID) -> Sequence[Account]:
    """Return the accounts that the user owns, or wrote to before staff unlinked them."""
    account_ids = union(
        select(Account.id).where(is_owned_by(Account, user_id)),
        *(select(model.account_id).where(is_owned_by(model, user_id)) for model in RETAINED_MODELS),
    )
    return (await session.exec(select(Account).where(col(Account.id).in_(account_ids)))).all()


async def retain_record(
    session: AsyncSession, user: User, account: Account, *, is_holder: bool
) -> None:
    """Move the user's rows on `account` to a placeholder user, out of reach of the cascade."""
    placeholder = User()
    session.add(placeholder)
    await session.flush()
    session.add(RetainedRecord(user_id=placeholder.id, account_id=account.id, is_holder=is_holder))
    if is_holder:
        profile = await get_or_build_profile(session, user.id)
        session.add(Profile(**profile.model_dump(exclude={"user_id"}), user_id=placeholder.id))
        # An unlinked account's notices, lockout warnings among them, go to its own contact.
        account.contact_email = user.email or account.contact_email
        account.contact_phone = user.phone or account.contact_phone
    for model in RETAINED_MODELS:
        await session.exec(
            update(model)
            .where(is_owned_by(model, user.id), col(model.account_id) == account.id)
            .values(user_id=placeholder.id)
        )


async def anonymize_account(session: AsyncSession, account: Account) -> None:
    """Leave only what the ledger and the payments need: number, program and status."""
    contacts = (account.contact_email, account.contact_phone)
    account.holder_name = ""
    account.holder_dob = account.contact_email = account.contact_phone = None
    account.region = account.licence_last4 = account.device_serial = None
    account.term_starts_on = account.term_ends_on = None
    for model in (Appointment, LockoutNotice, UnlockCode):
        await session.exec(delete(model).where(col(model.account_id) == account.id))
    await delete_contact_history(session, contacts)


async def delete_user(session: AsyncSession, user: User) -> None:
    await delete_documents(session, user_id=user.id)
    if user.phone is not None:
        # A STOP outlives the user while an account on file can still text that number.
        await session.exec(
            update(PhoneConsent)
            .where(col(PhoneConsent.phone) == user.phone, col(PhoneConsent.revoked_at).is_not(None))
            .values(user_id=None, granted_at=None)
        )
    await session.exec(delete(User).where(col(User.id) == user.id))
    await delete_contact_history(session, (user.email, user.phone))


async def delete_contact_history(session: AsyncSession, contacts: Collection[str | None]) -> None:
    """Delete the messages and opt-outs that name `contacts` but belong to no user."""
    destinations = [contact for contact in contacts if contact is not None]
    await session.exec(
        delete(OutboundMessage).where(
            col(OutboundMessage.destination).in_(destinations),
            col(OutboundMessage.user_id).is_(None),
            col(OutboundMessage.status) != MessageStatus.pending,
        )
    )
    is_phone_in_use = or_(
        exists().where(col(Account.contact_phone) == PhoneConsent.phone),
        exists().where(col(User.phone) == PhoneConsent.phone),
    )
    await session.exec(
        delete(PhoneConsent).where(col(PhoneConsent.phone).in_(destinations), ~is_phone_in_use)
    )
