"""Child processes that a test starts, kills and starts again."""

import asyncio
import os
import signal
import subprocess
import sys

import httpx

MILEPOST = [sys.executable, "-m", "milepost"]
POLLING_INTERVAL_SECONDS = 0.1


async def wait_until(predicate, *, timeout_seconds=120):
    """Poll the coroutine function `predicate`, and return its first truthy result."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            if result := await predicate():
                return result
            await asyncio.sleep(POLLING_INTERVAL_SECONDS)


def get_connection_variables():
    """Return the variables that complete a `DATABASE_URL`, such as `PGPORT`."""
    return {name: value for name, value in os.environ.items() if name.startswith("PG")}


class ChildProcess:
    """Runs `command` with `environment` alone, so that no setting of the host reaches it."""

    stop_signal = signal.SIGKILL

    def __init__(self, command, *, log_path, environment=None, **popen_options):
        self.command = [str(argument) for argument in command]
        self.log_path = log_path
        self.environment = environment or {}
        self.popen_options = popen_options
        self.popen = None

    @property
    def is_running(self):
        return self.popen is not None and self.popen.poll() is None

    async def is_ready(self):
        return True

    async def start(self):
        if not self.is_running:
            with self.log_path.open("ab") as log:
                self.popen = subprocess.Popen(  # noqa: ASYNC220 (it returns once the child exists)
                    self.command,
                    env={"PATH": os.environ["PATH"]} | self.environment,
                    cwd=self.log_path.parent,
                    stdout=log,
                    stderr=log,
                    **self.popen_options,
                )

        async def has_started():
            assert self.is_running, f"{self.command} exited: {self.log_path.read_text()[-2000:]}"
            return await self.is_ready()

        await wait_until(has_started)

    async def kill(self):
        if self.is_running:
            self.popen.send_signal(self.stop_signal)
            await asyncio.to_thread(self.popen.wait)


async def is_answering(url):
    try:
        async with httpx.AsyncClient(trust_env=False, verify=False) as client:
            return (await client.get(url)).is_success
    except httpx.TransportError:
        return False


class ApiProcess(ChildProcess):
    def __init__(self, port, **options):
        super().__init__([*MILEPOST, "serve", "--port", port], **options)
        self.url = f"http://127.0.0.1:{port}"

    async def is_ready(self):
        return await is_answering(f"{self.url}/health")
