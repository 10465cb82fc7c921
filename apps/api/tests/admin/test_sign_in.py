from datetime import timedelta

import pytest

from dev.factories.staff import STAFF_PASSWORD, create_staff_user, generate_staff_code
from milepost.admin.access.sessions import SESSION_COOKIE
from milepost.core.clock import get_current_time


@pytest.fixture
def submit_credentials(create_browser, staff):
    async def submit(url="/admin/login", **overrides):
        values = {"email": staff.email, "password": STAFF_PASSWORD, "code": generate_staff_code()}
        return await create_browser().submit(url, **values | overrides)

    return submit


async def test_password_and_code_start_a_session(create_browser, staff):
    browser = create_browser()
    code = generate_staff_code()

    response = await browser.submit(
        "/admin/login",
        email=f" {staff.email.upper()}",
        password=STAFF_PASSWORD,
        code=f"{code[:3]} {code[3:]}",
    )

    assert "HttpOnly" in response.headers["set-cookie"]
    assert staff.name in (await browser.get(response.headers["location"])).text


@pytest.mark.parametrize(
    "override", [{"password": "wrong-password"}, {"code": "abcdef"}, {"email": "no@example.com"}]
)
async def test_any_wrong_credential_gets_the_same_refusal(submit_credentials, override):
    response = await submit_credentials(**override)

    assert "The email, password or code is not right" in response.text
    assert SESSION_COOKIE not in response.cookies


async def test_code_is_accepted_only_once(submit_credentials):
    code = generate_staff_code()

    responses = [await submit_credentials(code=code), await submit_credentials(code=code)]

    assert [response.status_code for response in responses] == [303, 422]


async def test_five_failures_lock_the_email(submit_credentials):
    for _ in range(5):
        await submit_credentials(code="abcdef")

    assert (await submit_credentials()).status_code == 429


async def test_deactivated_staff_cannot_sign_in(submit_credentials, session, settings):
    former_staff = await create_staff_user(session, settings, is_active=False)

    assert (await submit_credentials(email=former_staff.email)).status_code == 422


@pytest.mark.parametrize(
    ("next_url", "expected_url"),
    [
        ("/admin/staff", "/admin/staff"),
        ("https://example.com/admin/staff", "/admin/staff"),
        ("//example.com", "/admin/"),
    ],
)
async def test_sign_in_returns_only_to_this_server(submit_credentials, next_url, expected_url):
    response = await submit_credentials(f"/admin/login?next={next_url}")

    assert response.headers["location"] == expected_url


async def test_session_expires_after_an_idle_hour(admin_client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=61))

    assert (await admin_client.get("/admin/staff")).status_code == 303


async def test_active_session_expires_after_twelve_hours(admin_client, time_machine):
    status_codes = []
    for _ in range(13):
        time_machine.move_to(get_current_time() + timedelta(minutes=59))
        status_codes.append((await admin_client.get("/admin/staff")).status_code)

    assert status_codes == [200] * 12 + [303]


@pytest.mark.parametrize(("idle_minutes", "expected_status_code"), [(59, 204), (61, 303)])
async def test_session_check_reports_whether_the_session_has_ended(
    admin_client, time_machine, idle_minutes, expected_status_code
):
    time_machine.move_to(get_current_time() + timedelta(minutes=idle_minutes))

    assert (await admin_client.get("/admin/session")).status_code == expected_status_code


async def test_sign_out_ends_the_session_on_the_server(admin_client, create_browser):
    other_browser = create_browser()
    other_browser.cookies.set(SESSION_COOKIE, admin_client.cookies[SESSION_COOKIE])

    await admin_client.submit("/admin/logout")

    assert (await other_browser.get("/admin/staff")).status_code == 303
