"""Runs the production API and worker beside the stand-ins, in one process."""

import asyncio
import signal

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.scenarios.registry import list_scenario_routers
from dev.seed.runner import seed_once
from dev.stand_ins.server import serve_stand_ins
from milepost.core.runtime import create_gateways, create_runtime
from milepost.core.settings import Settings
from milepost.main import create_app
from milepost.worker import run_worker


def create_dev_app(settings: Settings) -> FastAPI:
    app = create_app(settings, create_gateways(settings))
    for router in list_scenario_routers():
        app.include_router(router, prefix="/dev")
    return app


async def run_dev_server(
    settings: Settings, *, api_port: int, gateway_port: int, smtp_port: int, lan_host: str | None
) -> None:
    """Run until SIGINT or SIGTERM. With `lan_host`, listen on every interface, for a phone."""
    host = "0.0.0.0" if lan_host else "127.0.0.1"
    # Uvicorn raises the signal again after its shutdown, which must not end the process yet.
    for stop_signal in (signal.SIGINT, signal.SIGTERM):
        signal.signal(stop_signal, lambda *_: None)
    stand_ins = asyncio.create_task(
        serve_stand_ins(
            port=gateway_port,
            smtp_port=smtp_port,
            api_url=f"http://127.0.0.1:{api_port}",
            host=host,
            page_host=lan_host,
        )
    )
    worker_runtime = create_runtime(settings, create_gateways(settings))
    await seed_once(worker_runtime)
    # The browser preview is on another origin; a phone has no such restriction.
    app = CORSMiddleware(
        create_dev_app(settings),
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    api_server = uvicorn.Server(uvicorn.Config(app, host, api_port, log_config=None))
    async with asyncio.TaskGroup() as task_group:
        worker = task_group.create_task(run_worker(worker_runtime, install_signal_handlers=False))
        await asyncio.gather(stand_ins, api_server.serve())
        worker.cancel()
