"""Runs the `milepost` commands as a deployment does, on an empty database and the stand-ins.

Prints one line of JSON with the URLs, and runs until SIGINT or SIGTERM.
"""

import asyncio
import json
import os
import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.databases import create_empty_database
from dev.network import find_free_port
from dev.settings import build_environment, build_settings, get_database_url
from dev.stand_ins.server import serve_stand_ins


def run_command(environment: dict[str, str], *arguments: str) -> str:
    return subprocess.check_output(["milepost", *arguments], env=environment, text=True)


@contextmanager
def start_command(environment: dict[str, str], *arguments: str) -> Iterator[None]:
    with subprocess.Popen(["milepost", *arguments], env=environment, stdout=sys.stderr) as process:
        try:
            yield
        finally:
            process.terminate()


def main() -> None:
    # The default action would end the process before the database is dropped.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    api_port, gateway_port, smtp_port = find_free_port(), find_free_port(), find_free_port()
    with ExitStack() as stack:
        settings = build_settings(
            database_url=stack.enter_context(create_empty_database(get_database_url())),
            storage_directory=Path(stack.enter_context(TemporaryDirectory())),
            api_port=api_port,
            gateway_port=gateway_port,
            smtp_port=smtp_port,
        )
        environment = os.environ | build_environment(settings)
        run_command(environment, "migrate")
        stack.enter_context(start_command(environment, "serve", f"--port={api_port}"))
        stack.enter_context(start_command(environment, "worker"))
        invitation = run_command(
            environment, "create-staff", "--email=owner@example.com", "--name=Morgan Sample"
        )
        urls = {
            "apiUrl": settings.public_url,
            "gatewayUrl": f"http://127.0.0.1:{gateway_port}",
            "staffSetupUrl": invitation.split()[-1],
        }
        print(json.dumps(urls), flush=True)
        asyncio.run(
            serve_stand_ins(port=gateway_port, smtp_port=smtp_port, api_url=settings.public_url)
        )


if __name__ == "__main__":
    main()
