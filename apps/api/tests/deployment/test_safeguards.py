from dataclasses import replace

import pytest
from typer.testing import CliRunner

from dev.databases import replace_database_name
from milepost import cli
from milepost.core.database import Database
from milepost.gateways import email
from milepost.gateways.errors import GatewayUnavailableError


@pytest.fixture
def run_command(environment, monkeypatch):
    def fail_on_start(*_arguments, **_options):
        pytest.fail("the command started despite an invalid setting")

    monkeypatch.setattr(cli.uvicorn, "run", fail_on_start)
    monkeypatch.setattr(cli, "create_gateways", fail_on_start)
    monkeypatch.setattr(cli, "configure_logging", lambda: None)
    return lambda command, changes: CliRunner().invoke(
        cli.app, [command], env=environment | changes
    )


@pytest.mark.parametrize("command", ["serve", "worker"])
@pytest.mark.parametrize(
    ("name", "value", "cause"),
    [
        ("SECRET_KEY", None, "required"),
        ("SECRET_KEY", "change-me-to-a-long-random-value-0123456789", "placeholder"),
        ("DEVICE_GATEWAY_API_KEY", "", "placeholder"),
        ("PUBLIC_URL", "http://milepost.example.com", "https://"),
        ("PROCESSOR_URL", "http://processor.example.com", "https://"),
        ("MESSAGE_GATEWAY_URL", "http://messages.example.com", "https://"),
        ("DEVICE_GATEWAY_URL", "http://devices.example.com", "https://"),
        ("PROCESSOR_WEBHOOK_SECRET", "whsec_not base64, though long enough to be a key", "base64"),
        ("MESSAGE_GATEWAY_WEBHOOK_SECRET", "whsec_c2hvcnQga2V5", "24 or more bytes"),
        ("TRUSTED_PROXIES", "*", "IPv4 or IPv6"),
        ("TRUSTED_PROXIES", "0.0.0.0/0", "not every address"),
    ],
)
def test_unsafe_setting_stops_the_command(run_command, command, name, value, cause):
    result = run_command(command, {name: value})

    assert result.exit_code == 1
    assert result.stderr.startswith(f"{name}: ")
    assert cause in result.stderr


def test_refusal_does_not_print_the_secret(run_command):
    result = run_command("serve", {"SECRET_KEY": "short-but-private"})

    assert (result.exit_code, "private" in result.output) == (1, False)


async def test_database_outage_fails_readiness_but_not_liveness(app, guest, runtime, database_url):
    absent_database = Database(replace_database_name(database_url, "milepost_absent"), pool_size=2)
    app.state.runtime = replace(runtime, database=absent_database)

    liveness, readiness = await guest.get("/health"), await guest.get("/health/ready")

    assert (liveness.status_code, readiness.status_code) == (200, 503)


async def test_email_is_not_sent_to_a_remote_server_without_tls(gateways, stand_ins, monkeypatch):
    monkeypatch.setattr(email, "LOOPBACK_HOSTS", frozenset())
    message = email.Email(deduplication_key="a", to="ana@example.com", subject="Hi", body="Hello")

    with pytest.raises(GatewayUnavailableError):
        await gateways.email.send(message)

    assert stand_ins.messages == []
