import pytest

from dev.factories.users import create_user
from milepost.core.idempotency import IdempotencyKeyReusedError, claim_idempotency_key


def claim_key(session, user, request):
    return claim_idempotency_key(
        session, user_id=user.id, key="key-1", operation="pay", request=request
    )


async def test_repeat_returns_first_resource_id(session, user):
    first_claim = await claim_key(session, user, {"amount": 1})

    repeat = await claim_key(session, user, {"amount": 1})

    assert (repeat.is_repeat, repeat.resource_id) == (True, first_claim.resource_id)


async def test_same_key_with_other_request_is_refused(session, user):
    await claim_key(session, user, {"amount": 1})

    with pytest.raises(IdempotencyKeyReusedError):
        await claim_key(session, user, {"amount": 2})


async def test_keys_are_scoped_per_user(session, user):
    await claim_key(session, user, {"amount": 1})

    other_claim = await claim_key(session, await create_user(session), {"amount": 1})

    assert not other_claim.is_repeat
