from collections.abc import Iterable, Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from app.schemas import ErrorResponse

MAX_FIELD_ERROR_COUNT = 100
DEFAULT_FIELD_TEXT = "This value isn’t valid."

# Templates are filled from the `ctx` of a Pydantic error.
FIELD_TEXT_BY_ERROR_TYPE = {
    "missing": "This is required.",
    "string_too_short": "This is required.",
    "string_too_long": "Use at most {max_length:,} characters.",
    "too_short": "Add at least {min_length:,}.",
    "too_long": "Use at most {max_length:,} entries.",
    "greater_than": "Enter a number above {gt}.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than": "Enter a number below {lt}.",
    "less_than_equal": "Enter {le} or less.",
    "decimal_max_places": "Use at most {decimal_places} decimal places.",
    "decimal_max_digits": "This number has too many digits.",
    "decimal_whole_digits": "This number is too large.",
    "value_error": "{error}",
    **dict.fromkeys(("enum", "literal_error"), "Choose one of the options."),
    **dict.fromkeys(("int_type", "int_parsing", "int_from_float"), "Enter a whole number."),
    **dict.fromkeys(
        ("float_type", "float_parsing", "decimal_type", "decimal_parsing", "finite_number"),
        "Enter a number.",
    ),
}


class ApiError(HTTPException):
    """An error response. `message` is technical; the values of `fields` are shown to the user."""

    def __init__(
        self, status_code: int, code: str, message: str, fields: dict[str, str] | None = None
    ) -> None:
        super().__init__(status_code, message)
        self.code = code
        self.message = message
        self.fields = fields


def build_validation_error(fields: dict[str, str]) -> ApiError:
    """Build the 422 for `fields`, which maps a dotted camelCase path to text for the user."""
    return ApiError(422, "validation_failed", f"Invalid fields: {', '.join(fields)}", fields)


def build_not_found_error(resource_name: str, resource_id: object) -> ApiError:
    return ApiError(404, "not_found", f"No {resource_name} with id {resource_id}")


def describe_field_error(error: Mapping[str, Any]) -> str:
    template = FIELD_TEXT_BY_ERROR_TYPE.get(error["type"], DEFAULT_FIELD_TEXT)
    return template.format_map({"error": DEFAULT_FIELD_TEXT, **error.get("ctx", {})})


def describe_field_errors(
    errors: Iterable[Mapping[str, Any]], *, location_offset: int = 0
) -> dict[str, str]:
    """Map Pydantic errors to `fields`, dropping the first `location_offset` path segments."""
    fields: dict[str, str] = {}
    for error in errors:
        path = ".".join(str(segment) for segment in error["loc"][location_offset:])
        fields.setdefault(path or "root", describe_field_error(error))
        if len(fields) == MAX_FIELD_ERROR_COUNT:
            break
    return fields


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
    return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
        if isinstance(error, ApiError):
            return build_error_response(error)
        api_error = ApiError(
            error.status_code, HTTPStatus(error.status_code).name.lower(), error.detail
        )
        api_error.headers = error.headers
        return build_error_response(api_error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The first segment of a request error's location is "body", "query" or "path".
        fields = describe_field_errors(error.errors(), location_offset=1)
        return build_error_response(build_validation_error(fields))
