import math
import re
from datetime import UTC, datetime
from typing import Annotated, Literal

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
    field_validator,
)
from pydantic.alias_generators import to_camel

MAX_TITLE_LENGTH = 200

# PostgreSQL rejects NUL, and an unpaired surrogate cannot be encoded as UTF-8.
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")


def format_timestamp(value: datetime) -> str:
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def convert_to_utc(value: datetime) -> datetime:
    try:
        return value.astimezone(UTC)
    except OverflowError as error:
        raise ValueError("Enter a valid date and time.") from error


Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(convert_to_utc),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]

Title = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TITLE_LENGTH)
]


def check_storable(value: object) -> None:
    """Raise ValueError when `value` contains a string or number that cannot be stored."""
    pending_values = [value]
    while pending_values:
        current = pending_values.pop()
        if isinstance(current, str):
            if UNSTORABLE_CHARACTER_PATTERN.search(current):
                raise ValueError("This text has a character that can’t be saved. Retype it.")
        elif isinstance(current, float):
            if not math.isfinite(current):
                raise ValueError("Enter a number.")
        elif isinstance(current, dict):
            pending_values.extend(current.items())
        elif isinstance(current, list | tuple):
            pending_values.extend(current)


class ResponseModel(BaseModel):
    """camelCase JSON built from trusted values, without the cost of the input checks."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )


class ApiModel(ResponseModel):
    """camelCase JSON that may come from a client.

    The message of a ValueError raised by a validator is shown to the user beside the field.
    """

    @field_validator("*")
    @classmethod
    def reject_unstorable_value(cls, value: object) -> object:
        if value:
            check_storable(value)
        return value


class AcceptedResponse(ResponseModel):
    status: Literal["accepted"] = "accepted"


class ErrorResponse(ResponseModel):
    code: str
    message: str
    fields: dict[str, str] | None = None
