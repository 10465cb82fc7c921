"""Built from the route table: a new route is tested without a change here, or fails."""

import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from dev.factories.users import create_user
from milepost.main import create_api
from tests.contract.operations import OPERATIONS, find_id

PUBLIC_ROUTES = {
    "GET /health",
    "GET /health/ready",
    "POST /auth/password",
    "POST /auth/code/request",
    "POST /auth/code/verify",
    "GET /fees",
    "GET /centers",
    "GET /centers/{centerId}",
    "GET /centers/{centerId}/slots",
    "GET /training/{videoId}/video.mp4",
    "GET /delete-account",
    "POST /delete-account",
    "POST /delete-account/confirm",
    "POST /webhooks/processor",
    "POST /webhooks/messages",
}
SHARED_ID_NAMES = {"centerId", "slotId", "formId", "videoId"}

ROUTES = {
    f"{method} {route.path}"
    for route in iter_route_contexts(create_api().routes)
    for method in route.methods
}
OWNED_ID_INPUTS = [
    pytest.param(operation, name, id=f"{operation} {name}")
    for operation in OPERATIONS
    for name in operation.list_id_names()
    if name not in SHARED_ID_NAMES
]


def test_each_public_route_exists():
    assert set() == PUBLIC_ROUTES - ROUTES


def test_each_private_route_is_in_openapi_schema():
    """The ownership test finds its inputs there."""
    assert ROUTES - PUBLIC_ROUTES - set(map(str, OPERATIONS)) == set()


@pytest.mark.parametrize("token", [None, "unknown-token"])
async def test_private_routes_answer_401_without_session(create_client, token):
    client = create_client(token)
    status_by_route = {}

    for route in ROUTES - PUBLIC_ROUTES:
        method, path = re.sub(r"\{\w+\}", str(uuid4()), route).split()
        status_by_route[route] = (await client.request(method, path)).status_code

    assert status_by_route == dict.fromkeys(status_by_route, 401)


@pytest.mark.parametrize(("operation", "id_name"), OWNED_ID_INPUTS)
async def test_id_of_another_user_answers_404(
    session, client, own_ids, create_owned_ids, operation, id_name
):
    ids = {name: find_id(own_ids, operation.path, name) for name in operation.list_id_names()}
    assert None not in ids.values(), f"create_owned_ids must create one of each of {list(ids)}"
    other_ids = await create_owned_ids(await create_user(session))
    other_id = find_id(other_ids, operation.path, id_name)

    other_response = await operation.send_request(client, ids | {id_name: other_id})
    own_response = await operation.send_request(client, ids)

    assert other_response.status_code == 404, other_response.text
    assert own_response.status_code != 404, "the user's own ids must be found"
