"""The page behind e-mailed links.

The secret travels in the URL fragment, which a browser never sends. A mail scanner that opens the
link therefore consumes nothing, and no access log holds the secret.
"""

from pathlib import Path
from urllib.parse import urlencode

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from app.settings import Settings

LANDING_PATH = "/open"
LANDING_PAGE = (Path(__file__).parent / "templates" / "landing.html").read_text("utf-8")
LANDING_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; "
        "frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
}

router = APIRouter(tags=["auth"])


def build_landing_url(settings: Settings, **parameters: str) -> str:
    return f"{str(settings.public_url).rstrip('/')}{LANDING_PATH}#{urlencode(parameters)}"


@router.get(LANDING_PATH, response_class=HTMLResponse)
async def get_landing_page() -> HTMLResponse:
    return HTMLResponse(LANDING_PAGE, headers=LANDING_HEADERS)
