import asyncio
import re
from datetime import timedelta

import pyotp
import pytest
from sqlmodel import select
from typer.testing import CliRunner

from dev.factories.staff import create_staff_user
from milepost import cli
from milepost.admin.access.models import StaffRole, StaffUser
from milepost.core.clock import get_current_time

NEW_PASSWORD = "violet-orchard-compass-19"


def find_setup_path(text):
    return re.search(r"/admin/setup/[\w-]+", text)[0]


async def submit_setup(browser, setup_path, **overrides):
    secret = re.search(r'id="totp-secret">(\w+)', (await browser.get(setup_path)).text)[1]
    values = {"new_password": NEW_PASSWORD, "code": pyotp.TOTP(secret).now()}
    return await browser.submit(setup_path, **values | overrides)


@pytest.fixture
async def setup_path(admin_client, stand_ins):
    await admin_client.submit("/admin/staff/new", name="Ana", email="ana@example.com", role="agent")
    return find_setup_path(stand_ins.get_messages("ana@example.com")[0].body)


@pytest.fixture
def run_create_staff(monkeypatch, settings):
    monkeypatch.setattr(cli, "load_settings", lambda _: settings)

    async def run(*arguments):
        return await asyncio.to_thread(CliRunner().invoke, cli.app, ["create-staff", *arguments])

    return run


async def test_invited_staff_set_up_and_are_signed_in(create_browser, setup_path):
    browser = create_browser()

    await submit_setup(browser, setup_path)

    assert "Ana" in (await browser.get("/admin/")).text


async def test_setup_link_works_once(create_browser, setup_path):
    await submit_setup(create_browser(), setup_path)

    assert (await create_browser().get(setup_path)).status_code == 404


async def test_setup_link_expires(create_browser, setup_path, time_machine):
    time_machine.move_to(get_current_time() + timedelta(hours=49))

    assert (await create_browser().get(setup_path)).status_code == 404


@pytest.mark.parametrize("override", [{"code": "abcdef"}, {"new_password": "passwordpassword"}])
async def test_refused_setup_stores_no_password(create_browser, setup_path, session, override):
    response = await submit_setup(create_browser(), setup_path, **override)

    statement = select(StaffUser.password_hash).where(StaffUser.email == "ana@example.com")
    assert 'aria-invalid="true"' in response.text
    assert (await session.exec(statement)).one() is None


async def test_invitation_is_not_saved_when_its_email_fails(admin_client, stand_ins, session):
    stand_ins.outages["email"] = "unavailable"

    response = await admin_client.submit(
        "/admin/staff/new", name="Ana", email="ana@example.com", role="agent"
    )

    assert response.status_code == 503
    assert "ana@example.com" not in (await session.exec(select(StaffUser.email))).all()


@pytest.mark.parametrize("action", ["edit", "reset"])
async def test_deactivation_and_reset_end_sessions(
    admin_client, sign_in_staff, session, settings, action
):
    agent = await create_staff_user(session, settings, role=StaffRole.agent)
    browser = await sign_in_staff(agent)

    await admin_client.submit(f"/admin/staff/{agent.id}/{action}", name=agent.name, role="agent")

    assert (await browser.get("/admin/")).status_code == 303


async def test_only_admin_cannot_be_demoted(admin_client, staff):
    response = await admin_client.submit(
        f"/admin/staff/{staff.id}/edit", name=staff.name, role="agent", is_active="on"
    )

    assert "This is the only admin" in response.text


async def test_create_staff_prints_a_setup_link_for_an_admin(run_create_staff, create_browser):
    browser = create_browser()

    result = await run_create_staff("--email", "first@example.com", "--name", "First Admin")
    await submit_setup(browser, find_setup_path(result.output))

    assert "Command line" in (await browser.get("/admin/audit")).text


@pytest.mark.parametrize(("options", "expected_exit_code"), [([], 1), (["--reset"], 0)])
async def test_create_staff_replaces_a_sign_in_only_with_reset(
    run_create_staff, staff, options, expected_exit_code
):
    result = await run_create_staff("--email", staff.email, "--name", staff.name, *options)

    assert result.exit_code == expected_exit_code
