"""Schemathesis sends valid and invalid requests to each operation, as a signed-in client."""

import asyncio
import os
from contextlib import suppress
from uuid import UUID

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.contract.operations import OPERATIONS, SCHEMA, find_id
from tests.fixtures.servers import serve_on_loopback

EXAMPLES_PER_OPERATION = int(os.environ.get("SCHEMATHESIS_EXAMPLES", "6"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
API_SCHEMA = schemathesis.openapi.from_dict(SCHEMA)
# Otherwise invalid requests drop the token, and most of them end at 401.
API_SCHEMA.config.generation.update(with_security_parameters=False)


def replace_generated_ids(case, ids):
    """Swap each well-formed id for one that exists, so that the request gets past 404."""
    for values in (case.path_parameters, case.query, case.body):
        for name, value in values.items() if isinstance(values, dict) else ():
            if real_id := find_id(ids, case.path, name):
                with suppress(ValueError):
                    UUID(str(value))
                    values[name] = str(real_id)


def check_generated_requests(operation, base_url, authorization, ids):
    api_operation = API_SCHEMA[operation.path][operation.method]
    strategies = [api_operation.as_strategy(generation_mode=mode) for mode in GenerationMode]

    @settings(
        max_examples=EXAMPLES_PER_OPERATION,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(case=st.one_of(strategies))
    def check_request(case):
        replace_generated_ids(case, ids)
        case.call_and_validate(
            base_url=base_url, headers={"Authorization": authorization}, checks=CHECKS
        )

    check_request()


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
async def test_responses_conform_to_schema(app, client, own_ids, operation):
    async with serve_on_loopback(app) as port:
        await asyncio.to_thread(
            check_generated_requests,
            operation,
            f"http://127.0.0.1:{port}",
            client.headers["Authorization"],
            own_ids,
        )
