import pytest
import structlog

from milepost.core.logs import format_exception
from milepost.main import MAX_BODY_BYTES


async def test_unknown_path_answers_in_error_format(guest):
    response = await guest.get("/unknown")

    assert response.json() == {"code": "not_found", "message": "We could not find that."}


async def test_oversized_body_answers_413_in_error_format(guest):
    response = await guest.post("/auth/password", json={"email": "a" * MAX_BODY_BYTES})

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


async def test_missing_field_is_named_in_request_language(guest):
    response = await guest.post(
        "/auth/password", json={"email": "a@example.com"}, headers={"Accept-Language": "es"}
    )

    assert response.json()["fields"] == {"password": "Este dato es obligatorio."}


async def test_response_carries_hsts(guest):
    assert "max-age" in (await guest.get("/health")).headers["strict-transport-security"]


async def test_readiness_queries_database(guest, record_statements):
    with record_statements() as statements:
        response = await guest.get("/health/ready")

    assert (response.status_code, len(statements)) == (200, 1)


async def test_request_log_omits_query_string(guest):
    with structlog.testing.capture_logs() as entries:
        await guest.get("/health?email=client@example.com")

    assert [entry["route"] for entry in entries] == ["/health"]
    assert "client@example.com" not in str(entries)


def test_logged_exception_omits_its_message():
    email = "client@example.com"
    with pytest.raises(ValueError, match=email) as raised:
        raise ValueError(email)

    assert email not in format_exception((raised.type, raised.value, raised.tb))
