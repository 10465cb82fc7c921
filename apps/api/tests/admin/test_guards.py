"""Built from the route table, so that each new page is covered without a new test."""

import re
from uuid import uuid4

import pytest
from sqlmodel import select

from dev.factories.accounts import create_account
from dev.factories.billing import create_card, create_charge, create_unlock_code
from dev.factories.forms import create_form, create_submission
from milepost.admin.accounts.sections import build_sections
from milepost.admin.audit.models import AuditEntry
from milepost.admin.queues.definitions import QUEUES
from milepost.admin.site import ADMIN_DIRECTORY, list_views
from milepost.auth.sessions import start_session
from milepost.main import create_app

PUBLIC_PATHS = {"/login", "/setup/{token}", "/static"}
MARKUP = '"><script>alert(1)</script>'


@pytest.fixture
def endpoints(admin_app):
    """The method and URL of each route that is not public, with a new id for each parameter."""
    [mount] = admin_app.routes
    return [
        (method, "/admin" + re.sub(r"{.*?}", lambda _: str(uuid4()), route.path))
        for route in mount.routes
        if route.path not in PUBLIC_PATHS
        for method in route.methods
    ]


async def send(browser, method, url):
    return await (browser.submit(url) if method == "POST" else browser.request(method, url))


async def list_unguarded_endpoints(browser, endpoints):
    return [
        (method, url)
        for method, url in endpoints
        if "/admin/login?" not in (await send(browser, method, url)).headers.get("location", "")
    ]


async def test_every_route_needs_a_staff_session(create_browser, endpoints):
    assert len(endpoints) > 100
    assert await list_unguarded_endpoints(create_browser(), endpoints) == []


async def test_client_session_is_not_a_staff_session(create_browser, endpoints, session, user):
    token = start_session(session, user_id=user.id)
    await session.flush()
    browser = create_browser()
    browser.headers["Authorization"] = f"Bearer {token}"
    browser.cookies.set("milepost_staff", token)

    assert await list_unguarded_endpoints(browser, endpoints) == []


async def test_stored_file_needs_a_staff_session(create_browser, work):
    response = await create_browser().get(f"/admin/documents/{work.document.id}/file")

    assert (response.status_code, response.content) == (303, b"")


async def test_agent_is_refused_on_every_admin_only_route(agent_client, endpoints):
    prefixes = tuple(f"/admin{view.path}/" for view in list_views() if view.is_admin_only)
    restricted = [(method, url) for method, url in endpoints if f"{url}/".startswith(prefixes)]

    status_codes = {(await send(agent_client, *endpoint)).status_code for endpoint in restricted}

    assert {"/admin/staff/", "/admin/audit/", "/admin/exports/"} <= set(prefixes)
    assert status_codes == {403}


async def test_agent_menu_has_no_admin_only_page(agent_client):
    page = (await agent_client.get("/admin/")).text

    assert 'href="/admin/accounts"' in page
    assert 'href="/admin/staff"' not in page


async def test_every_post_needs_the_csrf_token(admin_client, endpoints):
    await admin_client.get("/admin/")
    urls = ["/admin/login", *(url for method, url in endpoints if method == "POST")]

    status_codes = {(await admin_client.post(url, data={"a": "b"})).status_code for url in urls}

    assert status_codes == {403}


async def test_unknown_ids_and_empty_forms_cause_no_server_error(admin_client, endpoints):
    signed_in_endpoints = [endpoint for endpoint in endpoints if endpoint[1] != "/admin/logout"]

    responses = [await send(admin_client, *endpoint) for endpoint in signed_in_endpoints]

    assert [response.url for response in responses if response.is_server_error] == []


async def test_client_text_is_shown_as_text(admin_client, session, work):
    account = work.account
    account.holder_name = account.device_serial = work.note.body = MARKUP
    work.change_request.legal_name = work.change_request.reason = MARKUP
    await session.flush()
    submission = await create_submission(
        session, account, await create_form(session), answers={"signature": MARKUP}
    )
    paths = [
        "",
        "visits",
        "accounts",
        f"accounts?q={MARKUP}2",
        f"accounts/{account.id}/device",
        f"accounts/forms/{submission.id}",
        f"documents/{work.document.id}",
        f"notes/{work.note.id}/reply",
        f"requests/{work.change_request.id}/approve",
        *(f"queues/{key}" for key in QUEUES if key != "overdue"),
        *(f"accounts/{account.id}?tab={key}" for key in ["", *build_sections(account.id)]),
    ]

    for path in paths:
        page = (await admin_client.get(f"/admin/{path}")).text
        assert "<script>alert" not in page, path
        assert "&lt;script&gt;alert(1)" in page, path


async def test_every_link_of_a_full_account_opens_and_changes_nothing(admin_client, session, work):
    unlinked_account = await create_account(session, None)
    await create_charge(session, unlinked_account, 100)
    await create_unlock_code(session, work.account, await create_card(session, work.user))
    paths = ["", "staff", f"accounts/{work.account.id}", f"accounts/{unlinked_account.id}"]
    pages = [(await admin_client.get(f"/admin/{path}")).text for path in paths]
    urls = set(re.findall(r'(?:href|action)="(/admin/(?!logout|exports)[^"?]*)', "".join(pages)))

    status_codes = {url: (await admin_client.get(url)).status_code for url in urls}

    assert {url for url, status_code in status_codes.items() if status_code != 200} == set()
    assert (await session.exec(select(AuditEntry))).all() == []


async def test_pages_allow_only_this_servers_resources(create_browser):
    response = await create_browser().get("/admin/login")

    assert response.headers["content-security-policy"].startswith("default-src 'self';")
    assert "unsafe" not in response.headers["content-security-policy"]


def test_no_template_disables_escaping_or_names_another_host():
    pattern = re.compile(r"\|\s*safe\b|autoescape|(src|href)=\"(https?:)?//")
    templates = list((ADMIN_DIRECTORY / "templates").rglob("*.html"))

    assert templates
    assert [path.name for path in templates if pattern.search(path.read_text())] == []


async def test_server_mounts_the_back_office(settings, gateways):
    app = create_app(settings, gateways)

    assert app.url_path_for("admin:login") == "/admin/login"
