from starlette.requests import Request
from starlette.responses import Response

from milepost.admin.pages import open_read_session, page_route, render
from milepost.admin.publishing.common import PublishingView
from milepost.admin.publishing.setup import list_setup_steps


class ChecklistView(PublishingView):
    path = "/checklist"
    menu_label = "Setup checklist"
    icon = "fa-solid fa-list-check"
    menu_order = 19

    @page_route("")
    async def index(self, request: Request) -> Response:
        async with open_read_session(request) as session:
            setup_steps = await list_setup_steps(session)
        template = "publishing/checklist.html"
        return render(request, template, title="Setup checklist", setup_steps=setup_steps)


VIEWS = [ChecklistView()]
