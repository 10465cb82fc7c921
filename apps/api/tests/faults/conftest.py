import pytest

from dev.factories.centers import create_slot
from dev.stand_ins.webhooks import WebhookFaults
from tests.faults.clients import create_client, create_unscheduled_center
from tests.faults.deployment import start_deployment, start_processes


@pytest.fixture(scope="session")
async def shared_deployment():
    async with start_deployment() as deployment:
        yield deployment


@pytest.fixture
async def deployment(shared_deployment):
    deployment = shared_deployment
    deployment.stand_ins.webhooks.faults = WebhookFaults()
    await start_processes([deployment.postgres, deployment.store, *deployment.app_processes])
    return deployment


@pytest.fixture
async def client(deployment):
    async with deployment.begin() as session:
        return await create_client(session, deployment.http)


@pytest.fixture
async def slot(deployment):
    async with deployment.begin() as session:
        return await create_slot(session, await create_unscheduled_center(session), capacity=2)
