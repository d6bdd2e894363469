import logging
import re
import secrets
import time

from sqlalchemy import exc as database_errors
from starlette.datastructures import Headers, MutableHeaders
from starlette.requests import ClientDisconnect
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.documents.limits import MAX_PDF_BYTES, MEBIBYTE
from app.errors import ApiError, build_error_response
from app.logs import current_request_id, format_exception, summarize_exception

JSON_BODY_LIMIT_BYTES = MEBIBYTE
# The largest file plus multipart overhead. Each upload route enforces its own exact limit.
UPLOAD_BODY_LIMIT_BYTES = MAX_PDF_BYTES + MEBIBYTE
UPLOAD_PATH_PATTERN = re.compile(r"/documents(/[^/]+)?|/images|/imports/[^/]+")

DATABASE_UNAVAILABLE_ERRORS = (
    database_errors.OperationalError,
    database_errors.InterfaceError,
    database_errors.TimeoutError,
)

logger = logging.getLogger(__name__)


def report_unhandled_exception(error: Exception) -> ApiError:
    """Log `error` and return the response that stands for it."""
    if isinstance(error, ClientDisconnect):
        return ApiError(400, "request_incomplete", "The client disconnected during the request")
    if isinstance(error, DATABASE_UNAVAILABLE_ERRORS):
        logger.error("Database unavailable: %s", summarize_exception(error))
        return ApiError(503, "database_unavailable", "The database is unavailable")
    logger.error("Unhandled exception: %s", format_exception(error))
    return ApiError(500, "internal_error", f"Request {current_request_id.get()} failed")


class RequestContextMiddleware:
    """Assigns the request id, sets default headers, logs the request and turns faults into JSON."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        context_token = current_request_id.set(request_id)
        started_at = time.perf_counter()
        status_code: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers["X-Request-Id"] = request_id
                headers.setdefault("Cache-Control", "no-store")
                headers.setdefault("X-Content-Type-Options", "nosniff")
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception as error:
            api_error = report_unhandled_exception(error)
            # When the response has started, returning makes the server abort the connection.
            if status_code is None:
                await build_error_response(api_error)(scope, receive, send_with_headers)
        finally:
            duration_ms = (time.perf_counter() - started_at) * 1000
            logger.info(
                "%s %r %s %.1f ms", scope["method"], scope["path"], status_code, duration_ms
            )
            current_request_id.reset(context_token)


class BodyLimitMiddleware:
    """Stops reading a body at its limit.

    Starlette's RequestBodyLimitMiddleware has one limit and answers in plain text, which the app
    would treat as a proxy's reply.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        is_multipart = headers.get("content-type", "").startswith("multipart/form-data")
        is_upload = is_multipart and UPLOAD_PATH_PATTERN.fullmatch(scope["path"])
        limit_bytes = UPLOAD_BODY_LIMIT_BYTES if is_upload else JSON_BODY_LIMIT_BYTES
        received_bytes = 0

        def check_size(size_bytes: int) -> None:
            if size_bytes > limit_bytes:
                raise ApiError(
                    413,
                    "file_too_large" if is_upload else "body_too_large",
                    f"The request body exceeds {limit_bytes // MEBIBYTE} MB",
                )

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(headers.get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
