"""The page that an alert mail links to. It reads nothing, so it reveals nothing."""

from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from trellis.core.templates import render_template

router = APIRouter(include_in_schema=False)


@router.get("/alert/{location_id}/{alert_id}")
async def get_alert_page(location_id: UUID, alert_id: UUID) -> HTMLResponse:
    link = f"trellis://alert/{location_id}/{alert_id}"
    return HTMLResponse(render_template("alert_page.html", title="Your Trellis alert", link=link))
