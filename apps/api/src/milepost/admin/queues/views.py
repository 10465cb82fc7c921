from typing import Any

from starlette.requests import Request
from starlette.responses import Response

from milepost.admin.pages import (
    MenuGroup,
    StaffView,
    get_staff,
    open_read_session,
    page_route,
    render,
)
from milepost.admin.paging import get_cursor
from milepost.admin.publishing.setup import list_setup_steps
from milepost.admin.queues.definitions import MAX_COUNT, QUEUES, count_queues
from milepost.core.errors import NotFoundError
from milepost.privacy.retention import GRACE_PERIOD

PREVIEW_SIZE = 5
QUEUE_CONTEXT: dict[str, Any] = {
    "queues": QUEUES,
    "max_count": MAX_COUNT,
    "grace_period": GRACE_PERIOD,
}


class TodayView(StaffView):
    path = "/"
    route_name = "index"
    menu_label = "Today"
    icon = "fa-solid fa-inbox"
    menu_group = MenuGroup.work

    def is_active(self, request: Request) -> bool:
        path = request.url.path
        return path == "/admin/" or path.startswith(("/admin/queues/", "/admin/documents/"))

    @page_route("")
    async def index(self, request: Request) -> Response:
        async with open_read_session(request) as session:
            counts = await count_queues(session)
            pages = {
                key: await queue.build_listing().fetch(session, size=PREVIEW_SIZE)
                for key, queue in QUEUES.items()
                if counts[key]
            }
            setup_steps = await list_setup_steps(session) if get_staff(request).is_admin else []
        return render(
            request,
            "queues/today.html",
            title="Today",
            counts=counts,
            pages=pages,
            setup_steps=setup_steps,
            **QUEUE_CONTEXT,
        )

    @page_route("/queues/{key}")
    async def show_queue(self, request: Request) -> Response:
        key = request.path_params["key"]
        if key not in QUEUES:
            raise NotFoundError
        async with open_read_session(request) as session:
            counts = await count_queues(session)
            page = await QUEUES[key].build_listing().fetch(session, get_cursor(request))
        return render(
            request,
            "queues/queue.html",
            title=QUEUES[key].title,
            current_key=key,
            counts=counts,
            page=page,
            **QUEUE_CONTEXT,
        )


VIEWS = [TodayView()]
