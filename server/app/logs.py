import logging
import traceback
from contextvars import ContextVar

from fastapi.exceptions import ValidationException
from sqlalchemy.exc import DBAPIError

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s request_id=%(request_id)s %(message)s"

current_request_id: ContextVar[str] = ContextVar("current_request_id", default="-")


def attach_request_id(record: logging.LogRecord) -> bool:
    record.request_id = current_request_id.get()
    return True


def configure_logging(level: str) -> None:
    logger = logging.getLogger("app")
    logger.setLevel(level)
    if not logger.handlers:
        handler = logging.StreamHandler()
        handler.setFormatter(logging.Formatter(LOG_FORMAT))
        handler.addFilter(attach_request_id)
        logger.addHandler(handler)
    # RequestContextMiddleware writes the access log, with the request id and without the query.
    logging.getLogger("uvicorn.access").disabled = True


def summarize_exception(error: BaseException) -> str:
    """Describe `error` in one line, without the row or field values that it may quote."""
    if isinstance(error, ValidationException):
        detail = str([(item["loc"], item["type"]) for item in error.errors()])
    else:
        # PostgreSQL quotes the failing row after the first line, under DETAIL.
        cause = error.orig if isinstance(error, DBAPIError) else error
        detail = str(cause).partition("\n")[0]
    return f"{type(error).__name__}: {detail}"


def format_exception(error: BaseException) -> str:
    return f"{summarize_exception(error)}\n{''.join(traceback.format_tb(error.__traceback__))}"
