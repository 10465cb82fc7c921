import httpx
import uvicorn

from dev.stand_ins.app import create_stand_in_app
from dev.stand_ins.smtp import start_smtp_sink
from dev.stand_ins.state import create_state

LATE_CONFIRMATION_SECONDS = 8


async def serve_stand_ins(
    *,
    port: int,
    smtp_port: int,
    api_url: str,
    host: str = "127.0.0.1",
    page_host: str | None = None,
) -> None:
    """Serve the HTTP contracts on `host` and the SMTP sink on loopback, until interrupted."""
    async with httpx.AsyncClient(base_url=api_url, trust_env=False) as webhook_client:
        state = create_state(webhook_client)
        state.page_host = page_host
        state.processor.late_confirmation_seconds = LATE_CONFIRMATION_SECONDS
        config = uvicorn.Config(
            create_stand_in_app(state), host, port, log_config=None, access_log=False
        )
        async with await start_smtp_sink(state, smtp_port):
            try:
                await uvicorn.Server(config).serve()
            finally:
                state.webhooks.cancel_deliveries()
