import asyncio
import json
from pathlib import Path
from typing import Annotated, TypeVar

import typer
import uvicorn
from fastapi import FastAPI
from pydantic import ValidationError

from milepost.admin.access.commands import invite_staff_from_command_line
from milepost.admin.access.credentials import SETUP_LIFETIME_HOURS
from milepost.admin.access.models import StaffRole
from milepost.admin.access.schemas import StaffInvitation
from milepost.admin.errors import FormError
from milepost.admin.forms import convert_to_refusal
from milepost.admin.imports.commands import format_report, import_from_command_line, read_file
from milepost.core.logs import configure_logging
from milepost.core.runtime import create_gateways, create_runtime
from milepost.core.settings import DatabaseSettings, ImportSettings, Settings
from milepost.imports.models import ImportKind
from milepost.main import create_api, create_app
from milepost.worker import run_worker

# A new server process imports the whole app before it answers uvicorn, which by default kills it
# after 5 seconds. On a busy machine, no process would ever finish starting.
HEALTH_CHECK_TIMEOUT_SECONDS = 60

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)

app = typer.Typer(help="Milepost server", no_args_is_help=True, pretty_exceptions_enable=False)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line per missing or invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        for detail in error.errors():
            typer.echo(f"{str(detail['loc'][0]).upper()}: {detail['msg']}", err=True)
        raise typer.Exit(1) from error


def create_production_app() -> FastAPI:
    configure_logging()
    settings = Settings()
    return create_app(settings, create_gateways(settings))


@app.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve the API and the back office."""
    settings = load_settings(Settings)
    uvicorn.run(
        "milepost.cli:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        forwarded_allow_ips=settings.trusted_proxies,
        access_log=False,
        log_config=None,
        server_header=False,
        timeout_worker_healthcheck=HEALTH_CHECK_TIMEOUT_SECONDS,
    )


@app.command("worker")
def start_worker() -> None:
    """Run background and scheduled jobs."""
    configure_logging()
    settings = load_settings(Settings)
    asyncio.run(run_worker(create_runtime(settings, create_gateways(settings))))


@app.command("migrate")
def migrate_database() -> None:
    """Bring the database at DATABASE_URL to this release's schema."""
    # Imported here, so that servers and workers do not load Alembic.
    from milepost.migrations.runner import upgrade_database

    upgrade_database(load_settings(DatabaseSettings).database_url)


@app.command("create-staff")
def create_staff_member(
    email: Annotated[str, typer.Option()],
    name: Annotated[str, typer.Option()],
    role: StaffRole = StaffRole.admin,
    is_reset: Annotated[
        bool, typer.Option("--reset", help="Replace the sign-in of an existing staff member.")
    ] = False,
) -> None:
    """Add a back office user and print the link where they set up their sign-in."""
    settings = load_settings(Settings)
    try:
        invitation = StaffInvitation(email=email, name=name, role=role)
        url = asyncio.run(invite_staff_from_command_line(settings, invitation, is_reset=is_reset))
    except (FormError, ValidationError) as error:
        for option, message in convert_to_refusal(error).fields.items():
            typer.echo(f"--{option}: {message.en}", err=True)
        raise typer.Exit(1) from error
    typer.echo(f"Open this link within {SETUP_LIFETIME_HOURS} hours:\n{url}")


def add_import_command(kind: ImportKind) -> None:
    @app.command(f"import-{kind}", help=f"Import {kind} from a CSV or XLSX file, all or nothing.")
    def run_import(
        path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
        is_dry_run: Annotated[
            bool, typer.Option("--dry-run", help="Check the file and print its totals only.")
        ] = False,
    ) -> None:
        settings = load_settings(ImportSettings)
        report = asyncio.run(
            import_from_command_line(settings, kind, read_file(path), is_dry_run=is_dry_run)
        )
        typer.echo(format_report(report, is_dry_run=is_dry_run), err=bool(report.problems))
        if report.problems:
            raise typer.Exit(1)


for import_kind in ImportKind:
    add_import_command(import_kind)


@app.command("openapi")
def print_openapi_schema() -> None:
    """Print the OpenAPI schema."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))
