"""Two API processes and two workers on one database, one bucket and the stand-in gateways."""

import asyncio
import random
import shutil
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass, field
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
import psycopg
from psycopg.rows import namedtuple_row
from starlette.responses import Response

from dev.databases import create_database_if_absent
from dev.network import find_free_port
from dev.settings import build_environment, build_settings
from dev.stand_ins.app import create_stand_in_app
from dev.stand_ins.smtp import start_smtp_sink
from dev.stand_ins.state import create_state
from milepost.core.database import Database
from milepost.migrations.runner import upgrade_database
from tests.faults.object_store import ObjectStore
from tests.faults.postgres import PostgresCluster
from tests.faults.processes import MILEPOST, ApiProcess, ChildProcess
from tests.fixtures.servers import serve_on_loopback

REQUIRED_PROGRAMS = ("initdb", "postgres", "pg_dump", "pg_restore", "weed")
PROCESS_COUNT = 2
REQUEST_TIMEOUT_SECONDS = 60


class LoadBalancer(httpx.AsyncHTTPTransport):
    """Sends each request to a random one of `ports`, whether or not its process is running."""

    def __init__(self, ports):
        super().__init__(limits=httpx.Limits(max_connections=None, max_keepalive_connections=0))
        self.ports = ports

    async def handle_async_request(self, request):
        request.url = request.url.copy_with(port=random.choice(self.ports))
        return await super().handle_async_request(request)


@dataclass
class Breakpoint:
    """Holds a gateway call to `path`, before or after the gateway has acted on it."""

    path: str
    is_call_processed: bool
    reached: asyncio.Event = field(default_factory=asyncio.Event)
    released: asyncio.Event = field(default_factory=asyncio.Event)


class Deployment:
    def __init__(self, directory):
        self.directory = directory
        self.postgres = PostgresCluster(directory)
        self.store = ObjectStore(directory)
        self.api_ports = [find_free_port() for _ in range(PROCESS_COUNT)]
        self.http = httpx.AsyncClient(
            transport=LoadBalancer(self.api_ports),
            base_url="http://127.0.0.1",
            timeout=REQUEST_TIMEOUT_SECONDS,
        )
        self.stand_ins = create_state(self.http)
        self.stand_in_app = create_stand_in_app(self.stand_ins)
        self.breakpoint = None
        self.gateway_ports = {}
        self.name = None
        self.apis, self.workers = [], []

    @property
    def database_url(self):
        return self.postgres.build_url(self.name)

    @property
    def app_processes(self):
        return [*self.apis, *self.workers]

    async def use_empty_storage(self, name):
        """Stop the API and the workers, and point them at a new database and bucket."""
        await kill_processes(self.app_processes)
        self.name = name
        create_database_if_absent(self.database_url)
        await self.store.create_bucket(name)
        settings = build_settings(
            database_url=self.database_url, storage_directory=self.directory, **self.gateway_ports
        ).model_copy(update={"storage_url": f"s3://{name}/files"})
        environment = build_environment(settings) | self.store.client_environment
        self.apis = [
            ApiProcess(port, environment=environment, log_path=self.directory / f"api-{index}.log")
            for index, port in enumerate(self.api_ports)
        ]
        self.workers = [
            ChildProcess(
                [*MILEPOST, "worker"],
                environment=environment,
                log_path=self.directory / f"worker-{index}.log",
            )
            for index in range(PROCESS_COUNT)
        ]

    async def query(self, statement, *parameters):
        async with await psycopg.AsyncConnection.connect(
            self.database_url, row_factory=namedtuple_row
        ) as connection:
            return await (await connection.execute(statement, parameters)).fetchall()

    @asynccontextmanager
    async def begin(self):
        """Yield a transaction on a connection of its own, which no earlier crash has broken."""
        database = Database(self.database_url, pool_size=2)
        try:
            async with database.begin() as session:
                yield session
        finally:
            await database.close()

    async def handle_gateway_call(self, scope, receive, send):
        """The stand-ins' ASGI app. A call held at `self.breakpoint` never gets its response."""
        if self.breakpoint is None or scope["path"] != self.breakpoint.path:
            await self.stand_in_app(scope, receive, send)
            return
        held_call, self.breakpoint = self.breakpoint, None
        if held_call.is_call_processed:
            await self.stand_in_app(scope, receive, asyncio.Queue().put)
        held_call.reached.set()
        await held_call.released.wait()
        await Response(status_code=504)(scope, receive, send)


async def start_processes(processes):
    await asyncio.gather(*(process.start() for process in processes))


async def kill_processes(processes):
    await asyncio.gather(*(process.kill() for process in processes))


@asynccontextmanager
async def start_deployment():
    missing_programs = [name for name in REQUIRED_PROGRAMS if shutil.which(name) is None]
    assert not missing_programs, f"add {missing_programs} to PATH; see docs/security.md"
    async with AsyncExitStack() as stack:
        directory = Path(stack.enter_context(TemporaryDirectory(prefix="milepost-faults-")))
        deployment = Deployment(directory)
        await stack.enter_async_context(deployment.http)
        stack.callback(deployment.stand_ins.webhooks.cancel_deliveries)
        smtp_sink = await stack.enter_async_context(await start_smtp_sink(deployment.stand_ins, 0))
        gateway_server = serve_on_loopback(deployment.handle_gateway_call)
        deployment.gateway_ports = {
            "gateway_port": await stack.enter_async_context(gateway_server),
            "smtp_port": smtp_sink.sockets[0].getsockname()[1],
        }
        stack.push_async_callback(kill_processes, [deployment.postgres, deployment.store])
        stack.push_async_callback(lambda: kill_processes(deployment.app_processes))
        await start_processes([deployment.postgres, deployment.store])
        await deployment.use_empty_storage("original")
        await asyncio.to_thread(upgrade_database, deployment.database_url)
        await start_processes(deployment.app_processes)
        yield deployment
