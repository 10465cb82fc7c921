import asyncio
import logging
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import psycopg
import typer

from dev.databases import ForeignDatabaseError, create_temporary_database, prepare_dev_database
from dev.logins import LOGINS_PATH
from dev.network import find_free_port, find_lan_host
from dev.server import run_dev_server
from dev.settings import build_settings, get_database_url
from milepost.core.logs import configure_logging

STORAGE_DIRECTORY = Path(__file__).parents[1] / ".data" / "files"


def main(
    api_port: Annotated[int, typer.Option(envvar="API_PORT")] = 8000,
    gateway_port: Annotated[int, typer.Option(envvar="FAKE_GATEWAY_PORT")] = 8100,
    lan_host: Annotated[
        str | None, typer.Option(envvar="DEV_HOST", help="This computer's address on the network.")
    ] = None,
    ephemeral: Annotated[
        bool, typer.Option(help="Use a temporary database and listen on loopback only.")
    ] = False,
) -> None:
    """Run the API, the worker and the stand-in gateways on seeded data."""
    database_url, storage_directory = get_database_url(), STORAGE_DIRECTORY
    with ExitStack() as stack:
        try:
            if ephemeral:
                database_url = stack.enter_context(create_temporary_database(database_url))
                storage_directory = Path(stack.enter_context(TemporaryDirectory()))
            else:
                prepare_dev_database(database_url)
        except psycopg.OperationalError as error:
            cause = str(error).splitlines()[0]
            sys.exit(f"Start PostgreSQL, or set DATABASE_URL to a running server ({cause}).")
        except ForeignDatabaseError as error:
            sys.exit(str(error))

        configure_logging(logging.WARNING, include_exception_messages=True)
        smtp_port = find_free_port()
        settings = build_settings(
            database_url=database_url,
            storage_directory=storage_directory,
            api_port=api_port,
            gateway_port=gateway_port,
            smtp_port=smtp_port,
        )
        lan_host = None if ephemeral else lan_host or find_lan_host()
        if lan_host:
            settings = settings.model_copy(update={"public_url": f"http://{lan_host}:{api_port}"})
        print(f"API:           http://localhost:{api_port}")
        print(f"Back office:   http://localhost:{api_port}/admin")
        print(f"Staff code:    http://localhost:{api_port}/dev/staff-code")
        print(f"Sent messages: http://localhost:{gateway_port}")
        print(f"Logins:        {LOGINS_PATH}", flush=True)
        asyncio.run(
            run_dev_server(
                settings,
                api_port=api_port,
                gateway_port=gateway_port,
                smtp_port=smtp_port,
                lan_host=lan_host,
            )
        )


if __name__ == "__main__":
    typer.run(main)
