from starlette.requests import Request
from starlette.responses import Response

from milepost.admin.pages import MenuGroup, StaffView, page_route, render


class TodayView(StaffView):
    path = "/"
    route_name = "index"
    menu_label = "Today"
    icon = "fa-solid fa-house"
    menu_group = MenuGroup.work

    @page_route("")
    async def index(self, request: Request) -> Response:
        return render(request, "layout.html", title="Today")


VIEWS = [TodayView()]
