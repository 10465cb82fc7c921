import pytest

from dev.factories.billing import create_fees
from dev.factories.queues import create_queued_work


@pytest.fixture
async def work(session, gateways, center):
    await create_fees(session)
    return await create_queued_work(session, gateways.files, center)
