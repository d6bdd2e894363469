"""Reads multipart bodies.

FastAPI reads `UploadFile` and `Form` parameters before it runs authentication, so upload routes
declare none and call `receive_upload` instead.
"""

import hashlib
import shutil
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path, PureWindowsPath
from tempfile import NamedTemporaryFile
from typing import Any, TypeVar
from urllib.parse import unquote

from fastapi import Request
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.concurrency import run_in_threadpool

from app.auth.dependencies import check_admin
from app.database import release_connection
from app.documents.limits import MEBIBYTE
from app.errors import ApiError, build_validation_error, describe_field_errors
from app.organizations.member_service import begin_authorized_change
from app.organizations.models import Member
from app.schemas import MAX_TITLE_LENGTH, UNSTORABLE_CHARACTER_PATTERN, ApiModel

MAX_FIELD_COUNT = 20
MAX_FIELD_BYTES = 16 * 1024
MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024

FormModel = TypeVar("FormModel", bound=ApiModel)


@dataclass(frozen=True)
class UploadedFile:
    """A temporary file that exists until `receive_upload` exits."""

    name: str
    path: Path

    def compute_sha256(self) -> str:
        with self.path.open("rb") as file:
            return hashlib.file_digest(file, "sha256").hexdigest()


def describe_upload(form_model: type[ApiModel], *, is_file_required: bool = True) -> dict[str, Any]:
    """Return the `openapi_extra` of a route that calls `receive_upload` with `form_model`."""
    schema = form_model.model_json_schema()
    schema["properties"]["file"] = {"type": "string", "format": "binary"}
    if is_file_required:
        schema["required"] = [*schema.get("required", []), "file"]
    content = {"multipart/form-data": {"schema": schema}}
    return {"requestBody": {"required": True, "content": content}}


@asynccontextmanager
async def receive_upload(
    request: Request, session: AsyncSession, form_model: type[FormModel], max_file_bytes: int
) -> AsyncIterator[tuple[FormModel, UploadedFile | None]]:
    """Yield the validated fields and the `file` part, holding no database connection."""
    await release_connection(session)
    content_length = int(request.headers.get("content-length", 0))
    check_file_size(content_length - MAX_MULTIPART_OVERHEAD_BYTES, max_file_bytes)

    async with request.form(
        max_files=1, max_fields=MAX_FIELD_COUNT, max_part_size=MAX_FIELD_BYTES
    ) as parts:
        try:
            form = form_model.model_validate(
                {name: value for name, value in parts.items() if isinstance(value, str) and value}
            )
        except ValidationError as error:
            raise build_validation_error(describe_field_errors(error.errors())) from error

        part = parts.get("file")
        # Ignoring a part without a file name would report success for a file that was not stored.
        if isinstance(part, str):
            raise build_missing_file_error()
        if part is None:
            yield form, None
            return
        check_file_size(part.size or 0, max_file_bytes)
        with NamedTemporaryFile() as file:
            await run_in_threadpool(shutil.copyfileobj, part.file, file)
            file.flush()
            yield form, UploadedFile(clean_file_name(part.filename or ""), Path(file.name))


def build_missing_file_error() -> ApiError:
    return build_validation_error({"file": "Choose a file."})


def require_file(file: UploadedFile | None) -> UploadedFile:
    if file is None:
        raise build_missing_file_error()
    return file


def check_file_size(size_bytes: int, max_file_bytes: int) -> None:
    if size_bytes > max_file_bytes:
        raise ApiError(413, "file_too_large", f"The file exceeds {max_file_bytes // MEBIBYTE} MB")


def clean_file_name(file_name: str) -> str:
    # React Native percent-encodes the name. PureWindowsPath splits at both kinds of slash.
    name = PureWindowsPath(UNSTORABLE_CHARACTER_PATTERN.sub("", unquote(file_name))).name
    return " ".join(name.split())[:MAX_TITLE_LENGTH] or "Untitled"


async def begin_change_after_upload(session: AsyncSession, admin: Member) -> None:
    """Lock the organization and authorize `admin` again, since a transfer can take minutes."""
    await begin_authorized_change(session, admin)
    check_admin(admin)
