from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.stand_ins import card_page, control, devices, messaging, outbox, processor
from dev.stand_ins.state import StandInState


def create_stand_in_app(state: StandInState) -> FastAPI:
    app = FastAPI(title="Milepost stand-ins", openapi_url=None)
    app.state.stand_ins = state
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    for router in (
        processor.router,
        card_page.router,
        messaging.router,
        outbox.router,
        devices.router,
        control.router,
    ):
        app.include_router(router)
    return app
